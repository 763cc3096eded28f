import type { Page } from '@playwright/test';
import { pressButton } from './actions';

/** Presses the button that opens the file picker and picks `file`. */
export async function chooseFile(
  page: Page,
  buttonName: string,
  file: { name: string; mimeType: string; buffer: Buffer },
) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, buttonName);
  await (await fileChooser).setFiles(file);
}
