import { createIssue, type PostEditInput, type PostInput } from '@attendance/contract';
import type { SchoolScope } from '../../core/access/schoolScope';
import { ApiError, createValidationError } from '../../core/errors';
import { attachFile, deleteFile } from '../files';
import { deleteNotifications, publishChange, reviseNotifications, sendNotifications } from '../notifications';
import type { PostRecord } from './access';
import { listAudienceMembers, type AudienceTarget } from './audience';
import { buildPostDraft } from './postNotification';
import { saveQuestions } from './surveyQuestions';

function assertNewDatesNotPast({ today }: SchoolScope, input: PostInput, post?: PostRecord): void {
  for (const key of ['eventDate', 'surveyLastDate'] as const) {
    const date = input[key];
    if (date && date < today && date !== post?.[key]) {
      throw createValidationError(key, createIssue('pastDate'));
    }
  }
}

async function saveGroups({ db }: SchoolScope, postId: string, groupIds: string[]): Promise<void> {
  await db.deleteFrom('postGroups').where('postId', '=', postId).execute();
  if (groupIds.length > 0) {
    const rows = [...new Set(groupIds)].map((groupId) => ({ postId, groupId }));
    await db.insertInto('postGroups').values(rows).execute();
  }
}

function publishPostChange(scope: SchoolScope, { audience, groupIds }: AudienceTarget): void {
  publishChange(scope, 'posts', audience === 'groups' ? { groupIds } : undefined);
}

export async function publishPost(scope: SchoolScope, input: PostInput): Promise<{ id: string }> {
  const { groupIds, questions, ...columns } = input;
  assertNewDatesNotPast(scope, input);
  if (input.fileId) {
    await attachFile(scope, input.fileId);
  }
  const post = await scope.db
    .insertInto('posts')
    .values({ ...columns, publishedAt: scope.now })
    .returning('id')
    .executeTakeFirstOrThrow();
  await saveGroups(scope, post.id, groupIds);
  if (questions) {
    await saveQuestions(scope, post.id, questions);
  }
  await sendNotifications(scope, [buildPostDraft(post.id, input, await listAudienceMembers(scope, input))]);
  // The notification makes the audience refetch, so only admins need the signal.
  publishChange(scope, 'posts', {});
  return post;
}

async function notifyOfEdit(
  scope: SchoolScope,
  post: PostRecord,
  { isNotificationRepeated, ...input }: PostEditInput,
): Promise<void> {
  const members = await listAudienceMembers(scope, input);
  if (isNotificationRepeated) {
    await deleteNotifications(scope, post.id);
    await sendNotifications(scope, [buildPostDraft(post.id, input, members)]);
    return;
  }
  const previousIds = new Set((await listAudienceMembers(scope, post)).map(({ id }) => id));
  const remainingMembers = members.filter(({ id }) => previousIds.has(id));
  const addedMembers = members.filter(({ id }) => !previousIds.has(id));
  await reviseNotifications(scope, buildPostDraft(post.id, input, remainingMembers));
  await sendNotifications(scope, [buildPostDraft(post.id, input, addedMembers)]);
}

export async function updatePost(scope: SchoolScope, post: PostRecord, input: PostEditInput): Promise<void> {
  const { title, body, audience, fileId, eventDate, eventTime, eventPlace, surveyLastDate } = input;
  if (post.withdrawnAt) {
    throw new ApiError('post_withdrawn', `Post ${post.id} is withdrawn`);
  }
  if (input.type !== post.type) {
    throw createValidationError('type');
  }
  assertNewDatesNotPast(scope, input, post);

  if (fileId && fileId !== post.fileId) {
    await attachFile(scope, fileId);
  }
  await scope.db
    .updateTable('posts')
    .set({ title, body, audience, fileId, eventDate, eventTime, eventPlace, surveyLastDate })
    .set({ editedAt: scope.now })
    .where('id', '=', post.id)
    .execute();
  if (post.fileId && fileId !== post.fileId) {
    await deleteFile(scope, post.fileId);
  }
  await saveGroups(scope, post.id, input.groupIds);
  if (input.questions) {
    await saveQuestions(scope, post.id, input.questions);
  }
  await notifyOfEdit(scope, post, input);
  publishPostChange(scope, post);
}

export async function withdrawPost(scope: SchoolScope, post: PostRecord): Promise<void> {
  const withdrawnAt = post.withdrawnAt ?? scope.now;
  await scope.db.updateTable('posts').set({ withdrawnAt }).where('id', '=', post.id).execute();
  await deleteNotifications(scope, post.id);
  publishPostChange(scope, post);
}
