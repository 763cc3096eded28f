import { expect, test } from 'vitest';
import { buildFamilyWorkbook } from '../../../../dev/fixtures/familyFile';
import { createImportScenario, JAN, ZOFIA } from '../../../../test/support/familyImport';
import { startTestServer } from '../../../../test/support/testServer';

const server = await startTestServer();

function buildSiblingsCsv(heading: string, values: string[]) {
  const lines = values.map((value, index) => `Dziecko ${index};Anna Nowak;600100200;${value}`);
  return [`Dziecko;Rodzic;Telefon;${heading}`, ...lines].join('\n');
}

test.each([
  ['10%', 10, null],
  ['-10 %', 10, null],
  [0.07, 7, null],
  ['20,50 zł', null, 2050],
  [0, null, null],
])('the discount %j is %s percent and %s grosze', async (discount, discountPercent, discountAmount) => {
  const { importFile, listRows } = await createImportScenario(server);

  await importFile(await buildFamilyWorkbook([{ ...ZOFIA, groupName: 'Balet', discount }]));

  expect(await listRows('enrolments')).toMatchObject([{ discountPercent, discountAmount }]);
});

test('a discount takes its unit from the heading', async () => {
  const { importFile, listRows } = await createImportScenario(server);

  await importFile(buildSiblingsCsv('Grupa;Rabat (zł)', ['Balet;10']));

  expect(await listRows('enrolments')).toMatchObject([{ discountAmount: 1000 }]);
});

test.each([
  ['Zniżka', '10', 'discountUnit'],
  ['Saldo', '150', 'balanceSign'],
  ['Saldo', '-150', 'balanceSign'],
  ['Zaległość', '-150', 'balanceSign'],
])('"%s" of %s is not imported without an answer to %s', async (heading, value, name) => {
  const { previewFile, importFile } = await createImportScenario(server);
  const csv = buildSiblingsCsv(heading, [value]);

  expect((await previewFile(csv)).questions).toMatchObject([{ name, rowNumber: 2, value }]);
  await expect(importFile(csv)).rejects.toMatchObject({ code: 'import_question_unanswered' });
});

test.each([
  ['negativeIsDebt', 120_050, 8000],
  ['positiveIsDebt', 8000, 120_050],
] as const)('with %s, the debts are %i and the credit %i', async (balanceSign, debtAmount, creditAmount) => {
  const { importFile } = await createImportScenario(server);

  const totals = await importFile(buildSiblingsCsv('Saldo', ['-1 200,50 zł', '80']), { balanceSign });

  expect(totals).toMatchObject({ debtAmount, creditAmount });
});

test.each([
  ['countEach', 60_000],
  ['countOnce', 30_000],
] as const)(
  'with %s, a balance repeated for two siblings totals %i',
  async (repeatedBalances, debtAmount) => {
    const { importFile } = await createImportScenario(server);
    const csv = buildSiblingsCsv('Saldo', ['-300', '-300']);

    expect(await importFile(csv, { balanceSign: 'negativeIsDebt', repeatedBalances })).toMatchObject({
      debtAmount,
    });
  },
);

test('equal debts of siblings are both recorded', async () => {
  const { importFile } = await createImportScenario(server);

  expect(await importFile([ZOFIA, JAN].map((row) => ({ ...row, debt: 200 })))).toMatchObject({
    debtAmount: 40_000,
  });
});

test('a debt becomes an overdue opening charge', async () => {
  const { importFile, listRows } = await createImportScenario(server);

  await importFile([{ ...ZOFIA, debt: '150,50' }]);

  expect(await listRows('charges')).toMatchObject([
    { kind: 'opening_balance', amount: 15_050, dueDate: '2027-01-06' },
  ]);
});

test('credit becomes an opening payment', async () => {
  const { importFile, listRows } = await createImportScenario(server);

  await importFile([{ ...ZOFIA, credit: 50 }]);

  expect(await listRows('payments')).toMatchObject([{ method: 'opening_balance', creditAmount: 5000 }]);
});

test('a later import adds the debt of a child who has no charge', async () => {
  const { importFile } = await createImportScenario(server);
  await importFile([ZOFIA]);

  expect(await importFile([{ ...ZOFIA, debt: 100 }])).toMatchObject({ debtAmount: 10_000 });
});

test('a changed debt is reported and not recorded on top of the first', async () => {
  const { importFile, previewFile } = await createImportScenario(server);
  await importFile([{ ...ZOFIA, debt: 100 }]);

  expect(await previewFile([{ ...ZOFIA, debt: 120 }])).toMatchObject({
    warnings: [{ code: 'balanceNotRecorded' }],
    totals: { debtAmount: 0 },
  });
});
