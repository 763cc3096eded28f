import type { Page } from '@playwright/test';
import { hashSchoolData } from '../support/schoolData';
import { getDialog, getScreen, openSection, pressButton } from './support/actions';
import { expect, LAPTOP, test } from './support/fixtures';

async function expectLoadedPreview(page: Page, text: string | RegExp) {
  const screen = getScreen(page);
  await expect(screen.getByText(text).first()).toBeVisible();
  await expect(screen.getByLabel('Loading')).toHaveCount(0);
  await expect(screen.getByRole('button', { name: 'Try again', exact: true })).toHaveCount(0);
  await expect(screen.getByText('Preview: Anna Nowak')).toBeVisible();
}

async function visitSection(page: Page, name: string) {
  await openSection(page, name);
  await expectLoadedPreview(page, name);
  for (const tab of await getScreen(page).getByRole('tab').all()) {
    await tab.click();
    await expectLoadedPreview(page, name);
  }
}

async function visitRow(page: Page, rowName: string | RegExp, expectedText: string | RegExp) {
  await getScreen(page).getByRole('button', { name: rowName }).first().click();
  await expect(getScreen(page).getByRole('button', { name: 'Back', exact: true })).toBeVisible();
  await expectLoadedPreview(page, expectedText);
}

test("a walk through every preview screen leaves the school's data identical", async ({
  demo,
  openDevice,
}) => {
  const page = await openDevice(demo.admin, LAPTOP);
  await pressButton(getScreen(page), 'Guardian preview');
  await getScreen(page).getByRole('searchbox').fill('anna nowak');
  await pressButton(getScreen(page), /^Anna Nowak/);
  await expect(page.getByText('Preview: Anna Nowak')).toBeVisible();
  // Starting the preview is audited, so the baseline is taken after it.
  const initialHash = await hashSchoolData(demo.school);

  await visitRow(page, /Balet 7–9 lat.*Zosia Nowak/, 'Report absence');
  await pressButton(getScreen(page), 'Report absence');
  await expect(page.getByText('Nothing can be changed in a preview')).toBeVisible();
  for (const section of ['Home', 'Schedule', 'Payments', 'Enrol', 'ID card', 'Calendar feed', 'News']) {
    await visitSection(page, section);
  }
  await visitRow(page, 'Letnie warsztaty taneczne', 'Letnie warsztaty taneczne');
  await visitRow(page, /^Notifications/, 'Notifications');
  await visitSection(page, 'Children');
  await visitRow(page, 'Zosia Nowak', 'Balet 7–9 lat');
  await pressButton(getScreen(page), 'Edit child');
  await getDialog(page).getByRole('textbox', { name: 'Child’s name' }).fill('Zofia');
  await pressButton(getDialog(page), 'Save');
  await expect(getDialog(page).getByText('Nothing can be changed in a preview').first()).toBeVisible();

  expect(await hashSchoolData(demo.school)).toBe(initialHash);
});

test('an admin previews a guardian without a login and returns to the family', async ({
  school,
  openDevice,
}) => {
  const guardian = await school.addGuardianRecord();
  await school.addChild(guardian.id);
  const page = await openDevice(school.admin);
  await page.goto(`/families/${guardian.id}`);
  await pressButton(page, 'More actions: Ewa Kowalska');
  await pressButton(getDialog(page), 'Guardian preview');
  await expect(getScreen(page).getByText('No classes today')).toBeVisible();

  await pressButton(getScreen(page), 'Exit preview');

  await expect(getScreen(page).getByRole('heading', { name: 'Ewa Kowalska' })).toBeVisible();
});
