import { describe, expect, test } from 'vitest';
import {
  buildIngFile,
  buildMbankListFile,
  buildMbankStatementFile,
  buildPkoFile,
  buildSantanderFile,
  SANTANDER_COLUMNS,
} from '../../../../../dev/fixtures/bankStatementFile';
import {
  createEntry,
  createStatementScenario,
  REFERENCE,
} from '../../../../../test/support/statementScenario';
import { startTestServer } from '../../../../../test/support/testServer';

const server = await startTestServer();

function buildCsv(...lines: string[]) {
  return Buffer.from(lines.join('\n'));
}

describe.each([
  ["mBank's list", buildMbankListFile],
  ["mBank's statement", buildMbankStatementFile],
  ["PKO BP's file", buildPkoFile],
  ["ING's file", buildIngFile],
])('%s', (_name, buildFile) => {
  test('is recognized by its headings', async () => {
    const { importStatement, listTransfers } = await createStatementScenario(server);
    const entry = createEntry({ amount: 120_050 });

    const result = await importStatement(buildFile([entry]));

    expect(result).toMatchObject({ bookedCount: 1, unassignedCount: 0, problemCount: 0 });
    const [transfer] = await listTransfers('assigned');
    expect(transfer).toMatchObject({
      date: '2027-01-05',
      amount: 120_050,
      senderAccount: entry.senderAccount,
    });
    expect(`${transfer!.senderName} ${transfer!.title}`).toMatch(
      /GRAŻYNA ŚLĄZAK,? K7MD4XQ9 opłata za styczeń/,
    );
  });

  test('has its outgoing transfers skipped, also those with a reference', async () => {
    const { importStatement } = await createStatementScenario(server);

    const result = await importStatement(buildFile([createEntry({ amount: -120_050 })]));

    expect(result).toMatchObject({ bookedCount: 0, unassignedCount: 0, problemCount: 0 });
  });

  test('has a transfer in euro reported and not booked', async () => {
    const { previewStatement } = await createStatementScenario(server);

    const preview = await previewStatement(buildFile([createEntry({ currency: 'EUR' })]));

    expect(preview).toMatchObject({
      booked: { count: 0 },
      problems: [{ problem: 'foreignCurrency', value: 'EUR' }],
    });
  });
});

test("PKO BP's details are found in whichever column they stand", async () => {
  const { previewStatement } = await createStatementScenario(server);

  const preview = await previewStatement(buildPkoFile([createEntry(), createEntry({ senderAccount: '' })]));

  const expectedDetails = { senderName: 'GRAŻYNA ŚLĄZAK', title: createEntry().title };
  expect(preview.booked.transfers).toMatchObject([expectedDetails, expectedDetails]);
});

test("PKO BP's details are found after a description without a label", async () => {
  const { previewStatement } = await createStatementScenario(server);
  const file = buildCsv(
    'Data operacji,Kwota,Opis transakcji,,',
    `2027-01-05,+200.00,Przelew na telefon,Nazwa nadawcy: OLGA BĄK,Tytuł: ${REFERENCE}`,
  );

  const preview = await previewStatement(file);

  expect(preview.booked.transfers).toMatchObject([{ senderName: 'OLGA BĄK', title: REFERENCE }]);
});

test('a file without known headings names the fields to assign', async () => {
  const { previewStatement } = await createStatementScenario(server);

  const preview = await previewStatement(buildSantanderFile([createEntry()]));

  expect(preview.missingFields).toEqual(['date', 'amount', 'title']);
});

test('a file is not imported while a required column is unassigned', async () => {
  const { importStatement } = await createStatementScenario(server);

  await expect(importStatement(buildSantanderFile([createEntry()]))).rejects.toMatchObject({
    code: 'statement_columns_missing',
  });
});

