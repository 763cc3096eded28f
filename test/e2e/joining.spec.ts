import { toBuffer as renderQrCode } from 'qrcode';
import { addJoinCode } from '../../dev/fixtures/joinCodeFixture';
import { addUser } from '../../dev/fixtures/userFixture';
import { inviteGuardians } from '../../server/src/features/invitations';
import {
  fillFields,
  getDialog,
  getScreen,
  openSection,
  pressButton,
  waitForMailLink,
} from './support/actions';
import { expect, LAPTOP, test } from './support/fixtures';
import { generateEmail, registerAccount } from './support/registration';

const EMPTY_HOME_TEXT = 'No children yet — join with a code';

test(
  "a second device joins with an admin's code and gets an empty Home",
  { tag: '@check-2' },
  async ({ demo, openDevice }) => {
    const adminPage = await openDevice(demo.admin, LAPTOP);
    await openSection(adminPage, 'Join codes');
    await pressButton(adminPage, 'New code');
    await pressButton(getDialog(adminPage), 'Create code');
    const code = await getDialog(adminPage)
      .getByText(/^[A-Z\d]{8}$/)
      .innerText();
    await pressButton(getDialog(adminPage), 'Close');

    const guardianPage = await openDevice(null);
    await pressButton(guardianPage, /^Join with code/);
    await fillFields(guardianPage, { Code: code.toLowerCase() });
    await pressButton(guardianPage, 'Join');
    await pressButton(guardianPage, 'Register');
    await registerAccount(guardianPage, 'Ewa Lis');

    await expect(getScreen(guardianPage).getByText(EMPTY_HOME_TEXT)).toBeVisible();
    await openSection(adminPage, 'Users and roles');
    await expect(getScreen(adminPage).getByRole('button', { name: /Ewa Lis.*Guardian/ })).toBeVisible();
  },
);

test('without a camera, an unknown typed code shows "Code not recognised"', async ({ openDevice }) => {
  const page = await openDevice(null);
  await pressButton(page, /^Join with code/);
  await pressButton(page, 'Scan QR code');
  await expect(getDialog(page).getByText('The camera is not available')).toBeVisible();

  await pressButton(getDialog(page), 'Type the code');
  await fillFields(page, { Code: 'AAAAAAAA' });
  await pressButton(page, 'Join');

  await expect(getScreen(page).getByText('Code not recognised')).toBeVisible();
});

test('a user without a school joins by a picture of the QR code', async ({ backend, school, openDevice }) => {
  const { code } = await addJoinCode(school);
  const buffer = await renderQrCode(`${backend.url}/join/${code}`);
  const page = await openDevice(await addUser(backend.services));
  await pressButton(page, 'Scan QR code');

  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(getDialog(page), 'Choose a picture');
  await (await fileChooser).setFiles({ name: 'code.png', mimeType: 'image/png', buffer });

  await expect(getScreen(page).getByText(EMPTY_HOME_TEXT)).toBeVisible();
});

test('an invited guardian registers from the mailed link and sees their child', async ({
  backend,
  school,
  openDevice,
}) => {
  const email = generateEmail();
  const guardian = await school.addGuardianRecord({ email });
  await school.addChild(guardian.id, { name: 'Hania Lis' });
  await school.runInScope((scope) => inviteGuardians(scope, [guardian.id]));
  const page = await openDevice(null);

  await page.goto(await waitForMailLink(backend.standIns, email, '/invitation/'));
  await pressButton(page, 'Register');
  await registerAccount(page, 'Ewa Lis');
  await openSection(page, 'More');
  await pressButton(page, 'Children');

  await expect(getScreen(page).getByText('Hania Lis')).toBeVisible();
});
