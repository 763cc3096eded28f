import {
  fillFields,
  getDialog,
  getScreen,
  openSection,
  pressButton,
  selectOption,
  waitForMailLink,
} from './support/actions';
import { expect, LAPTOP, test } from './support/fixtures';

test('an admin adds a child, invites the guardian and enrols the child in one form', async ({
  school,
  backend,
  openDevice,
}) => {
  await school.addGroup();
  const father = await school.addGuardianRecord({ name: 'Adam Lis', phone: '601234567' });
  const email = `ewa.${school.admin.email}`;
  const page = await openDevice(school.admin, LAPTOP);
  const screen = getScreen(page);
  await openSection(page, 'Families');
  await screen.getByRole('button', { name: 'Add child' }).first().click();

  await fillFields(screen, {
    'Child’s name': 'Ola Lis',
    'Birth date': '3.2.2019',
    'Guardian’s name': 'Ewa Lis',
    'E-mail': email,
  });
  await pressButton(screen, 'Add another guardian');
  await screen.getByRole('textbox', { name: 'Phone' }).last().fill('+48 601 234 567');
  await expect(screen.getByText(`${father.name} already has these contact details`)).toBeVisible();
  await pressButton(screen, 'Choose');
  await selectOption(page, 'Group', /Balet/);
  await pressButton(screen, 'Save');

  await expect(screen.getByRole('heading', { name: 'Ola Lis' })).toBeVisible();
  await expect(screen.getByText('Balet', { exact: true })).toBeVisible();
  await expect(screen.getByRole('button', { name: /Ewa Lis.*Primary guardian.*Invited/ })).toBeVisible();
  await expect(screen.getByRole('button', { name: /^Adam Lis/ })).toBeVisible();
  await waitForMailLink(backend.standIns, email, 'invitation');
});

test("a guardian's safety note reaches the teacher's list of participants", async ({ demo, openDevice }) => {
  const guardianPage = await openDevice(demo.guardian);
  await openSection(guardianPage, 'More');
  await pressButton(getScreen(guardianPage), 'Children');
  await pressButton(getScreen(guardianPage), /^Zosia Nowak/);
  await pressButton(getScreen(guardianPage), 'Edit child');
  await fillFields(getDialog(guardianPage), { 'Safety note': 'Alergia na orzechy' });
  await pressButton(getDialog(guardianPage), 'Save');
  await expect(getScreen(guardianPage).getByText('Alergia na orzechy')).toBeVisible();

  const teacherPage = await openDevice(demo.teacher);
  await openSection(teacherPage, 'Groups');
  await pressButton(teacherPage, 'Participants: Balet 7–9 lat');

  await expect(getScreen(teacherPage).getByText('Alergia na orzechy')).toBeVisible();
  await expect(teacherPage.getByRole('button', { name: 'Call Anna Nowak' })).toBeVisible();
});

test('a guardian adds a first child from an empty Home and is offered the groups', async ({
  school,
  openDevice,
}) => {
  const group = await school.addGroup();
  const page = await openDevice(await school.addGuardian());
  await expect(getScreen(page).getByText('No children yet — join with a code')).toBeVisible();

  await pressButton(page, 'Add child');
  await fillFields(getDialog(page), { 'Child’s name': 'Ola Nowak', 'Birth date': '03.02.2019' });
  await pressButton(getDialog(page), 'Save');

  await expect(page.getByRole('radio', { name: group.name })).toBeVisible();
  await pressButton(page, 'Back');
  await expect(getScreen(page).getByRole('button', { name: /Ola Nowak.*Choose classes/ })).toBeVisible();
  await expect(getScreen(page).getByText('No classes today')).toBeVisible();
});
