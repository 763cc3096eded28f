import { chromium, type Page } from '@playwright/test';
import { seedDemoSchool } from '../../dev/demo/seedDemoSchool';
import { pressButton, signIn, waitForScreen } from '../e2e/support/actions';
import { openTodayClass } from '../e2e/support/attendance';
import { startBackend } from '../e2e/support/backend';
import { buildLaunchOptions } from '../e2e/support/chromium';

const PHONE_VIEWPORT = { width: 390, height: 844 };
const LAPTOP_VIEWPORT = { width: 1366, height: 844 };

const backend = await startBackend();
const browser = await chromium.launch(buildLaunchOptions());

async function saveScreenshot(
  role: string,
  viewport: typeof PHONE_VIEWPORT,
  arrangeScreen?: (page: Page) => Promise<void>,
) {
  const page = await browser.newPage({
    viewport,
    baseURL: backend.url,
    locale: 'en-GB',
    deviceScaleFactor: 1.5,
  });
  await page.goto('/sign-in');
  await signIn(page, `${role}@example.com`);
  await waitForScreen(page);
  await arrangeScreen?.(page);
  await page.screenshot({ path: `docs/images/${role}.png` });
}

async function markAttendance(page: Page) {
  await openTodayClass(page, 'Hip-hop Start');
  await pressButton(page, 'All present');
  await page.getByRole('radio', { name: 'Absent' }).nth(2).click();
}

try {
  await seedDemoSchool(backend.services);
  await backend.services.unscopedDb.updateTable('notifications').set({ seenAt: new Date() }).execute();
  await saveScreenshot('guardian', PHONE_VIEWPORT);
  await saveScreenshot('teacher', PHONE_VIEWPORT, markAttendance);
  await saveScreenshot('admin', LAPTOP_VIEWPORT);
} finally {
  await browser.close();
  await backend.close();
}
