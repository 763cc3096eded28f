import type { ApiArgs } from '@attendance/contract';
import { expect, test } from 'vitest';
import {
  createTwoGroupSchool,
  NEWS_VALUES,
  publishTestDocument,
  publishTestPost,
  targetGroups,
} from '../../../../test/support/posts';
import type { TestCaller } from '../../../../test/support/testClient';
import { startTestServer } from '../../../../test/support/testServer';

const server = await startTestServer();

async function listInbox(caller: TestCaller) {
  return (await server.call(caller, 'listNotifications', { language: 'pl' })).items;
}

/** A post for group A, which its guardian has read. */
async function createReadPost() {
  const scenario = await createTwoGroupSchool(server);
  const values = { ...NEWS_VALUES, ...targetGroups(scenario.groupA.id) };
  const postId = await publishTestPost(server, scenario.admin, values);
  await server.call(scenario.groupA.guardian, 'markNotificationsSeen', { targetId: postId });
  const editPost = (changes: Partial<ApiArgs<'updatePost'>>) =>
    server.call(scenario.admin, 'updatePost', { postId, ...values, ...changes });
  return { ...scenario, postId, editPost };
}

test.each([
  ['body', { body: ' ' }],
  ['fileId', { type: 'document' }],
  ['eventDate', { type: 'event' }],
  ['eventDate', { type: 'event', eventDate: '2027-01-06' }],
  ['questions', { type: 'survey' }],
] as const)('the field %s is refused for %j', async (field, values) => {
  const { admin } = await server.createSchool();

  await expect(publishTestPost(server, admin, values)).rejects.toMatchObject({
    code: 'validation_failed',
    field,
  });
});

test('the fields of other post types are ignored', async () => {
  const { admin } = await server.createSchool();

  const postId = await publishTestPost(server, admin, {
    eventDate: 'soon',
    questions: [{ text: '', options: [''] }],
  });

  expect(await server.call(admin, 'getPost', { postId })).toMatchObject({ eventDate: null, questions: [] });
});

test('only posts that were not opened are unread', async () => {
  const { admin, groupA } = await createReadPost();

  await publishTestPost(server, admin);

  expect((await server.call(groupA.guardian, 'listPosts', {})).items).toMatchObject([
    { isUnread: true },
    { isUnread: false },
  ]);
});

test('events in a date range are listed by date, all-day ones first', async () => {
  const { admin, groupA } = await createTwoGroupSchool(server);
  for (const [eventDate, eventTime] of [
    ['2027-01-20', '11:00'],
    ['2027-01-20', null],
    ['2027-01-21', null],
    ['2027-01-10', '18:30'],
  ]) {
    await publishTestPost(server, admin, { type: 'event', eventDate, eventTime });
  }

  const events = await server.call(groupA.guardian, 'listEvents', {
    firstDate: '2027-01-10',
    lastDate: '2027-01-20',
  });

  expect(events).toMatchObject([
    { date: '2027-01-10', time: '18:30' },
    { date: '2027-01-20', time: null },
    { date: '2027-01-20', time: '11:00' },
  ]);
});

test('an edit corrects the notification without repeating it', async () => {
  const { groupA, editPost } = await createReadPost();

  await editPost({ title: 'Nowe kostiumy' });

  expect(await listInbox(groupA.guardian)).toMatchObject([{ title: 'Nowe kostiumy', isSeen: true }]);
});

test('an edit notifies everyone again on request', async () => {
  const { groupA, editPost } = await createReadPost();

  await editPost({ isNotificationRepeated: true });

  expect(await listInbox(groupA.guardian)).toMatchObject([{ isSeen: false }]);
});

test('moving a post to another group moves its notifications', async () => {
  const { groupA, groupB, postId, editPost } = await createReadPost();

  await editPost(targetGroups(groupB.id));

  expect(await listInbox(groupA.guardian)).toEqual([]);
  expect(await listInbox(groupB.guardian)).toMatchObject([{ targetId: postId }]);
});

test("a post's type cannot change", async () => {
  const { editPost } = await createReadPost();

  await expect(editPost({ type: 'event', eventDate: '2027-02-01' })).rejects.toMatchObject({ field: 'type' });
});

test('a past event can still be edited', async () => {
  const { admin } = await server.createSchool();
  const values = { ...NEWS_VALUES, type: 'event', eventDate: '2027-01-08' } as const;
  const postId = await publishTestPost(server, admin, values);
  server.clock.setWarsawTime('2027-01-10');

  await server.call(admin, 'updatePost', { postId, ...values, body: 'Dziękujemy!' });

  expect(await server.call(admin, 'getPost', { postId })).toMatchObject({
    body: 'Dziękujemy!',
    isEdited: true,
  });
});

test('removing an attachment deletes its file', async () => {
  const { admin } = await server.createSchool();
  const postId = await publishTestDocument(server, admin, NEWS_VALUES);
  const { path } = await server.call(admin, 'getPostFilePath', { postId });

  await server.call(admin, 'updatePost', { postId, ...NEWS_VALUES });

  expect((await server.app.inject(path)).statusCode).toBe(404);
});

test('a withdrawn post is visible to admins only', async () => {
  const { admin, groupA, postId } = await createReadPost();

  await server.call(admin, 'withdrawPost', { postId });

  await expect(server.call(groupA.guardian, 'getPost', { postId })).rejects.toMatchObject({ status: 404 });
  expect(await server.call(admin, 'getPost', { postId })).toMatchObject({ isWithdrawn: true });
});

test('withdrawing a post deletes its notifications and its unsent mail', async () => {
  const { admin, groupA, postId } = await createReadPost();

  await server.call(admin, 'withdrawPost', { postId });

  expect(await listInbox(groupA.guardian)).toEqual([]);
  expect(await server.readMail(groupA.guardian.email)).toEqual([]);
});

test('a withdrawn post cannot be edited', async () => {
  const { admin, postId, editPost } = await createReadPost();
  await server.call(admin, 'withdrawPost', { postId });

  await expect(editPost({})).rejects.toMatchObject({ code: 'post_withdrawn' });
});
