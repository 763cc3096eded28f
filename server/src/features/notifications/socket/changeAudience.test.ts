import type { ChangeTopic } from '@attendance/contract';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createTwoGroupSchool } from '../../../../../test/support/posts';
import { startTestServer } from '../../../../../test/support/testServer';
import { openMemberSocket } from '../../../../../test/support/testSocket';
import { publishChange, type ChangeAudience } from '../liveEvents';

const server = await startTestServer();
const { school, admin, groupA, groupB } = await createTwoGroupSchool(server);
const members = {
  admin,
  teacherA: groupA.teacher,
  guardianA: groupA.guardian,
  teacherB: groupB.teacher,
  guardianB: groupB.guardian,
  otherSchoolAdmin: (await server.createSchool()).admin,
};

/** Publishes a change and returns the names of the members whose sockets got it. */
async function listReceivers(topic: ChangeTopic, audience?: ChangeAudience) {
  const clients = await Promise.all(Object.values(members).map((member) => openMemberSocket(server, member)));
  await school.runInScope(async (scope) => publishChange(scope, topic, audience));
  await clients[0]!.waitForMessage('change');
  // The closing handshake arrives after every message sent before it.
  clients.forEach(({ socket }) => socket.close());
  await Promise.all(clients.map(({ closeCode }) => closeCode));
  return Object.keys(members).filter((_name, index) => clients[index]!.listTopics().includes(topic));
}

test('a change without an audience reaches the whole school and no other', async () => {
  expect(await listReceivers('classes')).toEqual(['admin', 'teacherA', 'guardianA', 'teacherB', 'guardianB']);
});

test("a group's change reaches its teacher and its guardians", async () => {
  expect(await listReceivers('classes', { groupIds: [groupA.id] })).toEqual([
    'admin',
    'teacherA',
    'guardianA',
  ]);
});

test("a class's change also reaches its substitute", async () => {
  const { id } = await school.addClass(groupA.id, school.today, {
    substituteTeacherId: groupB.teacher.membershipId,
  });

  expect(await listReceivers('attendance', { classIds: [id] })).toEqual([
    'admin',
    'teacherA',
    'guardianA',
    'teacherB',
  ]);
});

test("a child's change reaches no other family", async () => {
  expect(await listReceivers('billing', { childIds: [groupB.child.id] })).toEqual(['admin', 'guardianB']);
});

test('a billing change never reaches teachers', async () => {
  expect(await listReceivers('billing')).toEqual(['admin', 'guardianA', 'guardianB']);
});

test.each([180, 5000])('an audience of %i ids is delivered', async (idCount) => {
  const otherIds = Array.from({ length: idCount - 1 }, () => randomUUID());

  expect(
    await listReceivers('billing', { guardianIds: [...otherIds, groupA.guardian.guardianId] }),
  ).toContain('guardianA');
});

test('a change of a transaction that rolls back reaches nobody', async () => {
  const client = await openMemberSocket(server, admin);
  const failedTransaction = school.runInScope(async (scope) => {
    publishChange(scope, 'billing');
    throw new Error('Rolled back');
  });
  await expect(failedTransaction).rejects.toThrow('Rolled back');

  await school.runInScope(async (scope) => publishChange(scope, 'posts'));
  await client.waitForMessage('change');

  expect(client.listTopics()).toEqual(['posts']);
});
