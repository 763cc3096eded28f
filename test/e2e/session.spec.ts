import { getScreen, signIn } from './support/actions';
import { expect, test } from './support/fixtures';

test('two tabs that refresh their tokens at once both stay signed in', async ({ school, openDevice }) => {
  const firstTab = await openDevice(school.admin);
  const tabs = [firstTab, await firstTab.context().newPage()];

  for (let round = 0; round < 3; round++) {
    await Promise.all(
      tabs.map(async (tab) => {
        await tab.goto('/locations');
        await expect(getScreen(tab).getByText('Sala Lustrzana')).toBeVisible();
      }),
    );
  }
});

test('a link opened while signed out leads to its screen after signing in', async ({
  school,
  openDevice,
}) => {
  const page = await openDevice(null);
  await page.goto('/locations');

  await page.getByRole('button', { name: 'Sign in' }).click();
  await signIn(page, school.admin.email);

  await expect(getScreen(page).getByText('Sala Lustrzana')).toBeVisible();
});
