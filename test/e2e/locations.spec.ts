import { fillFields, getDialog, getScreen, openSection, pressButton } from './support/actions';
import { expect, LAPTOP, test } from './support/fixtures';

test('an admin adds a room after correcting its capacity', async ({ school, openDevice }) => {
  const page = await openDevice(school.admin, LAPTOP);
  await openSection(page, 'Locations');

  await pressButton(page, 'Add room');
  await fillFields(getDialog(page), { Name: 'Basen', Capacity: '201' });
  await pressButton(getDialog(page), 'Save');
  await expect(getDialog(page).getByText('Enter a whole number from 1 to 200')).toBeVisible();
  await fillFields(getDialog(page), { Capacity: '24' });
  await pressButton(getDialog(page), 'Save');

  await expect(getScreen(page).getByText('24 places')).toBeVisible();
});

test('closing a form with typed text asks before discarding it', async ({ school, openDevice }) => {
  const page = await openDevice(school.admin);
  await page.goto('/locations');
  await pressButton(page, 'Add location');
  await fillFields(getDialog(page), { Name: 'Żoliborz' });

  await pressButton(getDialog(page), 'Close');
  await pressButton(page, 'Keep editing');

  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('Żoliborz');
});
