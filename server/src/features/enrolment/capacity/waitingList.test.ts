import { HOUR_MS } from '@attendance/contract';
import { expect, test } from 'vitest';
import { buildPublicRequest, createEnrolmentScenario } from '../../../../../test/support/enrolment';
import { startTestServer } from '../../../../../test/support/testServer';

const server = await startTestServer();

/** One place, which is taken. The visitor Basia waits before the member Celina. */
async function createFullGroup() {
  const scenario = await createEnrolmentScenario(server, { capacity: 1 });
  const { guardian, enrolmentId } = await scenario.addEnrolledFamily();
  return {
    ...scenario,
    basia: await scenario.applyAsVisitor('Basia'),
    celina: await scenario.applyAsGuardian('Celina'),
    freePlace: () => server.call(guardian, 'withdrawEnrolment', { enrolmentId }),
    setCapacity: (capacity: number) =>
      server.call(scenario.admin, 'updateGroup', { ...scenario.group, groupId: scenario.group.id, capacity }),
  };
}

test('visitors and members share one waiting list in order of joining', async () => {
  const { basia, celina } = await createFullGroup();

  expect([basia.state, celina.state]).toEqual([
    { status: 'waitlist', position: 1 },
    { status: 'waitlist', position: 2 },
  ]);
});

test('a withdrawal offers the place to the first child', async () => {
  const { basia, freePlace, describeWaitingList } = await createFullGroup();

  await freePlace();

  expect(await describeWaitingList()).toEqual(['1 Basia (offer)', '2 Celina']);
  expect((await server.readMail(basia.email)).at(-1)?.subject).toContain('A place is available');
});

test('a newcomer waits behind the list although a place is free', async () => {
  const { freePlace, applyAsVisitor } = await createFullGroup();
  await freePlace();

  expect((await applyAsVisitor('Daria')).state).toEqual({ status: 'waitlist', position: 3 });
});

test('approving the first child twice enrols and charges once and closes the gap', async () => {
  const { admin, basia, freePlace, applyAsVisitor, describeWaitingList, countRows } = await createFullGroup();
  await freePlace();
  await applyAsVisitor('Daria');

  await server.call(admin, 'approveRequest', { requestId: basia.requestId });
  await server.call(admin, 'approveRequest', { requestId: basia.requestId });

  expect(await server.call(admin, 'listGroups')).toMatchObject([{ enrolledCount: 1 }]);
  expect(await countRows('charges')).toBe(1);
  expect(await describeWaitingList()).toEqual(['1 Celina', '2 Daria']);
});

test('applicants see the places left after those waiting', async () => {
  const { celina, setCapacity } = await createFullGroup();

  await setCapacity(4);

  expect(await server.call(celina.guardian, 'getEnrolmentOptions')).toMatchObject({
    groups: [{ availableCount: 1 }],
  });
});

test('each added place gives one offer to the first child without one', async () => {
  const { freePlace, setCapacity, applyAsVisitor, describeWaitingList } = await createFullGroup();
  await applyAsVisitor('Daria');
  await freePlace();

  await setCapacity(2);

  expect(await describeWaitingList()).toEqual(['1 Basia (offer)', '2 Celina (offer)', '3 Daria']);
});

test('a rejected offer passes to the next child, whose guardian is notified', async () => {
  const { admin, basia, celina, freePlace, describeWaitingList, listNotifications } = await createFullGroup();
  await freePlace();

  await server.call(admin, 'rejectRequests', { requestIds: [basia.requestId] });

  expect(await describeWaitingList()).toEqual(['1 Celina (offer)']);
  expect(await listNotifications(celina.guardian.guardianId)).toEqual([
    { event: 'enrolment_decided', targetId: celina.child.id },
  ]);
});

test('a declined offer passes to the next child', async () => {
  const { celina, setCapacity, applyAsVisitor, describeWaitingList } = await createFullGroup();
  await applyAsVisitor('Daria');
  await setCapacity(3);

  await server.call(celina.guardian, 'cancelEnrolmentRequest', { requestId: celina.requestId });

  expect(await describeWaitingList()).toEqual(['1 Basia (offer)', '2 Daria (offer)']);
});

test('a child whose offered place goes to another keeps the first position', async () => {
  const { admin, celina, freePlace, describeWaitingList } = await createFullGroup();
  await freePlace();

  await server.call(admin, 'approveRequest', { requestId: celina.requestId });

  expect(await describeWaitingList()).toEqual(['1 Basia']);
});

test.each([
  [72 * HOUR_MS, false],
  [72 * HOUR_MS + 1, true],
])('an offer %i ms old stands, with isOfferStale %s', async (ageMs, isOfferStale) => {
  const { freePlace, listRequests } = await createFullGroup();
  await freePlace();

  server.clock.advanceBy(ageMs);

  expect((await listRequests())[0]).toMatchObject({ childName: 'Basia', isOffered: true, isOfferStale });
});

test('when a group fills, its pending requests join the list by their original time', async () => {
  const { admin, applyAsVisitor, describeWaitingList } = await createEnrolmentScenario(server, {
    capacity: 1,
  });
  await applyAsVisitor('Zofia');
  const { requestId } = await applyAsVisitor('Maja');
  await applyAsVisitor('Ala');

  await server.call(admin, 'approveRequest', { requestId });

  expect(await describeWaitingList()).toEqual(['1 Zofia', '2 Ala']);
});

test('requests that the admin waitlists go to the end and get no offer for places already free', async () => {
  const { admin, applyAsVisitor, describeWaitingList } = await createEnrolmentScenario(server);
  const ala = await applyAsVisitor('Ala');
  const basia = await applyAsVisitor('Basia');
  const celina = await applyAsVisitor('Celina');

  await server.call(admin, 'waitlistRequests', { requestIds: [celina.requestId] });
  await server.call(admin, 'waitlistRequests', { requestIds: [basia.requestId, ala.requestId] });

  expect(await describeWaitingList()).toEqual(['1 Celina', '2 Ala', '3 Basia']);
});

test('20 simultaneous requests get the positions 1 to 20', async () => {
  const { school, group, addEnrolledFamily, describeWaitingList } = await createEnrolmentScenario(server, {
    capacity: 1,
  });
  await addEnrolledFamily();
  const numbers = Array.from({ length: 20 }, (_, index) => index + 1);

  const states = await Promise.all(
    numbers.map((number) =>
      server.call(
        null,
        'sendPublicRequest',
        buildPublicRequest(school, group.id, { childName: `Child ${number}` }),
      ),
    ),
  );

  expect(new Set(states.map(({ position }) => position))).toEqual(new Set(numbers));
  expect(new Set(await describeWaitingList())).toEqual(
    new Set(states.map(({ position }, index) => `${position} Child ${index + 1}`)),
  );
});
