import { SchoolFixture } from '../../dev/fixtures/SchoolFixture';
import { fillFields, getDialog, getScreen, openSection, pressButton } from './support/actions';
import { expect, LAPTOP, test } from './support/fixtures';

test('Back retraces the sections opened from the sidebar', async ({ school, openDevice }) => {
  const page = await openDevice(school.admin, LAPTOP);
  const heading = page.getByRole('heading', { level: 1 });
  for (const section of ['Timetable', 'Families', 'Groups', 'Requests', 'Billing']) {
    await openSection(page, section);
    await expect(page).toHaveURL(`/${section.toLowerCase()}`);
  }

  for (const section of ['Requests', 'Groups', 'Families', 'Timetable', 'Dashboard']) {
    await page.goBack();
    await expect(heading).toHaveText(section);
  }
});

test('a screen opened by its URL highlights its section in the sidebar', async ({ school, openDevice }) => {
  const page = await openDevice(school.admin, LAPTOP);

  await page.goto('/billing/monthly');

  await expect(page.getByRole('navigation').getByRole('tab', { selected: true })).toHaveText('Billing');
});

test('Back keeps what was typed in a dialog', async ({ school, openDevice }) => {
  const page = await openDevice(school.admin, LAPTOP);
  await openSection(page, 'Locations');
  await pressButton(page, 'Add location');
  await fillFields(getDialog(page), { Name: 'Wola' });

  await page.goBack();
  await pressButton(getDialog(page), 'Keep editing');

  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('Wola');
});

test('Back in the wizard opens the previous step, which survives a reload', async ({
  backend,
  openDevice,
}) => {
  const { admin } = await SchoolFixture.create(backend.services, { school: { setupStep: 1 } });
  const page = await openDevice(admin);
  await pressButton(page, 'Next');
  await expect(page).toHaveURL('/setup?step=3');

  await page.goBack();
  await expect(getScreen(page).getByText('Step 2 of 5')).toBeVisible();
  await page.reload();

  await expect(getScreen(page).getByText('Step 2 of 5')).toBeVisible();
});
