import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import { randomUUID } from 'node:crypto';
import type { DemoSchool } from '../../../dev/demo/demoSchool';
import { seedDemoSchool } from '../../../dev/demo/seedDemoSchool';
import { SchoolFixture } from '../../../dev/fixtures/SchoolFixture';
import { signIn } from './actions';
import { startBackend, type Backend } from './backend';

export const PHONE = { viewport: { width: 360, height: 740 } };
export const LAPTOP = { viewport: { width: 1366, height: 800 } };

interface TestFixtures {
  /** A new school with an admin and one room. */
  school: SchoolFixture;
  /** A new copy of the demo school. */
  demo: DemoSchool;
  /** Opens the app in a separate browser context, signed in as `user` unless that is null. */
  openDevice: (user: { email: string } | null, options?: BrowserContextOptions) => Promise<Page>;
}

export const test = base.extend<TestFixtures, { backend: Backend }>({
  backend: [
    async ({}, provide) => {
      const backend = await startBackend();
      await provide(backend);
      await backend.close();
    },
    { scope: 'worker', timeout: 90_000 },
  ],

  school: async ({ backend }, provide) => provide(await SchoolFixture.create(backend.services)),

  demo: async ({ backend }, provide) =>
    provide(await seedDemoSchool(backend.services, `${randomUUID().slice(0, 6)}.example.com`)),

  openDevice: async ({ browser, backend }, provide) => {
    const contexts: BrowserContext[] = [];
    const uncaughtErrors: Error[] = [];
    await provide(async (user, options) => {
      const context = await browser.newContext({
        ...PHONE,
        baseURL: backend.url,
        locale: 'en-GB',
        reducedMotion: 'reduce',
        ...options,
      });
      contexts.push(context);
      context.on('weberror', (webError) => uncaughtErrors.push(webError.error()));
      const page = await context.newPage();
      await page.goto(user ? '/sign-in' : '/');
      if (user) {
        await signIn(page, user.email);
      }
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(uncaughtErrors).toEqual([]);
  },
});

export { expect };