test('the first row of a file without a header is a transfer', async () => {
  const { importStatement } = await createStatementScenario(server);
  const file = buildCsv(`04.01.2027;150,00;${REFERENCE}`, `05.01.2027;50,00;${REFERENCE}`);

  expect(await importStatement(file, { columns: 'date,amount,title' })).toMatchObject({
    bookedAmount: 20_000,
  });
});

test('the opening balance in an account summary row is not a transfer', async () => {
  const { importStatement } = await createStatementScenario(server);

  const result = await importStatement(buildSantanderFile([createEntry()]), { columns: SANTANDER_COLUMNS });

  expect(result).toMatchObject({ bookedAmount: 20_000, unassignedCount: 0, problemCount: 0 });
});

test('an account summary is also recognized below a title and with only the required columns', async () => {
  const { importStatement } = await createStatementScenario(server);
  const file = buildCsv('Historia rachunku', buildSantanderFile([createEntry()]).toString());

  const result = await importStatement(file, { columns: '-,date,title,-,-,amount' });

  expect(result).toMatchObject({ bookedAmount: 20_000, unassignedCount: 0 });
});

test('assigned columns are remembered for the next statement', async () => {
  const { importStatement } = await createStatementScenario(server);
  await importStatement(buildSantanderFile([createEntry()]), { columns: SANTANDER_COLUMNS });

  const result = await importStatement(buildSantanderFile([createEntry({ date: '2027-01-06' })]));

  expect(result.bookedCount).toBe(1);
});

test('an unknown header above assigned columns is not a problem', async () => {
  const { importStatement } = await createStatementScenario(server);
  const file = buildCsv('Historia konta', 'Kiedy;Ile;Za co', `05.01.2027;200,00;${REFERENCE}`);

  const result = await importStatement(file, { columns: 'date,amount,title' });

  expect(result).toMatchObject({ bookedCount: 1, problemCount: 0 });
});

test('a row with only a debit is outgoing', async () => {
  const { previewStatement } = await createStatementScenario(server);

  const preview = await previewStatement(
    buildCsv('Data;Opis;Obciążenia;Uznania', '2027-01-05;Czynsz;900,00;'),
  );

  expect(preview).toMatchObject({ outgoingCount: 1, problemCount: 0 });
});

test.each([
  [';200,00', 'missingDate'],
  ['31.02.2026;200,00', 'invalidDate'],
  ['01/02/2026;200,00', 'ambiguousDate'],
  ['2027-01-08;200,00', 'futureDate'],
  ['2027-01-05;', 'missingAmount'],
  ['2027-01-05;dwieście', 'invalidAmount'],
  ['2027-01-05;1.200', 'ambiguousAmount'],
  ['2027-01-05;30 000 000,00', 'amountTooLarge'],
  [';;;2027-01-05;200,00', 'missingAmount'],
])('the row "%s" is reported as %s, and the others are read', async (cells, problem) => {
  const { previewStatement } = await createStatementScenario(server);
  const file = buildCsv('Data;Kwota;Tytuł', `${cells};czesne`, `2027-01-04;50,00;${REFERENCE}`);

  expect(await previewStatement(file)).toMatchObject({
    booked: { amount: 5000 },
    problems: [{ rowNumber: 2, problem }],
  });
});

test('the admin decides the order of an ambiguous date', async () => {
  const { previewStatement } = await createStatementScenario(server);
  const file = buildCsv('Data;Kwota;Tytuł', `01/02/2026;200,00;${REFERENCE}`);

  const preview = await previewStatement(file, { dateOrder: 'dayFirst' });

  expect(preview.booked.transfers).toMatchObject([{ date: '2026-02-01' }]);
});

test("the school's own account is never taken for a sender's", async () => {
  const { school, importStatement, listTransfers } = await createStatementScenario(server);
  const entry = createEntry();
  await server.db
    .updateTable('schools')
    .set({ accountNumber: entry.senderAccount })
    .where('id', '=', school.id)
    .execute();

  await importStatement([entry]);

  expect(await listTransfers('assigned')).toMatchObject([{ senderAccount: null }]);
});
