import { postInput } from '@attendance/contract';
import type { SchoolFixture } from '../../dev/fixtures/SchoolFixture';
import { publishPost } from '../../server/src/features/posts/writePosts';
import { NEWS_VALUES } from '../support/posts';
import { getScreen, openSection, pressButton, waitForMailLink } from './support/actions';
import { expect, test } from './support/fixtures';

function publishNews(school: SchoolFixture) {
  return school.runInScope((scope) => publishPost(scope, postInput.validateSync(NEWS_VALUES)));
}

test('a guardian who comes back online gets the banner, the count and the post', async ({
  school,
  openDevice,
}) => {
  const page = await openDevice(await school.addGuardian());
  await openSection(page, 'News');
  await expect(getScreen(page).getByText('No news yet')).toBeVisible();
  await page.context().setOffline(true);
  await publishNews(school);

  await page.context().setOffline(false);

  await expect(page.getByRole('alert').filter({ hasText: NEWS_VALUES.title })).toBeVisible();
  await pressButton(page, 'Dismiss notification');
  await expect(page.getByRole('button', { name: 'Notifications, 1 unread' })).toBeVisible();
  await expect(getScreen(page).getByText(NEWS_VALUES.title)).toBeVisible();
});

test('a mail link switches to the role that was notified and opens the post', async ({
  backend,
  school,
  openDevice,
}) => {
  const page = await openDevice(school.admin);
  await school.addMembership(school.admin, 'teacher');
  const post = await publishNews(school);

  await page.goto(await waitForMailLink(backend.standIns, school.admin.email, '/notifications/'));

  await expect(page).toHaveURL(`/posts/${post.id}`);
  await expect(page.getByRole('heading', { name: NEWS_VALUES.title })).toBeVisible();
  await pressButton(page, 'Back');
  await expect(page.getByRole('button', { name: /Teacher\. Switch school or role/ })).toBeVisible();
});

test("a click on the browser's own notification opens the post", async ({ school, openDevice }) => {
  const page = await openDevice(await school.addGuardian());
  // The system's notification is outside the page, so this stand-in clicks itself.
  await page.evaluate(`window.Notification = class extends EventTarget {
    static permission = 'granted';
    constructor() {
      super();
      queueMicrotask(() => this.dispatchEvent(new Event('click')));
    }
    close() {}
  }; undefined`);

  const post = await publishNews(school);

  await expect(page).toHaveURL(`/posts/${post.id}`);
});
