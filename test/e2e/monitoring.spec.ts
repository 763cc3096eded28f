import { SchoolFixture } from '../../dev/fixtures/SchoolFixture';
import { startSentrySink } from '../support/sentrySink';
import { getScreen, openSection, pressButton } from './support/actions';
import { startBackend } from './support/backend';
import { expect, LAPTOP, test } from './support/fixtures';

test('a crashed screen offers a way back and reaches Sentry without personal data', async ({
  openDevice,
}) => {
  const sink = await startSentrySink();
  const backend = await startBackend({ SENTRY_DSN: sink.dsn });
  const { admin, record } = await SchoolFixture.create(backend.services, { admin: { phone: '601234567' } });
  const page = await openDevice(admin, { ...LAPTOP, baseURL: backend.url });
  await page.goto(`/more?code=${record.publicCode}`);
  // React refuses to render an object, and its error message lists the object's keys.
  await page.route('**/api/locations', (route) =>
    route.fulfill({ json: [{ id: '1', name: { [admin.email]: admin.phone }, rooms: [] }] }),
  );

  await openSection(page, 'Locations');
  await expect(page.getByText('This screen stopped working')).toBeVisible();
  await pressButton(page, 'Back');

  await expect(getScreen(page).getByRole('heading', { name: 'More' })).toBeVisible();
  await expect.poll(() => sink.envelopes.join()).toContain('"exception"');
  for (const privateValue of [
    admin.name,
    admin.email.split('@')[0]!,
    '601234567',
    record.publicCode,
    record.name,
    admin.membershipId,
    'Bearer',
  ]) {
    expect(sink.envelopes.join()).not.toContain(privateValue);
  }
  await page.close();
  await backend.close();
  sink.close();
});
