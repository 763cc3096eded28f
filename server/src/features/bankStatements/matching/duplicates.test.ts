import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  buildIngFile,
  buildMbankListFile,
  buildMbankStatementFile,
  buildPkoFile,
  generateAccountNumber,
} from '../../../../../dev/fixtures/bankStatementFile';
import {
  createEntry,
  createStatementScenario,
  REFERENCE,
} from '../../../../../test/support/statementScenario';
import { startTestServer } from '../../../../../test/support/testServer';

const server = await startTestServer();

test('importing a statement again adds nothing', async () => {
  const { importStatement } = await createStatementScenario(server);
  const entries = [createEntry(), createEntry({ title: 'darowizna' })];
  await importStatement(entries);

  expect(await importStatement(entries)).toMatchObject({ bookedCount: 0, unassignedCount: 0 });
});

test('an overlapping statement adds only its new transfers', async () => {
  const { importStatement, previewStatement } = await createStatementScenario(server);
  await importStatement([createEntry({ date: '2027-01-04' }), createEntry()]);

  const preview = await previewStatement([createEntry(), createEntry({ date: '2027-01-06' })]);

  expect(preview).toMatchObject({ duplicateCount: 1, booked: { transfers: [{ date: '2027-01-06' }] } });
});

test('two identical transfers on one day are two payments', async () => {
  const { importStatement, listPayments } = await createStatementScenario(server);

  await importStatement([createEntry(), createEntry()]);

  expect(await listPayments()).toHaveLength(2);
});

test('an identical transfer that arrived after the first export is booked', async () => {
  const { importStatement } = await createStatementScenario(server);
  await importStatement([createEntry()]);

  expect(await importStatement([createEntry(), createEntry()])).toMatchObject({ bookedCount: 1 });
});

test('identical transfers with different transaction ids are both booked', async () => {
  const { importStatement } = await createStatementScenario(server);
  await importStatement(buildIngFile([createEntry({ transactionId: '202700597201000001' })]));

  const result = await importStatement(buildIngFile([createEntry({ transactionId: '202700597201000002' })]));

  expect(result.bookedCount).toBe(1);
});

test('a transfer that differs from a stored one only in the balance is left to the admin', async () => {
  const { importStatement, listTransfers } = await createStatementScenario(server);
  await importStatement([createEntry({ balance: 100_000 })]);

  await importStatement([createEntry({ balance: 120_000 })]);

  expect(await listTransfers()).toMatchObject([{ warning: 'possibleDuplicate' }]);
});

test('a transfer whose title a spreadsheet has turned into a date is left to the admin', async () => {
  const { importStatement, listTransfers } = await createStatementScenario(server);
  await importStatement([createEntry({ title: '01/2027' })]);

  await importStatement([createEntry({ title: 'sty.27' })]);

  expect(await listTransfers()).toMatchObject([{ warning: null }, { warning: 'possibleDuplicate' }]);
});

test("another sender's transfer with the same date, amount and title is new", async () => {
  const { importStatement, listTransfers } = await createStatementScenario(server);
  await importStatement([createEntry({ title: 'czesne' })]);

  await importStatement([
    createEntry({ title: 'czesne', senderName: 'OLGA BĄK', senderAccount: generateAccountNumber(2) }),
  ]);

  expect(await listTransfers()).toMatchObject([{ warning: null }, { warning: null }]);
});

test("a transfer from mBank's statement is recognized in mBank's list", async () => {
  const { importStatement, previewStatement } = await createStatementScenario(server);
  await importStatement(buildMbankStatementFile([createEntry({ balance: 100_000 })]));

  expect(await previewStatement(buildMbankListFile([createEntry()]))).toMatchObject({ duplicateCount: 1 });
});

test('a transfer that another layout dates two days later is left to the admin', async () => {
  const { importStatement, listTransfers } = await createStatementScenario(server);
  await importStatement(buildMbankListFile([createEntry({ date: '2027-01-02' })]));

  await importStatement(buildMbankStatementFile([createEntry({ date: '2027-01-04' })]));

  expect(await listTransfers()).toMatchObject([{ warning: 'possibleDuplicate' }]);
});

test('a transfer first read in the wrong encoding is recognized', async () => {
  const { importStatement, previewStatement } = await createStatementScenario(server);
  await importStatement(buildPkoFile([createEntry()]), { encoding: 'ISO-8859-2' });

  expect(await previewStatement(buildPkoFile([createEntry()]))).toMatchObject({ duplicateCount: 1 });
});

test('two admins who confirm one statement at once book it once', async () => {
  const { school, admin, listPayments } = await createStatementScenario(server);
  const admins = [admin, await school.addMember('admin')];
  const upload = buildMbankStatementFile([createEntry(), createEntry()]);

  const results = await Promise.all(
    admins.map((caller) => server.call(caller, 'importStatement', {}, { upload })),
  );

  expect(results.map(({ bookedCount }) => bookedCount).sort()).toEqual([0, 2]);
  expect(await listPayments()).toHaveLength(2);
});

test('any sequence of overlapping exports books each transfer exactly once', async () => {
  const dateArbitrary = fc.constantFrom('2027-01-04', '2027-01-05', '2027-01-06');
  const entryArbitrary = fc.record({
    date: dateArbitrary,
    amount: fc.constantFrom(10_000, 20_000),
    title: fc.constantFrom(REFERENCE, `${REFERENCE} czesne`),
  });
  // An export starts with a whole day and ends at the moment when it is made.
  const exportArbitrary = fc.record({ firstDate: dateArbitrary, entryCount: fc.nat(10) });
  const property = fc.asyncProperty(
    fc.array(entryArbitrary, { minLength: 1, maxLength: 10 }),
    fc.array(exportArbitrary, { maxLength: 3 }),
    async (values, exports) => {
      const { importStatement, listPayments } = await createStatementScenario(server);
      const entries = values.map(createEntry).sort((first, second) => first.date.localeCompare(second.date));

      for (const { firstDate, entryCount } of exports) {
        await importStatement(entries.slice(0, entryCount).filter(({ date }) => date >= firstDate));
      }
      await importStatement(entries);

      const listAmounts = (items: { amount: number }[]) => items.map(({ amount }) => amount).sort();
      expect(listAmounts(await listPayments())).toEqual(listAmounts(entries));
    },
  );

  await fc.assert(property, { seed: 20270107, numRuns: 15 });
});
