import { expect, test } from 'vitest';
import { createEntry, createStatementScenario } from '../../../../../test/support/statementScenario';
import { startTestServer } from '../../../../../test/support/testServer';

const server = await startTestServer();

const SAME_DAY_TRANSFER = { method: 'transfer', date: '2027-01-05' } as const;

test('a transfer that the office recorded under its date is linked, not booked', async () => {
  const { recordPayment, importStatement, listPayments } = await createStatementScenario(server);
  const id = await recordPayment(20_000, SAME_DAY_TRANSFER);

  expect(await importStatement([createEntry()])).toMatchObject({ bookedCount: 0, linkedCount: 1 });
  expect(await listPayments()).toMatchObject([{ id }]);
});

test('one recorded payment accounts for only one of two identical transfers', async () => {
  const { recordPayment, importStatement } = await createStatementScenario(server);
  await recordPayment(20_000, SAME_DAY_TRANSFER);

  expect(await importStatement([createEntry(), createEntry()])).toMatchObject({
    bookedCount: 1,
    linkedCount: 1,
  });
});

test('a linked payment does not account for a transfer of a later statement', async () => {
  const { recordPayment, importStatement } = await createStatementScenario(server);
  await recordPayment(20_000, SAME_DAY_TRANSFER);
  await importStatement([createEntry()]);

  expect(await importStatement([createEntry({ date: '2027-01-06' })])).toMatchObject({ bookedCount: 1 });
});

test('a transfer that the office recorded in two parts is linked to both', async () => {
  const { recordPayment, importStatement, listTransfers } = await createStatementScenario(server);
  await recordPayment(12_000, SAME_DAY_TRANSFER);
  await recordPayment(8000, SAME_DAY_TRANSFER);

  await importStatement([createEntry()]);

  expect(await listTransfers('assigned')).toMatchObject([
    { status: 'linked', payments: [{ amount: 8000 }, { amount: 12_000 }] },
  ]);
});

test("a transfer recorded for the child's other guardian is linked", async () => {
  const { addCoGuardian, recordPayment, importStatement } = await createStatementScenario(server);
  const { guardianId } = await addCoGuardian();
  await recordPayment(20_000, { ...SAME_DAY_TRANSFER, guardianId });

  expect(await importStatement([createEntry()])).toMatchObject({ bookedCount: 0, linkedCount: 1 });
});

test.each([
  { method: 'transfer', date: '2027-01-07' },
  { method: 'transfer', date: '2026-12-29' },
  { method: 'cash', date: '2027-01-05' },
] as const)(
  'a payment recorded as $method on $date leaves the transfer to the admin',
  async (recordedPayment) => {
    const { recordPayment, importStatement, listTransfers } = await createStatementScenario(server);
    await recordPayment(20_000, recordedPayment);

    await importStatement([createEntry()]);

    expect(await listTransfers()).toMatchObject([{ recordedPayment }]);
  },
);

test("last month's recorded payment does not hold this month's transfer", async () => {
  const { recordPayment, importStatement } = await createStatementScenario(server);
  await recordPayment(20_000, { method: 'transfer', date: '2026-12-10' });

  expect(await importStatement([createEntry()])).toMatchObject({ bookedCount: 1 });
});

test('a voided payment does not account for a transfer', async () => {
  const { recordPayment, voidPayment, importStatement } = await createStatementScenario(server);
  await voidPayment(await recordPayment(20_000, SAME_DAY_TRANSFER));

  expect(await importStatement([createEntry()])).toMatchObject({ bookedCount: 1 });
});

async function createRecordedScenario() {
  const scenario = await createStatementScenario(server);
  const transferId = await scenario.importUnassignedTransfer();
  await scenario.recordPayment(20_000, SAME_DAY_TRANSFER);
  return { ...scenario, transferId };
}

test('assigning a transfer asks about a similar recorded payment and books nothing', async () => {
  const { transferId, assignTransfer, listPayments } = await createRecordedScenario();

  const result = await assignTransfer(transferId);

  expect(result.recordedPayment).toEqual({ ...SAME_DAY_TRANSFER, guardianName: 'Anna Nowak' });
  expect(await listPayments()).toHaveLength(1);
});

test.each([
  { isRecordedPayment: true, status: 'linked', paymentCount: 1 },
  { isRecordedPayment: false, status: 'booked', paymentCount: 2 },
])(
  'the answer $isRecordedPayment makes the transfer $status',
  async ({ isRecordedPayment, status, paymentCount }) => {
    const { transferId, assignTransfer, listTransfers, listPayments } = await createRecordedScenario();

    await assignTransfer(transferId, { isRecordedPayment });

    expect(await listTransfers('assigned')).toMatchObject([{ status }]);
    expect(await listPayments()).toHaveLength(paymentCount);
  },
);

test('reopening a linked transfer keeps the recorded payment', async () => {
  const { admin, transferId, assignTransfer, listTransfers, listPayments } = await createRecordedScenario();
  await assignTransfer(transferId, { isRecordedPayment: true });

  await server.call(admin, 'reopenTransfer', { transferId });

  expect(await listTransfers()).toMatchObject([{ id: transferId, payments: [] }]);
  expect(await listPayments()).toHaveLength(1);
});

test('accepting suggestions skips a transfer that may have been recorded', async () => {
  const { admin, transferId, guardianId } = await createRecordedScenario();

  const result = await server.call(admin, 'acceptTransferSuggestions', {
    assignments: [{ transferId, guardianId }],
  });

  expect(result.bookedCount).toBe(0);
});
