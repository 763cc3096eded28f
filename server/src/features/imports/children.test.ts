import { expect, test } from 'vitest';
import { createImportScenario, ZOFIA } from '../../../../test/support/familyImport';
import { startTestServer } from '../../../../test/support/testServer';

const server = await startTestServer();

test.each([
  ['Dziecko', ' ZOFIA  NOWAK-ŻAK '],
  ['Dziecko', 'zofia nowak-żak'],
  ['Dziecko', 'Nowak-Żak, Zofia'],
  ['Nazwisko i imię', 'NOWAK-ŻAK Zofia'],
  ['Nazwisko;Imię', 'Nowak-Żak;Zofia'],
])('under "%s", "%s" is Zofia Nowak-Żak', async (headings, cells) => {
  const { previewFile } = await createImportScenario(server);

  const { children } = await previewFile(`${headings};Rodzic\n${cells};Anna Nowak`);

  expect(children).toMatchObject([{ name: 'Zofia Nowak-Żak' }]);
});

test("another school's families are not matched", async () => {
  await (await createImportScenario(server)).importFile([ZOFIA]);
  const { importFile } = await createImportScenario(server);

  expect(await importFile([ZOFIA])).toMatchObject({ childCount: 1, guardianCount: 1 });
});

test.each([
  { childName: 'Zosia Nowak' },
  { birthDate: '12.05.2018' },
  { guardianName: 'Ewa Lis', guardianEmail: 'ewa@example.com' },
])('a row that differs from a stored child by %j is skipped', async (values) => {
  const { importFile, previewFile } = await createImportScenario(server);
  await importFile([ZOFIA]);

  expect(await previewFile([{ ...ZOFIA, ...values }])).toMatchObject({
    errors: [{ code: 'similarChild' }],
    totals: { childCount: 0 },
  });
});

test('a twin listed beside the stored child is added', async () => {
  const { importFile } = await createImportScenario(server);
  await importFile([ZOFIA]);

  expect(await importFile([{ ...ZOFIA, childName: 'Lena Nowak' }, ZOFIA])).toMatchObject({ childCount: 1 });
});

test('a stored child gets no further guardian', async () => {
  const { importFile, previewFile } = await createImportScenario(server);
  await importFile([ZOFIA]);

  expect(await previewFile([{ ...ZOFIA, secondGuardianName: 'Piotr Nowak' }])).toMatchObject({
    warnings: [{ code: 'guardianNotAdded' }],
    totals: { guardianCount: 0 },
  });
});

test('an archived child is neither duplicated nor enrolled', async () => {
  const { school, importFile } = await createImportScenario(server);
  const guardian = await school.addGuardianRecord({ name: 'Anna Nowak' });
  await school.addChild(guardian.id, { name: 'Zofia Nowak', archivedAt: school.now });

  expect(await importFile([{ ...ZOFIA, groupName: 'Balet' }])).toMatchObject({
    childCount: 0,
    enrolmentCount: 0,
  });
});

test.each([{ name: 'Zosia Nowak' }, { birthDate: '2018-05-12' }])(
  'a child whose guardian has a login and changed %j is not added again',
  async (values) => {
    const { importFile, attachLogin, updateChildren } = await createImportScenario(server);
    const rows = [{ ...ZOFIA, groupName: 'Balet', groupCapacity: 10, debt: 300 }];
    await importFile(rows);
    await attachLogin('Anna Nowak');
    await updateChildren(values);

    const totals = await importFile(rows, { registeredGuardians: 'inviteSeparately' });

    expect(totals).toMatchObject({ childCount: 0, enrolmentCount: 0, debtAmount: 0 });
  },
);

test('a renamed child is not added again when only a name matches the login', async () => {
  const { importFile, attachLogin, updateChildren } = await createImportScenario(server);
  const rows = [{ ...ZOFIA, guardianEmail: '' }];
  await importFile(rows);
  await attachLogin('Anna Nowak');
  await updateChildren({ name: 'Zosia Nowak' });

  const totals = await importFile(rows, {
    namesakeGuardians: 'samePerson',
    registeredGuardians: 'inviteSeparately',
  });

  expect(totals.childCount).toBe(0);
});

test('a renamed child is not added again when only an e-mail matches the login', async () => {
  const { school, importFile } = await createImportScenario(server);
  const guardian = await school.addGuardian({ displayName: 'Anna Kowalska' });
  await school.addChild(guardian.guardianId, { name: 'Zosia Nowak' });

  expect(await importFile([{ ...ZOFIA, guardianEmail: guardian.email }])).toMatchObject({ childCount: 0 });
});

test('a child who was renamed and then archived is not added again', async () => {
  const { school, importFile, updateChildren } = await createImportScenario(server);
  await importFile([ZOFIA]);
  await updateChildren({ name: 'Zosia Nowak', archivedAt: school.now });

  expect(await importFile([ZOFIA])).toMatchObject({ childCount: 0 });
});

test.each([
  ["the father's name", 'Anna;anna@example.com;;Piotr', 'Ewa;ewa@example.com;;Piotr'],
  ["both parents' names", 'Anna;anna@example.com;;Piotr', 'Anna;inna@example.com;;Piotr'],
  ["the office's phone number", 'Anna;;226001020;', 'Ewa;;226001020;'],
])('namesakes who share only %s are two children', async (_description, firstCells, secondCells) => {
  const { importFile } = await createImportScenario(server);
  const csv = `Dziecko;Mama;E-mail mamy;Telefon mamy;Tata
Zofia Nowak;${firstCells}
Zofia Nowak;${secondCells}`;

  expect(await importFile(csv, { namesakeGuardians: 'differentPeople' })).toMatchObject({ childCount: 2 });
});

test("a child's second row can omit the contacts and the second guardian", async () => {
  const { importFile } = await createImportScenario(server);

  const totals = await importFile(`Dziecko;Mama;E-mail mamy;Tata;Grupa
Zofia Nowak;Anna;anna@example.com;Piotr;Balet
Zofia Nowak;Anna;;;Judo`);

  expect(totals).toMatchObject({ childCount: 1, enrolmentCount: 2 });
});

test('a row that repeats a child with another birth date is skipped', async () => {
  const { previewFile } = await createImportScenario(server);

  expect(await previewFile([ZOFIA, { ...ZOFIA, birthDate: '12.05.2018' }])).toMatchObject({
    errors: [{ rowNumber: 3, code: 'similarRow' }],
    totals: { childCount: 1 },
  });
});

test('a row that repeats a child with another birth date is skipped by a second import too', async () => {
  const { importFile, listRows } = await createImportScenario(server);
  const rows = [ZOFIA, { ...ZOFIA, birthDate: '12.05.2018' }];

  await importFile(rows);
  await importFile(rows);

  expect(await listRows('children')).toMatchObject([{ birthDate: '2018-05-11' }]);
});

test('twins are two children', async () => {
  const { importFile } = await createImportScenario(server);

  expect(await importFile([ZOFIA, { ...ZOFIA, childName: 'Lena Nowak' }])).toMatchObject({ childCount: 2 });
});
