import { fillFields, getScreen, pressButton, waitForMailLink } from './support/actions';
import { expect, test } from './support/fixtures';

test('a mailed reset link sets a new password and signs in', async ({ backend, school, openDevice }) => {
  const { email } = school.admin;
  const page = await openDevice(null);
  await pressButton(page, 'Sign in');
  await fillFields(page, { 'E-mail': email });
  await pressButton(page, 'Forgot password?');
  await pressButton(page, 'Send link');

  await page.goto(await waitForMailLink(backend.standIns, email, '/reset-password/'));
  await fillFields(page, { 'New password': 'zielony-parasol-7' });
  await pressButton(page, 'Save password');

  await expect(getScreen(page).getByRole('heading', { name: 'Dashboard' })).toBeVisible();
});

test('a device stays signed out after a reload', async ({ school, openDevice }) => {
  const page = await openDevice(school.admin);
  const signInButton = page.getByRole('button', { name: 'Sign in' });
  await page.goto('/profile');

  await pressButton(page, 'Sign out');
  await expect(signInButton).toBeVisible();
  await page.reload();

  await expect(signInButton).toBeVisible();
});
