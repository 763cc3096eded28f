import { DAY_MS } from '@attendance/contract';
import { expect, test } from 'vitest';
import { sendTestNotification } from '../../../../test/support/notifications';
import type { TestCaller } from '../../../../test/support/testClient';
import { startTestServer } from '../../../../test/support/testServer';
import { claimGuardian } from '../families';
import { transferNotifications } from './guardianNotifications';

const server = await startTestServer();

async function listInbox(caller: TestCaller) {
  return (await server.call(caller, 'listNotifications', { language: 'en' })).items;
}

function getUnread(caller: TestCaller) {
  return server.call(caller, 'getUnreadNotifications', { language: 'en' });
}

/** A class on 12 January, cancelled with a notification to one guardian. */
async function createCancellation() {
  const school = await server.createSchool();
  const guardian = await school.addGuardian({ phone: '601234567' });
  const group = await school.addGroup();
  await school.enrolChild((await school.addChild(guardian.guardianId)).id, group.id);
  const { id: classId } = await school.addClass(group.id, '2027-01-12', { status: 'cancelled' });
  const recipients = { guardianIds: [guardian.guardianId] };
  await sendTestNotification(school, recipients, { targetId: classId });
  const listRecipients = () => server.call(school.admin, 'listCancellationRecipients', { classId });
  const notificationId = (await listInbox(guardian))[0]!.id;
  return { school, guardian, group, classId, recipients, notificationId, listRecipients };
}

test("the inbox lists the newest first, in the school's time zone", async () => {
  const { school, guardian, recipients } = await createCancellation();
  server.clock.setInstant('2027-01-07T23:30:00Z');

  await sendTestNotification(school, recipients, { event: 'class_changed' });

  expect(await listInbox(guardian)).toMatchObject([
    { event: 'class_changed', date: '2027-01-08', time: '00:30' },
    { event: 'class_cancelled', date: '2027-01-07', time: '10:00' },
  ]);
});

test('marking one notification as seen leaves the others unread', async () => {
  const { school, guardian, recipients, notificationId } = await createCancellation();
  await sendTestNotification(school, recipients, { event: 'post_published' });

  await server.call(guardian, 'markNotificationSeen', { notificationId });

  expect(await getUnread(guardian)).toEqual({ count: 1, classChanges: [] });
});

test("marking all as seen leaves other members' notifications unread", async () => {
  const { school, guardian } = await createCancellation();

  await server.call(await school.addGuardian(), 'markNotificationsSeen', {});

  expect(await getUnread(guardian)).toMatchObject({ count: 1 });
});

test('opening one class leaves a notification about several classes unread', async () => {
  const { school, guardian, group, classId, recipients } = await createCancellation();
  const laterClass = await school.addClass(group.id, '2027-01-19');
  await sendTestNotification(school, recipients, { targetId: classId, relatedIds: [laterClass.id] });

  await server.call(guardian, 'markNotificationsSeen', { targetId: classId });

  expect(await listInbox(guardian)).toMatchObject([{ isSeen: false }, { isSeen: true }]);
});

test.each([
  ['2027-01-12', 1],
  ['2027-01-13', 0],
])('on %s, %i unread changes concern an upcoming class', async (date, expectedCount) => {
  const { guardian } = await createCancellation();

  server.clock.setWarsawTime(date);

  expect((await getUnread(guardian)).classChanges).toHaveLength(expectedCount);
});

test('the cancellation of a restored class is no longer listed as a change', async () => {
  const { guardian, classId } = await createCancellation();

  await server.db.updateTable('classes').set({ status: 'scheduled' }).where('id', '=', classId).execute();

  expect((await getUnread(guardian)).classChanges).toEqual([]);
});

test('a preview cannot mark a notification as seen', async () => {
  const { school, guardian, notificationId } = await createCancellation();
  const preview = { ...school.admin, previewGuardianId: guardian.guardianId };

  await expect(server.call(preview, 'markNotificationSeen', { notificationId })).rejects.toMatchObject({
    code: 'preview_read_only',
  });

  expect(await listInbox(preview)).toMatchObject([{ id: notificationId, isSeen: false }]);
});

test('a guardian who claims a record finds its earlier notifications', async () => {
  const school = await server.createSchool();
  const record = await school.addGuardianRecord();
  await sendTestNotification(school, { guardianIds: [record.id] });
  const member = await school.addMember('guardian');

  await school.runInScope((scope) => claimGuardian(scope, record.id, member.userId));

  expect(await listInbox(member)).toHaveLength(1);
});

test('a merge moves notifications without repeating those that both records got', async () => {
  const school = await server.createSchool();
  const guardian = await school.addGuardian();
  const record = await school.addGuardianRecord();
  await sendTestNotification(school, { guardianIds: [record.id] });
  await sendTestNotification(school, { guardianIds: [record.id, guardian.guardianId] });

  await school.runInScope((scope) => transferNotifications(scope, record.id, guardian.guardianId));

  expect(await listInbox(guardian)).toHaveLength(2);
});

test('the admin gets the phone number of a guardian who has not seen a cancellation', async () => {
  const { listRecipients } = await createCancellation();

  expect(await listRecipients()).toMatchObject([
    { name: 'Anna Nowak', phone: '601234567', childNames: ['Zosia Nowak'], status: 'unseen' },
  ]);
});

test('a guardian who opens the cancelled class has seen the cancellation', async () => {
  const { guardian, classId, listRecipients } = await createCancellation();

  await server.call(guardian, 'markNotificationsSeen', { targetId: classId });

  expect(await listRecipients()).toMatchObject([{ status: 'seen' }]);
});

test('a second cancellation of a class starts as unseen again', async () => {
  const { school, guardian, classId, recipients, listRecipients } = await createCancellation();
  await server.call(guardian, 'markNotificationsSeen', {});

  await sendTestNotification(school, recipients, { targetId: classId });

  expect(await listRecipients()).toMatchObject([{ status: 'unseen' }]);
});

test('a guardian informed by the office keeps the notification unread', async () => {
  const { school, guardian, notificationId, listRecipients } = await createCancellation();

  await server.call(school.admin, 'setGuardianInformed', { notificationId, isInformed: true });

  expect(await listRecipients()).toMatchObject([{ status: 'informed' }]);
  expect(await getUnread(guardian)).toMatchObject({ count: 1 });
});

test('notifications are deleted after 400 days', async () => {
  const { guardian } = await createCancellation();
  server.clock.advanceBy(401 * DAY_MS);

  await server.runSweeps();

  expect(await listInbox(guardian)).toEqual([]);
});
