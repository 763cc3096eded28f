import { expect, type Page } from '@playwright/test';
import { getScreen, pressButton } from './actions';
import { chooseFile } from './chooseFile';

export async function previewFamilyFile(page: Page, buffer: Buffer, name = 'rodziny.csv') {
  await page.goto('/import/families');
  await chooseFile(page, 'Choose a file', { name, mimeType: 'application/octet-stream', buffer });
}

/** Imports a file that raises no question, and stays on the result. */
export async function importFamilies(page: Page, buffer: Buffer, name?: string) {
  await previewFamilyFile(page, buffer, name);
  await pressButton(page, 'Import');
  await expect(getScreen(page).getByText('Import complete')).toBeVisible();
}
