import { formatGroupChoices, type FamilyImportPreview, type GroupChoice } from '@attendance/contract';
import { expect, test } from 'vitest';
import { generateFamilyRows } from '../../../../dev/fixtures/familyFile';
import { createImportScenario, JAN, ZOFIA } from '../../../../test/support/familyImport';
import { startTestServer } from '../../../../test/support/testServer';

const server = await startTestServer();
const BALLET_ROWS = [ZOFIA, JAN].map((row) => ({ ...row, groupName: 'Balet' }));

function chooseFirstGroup({ groups }: FamilyImportPreview, choice: GroupChoice) {
  return { groupChoices: formatGroupChoices(new Map([[groups[0]!.choiceKey, choice]])) };
}

test('a stored group is matched in any letter case, and no first charge is issued', async () => {
  const { school, importFile, listRows } = await createImportScenario(server);
  const group = await school.addGroup({ name: 'Hip-hop' });
  await school.addClass(group.id, '2027-01-12');

  await importFile([{ ...ZOFIA, groupName: 'HIP HOP' }]);

  expect(await listRows('enrolments')).toMatchObject([{ groupId: group.id }]);
  expect(await listRows('charges')).toEqual([]);
});

test('an unknown group is created with the price in the file and a place for each child', async () => {
  const { importFile, listRows } = await createImportScenario(server);

  await importFile(BALLET_ROWS.map((row) => ({ ...row, monthlyPrice: '165,50 zł' })));

  expect(await listRows('groups')).toMatchObject([{ name: 'Balet', monthlyPrice: 16_550, capacity: 2 }]);
});

test('a group with a chosen price is created once, however often the import is repeated', async () => {
  const { previewFile, importFile, listRows } = await createImportScenario(server);
  const options = chooseFirstGroup(await previewFile(BALLET_ROWS), { monthlyPrice: 18_000 });

  await importFile(BALLET_ROWS, options);
  await importFile(BALLET_ROWS, options);

  expect(await listRows('groups')).toMatchObject([{ monthlyPrice: 18_000 }]);
});

test('a name can be matched to a stored group with another name', async () => {
  const { school, previewFile, importFile, listRows } = await createImportScenario(server);
  const { id: groupId } = await school.addGroup({ name: 'Taniec klasyczny' });

  await importFile(BALLET_ROWS, chooseFirstGroup(await previewFile(BALLET_ROWS), { groupId }));

  expect(await listRows('enrolments')).toMatchObject([{ groupId }, { groupId }]);
});

test("another school's group cannot be chosen", async () => {
  const { previewFile, importFile } = await createImportScenario(server);
  const { id: groupId } = await (await server.createSchool()).addGroup();
  const options = chooseFirstGroup(await previewFile(BALLET_ROWS), { groupId });

  await expect(importFile(BALLET_ROWS, options)).rejects.toMatchObject({ status: 404 });
});

test('a name that two groups have is left for the admin to resolve', async () => {
  const { school, previewFile } = await createImportScenario(server);
  await Promise.all([school.addGroup(), school.addGroup()]);

  expect(await previewFile(BALLET_ROWS)).toMatchObject({ groups: [{ target: null }], warningCount: 2 });
});

test('a group renamed since the last import is not created again', async () => {
  const { school, importFile } = await createImportScenario(server);
  await importFile(BALLET_ROWS);
  await school.runInScope(({ db }) => db.updateTable('groups').set({ name: 'Balet I' }).execute());

  expect(await importFile(BALLET_ROWS)).toMatchObject({ groupCount: 0, enrolmentCount: 0 });
});

test.each([{ name: 'Balet I' }, { isActive: false }])(
  'a group changed to %j is not created again for a file with one more child',
  async (values) => {
    const { school, importFile, previewFile } = await createImportScenario(server);
    await importFile(BALLET_ROWS.slice(1));
    await school.runInScope(({ db }) => db.updateTable('groups').set(values).execute());

    expect(await previewFile(BALLET_ROWS)).toMatchObject({
      groups: [{ target: null }],
      totals: { groupCount: 0, enrolmentCount: 0 },
    });
  },
);

test('a group added to an imported file is created, also with a stored child in it', async () => {
  const { importFile } = await createImportScenario(server);
  const balletRow = { ...ZOFIA, groupName: 'Balet' };
  await importFile([balletRow]);

  const totals = await importFile([balletRow, ...[ZOFIA, JAN].map((row) => ({ ...row, groupName: 'Judo' }))]);

  expect(totals).toMatchObject({ groupCount: 1, enrolmentCount: 2 });
});

test('a child withdrawn since the last import is not enrolled again', async () => {
  const { school, importFile } = await createImportScenario(server);
  await importFile(BALLET_ROWS);
  await school.runInScope(({ db, now, today }) =>
    db.updateTable('enrolments').set({ withdrawnAt: now, lastDate: today }).execute(),
  );

  expect(await importFile(BALLET_ROWS)).toMatchObject({ enrolmentCount: 0 });
});

test('a child in two rows is one child in two groups', async () => {
  const { importFile } = await createImportScenario(server);

  const totals = await importFile(['Balet', 'Judo'].map((groupName) => ({ ...ZOFIA, groupName })));

  expect(totals).toMatchObject({ childCount: 1, enrolmentCount: 2 });
});

test.each([
  ['Balet; Szachy', ['Balet', 'Szachy']],
  ['Balet, Judo', ['Balet', 'Judo']],
  ['Balet, grupa starsza', ['Balet, grupa starsza']],
])('the cell "%s" names the groups %j', async (groupName, expectedNames) => {
  const { school, previewFile } = await createImportScenario(server);
  await Promise.all(['Balet', 'Judo'].map((name) => school.addGroup({ name })));

  const { groups } = await previewFile([{ ...ZOFIA, groupName }]);

  expect(groups.map(({ name }) => name).sort()).toEqual(expectedNames);
});

test('a group with too few places stops the import until the admin decides', async () => {
  const { school, importFile } = await createImportScenario(server);
  await school.addGroup({ capacity: 1 });

  await expect(importFile(BALLET_ROWS)).rejects.toMatchObject({ code: 'import_question_unanswered' });
});

test.each([
  ['raiseCapacity', 2],
  ['keepCapacity', 1],
] as const)('the answer %s leaves a full group of %i', async (fullGroups, capacity) => {
  const { school, importFile, listRows } = await createImportScenario(server);
  await school.addGroup({ capacity: 1 });

  expect(await importFile(BALLET_ROWS, { fullGroups })).toMatchObject({
    childCount: 2,
    enrolmentCount: capacity,
  });
  expect(await listRows('groups')).toMatchObject([{ capacity }]);
});

test('a group never grows past 200 places', async () => {
  const { previewFile } = await createImportScenario(server);
  const rows = generateFamilyRows(201).map((row) => ({ ...row, groupName: 'Chór' }));

  const { warnings } = await previewFile(rows, { fullGroups: 'raiseCapacity' });

  expect(warnings).toMatchObject([{ rowNumber: 202, code: 'groupFull' }]);
});

test("a price that differs from the group's is reported", async () => {
  const { school, previewFile } = await createImportScenario(server);
  await school.addGroup({ monthlyPrice: 20_000 });

  const { warnings } = await previewFile([{ ...ZOFIA, groupName: 'Balet', monthlyPrice: 150 }]);

  expect(warnings).toMatchObject([{ code: 'priceDiffers' }]);
});
