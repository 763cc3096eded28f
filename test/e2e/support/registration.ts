import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { FIXTURE_PASSWORD } from '../../../dev/fixtures/userFixture';
import { fillFields, pressButton } from './actions';

export function generateEmail() {
  return `${randomUUID().slice(0, 8)}@example.com`;
}

/** Submits the registration form, which must be open. */
export async function registerAccount(page: Page, fullName: string) {
  await fillFields(page, { 'Full name': fullName, 'E-mail': generateEmail(), Password: FIXTURE_PASSWORD });
  await pressButton(page, 'Register');
}
