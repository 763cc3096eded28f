import { addDays } from '@attendance/contract';
import type { Page } from '@playwright/test';
import type { SchoolFixture } from '../../dev/fixtures/SchoolFixture';
import { fillFields, getDialog, getScreen, openSection, pressButton, selectOption } from './support/actions';
import { expect, LAPTOP, test } from './support/fixtures';

async function addFamilyInArrears(school: SchoolFixture) {
  const guardian = await school.addGuardian();
  const child = await school.addChild(guardian.guardianId);
  await school.addCharge(child.id, { dueDate: addDays(school.today, -3) });
  return { guardian, child };
}

async function selectBillingAction(page: Page, name: string) {
  await openSection(page, 'Billing');
  await pressButton(page, 'More actions: Billing');
  await pressButton(getDialog(page), name);
}

test('an admin records a mistyped cash payment from the arrears list and voids it', async ({
  school,
  openDevice,
}) => {
  await addFamilyInArrears(school);
  const page = await openDevice(school.admin, LAPTOP);
  const familyRow = page.getByRole('button', { name: /days late/ });
  await openSection(page, 'Billing');

  await pressButton(page, 'Record payment: Anna Nowak');
  await fillFields(getDialog(page), { Amount: '128,20' });
  await pressButton(getDialog(page), /^Save 128.20/);
  await expect(familyRow).toContainText('71.80 PLN');

  await pressButton(page, /^Cash/);
  await pressButton(getDialog(page), 'Void');
  await fillFields(getDialog(page), { 'Reason for voiding': 'Wrong family' });
  await pressButton(getDialog(page), 'Void');
  await expect(familyRow).toContainText('200.00 PLN');
});

test('an admin cancels a paid charge and refunds the credit', async ({ school, openDevice }) => {
  const { guardian } = await addFamilyInArrears(school);
  const page = await openDevice(school.admin);
  await page.goto(`/billing/statements/${guardian.guardianId}`);
  await pressButton(page, 'Record payment');
  await pressButton(getDialog(page), /^Save 200.00/);

  await pressButton(page, /^Strój na występ/);
  await pressButton(getDialog(page), 'Cancel charge');
  await pressButton(page.getByRole('dialog', { name: /^Cancel/ }), 'Cancel charge');
  await pressButton(page, 'Refund');
  await pressButton(getDialog(page), 'Save');

  await expect(page.getByRole('button', { name: /^Refund\s· Transfer/ })).toContainText('−200.00 PLN');
  await expect(getScreen(page).getByText('All paid')).toBeVisible();
});

test("monthly and single charges of a group add up in the month's total", async ({ school, openDevice }) => {
  const group = await school.addGroup();
  await school.addEnrolledChildren(group.id, 3);
  await school.addClass(group.id, school.today);
  const page = await openDevice(school.admin);

  await selectBillingAction(page, 'Monthly charges');
  await pressButton(page, 'Issue 3 charges');
  await pressButton(getDialog(page), 'Issue');
  await expect(getScreen(page).getByText('This month is billed')).toBeVisible();
  await pressButton(page, 'Back');
  await selectBillingAction(page, 'New charge');
  await page.getByRole('radio', { name: 'Whole group' }).click();
  await selectOption(page, 'Group', /Balet/);
  await fillFields(getDialog(page), { Description: 'Costume', Amount: '50', 'Due date': school.today });
  await pressButton(getDialog(page), 'Issue');

  await page.getByRole('tab', { name: 'Charges' }).click();
  await expect(getScreen(page).getByText('750.00 PLN').first()).toBeVisible();
});

test('a guardian copies the account number that the admin entered, with the amount of the chosen charges', async ({
  school,
  openDevice,
}) => {
  const { guardian, child } = await addFamilyInArrears(school);
  await school.addCharge(child.id, { description: 'Obóz', amount: 45_050 });
  const adminPage = await openDevice(school.admin);
  await selectBillingAction(adminPage, 'Billing settings');
  await fillFields(adminPage, { 'Account number': 'PL61 1090 1014 0000 0712 1981 2874' });
  await pressButton(adminPage, 'Save');
  await expect(adminPage.getByText('Saved')).toBeVisible();
  const page = await openDevice(guardian, { permissions: ['clipboard-read', 'clipboard-write'] });
  const readClipboard = () => page.evaluate('navigator.clipboard.readText()');
  await openSection(page, 'Payments');

  await page.getByRole('checkbox', { name: /Strój na występ/ }).click();

  await pressButton(page, 'Copy: Account number');
  await expect.poll(readClipboard).toBe('61109010140000071219812874');
  await pressButton(page, 'Copy: Amount');
  await expect.poll(readClipboard).toBe('450,50');
});
