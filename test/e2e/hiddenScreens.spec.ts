import { fillFields, getDialog, getScreen, openSection, pressButton, waitForScreen } from './support/actions';
import { expect, LAPTOP, test } from './support/fixtures';

test('a hidden screen is refetched when it returns, not after each write', async ({ school, openDevice }) => {
  const page = await openDevice(school.admin, LAPTOP);
  await openSection(page, 'Groups');
  await waitForScreen(page);
  await openSection(page, 'Locations');
  await school.addGroup({ name: 'Akrobatyka' });
  const requestedPaths: string[] = [];
  page.on('request', (request) => requestedPaths.push(new URL(request.url()).pathname));

  await pressButton(page, 'Add room');
  await fillFields(getDialog(page), { Name: 'Basen', Capacity: '24' });
  await pressButton(getDialog(page), 'Save');
  await expect(getScreen(page).getByText('24 places')).toBeVisible();
  expect(requestedPaths).not.toContain('/api/groups');

  await page.goBack();
  await expect(getScreen(page).getByText('Akrobatyka')).toBeVisible();
  expect(requestedPaths).toContain('/api/groups');
});
