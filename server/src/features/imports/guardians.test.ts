import { expect, test } from 'vitest';
import { createImportScenario, JAN, ZOFIA } from '../../../../test/support/familyImport';
import { startTestServer } from '../../../../test/support/testServer';

const server = await startTestServer();

test.each([
  ['the same details', {}, {}],
  [
    'another letter case and word order',
    {},
    { guardianName: 'NOWAK anna', guardianEmail: 'ANNA@example.com' },
  ],
  ['a diminutive with the same e-mail', {}, { guardianName: 'Ania Nowak' }],
  ['a first name with the same e-mail', {}, { guardianName: 'Anna' }],
  ['a second surname', {}, { guardianName: 'Anna Nowak-Żak' }],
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

test('a new sibling joins a stored guardian who has changed their surname', async () => {
  const { school, importFile } = await createImportScenario(server);
  const guardian = await school.addGuardianRecord({ name: 'Anna Kowalska', email: ZOFIA.guardianEmail });
  await school.addChild(guardian.id, { name: 'Zofia Nowak' });

  expect(await importFile([JAN, ZOFIA])).toMatchObject({ childCount: 1, guardianCount: 0 });
});

test('a new sibling joins a guardian who was imported without a name', async () => {
  const { importFile } = await createImportScenario(server);
  await importFile([{ ...ZOFIA, guardianName: '' }]);

  expect(await importFile([JAN])).toMatchObject({ childCount: 1, guardianCount: 0 });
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

test.each([
  ['Anna Nowak', 'Anna Kowalska'],
  ['Anna Nowak', 'Ewa Nowak'],
  ['Anna Nowak', 'Aneta Nowak'],
  ['Anna Nowak', 'Anna'],
  ['Anna Maria Nowak', 'Anna Maria Kowalska'],
])('%s and %s with one phone number are two guardians', async (firstName, secondName) => {
  const { importFile } = await createImportScenario(server);

  const totals = await importFile(`Dziecko;Rodzic;E-mail;Telefon
Zofia Nowak;${firstName};anna@example.com;226001020
Jan Kowalski;${secondName};;226001020`);

  expect(totals.guardianCount).toBe(2);
});

test.each(['Anna Kowalska', 'Ewa Nowak'])(
  'Anna Nowak and %s with one e-mail address are two guardians',
  async (guardianName) => {
    const { importFile } = await createImportScenario(server);

    expect(await importFile([ZOFIA, { ...JAN, guardianName }])).toMatchObject({ guardianCount: 2 });
  },
);

test.each([
  ['no name', ';'],
  ['the same name and another e-mail', 'Anna Nowak;inna@example.com'],
])(
  'a phone number that several families use does not match a guardian with %s',
  async (_description, cells) => {
    const { importFile } = await createImportScenario(server);

    const totals = await importFile(`Dziecko;Rodzic;E-mail;Telefon
Zofia Nowak;Anna Nowak;anna@example.com;226001020
Jan Kowalski;${cells};226001020
Maja Lis;Ewa Lis;;226001020`);

    expect(totals.guardianCount).toBe(3);
  },
);

test('a phone number of one repeated digit does not match guardians without a name', async () => {
  const { importFile } = await createImportScenario(server);

  const totals = await importFile('Dziecko;Telefon\nZofia Nowak;999999999\nJan Kowalski;999999999');

  expect(totals.guardianCount).toBe(2);
});

test.each([
  ['Anna Nowak;', 'Anna Nowak'],
  [';Piotr Nowak', 'Piotr Nowak'],
])('with the parents "%s", the only contact columns belong to %s', async (cells, name) => {
  const { importFile, listRows } = await createImportScenario(server);

  await importFile(`Dziecko;Mama;Tata;Telefon;E-mail\nZofia Nowak;${cells};600100200;dom@example.com`);

  expect(await listRows('guardians')).toMatchObject([{ name, phone: '600100200', email: 'dom@example.com' }]);
});

test("the mother's phone number is not given to the father", async () => {
  const { previewFile } = await createImportScenario(server);

  const { children } = await previewFile(
    'Dziecko;Mama;Tata;Telefon mamy\nZofia Nowak;;Piotr Nowak;600100200',
  );

  expect(children[0]?.guardians).toMatchObject([
    { phone: '600100200' },
    { name: 'Piotr Nowak', phone: null },
  ]);
});
