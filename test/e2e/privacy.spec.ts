import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { FIXTURE_PASSWORD } from '../../dev/fixtures/userFixture';
import { fillFields, getDialog, getScreen, pressButton } from './support/actions';
import { expect, LAPTOP, test } from './support/fixtures';

async function confirmWithPassword(page: Page, buttonName: string, password = FIXTURE_PASSWORD) {
  await fillFields(getDialog(page), { 'Your password': password });
  await pressButton(getDialog(page), buttonName);
}

async function readDownload(page: Page, startDownload: () => Promise<void>) {
  const [download] = await Promise.all([page.waitForEvent('download'), startDownload()]);
  return readFile(await download.path(), 'utf8');
}

test('a guardian downloads their data after correcting the password', async ({ school, openDevice }) => {
  const guardian = await school.addGuardian();
  await school.addChild(guardian.guardianId);
  const page = await openDevice(guardian);
  await page.goto('/profile');
  await pressButton(page, 'Privacy and your data');
  await pressButton(page, 'Download my data');

  await confirmWithPassword(page, 'Download', 'wrong-password');
  await expect(getDialog(page).getByText('This is not your current password')).toBeVisible();

  expect(await readDownload(page, () => confirmWithPassword(page, 'Download'))).toContain('Zosia Nowak');
});

test('a sole admin deletes the school and then the account', async ({ school, openDevice }) => {
  const page = await openDevice(school.admin);
  await page.goto('/profile/privacy');

  await pressButton(page, 'Delete school');
  await getDialog(page).getByRole('checkbox').click();
  await confirmWithPassword(page, 'Delete school');
  await expect(page.getByText('The school has been deleted')).toBeVisible();
  await pressButton(page, 'Delete account');
  await confirmWithPassword(page, 'Delete account');

  await expect(page.getByText('Your account has been deleted')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Sign in', exact: true })).toBeVisible();
});

test('an admin exports and anonymises a family, and the audit log shows both', async ({
  school,
  openDevice,
}) => {
  const guardian = await school.addGuardianRecord();
  await school.addChild(guardian.id);
  const page = await openDevice(school.admin, LAPTOP);
  await page.goto(`/families/${guardian.id}`);

  expect(await readDownload(page, () => pressButton(page, /^Export family data/))).toContain('Zosia Nowak');
  await pressButton(page, /^Anonymise family/);
  await getDialog(page).getByRole('checkbox').click();
  await pressButton(getDialog(page), 'Anonymise');
  await expect(getScreen(page).getByText('This family has been anonymised')).toBeVisible();
  await page.goto('/settings/audit-log');
  await page.getByRole('radio', { name: 'Personal data' }).click();

  await expect(getScreen(page)).toContainText(
    /Anonymised a family.*Downloaded a family’s data.*Dane usunięte/,
  );
});

test("an admin deletes a visitor's rejected request", async ({ school, openDevice }) => {
  await school.insertRow('enrolmentRequests', {
    groupId: (await school.addGroup()).id,
    childName: 'Maja Lis',
    guardianName: 'Ewa Lis',
    status: 'rejected',
    createdAt: school.now,
  });
  const page = await openDevice(school.admin);
  await page.goto('/requests?filter=closed');

  await pressButton(page, /^Maja Lis/);
  await pressButton(getDialog(page), 'Delete request');
  await pressButton(page.getByRole('dialog', { name: 'Delete this request?' }), 'Delete');

  await expect(getScreen(page).getByText('No requests')).toBeVisible();
});
