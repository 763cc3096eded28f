import { expect, test } from 'vitest';
import { findValuesInDump } from '../../../../test/support/databaseDump';
import { createEnrolmentScenario } from '../../../../test/support/enrolment';
import { generatePerson } from '../../../../test/support/privacyScenario';
import { startTestServer } from '../../../../test/support/testServer';

const server = await startTestServer();

async function createRejectedRequest() {
  const scenario = await createEnrolmentScenario(server);
  const childName = generatePerson('Maja').displayName;
  const { displayName: guardianName, email, phone } = generatePerson('Ewa');
  const { requestId } = await scenario.applyAsVisitor(childName, { guardianName, email, phone });
  await server.call(scenario.admin, 'rejectRequests', { requestIds: [requestId] });
  return { ...scenario, requestId, email, personalValues: [childName, guardianName, email, phone] };
}

test("a dump holds none of a deleted request's personal data", async () => {
  const { admin, requestId, personalValues } = await createRejectedRequest();
  expect(await findValuesInDump(server, personalValues)).toEqual(personalValues);

  await server.call(admin, 'deleteVisitorRequest', { requestId });

  expect(await findValuesInDump(server, personalValues)).toEqual([]);
});

test('deleting a request is audited', async () => {
  const { admin, requestId } = await createRejectedRequest();

  await server.call(admin, 'deleteVisitorRequest', { requestId });

  expect((await server.call(admin, 'listAuditEvents', { kind: 'data' })).items).toMatchObject([
    { action: 'enrolment_request_deleted', actorName: admin.name, groupName: 'Balet' },
  ]);
});

test("deleting a request keeps the queued mail about the visitor's other child", async () => {
  const { school, admin, requestId, email, applyAsVisitor } = await createRejectedRequest();
  await applyAsVisitor('Olek Lis', { email });

  await server.call(admin, 'deleteVisitorRequest', { requestId });

  const mail = await school.runInScope(({ db }) => db.selectFrom('outgoingMail').select('subject').execute());
  expect(mail).toEqual([{ subject: expect.stringContaining('Olek Lis') }]);
});

test('an open request cannot be deleted', async () => {
  const { admin, applyAsVisitor } = await createEnrolmentScenario(server);
  const { requestId } = await applyAsVisitor();

  await expect(server.call(admin, 'deleteVisitorRequest', { requestId })).rejects.toMatchObject({
    code: 'conflict',
  });
});

test("a member's rejected request cannot be deleted", async () => {
  const { admin, applyAsGuardian } = await createEnrolmentScenario(server);
  const { requestId } = await applyAsGuardian('Zosia Nowak');
  await server.call(admin, 'rejectRequests', { requestIds: [requestId] });

  await expect(server.call(admin, 'deleteVisitorRequest', { requestId })).rejects.toMatchObject({
    code: 'conflict',
  });
});
