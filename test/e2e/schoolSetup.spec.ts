import { SchoolFixture } from '../../dev/fixtures/SchoolFixture';
import { fillFields, getDialog, getScreen, pressButton, waitForMailLink } from './support/actions';
import { expect, test } from './support/fixtures';
import { generateEmail, registerAccount } from './support/registration';

test(
  'a new owner finishes the wizard and sees the trial and the group on the Dashboard',
  { tag: '@check-1' },
  async ({ backend, openDevice }) => {
    const page = await openDevice(null);
    await pressButton(page, /^Create school/);
    await registerAccount(page, 'Ewa Lis');

    await expect(getScreen(page).getByText('Polish złoty (PLN)')).toBeVisible();
    await fillFields(page, { 'School name': 'Szkoła Pływania Delfinek' });
    await pressButton(page, 'Create school');

    await fillFields(page, { 'Location name': 'Wodnik', Address: 'ul. Abrahama 10, Warszawa' });
    await pressButton(page, 'Save');
    await pressButton(page, 'Next');

    await pressButton(page, 'Add group');
    await fillFields(getDialog(page), { Name: 'Żabki', Capacity: '8', 'Monthly price': '180' });
    await pressButton(getDialog(page), 'Save');
    await pressButton(page, 'Next');

    await pressButton(page, 'Żabki Add classes');
    await getDialog(page).getByRole('checkbox', { name: 'Tuesday' }).click();
    await fillFields(getDialog(page), { Start: '17:00', End: '17:45' });
    await pressButton(getDialog(page), 'Save');
    await pressButton(page, 'Next');

    const teacherEmail = generateEmail();
    await pressButton(page, 'Invite a teacher');
    await fillFields(getDialog(page), { 'E-mail': teacherEmail });
    await pressButton(getDialog(page), 'Send invitation');
    await waitForMailLink(backend.standIns, teacherEmail, '/invitation/');
    await pressButton(page, 'Generate a code for guardians');
    await expect(getScreen(page).getByText(/^[A-Z\d]{8}$/)).toBeVisible();
    await pressButton(page, 'Finish');

    await expect(page.getByRole('heading', { name: 'Dashboard' })).toBeVisible();
    await expect(getScreen(page).getByText('30 days left')).toBeVisible();
    await expect(getScreen(page).getByRole('button', { name: /Żabki.*0 of 8/ })).toBeVisible();
  },
);

test('the wizard resumes at the saved step on another device', async ({ backend, openDevice }) => {
  const { admin } = await SchoolFixture.create(backend.services, { school: { setupStep: 1 } });
  const firstDevice = await openDevice(admin);
  await pressButton(firstDevice, 'Next');
  await expect(getScreen(firstDevice).getByText('Step 3 of 5')).toBeVisible();

  const secondDevice = await openDevice(admin);

  await expect(getScreen(secondDevice).getByText('Step 3 of 5')).toBeVisible();
});

test('after the trial an admin requests activation from the banner', async ({ backend, openDevice }) => {
  const { admin } = await SchoolFixture.create(backend.services, { school: { trialEndsAt: '2020-01-01' } });
  const page = await openDevice(admin);

  await pressButton(page, 'Activate');
  await pressButton(page, 'Request activation');
  await pressButton(getDialog(page), 'Send request');

  await expect(getScreen(page).getByText('Request sent')).toBeVisible();
});
