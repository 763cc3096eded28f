import { fillFields, getDialog, getScreen, pressButton } from './support/actions';
import { expect, LAPTOP, test } from './support/fixtures';

test('an admin copies a group to a new season and approves its children at once', async ({
  school,
  openDevice,
}) => {
  await school.addEnrolledChildren((await school.addGroup({ name: 'Balet' })).id, 3);
  const page = await openDevice(school.admin, LAPTOP);
  await page.goto('/new-season');

  await pressButton(page, 'Add all');
  await fillFields(page.getByRole('group', { name: 'Balet' }), { 'Monthly price': '215,50' });
  await pressButton(page, 'Create season');
  await pressButton(page, 'Review the requests');
  await pressButton(page, 'Select');
  await pressButton(page, 'Select all');
  await pressButton(page, 'Approve');
  await pressButton(getDialog(page), 'Approve');

  await expect(getScreen(page).getByText('Approved: 3')).toBeVisible();
  const charges = await school.runInScope(({ db }) => db.selectFrom('charges').select('amount').execute());
  expect(charges).toEqual(Array(3).fill({ amount: 21_550 }));
});
