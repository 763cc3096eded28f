import { expect, test } from 'vitest';
import { createFamilyScenario } from '../../../../test/support/familyScenario';
import { createPaymentScenario } from '../../../../test/support/onlinePayments';
import { startTestServer } from '../../../../test/support/testServer';
import { recordAuditEvent } from '../../core/audit';

const server = await startTestServer();

test('an entry says who did what, to whom and when', async () => {
  const { school, admin, mother } = await createFamilyScenario(server);
  const payment = { guardianId: mother.guardianId, amount: 12_000, date: school.today, chargeIds: [] };
  await server.call(admin, 'recordPayment', { ...payment, method: 'cash' });

  expect((await server.call(admin, 'listAuditEvents')).items).toMatchObject([
    {
      action: 'payment_recorded',
      actorName: admin.name,
      guardianName: mother.name,
      amount: 12_000,
      createdAt: { date: '2027-01-07', time: '10:00' },
    },
  ]);
});

test("an operator's confirmation has no actor", async () => {
  const { school, payWithOutcome } = await createPaymentScenario(server, 'payu');
  await payWithOutcome('succeed');

  expect((await server.call(school.admin, 'listAuditEvents')).items).toMatchObject([
    { action: 'payment_recorded', actorName: null },
  ]);
});

test('a kind selects its own entries', async () => {
  const { admin, mother, father } = await createFamilyScenario(server);
  await server.call(admin, 'exportFamily', { guardianId: mother.guardianId });
  await server.call(admin, 'removeMember', { userId: father.userId });

  expect((await server.call(admin, 'listAuditEvents', { kind: 'roles' })).items).toMatchObject([
    { action: 'role_revoked', memberName: father.name, role: 'guardian' },
  ]);
});

test('entries are paged, newest first', async () => {
  const school = await server.createSchool();
  await school.runInScope(async (scope) => {
    for (let itemCount = 1; itemCount <= 52; itemCount++) {
      await recordAuditEvent(scope, { action: 'data_exported', itemCount });
    }
  });

  const { nextOffset } = await server.call(school.admin, 'listAuditEvents');
  const lastPage = await server.call(school.admin, 'listAuditEvents', { offset: nextOffset! });

  expect(lastPage).toMatchObject({ items: [{ itemCount: 2 }, { itemCount: 1 }], nextOffset: null });
});

test('a preview that the client never announced is recorded once', async () => {
  const { admin, mother } = await createFamilyScenario(server);
  const previewCaller = { ...admin, previewGuardianId: mother.guardianId };

  await server.call(previewCaller, 'getHome');
  await server.call(previewCaller, 'listOwnChildren');

  expect((await server.call(admin, 'listAuditEvents')).items).toMatchObject([
    { action: 'guardian_previewed', actorName: admin.name, guardianName: mother.name },
  ]);
});

test("a school's transaction cannot delete entries", async () => {
  const school = await server.createSchool();

  await expect(school.runInScope(({ db }) => db.deleteFrom('auditEvents').execute())).rejects.toThrow(
    'permission denied',
  );
});
