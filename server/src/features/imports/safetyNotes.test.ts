import { expect, test } from 'vitest';
import { createImportScenario, ZOFIA } from '../../../../test/support/familyImport';
import { startTestServer } from '../../../../test/support/testServer';

const server = await startTestServer();

test('the note of a corrected row reaches a child whom another row has added', async () => {
  const { importFile, listRows } = await createImportScenario(server);
  const noteRow = { ...ZOFIA, safetyNote: 'Alergia na orzechy' };
  await importFile([ZOFIA, { ...noteRow, birthDate: '31.02.2018' }]);

  await importFile([ZOFIA, noteRow]);

  expect(await listRows('children')).toMatchObject([{ safetyNote: 'Alergia na orzechy' }]);
});

test('the preview lists a note that a stored child gains', async () => {
  const { importFile, previewFile } = await createImportScenario(server);
  await importFile([ZOFIA]);

  const { warnings } = await previewFile([{ ...ZOFIA, safetyNote: 'Astma' }]);

  expect(warnings).toMatchObject([{ code: 'noteAdded', value: 'Astma' }]);
});

test('a stored note is not replaced', async () => {
  const { importFile, listRows } = await createImportScenario(server);
  await importFile([{ ...ZOFIA, safetyNote: 'Astma' }]);

  await importFile([{ ...ZOFIA, safetyNote: 'Cukrzyca', groupName: 'Balet' }]);

  expect(await listRows('children')).toMatchObject([{ safetyNote: 'Astma' }]);
});

test('a note that differs from the stored one is reported', async () => {
  const { importFile, previewFile } = await createImportScenario(server);
  await importFile([{ ...ZOFIA, safetyNote: 'Astma' }]);

  const { warnings } = await previewFile([{ ...ZOFIA, safetyNote: 'Cukrzyca' }]);

  expect(warnings).toMatchObject([{ code: 'noteNotAdded', value: 'Cukrzyca' }]);
});

test('a new child gets the note of their second row', async () => {
  const { importFile, listRows } = await createImportScenario(server);

  await importFile([ZOFIA, { ...ZOFIA, safetyNote: 'Astma' }]);

  expect(await listRows('children')).toMatchObject([{ safetyNote: 'Astma' }]);
});
