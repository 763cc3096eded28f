import type { Locator, Page } from '@playwright/test';
import { getDialog, getScreen } from './support/actions';
import { expect, LAPTOP, test } from './support/fixtures';

const MAX_TAB_COUNT = 8;

async function tabTo(page: Page, control: Locator) {
  await expect(control).toBeVisible();
  const focusedControl = control.and(page.locator(':focus'));
  for (let tabCount = 0; tabCount < MAX_TAB_COUNT && !(await focusedControl.isVisible()); tabCount++) {
    await page.keyboard.press('Tab');
  }
  await expect(control).toBeFocused();
  await expect(control).toHaveCSS('outline-style', 'solid');
}

test('the office records a transfer by keyboard alone', { tag: '@a11y' }, async ({ school, openDevice }) => {
  const guardian = await school.addGuardianRecord({ name: 'Anna Nowak' });
  await school.addChild(guardian.id);
  const page = await openDevice(school.admin, LAPTOP);
  const { keyboard } = page;
  const dialog = getDialog(page);
  const recordButton = page.getByRole('button', { name: 'Record payment' });

  await test.step('opening a section moves the focus into it', async () => {
    await tabTo(page, page.getByRole('tab', { name: 'Billing' }));
    await keyboard.press('Enter');
    await expect(getScreen(page)).toBeFocused();
    await tabTo(page, recordButton);
  });

  await test.step('a dialog takes the focus, and Escape returns it', async () => {
    await keyboard.press('Enter');
    await expect(dialog.getByRole('searchbox')).toBeFocused();
    await keyboard.press('Escape');
    await expect(recordButton).toBeFocused();
  });

  await test.step('Space presses a button and a radio button', async () => {
    await keyboard.press('Space');
    await tabTo(page, dialog.getByRole('button', { name: 'Anna Nowak' }));
    await keyboard.press('Enter');
    await expect(dialog.getByRole('textbox', { name: 'Amount' })).toBeVisible();
    await tabTo(page, dialog.getByRole('radio', { name: 'Transfer' }));
    await keyboard.press('Space');
  });

  await test.step('Tab wraps within the dialog, and Enter in a field submits', async () => {
    await tabTo(page, dialog.getByRole('textbox', { name: 'Amount' }));
    await keyboard.type('120');
    await keyboard.press('Enter');
    await expect(recordButton).toBeFocused();
  });

  await tabTo(page, page.getByRole('tab', { name: 'Payments' }));
  await keyboard.press('Space');
  await expect(page.getByRole('button', { name: /Anna Nowak.*Transfer.*120\.00/ })).toBeVisible();
});
