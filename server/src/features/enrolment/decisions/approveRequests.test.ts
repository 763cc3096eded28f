import { expect, test } from 'vitest';
import { createEnrolmentScenario } from '../../../../../test/support/enrolment';
import { startTestServer } from '../../../../../test/support/testServer';

const server = await startTestServer();

test('approving a visitor creates the family, the enrolment and the first charge', async () => {
  const { admin, applyAsVisitor, listRequests, countRows, listUncancelledCharges } =
    await createEnrolmentScenario(server);
  const { requestId } = await applyAsVisitor('Maja Lis');

  await server.call(admin, 'approveRequest', { requestId });

  const childId = (await listRequests('closed'))[0]!.childId!;
  expect(await countRows('guardians')).toBe(1);
  expect(await server.call(admin, 'getChildEnrolments', { childId })).toMatchObject({
    enrolments: [{ childName: 'Maja Lis', firstDate: '2027-01-07' }],
  });
  expect(await listUncancelledCharges()).toMatchObject([{ month: '2027-01-01', amount: 20_000 }]);
});

test('an approved visitor is mailed the decision and an invitation', async () => {
  const { admin, applyAsVisitor } = await createEnrolmentScenario(server);
  const { requestId, email } = await applyAsVisitor();

  await server.call(admin, 'approveRequest', { requestId });

  const texts = (await server.readMail(email)).map(({ text }) => text);
  expect(texts).toHaveLength(3);
  expect(texts).toContainEqual(expect.stringContaining('Enrolment confirmed'));
  expect(texts).toContainEqual(expect.stringContaining('/invitation/'));
});

test('the confirmation says when and where the first class is', async () => {
  const { school, group, admin, applyAsVisitor } = await createEnrolmentScenario(server);
  await school.addClass(group.id, '2027-01-12');
  const { requestId, email } = await applyAsVisitor();

  await server.call(admin, 'approveRequest', { requestId });

  const confirmation = (await server.readMail(email)).find(({ subject }) => subject.includes('confirmed'));
  expect(confirmation?.text).toContain(
    'First class: Tuesday, 12 January, 17:00\nMokotów, Sala Lustrzana, ul. Puławska 112, Warszawa',
  );
});

test('an approval that a full group refuses creates no family', async () => {
  const { admin, addEnrolledFamily, applyAsVisitor, countRows } = await createEnrolmentScenario(server, {
    capacity: 1,
  });
  await addEnrolledFamily();
  const { requestId } = await applyAsVisitor();

  await expect(server.call(admin, 'approveRequest', { requestId })).rejects.toMatchObject({
    code: 'group_full',
  });

  expect([await countRows('guardians'), await countRows('children')]).toEqual([1, 1]);
});

test('a rejected request cannot be approved', async () => {
  const { admin, applyAsVisitor } = await createEnrolmentScenario(server);
  const { requestId } = await applyAsVisitor();
  await server.call(admin, 'rejectRequests', { requestIds: [requestId] });

  await expect(server.call(admin, 'approveRequest', { requestId })).rejects.toMatchObject({
    code: 'request_closed',
  });
});

test("a rejection mails the admin's reason", async () => {
  const { admin, applyAsVisitor } = await createEnrolmentScenario(server);
  const { requestId, email } = await applyAsVisitor();

  await server.call(admin, 'rejectRequests', {
    requestIds: [requestId],
    reason: 'The group starts at age 9.',
  });

  expect((await server.readMail(email)).at(-1)?.text).toContain('The group starts at age 9.');
});

test('when two admins approve two requests for the last place, the other request waits first', async () => {
  const { school, group, admin, applyAsVisitor, listRequests, countRows } = await createEnrolmentScenario(
    server,
    { capacity: 10 },
  );
  await school.addEnrolledChildren(group.id, 9);
  const secondAdmin = await school.addMember('admin');
  const basia = await applyAsVisitor('Basia');
  const celina = await applyAsVisitor('Celina');

  await Promise.allSettled([
    server.call(admin, 'approveRequest', { requestId: basia.requestId }),
    server.call(secondAdmin, 'approveRequest', { requestId: celina.requestId }),
  ]);

  expect([await countRows('enrolments'), await countRows('charges')]).toEqual([10, 1]);
  expect(await listRequests()).toMatchObject([{ status: 'waitlist', position: 1 }]);
});

test('20 simultaneous approvals for one place give one enrolment and one charge', async () => {
  const { admin, applyAsVisitor, countRows } = await createEnrolmentScenario(server, { capacity: 1 });
  const requestIds = [];
  for (let number = 1; number <= 20; number++) {
    requestIds.push((await applyAsVisitor(`Child ${number}`)).requestId);
  }

  const responses = await Promise.all(
    requestIds.map((requestId) => server.sendRequest(admin, 'approveRequest', { requestId })),
  );

  expect(responses.filter(({ statusCode }) => statusCode === 409)).toHaveLength(19);
  expect([await countRows('enrolments'), await countRows('charges')]).toEqual([1, 1]);
});

test('a bulk approval gives the places to the earliest requests', async () => {
  const { admin, applyAsVisitor, applyAsGuardian, describeWaitingList } = await createEnrolmentScenario(
    server,
    { capacity: 2 },
  );
  const applicants = [
    await applyAsVisitor('Ala'),
    await applyAsGuardian('Basia'),
    await applyAsVisitor('Celina'),
  ];

  const result = await server.call(admin, 'approveRequests', {
    requestIds: applicants.map(({ requestId }) => requestId).reverse(),
  });

  expect(result).toEqual({ approvedCount: 2, refusedCount: 1, duplicateCount: 0, uninvitedCount: 0 });
  expect(await describeWaitingList()).toEqual(['1 Celina']);
});

test('placing a child closes their open request for that group', async () => {
  const { admin, group, applyAsGuardian, listRequests } = await createEnrolmentScenario(server);
  const { child } = await applyAsGuardian('Celina');

  await server.call(admin, 'placeChild', { childId: child.id, groupId: group.id });

  expect(await listRequests('closed')).toMatchObject([{ childName: 'Celina', status: 'approved' }]);
});

test('an archived child cannot be placed', async () => {
  const { school, admin, group } = await createEnrolmentScenario(server);
  const child = await school.addChild((await school.addGuardianRecord()).id, { archivedAt: school.now });

  await expect(
    server.call(admin, 'placeChild', { childId: child.id, groupId: group.id }),
  ).rejects.toMatchObject({ code: 'archived_child_not_enrollable' });
});

test.each([
  ['2019-01-07', 8],
  ['2019-01-08', 7],
])('on 7 January 2027 the list shows a child born on %s as %i years old', async (birthDate, age) => {
  const { applyAsVisitor, listRequests } = await createEnrolmentScenario(server);

  await applyAsVisitor('Maja Lis', { birthDate });

  expect(await listRequests()).toMatchObject([{ age }]);
});
