import type { Page } from '@playwright/test';
import { addJoinCode } from '../../dev/fixtures/joinCodeFixture';
import { FIXTURE_PASSWORD } from '../../dev/fixtures/userFixture';
import {
  fillFields,
  getDialog,
  getScreen,
  openSection,
  pressButton,
  waitForMailLink,
} from './support/actions';
import { expect, LAPTOP, test } from './support/fixtures';

async function fillPublicForm(page: Page, email: string) {
  await fillFields(page, {
    'Child’s full name': 'Maja Lis',
    'Birth date': '04.03.2019',
    'Your full name': 'Ewa Lis',
    'E-mail': email,
    Phone: '+48 501 502 503',
  });
  await page.getByRole('checkbox', { name: /^I agree/ }).click();
}

test(
  'a visitor joins the waiting list of a full group at position 1',
  { tag: '@check-3' },
  async ({ demo, openDevice }) => {
    const visitor = await openDevice(null);
    await pressButton(visitor, /^Enrol without account/);
    await fillFields(visitor, { 'School code': demo.school.record.publicCode.toLowerCase() });
    await pressButton(visitor, 'Show groups');
    await visitor.getByRole('radio', { name: /^Lekcje indywidualne.*Waiting list/ }).click();
    await fillPublicForm(visitor, `ewa.${demo.admin.email}`);

    await pressButton(visitor, 'Join the waiting list');

    await expect(getScreen(visitor).getByText('Waiting list, position 1')).toBeVisible();
    const office = await openDevice(demo.admin, LAPTOP);
    await openSection(office, 'Requests');
    await expect(office.getByRole('button', { name: /^Maja Lis/ })).toContainText('Waiting list, position 1');
  },
);

test('a visitor goes from the public link to a paid first charge', async ({ demo, backend, openDevice }) => {
  const email = `ewa.${demo.admin.email}`;
  const visitor = await openDevice(null);
  await visitor.goto(`/apply/${demo.school.record.publicCode}`);
  await visitor.getByRole('radio', { name: /^Balet Ursynów/ }).click();
  await fillPublicForm(visitor, email);
  await pressButton(visitor, 'Send request');
  await expect(getScreen(visitor).getByText('Awaiting approval')).toBeVisible();

  const office = await openDevice(demo.admin);
  await getScreen(office).getByRole('button', { name: 'Pending requests' }).first().click();
  await pressButton(office, /^Maja Lis/);
  await expect(office.getByRole('textbox', { name: 'First charge' })).toHaveValue('200');
  await pressButton(getDialog(office), 'Approve');

  await visitor.goto(await waitForMailLink(backend.standIns, email, '/invitation/'));
  await pressButton(visitor, 'Register');
  await fillFields(visitor, { 'Full name': 'Ewa Lis', 'E-mail': email, Password: FIXTURE_PASSWORD });
  await pressButton(visitor, 'Register');
  await expect(getScreen(visitor)).toContainText('200.00 PLN');
  await pressButton(getScreen(visitor), 'Pay');
  await pressButton(getDialog(visitor), /^PayU/);
  await pressButton(visitor, 'Succeed');
  await expect(getScreen(visitor).getByText('Payment succeeded')).toBeVisible();
  await pressButton(visitor, 'See balance');
  await getScreen(visitor).getByRole('tab', { name: 'Charges' }).click();

  await expect(getScreen(visitor)).toContainText(/Maja Lis.*Paid/);
});

test('a guardian joins a waiting list and leaves it', async ({ demo, openDevice }) => {
  const page = await openDevice(demo.guardian, LAPTOP);
  const position = getScreen(page).getByText('Waiting list, position 4');
  await openSection(page, 'Enrol');
  await page.getByRole('radio', { name: /^Taniec nowoczesny/ }).click();
  await pressButton(page, 'Join the waiting list');
  await expect(position).toBeVisible();

  await pressButton(page, 'More actions: Taniec nowoczesny');
  await pressButton(page, 'Leave the waiting list');
  await pressButton(page.getByRole('dialog', { name: /^Jan Nowak/ }), 'Leave the waiting list');

  await expect(page.getByRole('radio', { name: /^Taniec nowoczesny/ })).toBeVisible();
  await expect(position).toBeHidden();
});

test('a guardian withdraws a child after seeing what stays to pay', async ({ demo, openDevice }) => {
  const page = await openDevice(demo.guardian);
  await page.goto(`/enrol?childId=${demo.childIds.zosia}`);

  await pressButton(page, 'More actions: Balet 7–9 lat');
  await pressButton(page, 'Withdraw');
  await expect(getDialog(page)).toContainText(/Still to pay.*200\.00/);
  await pressButton(getDialog(page), 'Withdraw');

  await expect(page.getByRole('radio', { name: /^Balet 7–9 lat/ })).toBeVisible();
});

test("a signed-in person opens the form by a join code, with the code's group chosen", async ({
  school,
  openDevice,
}) => {
  await school.addGroup({ name: 'Balet' });
  const { code } = await addJoinCode(school, { groupId: (await school.addGroup({ name: 'Jazz' })).id });
  const page = await openDevice(await school.addTeacher());

  await page.goto(`/apply/${code}`);

  await expect(page.getByRole('radio', { name: /^Jazz/ })).toBeChecked();
});
