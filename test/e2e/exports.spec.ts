import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { readSheet } from 'read-excel-file/node';
import { buildFamilyCsv, generateFamilyRows } from '../../dev/fixtures/familyFile';
import { getDialog, getScreen, pressButton } from './support/actions';
import { expect, test } from './support/fixtures';
import { importFamilies } from './support/importFamilies';

async function downloadExport(page: Page, buttonName: string) {
  const downloadEvent = page.waitForEvent('download');
  await pressButton(getDialog(page), buttonName);
  const download = await downloadEvent;
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}

// The table is large enough to go through the production build's child process.
test('an admin downloads 400 children as a workbook', async ({ school, openDevice }) => {
  const page = await openDevice(school.admin);
  await importFamilies(page, buildFamilyCsv(generateFamilyRows(400)));
  await page.goto('/import-export');

  await pressButton(getScreen(page), /^Families/);
  const file = await downloadExport(page, 'Export');

  expect(file.name).toMatch(/^families-[\d-]+\.xlsx$/);
  expect(await readSheet(file.bytes)).toHaveLength(401);
});

test("a survey's results export its answers in the reader's language", async ({ demo, openDevice }) => {
  const survey = await demo.school.runInScope(({ db }) =>
    db.selectFrom('posts').select('id').where('type', '=', 'survey').executeTakeFirstOrThrow(),
  );
  const page = await openDevice(demo.school.admin, { locale: 'pl-PL' });
  await page.goto(`/posts/${survey.id}`);

  await pressButton(page, 'Eksportuj odpowiedzi');
  await getDialog(page).getByRole('radio', { name: 'CSV' }).click();
  const file = await downloadExport(page, 'Eksportuj');

  expect(file.bytes.toString()).toMatch(/^\ufeffOsoba;Dzieci;Data;.+\r\n.+/);
});
