import { expect, type Locator, type Page } from '@playwright/test';
import { FIXTURE_PASSWORD } from '../../../dev/fixtures/userFixture';
import type { StandIns } from '../../../dev/stand-ins/startStandIns';

/** The screen in front. Others stay mounted, so text queries on the whole page can match them too. */
export function getScreen(page: Page) {
  return page.getByRole('main');
}

export function getDialog(page: Page) {
  return page.getByRole('dialog').last();
}

export async function pressButton(scope: Page | Locator, name: string | RegExp) {
  await scope.getByRole('button', { name, exact: true }).click();
}

export async function fillFields(scope: Page | Locator, valuesByLabel: Record<string, string>) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await scope.getByRole('textbox', { name: label, exact: true }).fill(value);
  }
}

/** Chooses an option of a SelectField or FilterSelect. */
export async function selectOption(page: Page, label: string, option: string | RegExp) {
  await page
    .getByRole('button', { name: new RegExp(`^${label}:`) })
    .last()
    .click();
  await page.getByRole('dialog', { name: label, exact: true }).getByRole('radio', { name: option }).click();
}

/** Opens a bottom tab on a phone, or a sidebar item on a laptop. */
export async function openSection(page: Page, name: string) {
  await page.getByRole('navigation').getByRole('tab', { name, exact: true }).click();
}

/** Submits the sign-in form, which must be open. It works in both languages. */
export async function signIn(page: Page, email: string, password = FIXTURE_PASSWORD) {
  const passwordField = page.getByRole('textbox', { name: /^(Password|Hasło)$/ });
  await fillFields(page, { 'E-mail': email });
  await passwordField.fill(password);
  await passwordField.press('Enter');
  await expect(passwordField).toBeHidden();
  await expect(getScreen(page)).toBeVisible();
}

/** Waits for mail to `email` with a link that contains `path`, and returns the newest such link. */
export async function waitForMailLink({ mail }: StandIns, email: string, path: string) {
  const findLink = () =>
    mail.messages
      .filter((message) => message.to === email)
      .flatMap((message) => message.text.match(/https?:\/\/\S+/g) ?? [])
      .findLast((link) => link.includes(path));
  await expect.poll(findLink).toBeDefined();
  return findLink()!;
}

/** Waits until the screen in front has loaded its data. */
export async function waitForScreen(page: Page) {
  await expect(getScreen(page)).toBeVisible();
  await expect(page.getByRole('progressbar', { name: /^(Loading|Wczytywanie)$/ })).toHaveCount(0);
}
