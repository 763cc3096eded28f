import { expect, test } from 'vitest';
import { buildIngFile } from '../../../../dev/fixtures/bankStatementFile';
import { hashSchoolData } from '../../../../test/support/schoolData';
import { createEntry, createStatementScenario } from '../../../../test/support/statementScenario';
import { startTestServer } from '../../../../test/support/testServer';
import { mergeGuardians } from '../../workflows/guardianMerge';
import { anonymiseTransfers, listGuardianTransfers } from './personalData';

const server = await startTestServer();

test('a preview writes nothing', async () => {
  const { school, previewStatement } = await createStatementScenario(server);
  const initialHash = await hashSchoolData(school);

  await previewStatement([createEntry()]);

  expect(await hashSchoolData(school)).toEqual(initialHash);
});

test("a booked transfer pays the family's charge", async () => {
  const { issueCharge, importStatement, listCharges } = await createStatementScenario(server);
  await issueCharge(20_000);

  await importStatement([createEntry()]);

  expect(await listCharges()).toMatchObject([{ status: 'paid' }]);
});

test('a transfer is revenue of the month in which it arrived', async () => {
  const { importStatement, getRevenue } = await createStatementScenario(server);

  await importStatement([createEntry({ date: '2026-12-31' })]);

  expect([await getRevenue('2026-12'), await getRevenue('2027-01')]).toEqual([20_000, 0]);
});

test('an import is one audit event', async () => {
  const { school, importStatement } = await createStatementScenario(server);

  await importStatement([createEntry(), createEntry({ amount: 5000 })]);

  const events = await server.db
    .selectFrom('auditEvents')
    .selectAll()
    .where('schoolId', '=', school.id)
    .execute();
  expect(events).toMatchObject([{ action: 'statement_imported', amount: 25_000, itemCount: 2 }]);
});

test('a statement can be imported after the trial', async () => {
  const { admin } = await server.createSchool();
  server.clock.setWarsawTime('2027-03-01');

  const result = await server.call(admin, 'importStatement', {}, { upload: buildIngFile([createEntry()]) });

  expect(result.unassignedCount).toBe(1);
});

test('a matched row that the admin deferred stays unassigned', async () => {
  const { previewStatement, importStatement, listTransfers } = await createStatementScenario(server);
  const entries = [createEntry(), createEntry({ amount: 5000 })];
  const { booked } = await previewStatement(entries);

  await importStatement(entries, { deferredRows: String(booked.transfers[1]!.rowNumber) });

  expect(await listTransfers()).toMatchObject([{ amount: 5000, warning: 'deferred' }]);
});

test('the summary counts unassigned transfers and gives the latest imported date', async () => {
  const { admin, importStatement } = await createStatementScenario(server);

  await importStatement([
    createEntry({ title: 'czesne', amount: 5000 }),
    createEntry({ date: '2027-01-06' }),
  ]);

  expect(await server.call(admin, 'getTransferSummary')).toEqual({
    unassignedCount: 1,
    unassignedAmount: 5000,
    lastDate: '2027-01-06',
  });
});

test('transfers are searched by sender without case or accents', async () => {
  const { admin, importStatement } = await createStatementScenario(server);
  await importStatement([createEntry(), createEntry({ senderName: 'OLGA BĄK' })]);

  const { items } = await server.call(admin, 'listTransfers', { view: 'assigned', search: 'bak' });

  expect(items).toMatchObject([{ senderName: 'OLGA BĄK' }]);
});

test('two admins who assign one transfer at once book it once', async () => {
  const scenario = await createStatementScenario(server);
  const transferId = await scenario.importUnassignedTransfer();

  const results = await Promise.allSettled([
    scenario.assignTransfer(transferId),
    scenario.assignTransfer(transferId, { guardianId: scenario.otherGuardianId }),
  ]);

  expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
    { reason: { code: 'transfer_already_assigned' } },
  ]);
  expect(await scenario.listPayments()).toHaveLength(1);
});

test('suggestions accepted twice at once are booked once', async () => {
  const { admin, guardianId, importUnassignedTransfer, listPayments } = await createStatementScenario(server);
  const assignment = { transferId: await importUnassignedTransfer(), guardianId };
  const acceptSuggestions = () =>
    server.call(admin, 'acceptTransferSuggestions', { assignments: [assignment, assignment] });

  await Promise.all([acceptSuggestions(), acceptSuggestions()]);

  expect(await listPayments()).toMatchObject([{ guardianId, amount: 20_000 }]);
});

