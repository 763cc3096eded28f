import { expect, test } from 'vitest';
import { createEntry, createStatementScenario } from '../../../../test/support/statementScenario';
import { startTestServer } from '../../../../test/support/testServer';

const server = await startTestServer();

const TRANSFER = { method: 'transfer' } as const;
const REFUSAL = { code: 'transfer_already_booked' };

async function createBookedScenario(date = '2027-01-05') {
  const scenario = await createStatementScenario(server);
  await scenario.importStatement([createEntry({ date })]);
  return scenario;
}

test('recording a transfer that a statement has booked is refused with its details', async () => {
  const { recordPayment, listPayments } = await createBookedScenario();
  const { date, amount, senderName, title } = createEntry();

  await expect(recordPayment(20_000, TRANSFER)).rejects.toMatchObject({
    ...REFUSAL,
    details: { date, amount, senderName, title },
  });

  expect(await listPayments()).toHaveLength(1);
});

test('a transfer that the admin confirms as a different payment is recorded', async () => {
  const { recordPayment, listPayments } = await createBookedScenario();

  await recordPayment(20_000, { ...TRANSFER, isDifferentPayment: true });

  expect(await listPayments()).toHaveLength(2);
});

test("recording a booked transfer for the child's other guardian is refused", async () => {
  const { addCoGuardian, recordPayment } = await createBookedScenario();
  const { guardianId } = await addCoGuardian();

  await expect(recordPayment(20_000, { ...TRANSFER, guardianId })).rejects.toMatchObject(REFUSAL);
});

test('recording the last part of a booked transfer is refused', async () => {
  const { recordPayment } = await createBookedScenario();
  await recordPayment(12_000, TRANSFER);

  await expect(recordPayment(8000, TRANSFER)).rejects.toMatchObject(REFUSAL);
});

test('recording a linked transfer again is refused', async () => {
  const { recordPayment, importStatement } = await createStatementScenario(server);
  await recordPayment(20_000, { ...TRANSFER, date: '2027-01-05' });
  await importStatement([createEntry()]);

  await expect(recordPayment(20_000, TRANSFER)).rejects.toMatchObject(REFUSAL);
});

test('recording a transfer that was booked 45 days earlier is refused', async () => {
  const { recordPayment } = await createBookedScenario('2026-11-23');

  await expect(recordPayment(20_000, TRANSFER)).rejects.toMatchObject(REFUSAL);
});

test.each([
  { difference: 'in cash', method: 'cash', amount: 20_000, bookedDate: '2027-01-05' },
  { difference: 'of another amount', method: 'transfer', amount: 15_000, bookedDate: '2027-01-05' },
  { difference: '46 days later', method: 'transfer', amount: 20_000, bookedDate: '2026-11-22' },
] as const)('a payment $difference needs no confirmation', async ({ method, amount, bookedDate }) => {
  const { recordPayment, listPayments } = await createBookedScenario(bookedDate);

  await recordPayment(amount, { method });

  expect(await listPayments()).toHaveLength(2);
});

test("another family's transfer needs no confirmation", async () => {
  const { otherGuardianId, recordPayment, listPayments } = await createBookedScenario();

  await recordPayment(20_000, { ...TRANSFER, guardianId: otherGuardianId });

  expect(await listPayments()).toHaveLength(2);
});

test('a transfer that is recorded and imported at once counts once', async () => {
  const { recordPayment, importStatement, listPayments } = await createStatementScenario(server);

  await Promise.allSettled([importStatement([createEntry()]), recordPayment(20_000, TRANSFER)]);

  expect(await listPayments()).toHaveLength(1);
});
