import { hasImportChanges } from '@attendance/contract';
import { expect, test } from 'vitest';
import { createImportScenario, JAN, ZOFIA } from '../../../../test/support/familyImport';
import { startTestServer } from '../../../../test/support/testServer';

const server = await startTestServer();
const ANSWERS = {
  namesakeGuardians: 'samePerson',
  repeatedBalances: 'countOnce',
  fullGroups: 'raiseCapacity',
} as const;
const HEADINGS =
  'Dziecko;Data urodzenia;Opiekun;E-mail opiekuna;Telefon opiekuna;Drugi opiekun;Telefon drugiego opiekuna;Grupa;Zaległość;Nadpłata';

function buildCsv(lines: string[]) {
  return [HEADINGS, ...lines].join('\n');
}

test.each([
  [
    "a later row adds a namesake of a skipped row's guardian",
    [
      'Jan;;Anna;;;Anna Nowak',
      'Jan;;Piotr Nowak;;;Anna Nowak',
      'Zofia;;Anna Nowak;;600100200;Anna Nowak',
      'Zofia;;Anna Nowak;;600100300',
    ],
  ],
  [
    'a skipped row with a group fits the child of a later row',
    ['Zofia;11.05.2018;Anna Nowak', 'Zofia;23.11.2016;Anna Nowak;;600100300;;;Judo', 'Zofia;;;;600100300'],
  ],
  [
    'a later row fits two children',
    [
      'Zofia;;Anna Nowak;anna@example.com',
      'Zofia;;;;600100200;;;Judo',
      'Zofia;;Anna Nowak;anna@example.com;600100200',
    ],
  ],
  [
    'a row with a debt also fits the child of a later row',
    [
      'Jan;;Anna Nowak;;;Anna Nowak',
      'Jan;;Anna Nowak;;600100200;Piotr Nowak;;;200',
      'Jan;;Piotr Nowak',
      'Zofia;;Anna Nowak;;600100300',
    ],
  ],
  [
    'a skipped row with credit fits the child of a later row',
    [
      'Zofia;;Anna Nowak;dom@example.com;;Anna Nowak',
      'Zofia;11.05.2018;Anna Nowak',
      'Zofia;23.11.2016;;dom@example.com;;;;;;200',
      'Zofia;;;;600100300',
    ],
  ],
  [
    'later rows complete a child so that a skipped row fits',
    [
      'Zofia;23.11.2016;Anna Nowak',
      'Zofia;11.05.2018;Anna Nowak;;;;;;;200',
      'Zofia;;Ewa Lis;dom@example.com',
      'Zofia;11.05.2018;Anna Nowak;dom@example.com;;Anna Nowak',
      'Zofia;11.05.2018;Ewa Lis',
    ],
  ],
  [
    'a comma separates groups that only the first import creates',
    [
      'Zofia;;Anna Nowak;;;;;"Balet; Judo"',
      'Jan;;Ewa Lis;;;;;Judo, Balet',
      'Lena;;Piotr Żak;;;;;"Judo, Balet; Szachy"',
    ],
  ],
])('a second import adds nothing when %s', async (_description, lines) => {
  const { importFile } = await createImportScenario(server);
  await importFile(buildCsv(lines), ANSWERS);

  expect(await importFile(buildCsv(lines), ANSWERS)).not.toSatisfy(hasImportChanges);
});

test('a second import adds nothing when a later row names a nameless guardian', async () => {
  const { importFile } = await createImportScenario(server);
  const csv = buildCsv([
    'Lena;;;;600100300;Anna Nowak',
    'Lena;23.11.2016;;dom@example.com',
    'Lena;11.05.2018;Anna Nowak;;600100300;;;;200',
    'Zofia;;Ewa Lis;dom@example.com',
  ]);
  const options = { namesakeGuardians: 'differentPeople' } as const;
  await importFile(csv, options);

  expect(await importFile(csv, options)).not.toSatisfy(hasImportChanges);
});

test.each([0, 1, 2])('a row at index %i that fits two children is skipped with its debt', async (index) => {
  const { previewFile } = await createImportScenario(server);
  const namesake = { ...ZOFIA, birthDate: JAN.birthDate, guardianEmail: 'inna@example.com' };
  const ambiguousRow = { ...ZOFIA, birthDate: '', guardianEmail: '', debt: 100 };

  expect(await previewFile([ZOFIA, namesake].toSpliced(index, 0, ambiguousRow))).toMatchObject({
    errors: [{ rowNumber: index + 2, code: 'ambiguousChild' }],
    totals: { childCount: 2, debtAmount: 0 },
  });
});

test('a row is skipped when it would not fit its own child', async () => {
  const { previewFile } = await createImportScenario(server);
  const csv = buildCsv([
    'Zofia;;Anna Nowak;;600100200;Piotr Nowak;600100300',
    'Jan;;Anna Nowak;;600100200;Piotr Nowak;600100400',
  ]);

  expect(await previewFile(csv)).toMatchObject({
    errors: [{ rowNumber: 3, code: 'conflictingDetails' }],
    warnings: [{ code: 'guardianMerged' }],
    totals: { childCount: 1 },
  });
});

test('a current child is preferred to their archived copy', async () => {
  const { school, importFile } = await createImportScenario(server);
  const guardian = await school.addGuardianRecord({ name: 'Anna Nowak' });
  await school.addChild(guardian.id, { name: 'Zofia Nowak', archivedAt: school.now });
  await school.addChild(guardian.id, { name: 'Zofia Nowak' });

  expect(await importFile([{ ...ZOFIA, groupName: 'Balet' }])).toMatchObject({ enrolmentCount: 1 });
});

test("a row is skipped when its child would also fit a stored child's row", async () => {
  const { importFile, previewFile } = await createImportScenario(server);
  await importFile([ZOFIA]);
  const fatherRow = { ...ZOFIA, guardianName: 'Piotr Nowak', guardianEmail: '' };

  expect(await previewFile([{ ...ZOFIA, secondGuardianName: 'Piotr Nowak' }, fatherRow])).toMatchObject({
    errors: [{ rowNumber: 3, code: 'conflictingDetails' }],
    totals: { childCount: 0 },
  });
});

test('a second import adds no credit that was counted once for a chain of families', async () => {
  const { importFile } = await createImportScenario(server);
  const csv = buildCsv([
    'Zofia;;Anna Nowak;;600100200;;;;;200',
    'Jan;;Piotr Nowak;;600100300;Anna Nowak;600100200;;;200',
    'Lena;;Ewa Lis;;600100400;Piotr Nowak;600100300;;;200',
  ]);
  await importFile(csv, ANSWERS);

  expect(await importFile(csv, ANSWERS)).toMatchObject({ creditAmount: 0 });
});
