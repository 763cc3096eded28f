import { expect, test } from 'vitest';
import { createImportScenario, JAN, ZOFIA } from '../../../../test/support/familyImport';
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

test.each([
  ['the same details', {}, {}],
  [
    'another letter case and word order',
    {},
    { guardianName: 'NOWAK anna', guardianEmail: 'ANNA@example.com' },
  ],
  ['a diminutive with the same e-mail', {}, { guardianName: 'Ania Nowak' }],
  [
    'only the phone in common',
    { guardianPhone: '+48 600 100 200' },
    { guardianEmail: '', guardianPhone: 600100200 },
  ],
  ['an e-mail and no name', { guardianName: '' }, { guardianName: '' }],
])('siblings share a guardian given with %s', async (_description, firstValues, secondValues) => {
  const { importFile, listRows } = await createImportScenario(server);

  await importFile([
    { ...ZOFIA, ...firstValues },
    { ...JAN, ...secondValues },
  ]);

  expect(await listRows('guardians')).toHaveLength(1);
  expect(await listRows('childGuardians')).toHaveLength(2);
});

test('siblings share a second guardian who has no contact details', async () => {
  const { importFile } = await createImportScenario(server);

  const totals = await importFile([ZOFIA, JAN].map((row) => ({ ...row, secondGuardianName: 'Piotr Nowak' })));

  expect(totals.guardianCount).toBe(2);
});

test('two parents with one mailbox stay two guardians', async () => {
  const { previewFile } = await createImportScenario(server);
  const secondGuardianEmail = ZOFIA.guardianEmail;

  const preview = await previewFile([
    ZOFIA,
    { ...JAN, guardianName: 'Piotr Nowak', secondGuardianName: 'Anna Nowak', secondGuardianEmail },
  ]);

  expect(preview).toMatchObject({ totals: { guardianCount: 2 }, warnings: [] });
});

test('namesakes with different e-mail addresses are different families', async () => {
  const { importFile } = await createImportScenario(server);
  const row = { ...ZOFIA, birthDate: '' };

  const totals = await importFile([row, { ...row, guardianEmail: 'inna@example.com' }]);

  expect(totals).toMatchObject({ childCount: 2, guardianCount: 2 });
});

test('strangers with one e-mail address stay apart, with a warning', async () => {
  const { previewFile } = await createImportScenario(server);

  const preview = await previewFile([ZOFIA, { ...JAN, guardianName: 'Ewa Kowalska' }]);

  expect(preview).toMatchObject({ totals: { guardianCount: 2 }, warnings: [{ code: 'sharedEmail' }] });
});

test.each([
  ['samePerson', 1],
  ['differentPeople', 2],
] as const)(
  'the answer %s makes namesakes without contacts %i guardians',
  async (namesakeGuardians, guardianCount) => {
    const { previewFile } = await createImportScenario(server);

    const preview = await previewFile([ZOFIA, { ...JAN, guardianEmail: '' }], { namesakeGuardians });

    expect(preview).toMatchObject({ questions: [{ name: 'namesakeGuardians' }], totals: { guardianCount } });
  },
);

test('a new sibling joins the stored guardian, whose details stay', async () => {
  const { school, importFile, listRows } = await createImportScenario(server);
  const guardian = await school.addGuardianRecord({ name: 'Anna Nowak', email: 'nowy.adres@example.com' });
  await school.addChild(guardian.id, { name: 'Zofia Nowak' });

  await importFile([JAN, ZOFIA]);

  expect(await listRows('guardians')).toEqual([guardian]);
  expect(await listRows('children')).toHaveLength(2);
});

test('a child is not given to a login that has only claimed the e-mail address', async () => {
  const { school, importFile } = await createImportScenario(server);
  const stranger = await school.addGuardian({ displayName: 'Anna Nowak' });

  const totals = await importFile([{ ...ZOFIA, guardianEmail: stranger.email }], {
    registeredGuardians: 'inviteSeparately',
  });

  expect(totals.childCount).toBe(1);
  expect(await server.call(stranger, 'listOwnChildren')).toEqual([]);
});

test('linking a child to a login needs the answer of the admin', async () => {
  const { school, importFile } = await createImportScenario(server);
  const guardian = await school.addGuardian({ displayName: 'Anna Nowak' });
  const rows = [{ ...ZOFIA, guardianEmail: guardian.email }];
  await expect(importFile(rows)).rejects.toMatchObject({ code: 'import_question_unanswered' });

  await importFile(rows, { registeredGuardians: 'linkAccounts' });

  expect(await server.call(guardian, 'listOwnChildren')).toHaveLength(1);
});

test('a child whom an unconfirmed login added is not enrolled', async () => {
  const { school, previewFile } = await createImportScenario(server);
  const stranger = await school.addGuardian({ displayName: 'Anna Nowak' });
  await school.addChild(stranger.guardianId, { name: 'Zofia Nowak' });

  const preview = await previewFile([{ ...ZOFIA, groupName: 'Balet' }], {
    registeredGuardians: 'inviteSeparately',
  });

  expect(preview).toMatchObject({ errors: [{ code: 'addedByGuardian' }], totals: { enrolmentCount: 0 } });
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
