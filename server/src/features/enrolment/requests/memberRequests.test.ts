import { expect, test } from 'vitest';
import { createEnrolmentScenario } from '../../../../../test/support/enrolment';
import { startTestServer } from '../../../../../test/support/testServer';

const server = await startTestServer();

test('requesting the same place twice makes one request', async () => {
  const { group, applyAsGuardian, listRequests } = await createEnrolmentScenario(server);
  const { guardian, child } = await applyAsGuardian('Celina');

  await server.call(guardian, 'requestEnrolment', { childId: child.id, groupId: group.id });

  expect(await listRequests()).toMatchObject([{ childName: 'Celina', status: 'pending' }]);
});

test("a request for the child's own group is refused", async () => {
  const { group, addEnrolledFamily } = await createEnrolmentScenario(server);
  const { guardian, child } = await addEnrolledFamily();

  await expect(
    server.call(guardian, 'requestEnrolment', { childId: child.id, groupId: group.id }),
  ).rejects.toMatchObject({ code: 'already_enrolled' });
});

test("a guardian sees their child's position and nobody else's request", async () => {
  const { addEnrolledFamily, applyAsGuardian } = await createEnrolmentScenario(server, { capacity: 1 });
  await addEnrolledFamily();
  await applyAsGuardian('Basia');
  const { guardian } = await applyAsGuardian('Celina');

  const { requests } = await server.call(guardian, 'getEnrolmentOptions');

  expect(requests).toMatchObject([{ childName: 'Celina', status: 'waitlist', position: 2 }]);
});

test("a second guardian cannot cancel the primary guardian's request", async () => {
  const { applyAsGuardian, addSecondGuardian } = await createEnrolmentScenario(server);
  const { child, requestId } = await applyAsGuardian('Celina');

  await expect(
    server.call(await addSecondGuardian(child.id), 'cancelEnrolmentRequest', { requestId }),
  ).rejects.toMatchObject({ code: 'primary_guardian_required' });
});

test('a second guardian cancels a request that they sent', async () => {
  const { group, addFamily, addSecondGuardian, listRequests } = await createEnrolmentScenario(server);
  const { child } = await addFamily();
  const secondGuardian = await addSecondGuardian(child.id);
  await server.call(secondGuardian, 'requestEnrolment', { childId: child.id, groupId: group.id });

  await server.call(secondGuardian, 'cancelEnrolmentRequest', { requestId: (await listRequests())[0]!.id });

  expect(await listRequests('closed')).toMatchObject([{ status: 'withdrawn' }]);
});

test("a guardian cannot cancel a visitor's request", async () => {
  const { addFamily, applyAsVisitor } = await createEnrolmentScenario(server);
  const { guardian } = await addFamily();
  const { requestId } = await applyAsVisitor('Maja Lis', { email: guardian.email });

  await expect(server.call(guardian, 'cancelEnrolmentRequest', { requestId })).rejects.toMatchObject({
    status: 404,
  });
});

test('cancelling a request that was approved meanwhile is refused', async () => {
  const { admin, applyAsGuardian } = await createEnrolmentScenario(server);
  const { guardian, requestId } = await applyAsGuardian('Celina');
  await server.call(admin, 'approveRequest', { requestId });

  await expect(server.call(guardian, 'cancelEnrolmentRequest', { requestId })).rejects.toMatchObject({
    code: 'request_closed',
  });
});
