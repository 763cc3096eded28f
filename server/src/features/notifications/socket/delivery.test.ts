import { SOCKET_CLOSE_CODES } from '@attendance/contract';
import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import { expect, onTestFinished, test, vi } from 'vitest';
import {
  buildTestDraft,
  endMembership,
  sendTestNotification,
} from '../../../../../test/support/notifications';
import { startTestServer } from '../../../../../test/support/testServer';
import { openMemberSocket } from '../../../../../test/support/testSocket';
import { runInSchool } from '../../../core/access/schoolScope';
import { createServer } from '../../../server';
import { LIVE_EVENT_CHANNEL } from '../../../core/db/signalBuffer';
import { sendNotifications } from '../sendNotifications';

const server = await startTestServer();

async function createGuardian() {
  const school = await server.createSchool();
  const guardian = await school.addGuardian();
  return { school, guardian, recipients: { guardianIds: [guardian.guardianId] } };
}

async function terminateListenerConnection() {
  const { rows } = await sql`
    select pg_terminate_backend(pid, 5000) from pg_stat_activity
    where datname = current_database() and application_name = ${LIVE_EVENT_CHANNEL}`.execute(server.db);
  expect(rows).toHaveLength(1);
}

test('an open socket gets the event with its payload, in its language', async () => {
  const { school, guardian, recipients } = await createGuardian();
  const client = await openMemberSocket(server, guardian);
  const targetId = randomUUID();

  await sendTestNotification(school, recipients, { targetId });

  expect(await client.waitForNotification()).toEqual({
    id: expect.any(String),
    membershipId: guardian.membershipId,
    event: 'class_cancelled',
    payload: { orgId: school.id, title: 'Class cancelled', targetId },
    body: 'Ballet, 12 Jan',
  });
});

test('a guardian who was offline gets the notification once on return', async () => {
  const { school, guardian, recipients } = await createGuardian();
  await sendTestNotification(school, recipients);

  const firstClient = await openMemberSocket(server, guardian);
  const { id } = await firstClient.waitForNotification();
  firstClient.sendMessage({ type: 'acknowledge', notificationId: id });
  firstClient.socket.close();
  await firstClient.closeCode;
  const secondClient = await openMemberSocket(server, guardian);

  expect(firstClient.listNotifications()).toHaveLength(1);
  expect(secondClient.listNotifications()).toEqual([]);
});

test('a notification that was sent but not acknowledged is sent again', async () => {
  const { school, guardian, recipients } = await createGuardian();
  await sendTestNotification(school, recipients);
  (await openMemberSocket(server, guardian)).socket.terminate();

  const client = await openMemberSocket(server, guardian);

  expect(client.listNotifications()).toHaveLength(1);
});

test("a member cannot acknowledge another member's notification", async () => {
  const { school, guardian, recipients } = await createGuardian();
  await sendTestNotification(school, recipients);
  const { items } = await server.call(guardian, 'listNotifications', { language: 'en' });
  const otherClient = await openMemberSocket(server, await school.addGuardian());

  otherClient.sendMessage({ type: 'acknowledge', notificationId: items[0]!.id });
  otherClient.socket.close();
  await otherClient.closeCode;

  expect((await openMemberSocket(server, guardian)).listNotifications()).toHaveLength(1);
});

test('a rolled-back change sends nothing', async () => {
  const { school, guardian, recipients } = await createGuardian();
  const client = await openMemberSocket(server, guardian);

  const failedChange = school.runInScope(async (scope) => {
    await sendNotifications(scope, [buildTestDraft(recipients)]);
    throw new Error('Change refused');
  });
  await expect(failedChange).rejects.toThrow('Change refused');
  await sendTestNotification(school, recipients, { event: 'class_changed' });
  await client.waitForNotification();

  expect(client.listNotifications()).toMatchObject([{ event: 'class_changed' }]);
  expect(await server.readMail(guardian.email)).toHaveLength(1);
});

test("two servers on one database deliver each other's events", async () => {
  const { school, guardian } = await createGuardian();
  const otherGuardian = await school.addGuardian();
  const secondServer = await createServer(server.services);
  onTestFinished(() => secondServer.close());
  const secondUrl = await secondServer.app.listen({ host: '127.0.0.1', port: 0 });
  const firstClient = await openMemberSocket(server, guardian);
  const secondClient = await openMemberSocket(server, otherGuardian, secondUrl);

  await sendTestNotification(school, { guardianIds: [otherGuardian.guardianId] });
  await runInSchool(secondServer.services, school.id, (scope) =>
    sendNotifications(scope, [buildTestDraft({ guardianIds: [guardian.guardianId] })]),
  );

  expect(await firstClient.waitForNotification()).toMatchObject({ membershipId: guardian.membershipId });
  expect(await secondClient.waitForNotification()).toMatchObject({
    membershipId: otherGuardian.membershipId,
  });
});

test('a notification sent while the LISTEN connection is down arrives after it reconnects', async () => {
  const { school, guardian, recipients } = await createGuardian();
  const client = await openMemberSocket(server, guardian);

  await terminateListenerConnection();
  await sendTestNotification(school, recipients);

  expect(await client.waitForNotification()).toMatchObject({ event: 'class_cancelled' });
});

test('a membership that ends while the LISTEN connection is down loses its socket', async () => {
  const { guardian } = await createGuardian();
  const client = await openMemberSocket(server, guardian);

  await terminateListenerConnection();
  await endMembership(server, guardian);

  expect(await client.closeCode).toBe(SOCKET_CLOSE_CODES.membershipEnded);
});

test("a socket gets the notifications of its user's other memberships", async () => {
  const { guardian } = await createGuardian();
  const otherSchool = await server.createSchool();
  const teacher = await otherSchool.addMembership(guardian, 'teacher');
  const client = await openMemberSocket(server, guardian);

  await sendTestNotification(otherSchool, { membershipIds: [teacher.membershipId] });

  expect(await client.waitForNotification()).toMatchObject({ membershipId: teacher.membershipId });
});

test("a socket gets nothing for its user's ended membership", async () => {
  const { school, guardian, recipients } = await createGuardian();
  const teacher = await school.addMembership(guardian, 'teacher');
  const client = await openMemberSocket(server, guardian);
  await endMembership(server, teacher);

  await sendTestNotification(school, { ...recipients, membershipIds: [teacher.membershipId] });
  await client.waitForNotification();

  expect(client.listNotifications()).toMatchObject([{ membershipId: guardian.membershipId }]);
});

test('one query delivers a notification to every socket', async () => {
  const school = await server.createSchool();
  const guardians = await Promise.all(Array.from({ length: 12 }, () => school.addGuardian()));
  const clients = await Promise.all(guardians.map((guardian) => openMemberSocket(server, guardian)));
  const handleCheckout = vi.fn();

  await school.runInScope(async (scope) => {
    await sendNotifications(scope, [
      buildTestDraft({ guardianIds: guardians.map(({ guardianId }) => guardianId) }),
    ]);
    server.services.pool.on('acquire', handleCheckout);
  });
  await Promise.all(clients.map((client) => client.waitForNotification()));

  expect(handleCheckout).toHaveBeenCalledOnce();
});
