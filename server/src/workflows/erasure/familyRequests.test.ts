import { describe, expect, test } from 'vitest';
import { addUser } from '../../../../dev/fixtures/userFixture';
import { findValuesInDump } from '../../../../test/support/databaseDump';
import { createEnrolmentScenario } from '../../../../test/support/enrolment';
import { readMailToken } from '../../../../test/support/mailTokens';
import type { TestCaller } from '../../../../test/support/testClient';
import { startTestServer } from '../../../../test/support/testServer';

const server = await startTestServer();

/** A visitor has applied for Maja, who was approved and has left, and for Olek, who was rejected. */
async function createVisitorScenario() {
  const scenario = await createEnrolmentScenario(server);
  const { admin, applyAsVisitor } = scenario;
  const { email, requestId } = await applyAsVisitor('Maja Lis');
  const rejectedRequest = await applyAsVisitor('Olek Lis', { email });
  await server.call(admin, 'approveRequest', { requestId });
  await server.call(admin, 'rejectRequests', { requestIds: [rejectedRequest.requestId] });
  const child = (await server.call(admin, 'searchChildren')).items[0]!;
  const { enrolments } = await server.call(admin, 'getChildEnrolments', { childId: child.id });
  await server.call(admin, 'withdrawEnrolment', { enrolmentId: enrolments[0]!.id });
  const visitorGuardianId = child.primaryGuardianId;
  return {
    ...scenario,
    email,
    visitorGuardianId,
    acceptInvitation: async (caller: TestCaller) =>
      server.call(caller, 'acceptInvitation', { token: await readMailToken(server, email, 'invitation') }),
    mergeVisitorRecord: (targetGuardianId: string) =>
      server.call(admin, 'mergeGuardian', { guardianId: visitorGuardianId, targetGuardianId }),
    async anonymiseFamily(guardianId: string) {
      await server.call(admin, 'anonymiseFamily', { guardianId, isConfirmed: true });
      await server.runJobs();
    },
    async exportRequests(guardianId: string) {
      const { bytes } = await server.call(admin, 'exportFamily', { guardianId });
      return JSON.parse(Buffer.from(bytes).toString()).publicFormRequests;
    },
  };
}

type VisitorScenario = Awaited<ReturnType<typeof createVisitorScenario>>;

/** Each function gives the visitor a login and returns the id of their guardian record. */
const LOGIN_CASES: Record<string, (scenario: VisitorScenario) => Promise<string>> = {
  'accepts the invitation under another address': async ({ acceptInvitation, visitorGuardianId }) => {
    await acceptInvitation(await addUser(server.services));
    return visitorGuardianId;
  },
  'joins under another address and accepts the invitation': async ({ school, acceptInvitation }) => {
    const guardian = await school.addGuardian();
    await acceptInvitation(guardian);
    return guardian.guardianId;
  },
  'joins under another address and is merged by the admin': async ({ school, mergeVisitorRecord }) => {
    const { guardianId } = await school.addGuardian();
    await mergeVisitorRecord(guardianId);
    return guardianId;
  },
  'joins under the same address and is merged by the admin': async ({
    school,
    email,
    mergeVisitorRecord,
  }) => {
    const { guardianId } = await school.addGuardian({ email });
    await mergeVisitorRecord(guardianId);
    return guardianId;
  },
};

describe.each(Object.entries(LOGIN_CASES))('a visitor who %s', (_description, createLogin) => {
  test('has both requests in the family export', async () => {
    const scenario = await createVisitorScenario();

    const requests = await scenario.exportRequests(await createLogin(scenario));

    expect(requests).toMatchObject([{ childName: 'Maja Lis' }, { childName: 'Olek Lis' }]);
  });

  test('has their address erased by anonymising', async () => {
    const scenario = await createVisitorScenario();

    await scenario.anonymiseFamily(await createLogin(scenario));

    expect(await findValuesInDump(server, [scenario.email])).toEqual([]);
  });
});

describe("a stranger who registers a visitor's address", () => {
  test('has no request in the family export', async () => {
    const { school, email, exportRequests } = await createVisitorScenario();
    const stranger = await school.addGuardian({ email });

    expect(await exportRequests(stranger.guardianId)).toEqual([]);
  });

  test('has no request in the family export after their access has ended', async () => {
    const { school, admin, email, exportRequests } = await createVisitorScenario();
    const stranger = await school.addGuardian({ email });
    await server.call(admin, 'removeMember', { userId: stranger.userId });

    expect(await exportRequests(stranger.guardianId)).toEqual([]);
  });

  test('has only their own approved request in the family export', async () => {
    const { school, admin, email, applyAsVisitor, exportRequests } = await createVisitorScenario();
    const { guardianId } = await school.addGuardian({ email });
    const { requestId } = await applyAsVisitor('Jan Bąk', { email, phone: '600700800' });
    await server.call(admin, 'approveRequest', { requestId, guardianId });

    expect(await exportRequests(guardianId)).toMatchObject([{ childName: 'Jan Bąk' }]);
  });

  test("is anonymised without the visitor's requests", async () => {
    const { school, email, anonymiseFamily, listRequests } = await createVisitorScenario();
    const stranger = await school.addGuardian({ email });

    await anonymiseFamily(stranger.guardianId);

    expect(await listRequests('closed')).toMatchObject([
      { childName: 'Maja Lis', email },
      { childName: 'Olek Lis', email },
    ]);
  });
});

test("anonymising a second guardian erases their address from their child's request", async () => {
  const { school, admin, addFamily, applyAsVisitor, anonymiseFamily } = await createVisitorScenario();
  const { child } = await addFamily();
  const { email, requestId } = await applyAsVisitor(child.name);
  await server.call(admin, 'approveRequest', { requestId, childId: child.id });
  const { guardianId } = await school.addGuardian({ email });
  await school.insertRow('childGuardians', { childId: child.id, guardianId });

  await anonymiseFamily(guardianId);

  expect(await findValuesInDump(server, [email])).toEqual([]);
});
