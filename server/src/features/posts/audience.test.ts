import { expect, test } from 'vitest';
import {
  buildAnswers,
  createTwoGroupSchool,
  publishTestDocument,
  publishTestPost,
  SURVEY_VALUES,
  targetGroups,
} from '../../../../test/support/posts';
import type { TestCaller } from '../../../../test/support/testClient';
import { startTestServer } from '../../../../test/support/testServer';

const server = await startTestServer();

async function listPostIds(caller: TestCaller) {
  return (await server.call(caller, 'listPosts', {})).items.map(({ id }) => id);
}

async function createGroupSurvey() {
  const scenario = await createTwoGroupSchool(server);
  const values = { ...SURVEY_VALUES, ...targetGroups(scenario.groupA.id) };
  return { ...scenario, postId: await publishTestDocument(server, scenario.admin, values) };
}

test("a group's post is listed for its guardian and its teacher only", async () => {
  const { groupA, groupB, postId } = await createGroupSurvey();

  const lists = await Promise.all(
    [groupA.guardian, groupA.teacher, groupB.guardian, groupB.teacher].map(listPostIds),
  );

  expect(lists).toEqual([[postId], [postId], [], []]);
});

test.each(['getPost', 'getPostFilePath'] as const)(
  "another group's guardian gets 404 from %s",
  async (route) => {
    const { groupB, postId } = await createGroupSurvey();

    await expect(server.call(groupB.guardian, route, { postId })).rejects.toMatchObject({ status: 404 });
  },
);

test("another group's guardian cannot answer the survey by id", async () => {
  const { admin, groupB, postId } = await createGroupSurvey();
  const answers = await buildAnswers(server, admin, postId);

  await expect(server.call(groupB.guardian, 'answerSurvey', answers)).rejects.toMatchObject({ status: 404 });
});

test("another group's guardian cannot open the post's notification by id", async () => {
  const { groupA, groupB } = await createGroupSurvey();
  const { items } = await server.call(groupA.guardian, 'listNotifications', { language: 'en' });

  await expect(
    server.call(groupB.guardian, 'getNotificationTarget', { notificationId: items[0]!.id }),
  ).rejects.toMatchObject({ status: 404 });
});

test('publishing notifies the audience and nobody else', async () => {
  const { groupA, groupB, postId } = await createGroupSurvey();

  const inboxes = await Promise.all(
    [groupA.guardian, groupA.teacher, groupB.guardian, groupB.teacher].map(
      async (member) => (await server.call(member, 'listNotifications', { language: 'en' })).items,
    ),
  );

  const expected = { event: 'post_published', targetId: postId, title: 'Survey: Nowe stroje' };
  expect(inboxes).toMatchObject([[expected], [expected], [], []]);
});

test("a guardian loses a group's posts on withdrawal", async () => {
  const { school, groupA } = await createGroupSurvey();

  await server.db
    .updateTable('enrolments')
    .set({ withdrawnAt: school.now, lastDate: school.today })
    .where('id', '=', groupA.enrolment.id)
    .execute();

  expect(await listPostIds(groupA.guardian)).toEqual([]);
});

test('a post for groups needs at least one group', async () => {
  const { admin } = await server.createSchool();

  await expect(publishTestPost(server, admin, targetGroups())).rejects.toMatchObject({ field: 'groupIds' });
});

test('a post whose only group was deleted does not go to everyone', async () => {
  const { school, admin, groupA } = await createTwoGroupSchool(server);
  const emptyGroup = await school.addGroup();
  await publishTestPost(server, admin, targetGroups(emptyGroup.id));

  await server.db.deleteFrom('groups').where('id', '=', emptyGroup.id).execute();

  expect(await listPostIds(groupA.guardian)).toEqual([]);
});

test('a guardian without children sees posts for everyone', async () => {
  const school = await server.createSchool();
  const postId = await publishTestPost(server, school.admin);

  expect(await listPostIds(await school.addGuardian())).toEqual([postId]);
});

test('the audience size counts a guardian with children in two groups once', async () => {
  const { school, admin, groupA, groupB } = await createTwoGroupSchool(server);
  await school.enrolChild(groupA.child.id, groupB.id);

  const size = await server.call(admin, 'getAudienceSize', {
    audience: 'groups',
    groupIds: `${groupA.id},${groupB.id}`,
  });

  expect(size).toMatchObject({ guardianCount: 2, teacherCount: 2 });
});

test('the audience size counts guardians without a login by whether mail reaches them', async () => {
  const { school, admin } = await createTwoGroupSchool(server);
  await school.addChild((await school.addGuardianRecord({ email: 'ewa@example.com' })).id);
  await school.addChild((await school.addGuardianRecord()).id);

  expect(await server.call(admin, 'getAudienceSize', { audience: 'all' })).toEqual({
    guardianCount: 4,
    teacherCount: 2,
    mailOnlyCount: 1,
    unreachableCount: 1,
  });
});

test('a guardian without a login is mailed the whole text', async () => {
  const school = await server.createSchool();
  await school.addChild((await school.addGuardianRecord({ email: 'reader@example.com' })).id);
  const body = 'Długie ogłoszenie. '.repeat(200).trim();

  await publishTestPost(server, school.admin, { body });

  expect(await server.readMail('reader@example.com')).toMatchObject([
    { text: expect.stringContaining(body) },
  ]);
});

test('a record with neither a login nor a child is not mailed', async () => {
  const school = await server.createSchool();
  await school.addGuardianRecord({ email: 'removed@example.com' });

  await publishTestPost(server, school.admin);

  expect(await server.readMail('removed@example.com')).toEqual([]);
});
