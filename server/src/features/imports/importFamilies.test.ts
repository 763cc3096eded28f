import { FAMILY_COLUMNS, LANGUAGES, MAX_TABLE_BYTES } from '@attendance/contract';
import { expect, test } from 'vitest';
import { buildFamilyWorkbook, generateFamilyRows } from '../../../../dev/fixtures/familyFile';
import { createImportScenario, JAN, ZOFIA } from '../../../../test/support/familyImport';
import { hashSchoolData } from '../../../../test/support/schoolData';
import { startTestServer } from '../../../../test/support/testServer';

const server = await startTestServer();

test('a workbook of 400 children is imported with the totals of its preview', async () => {
  const { previewFile, importFile, listRows } = await createImportScenario(server);
  const workbook = await buildFamilyWorkbook(generateFamilyRows(400));

  const { totals } = await previewFile(workbook);

  expect(totals).toMatchObject({ childCount: 400, guardianCount: 400, groupCount: 25, debtAmount: 301_000 });
  expect(await importFile(workbook)).toEqual(totals);
  expect(await listRows('enrolments')).toHaveLength(400);
});

test('a preview writes nothing', async () => {
  const { school, previewFile } = await createImportScenario(server);
  const initialHash = await hashSchoolData(school);

  await previewFile(generateFamilyRows(20));

  expect(await hashSchoolData(school)).toBe(initialHash);
});

test('importing a file again changes nothing', async () => {
  const { school, importFile } = await createImportScenario(server);
  await importFile(generateFamilyRows(40));
  const initialHash = await hashSchoolData(school);

  await importFile(generateFamilyRows(40).reverse());

  expect(await hashSchoolData(school)).toBe(initialHash);
});

test('the preview of an imported file has no problem and no question', async () => {
  const { importFile, previewFile } = await createImportScenario(server);
  await importFile(generateFamilyRows(40));

  expect(await previewFile(generateFamilyRows(40))).toMatchObject({
    errors: [],
    warnings: [],
    questions: [],
    totals: { existingChildCount: 40 },
  });
});

test('concurrent imports of one file add each child once', async () => {
  const { importFile, listRows } = await createImportScenario(server);

  await Promise.all([1, 2, 3].map(() => importFile(generateFamilyRows(40))));

  expect(await listRows('children')).toHaveLength(40);
});

test('an import is one audit event', async () => {
  const { importFile, listRows } = await createImportScenario(server);

  await importFile(generateFamilyRows(20));

  expect(await listRows('auditEvents')).toMatchObject([{ action: 'families_imported', itemCount: 20 }]);
});

test('guardians are mailed only when the admin invites them', async () => {
  const { school, importFile } = await createImportScenario(server);
  const guardianEmail = 'invited.later@example.com';

  await importFile([{ ...ZOFIA, guardianEmail, groupName: 'Balet', debt: 100 }]);
  expect(await server.readMail(guardianEmail)).toHaveLength(0);

  await server.call(school.admin, 'inviteGuardians');
  expect(await server.readMail(guardianEmail)).toHaveLength(1);
});

test.each([
  ['childNameMissing', { childName: '' }],
  ['guardianMissing', { guardianName: '-', guardianEmail: 'brak' }],
  ['invalidName', { guardianName: '600100200' }],
  ['invalidName', { guardianName: '#N/A' }],
  ['textTooLong', { childName: 'a'.repeat(101) }],
  ['unreadableText', { childName: 'Micha\ufffd' }],
  ['invalidDate', { birthDate: '31.02.2018' }],
  ['futureBirthDate', { birthDate: '2027-01-08' }],
  ['invalidEmail', { guardianEmail: 'anna@example' }],
  ['invalidPhone', { guardianPhone: '600 100' }],
  ['invalidDiscount', { discount: '120%' }],
  ['invalidCapacity', { groupCapacity: 201 }],
  ['ambiguousAmount', { debt: '1.200' }],
  ['amountOutOfRange', { credit: -5 }],
])('%s is reported with its row, and only that row is skipped', async (code, values) => {
  const { previewFile } = await createImportScenario(server);

  expect(await previewFile([ZOFIA, { ...JAN, ...values }])).toMatchObject({
    errors: [{ rowNumber: 3, code }],
    totals: { childCount: 1, skippedRowCount: 1 },
  });
});

test('a corrected file adds only the row that was skipped', async () => {
  const { importFile } = await createImportScenario(server);
  await importFile([
    { ...ZOFIA, debt: 100 },
    { ...JAN, debt: 'sto' },
  ]);

  const totals = await importFile([
    { ...ZOFIA, debt: 100 },
    { ...JAN, debt: 100 },
  ]);

  expect(totals).toMatchObject({ childCount: 1, guardianCount: 0, debtAmount: 10_000 });
});

test('a refused import leaves nothing behind', async () => {
  const { importFile, listRows } = await createImportScenario(server);
  const rows = generateFamilyRows(1001).map((row, index) => ({ ...row, groupName: `Grupa ${index}` }));

  await expect(importFile(rows)).rejects.toMatchObject({ code: 'group_limit_reached' });

  expect(await listRows('guardians')).toEqual([]);
});

test('a file with unknown headings is refused', async () => {
  const { importFile } = await createImportScenario(server);

  await expect(importFile('Kto;Z kim\nZofia;Anna')).rejects.toMatchObject({ code: 'import_columns_invalid' });
});

test('unknown headings are not imported as a child once the columns are assigned', async () => {
  const { importFile, listRows } = await createImportScenario(server);

  await importFile('Lista\nKto;Z kim\nZofia;Anna', {
    columns: 'childName,guardianName',
    firstRow: 'headings',
  });

  expect(await listRows('children')).toMatchObject([{ name: 'Zofia' }]);
});

test('a file without headings keeps its first row', async () => {
  const { importFile } = await createImportScenario(server);

  const totals = await importFile('Jan;Ewa\nZofia;Anna', {
    columns: 'childName,guardianName',
    firstRow: 'child',
  });

  expect(totals.childCount).toBe(2);
});

test('ambiguous dates are read in the order that the admin chooses', async () => {
  const { importFile, listRows } = await createImportScenario(server);
  const rows = [{ ...ZOFIA, birthDate: '05/11/2018' }];
  await expect(importFile(rows)).rejects.toMatchObject({ code: 'import_question_unanswered' });

  await importFile(rows, { dateOrder: 'monthFirst' });

  expect(await listRows('children')).toMatchObject([{ birthDate: '2018-05-11' }]);
});

test('a file over 10 MB is refused', async () => {
  const { previewFile } = await createImportScenario(server);

  await expect(previewFile(Buffer.alloc(MAX_TABLE_BYTES + 1))).rejects.toMatchObject({
    code: 'payload_too_large',
  });
});

test.each(LANGUAGES)('the template in %s has every column and no data', async (language) => {
  const { school, previewFile } = await createImportScenario(server);
  const template = await server.call(school.admin, 'getFamilyImportTemplate', { language });

  const { layout } = await previewFile(template.bytes);

  expect(layout).toMatchObject({ rowCount: 0, columns: FAMILY_COLUMNS.map((field) => ({ field })) });
});