test("an assignment suggests the family for the sender's other unassigned transfers", async () => {
  const { guardianId, importStatement, listTransfers, assignTransfer } =
    await createStatementScenario(server);
  await importStatement([createEntry({ title: 'czesne' }), createEntry({ title: 'strój' })]);

  await assignTransfer((await listTransfers())[0]!.id);

  expect(await listTransfers()).toMatchObject([{ title: 'strój', match: { guardianId, kind: 'account' } }]);
});

test('a voided booking can be assigned to another family', async () => {
  const scenario = await createStatementScenario(server);
  await scenario.importStatement([createEntry()]);
  await scenario.voidPayment((await scenario.listPayments())[0]!.id);
  const [transfer] = await scenario.listTransfers();

  await scenario.assignTransfer(transfer!.id, { guardianId: scenario.otherGuardianId });

  expect(transfer!.warning).toBe('voided');
  expect(await scenario.listPayments()).toMatchObject([{ guardianId: scenario.otherGuardianId }]);
});

test('importing again does not revive a voided booking', async () => {
  const { importStatement, listPayments, voidPayment } = await createStatementScenario(server);
  await importStatement([createEntry()]);
  await voidPayment((await listPayments())[0]!.id);

  await importStatement([createEntry()]);

  expect(await listPayments()).toEqual([]);
});

test('an ignored transfer stays ignored when its statement is imported again', async () => {
  const { admin, importUnassignedTransfer, importStatement, listTransfers } =
    await createStatementScenario(server);
  await server.call(admin, 'ignoreTransfer', { transferId: await importUnassignedTransfer() });

  await importStatement([createEntry({ title: 'czesne' })]);

  expect(await listTransfers()).toEqual([]);
  expect(await listTransfers('ignored')).toHaveLength(1);
});

test('an ignored transfer can be reopened', async () => {
  const { admin, importUnassignedTransfer, listTransfers } = await createStatementScenario(server);
  const transferId = await importUnassignedTransfer();
  await server.call(admin, 'ignoreTransfer', { transferId });

  await server.call(admin, 'reopenTransfer', { transferId });

  expect(await listTransfers()).toMatchObject([{ id: transferId }]);
});

test.each(['ignoreTransfer', 'reopenTransfer'] as const)(
  '%s refuses a booked transfer',
  async (routeName) => {
    const { admin, importUnassignedTransfer, assignTransfer } = await createStatementScenario(server);
    const transferId = await importUnassignedTransfer();
    await assignTransfer(transferId);

    await expect(server.call(admin, routeName, { transferId })).rejects.toMatchObject({
      code: 'transfer_already_assigned',
    });
  },
);

test('a suggestion follows a merge of its guardian', async () => {
  const { school, guardianId, otherGuardianId, importStatement, listTransfers } =
    await createStatementScenario(server);
  await importStatement([createEntry({ title: 'Jan Kowalski' })]);

  await school.runInScope((scope) =>
    mergeGuardians(scope, { sourceId: otherGuardianId, targetId: guardianId }),
  );

  expect(await listTransfers()).toMatchObject([{ match: { guardianId } }]);
});

test("a transfer cannot be assigned to another school's guardian", async () => {
  const { importUnassignedTransfer, assignTransfer } = await createStatementScenario(server);
  const stranger = await (await server.createSchool()).addGuardianRecord();

  await expect(
    assignTransfer(await importUnassignedTransfer(), { guardianId: stranger.id }),
  ).rejects.toMatchObject({
    code: 'not_found',
  });
});

test("anonymising erases a transfer's sender and title and keeps its amount", async () => {
  const { school, guardianId, importStatement } = await createStatementScenario(server);
  await importStatement([createEntry()]);

  await school.runInScope((scope) => anonymiseTransfers(scope, [guardianId], []));

  expect(await school.runInScope((scope) => listGuardianTransfers(scope, guardianId))).toEqual([
    { date: '2027-01-05', amount: 20_000, senderName: '', senderAccount: null, title: '' },
  ]);
});
