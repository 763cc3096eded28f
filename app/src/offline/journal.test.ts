import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createTeacherDeviceScenario, waitUntilAnswered } from '../../../test/support/teacherDeviceScenario';
import { startTestServer } from '../../../test/support/testServer';
import { countUnsentMarks } from './attendanceQueue';

const server = await startTestServer();

function setClassStatus(classId: string, status: 'scheduled' | 'cancelled') {
  return server.db.updateTable('classes').set({ status }).where('id', '=', classId).execute();
}

/** The teacher's mark has been refused because its class is cancelled. */
async function createRefusalScenario() {
  const scenario = await createTeacherDeviceScenario(server);
  await setClassStatus(scenario.classId, 'cancelled');
  await scenario.saveOnDevice([scenario.buildMark('absent')]);
  await waitUntilAnswered(scenario.app);
  return scenario;
}

/** The teacher saved a mark offline and signed out. The connection is back. */
async function createSignedOutScenario() {
  const scenario = await createTeacherDeviceScenario(server);
  const { device, app } = scenario;
  device.setConnected(false);
  await scenario.saveOnDevice([scenario.buildMark('absent')]);
  await app.session.signOut();
  app.terminate();
  device.setConnected(true);
  return scenario;
}

test("a cancelled class's marks stay as refused while another class's are stored", async () => {
  const { school, groupId, classId, childId, device, app, addSlot, buildMark, saveOnDevice, listRecords } =
    await createTeacherDeviceScenario(server);
  const classmates = await school.addEnrolledChildren(groupId, 9);
  const heldClass = await addSlot({ date: '2027-01-19', childCount: 8 });
  device.setConnected(false);
  await setClassStatus(classId, 'cancelled');
  await saveOnDevice([{ id: childId }, ...classmates].map(({ id }) => buildMark('present', { childId: id })));
  await saveOnDevice(
    heldClass.children.map(({ id }) => buildMark('present', { classId: heldClass.id, childId: id })),
  );
  app.terminate();
  device.setConnected(true);

  const secondLaunch = await device.launchApp();
  await waitUntilAnswered(secondLaunch);
  secondLaunch.terminate();
  const thirdLaunch = await device.launchApp();

  expect(await listRecords()).toEqual([]);
  expect(await listRecords(heldClass.id)).toHaveLength(8);
  expect(thirdLaunch.getRecords()).toMatchObject([
    { unsentMarks: [], refusedMarks: Array(10).fill({ reason: 'class_cancelled' }) },
  ]);
});

test('only the refused marks of a batch stay in the journal', async () => {
  const { app, buildMark, saveOnDevice } = await createTeacherDeviceScenario(server);
  const childId = randomUUID();

  await saveOnDevice([buildMark('present'), buildMark('absent', { childId })]);
  await waitUntilAnswered(app);

  expect(app.getRecords()).toMatchObject([{ refusedMarks: [{ childId, reason: 'not_on_roster' }] }]);
});

test('marks are refused, not retried, once the membership has ended', async () => {
  const { teacher, app, buildMark, saveOnDevice } = await createTeacherDeviceScenario(server);
  await server.db
    .updateTable('memberships')
    .set({ endedAt: server.clock.now() })
    .where('id', '=', teacher.membershipId)
    .execute();

  await saveOnDevice([buildMark('present')]);
  await waitUntilAnswered(app);

  expect(app.getRecords()).toMatchObject([{ refusedMarks: [{ reason: 'access_ended' }] }]);
});

test('dismissed refusals do not return after a restart', async () => {
  const { device, app } = await createRefusalScenario();

  await app.queue.dismissRefusals(app.getRecords()[0]!);
  app.terminate();

  expect((await device.launchApp()).getRecords()).toEqual([]);
});

test('refused marks can be sent again once the class is restored', async () => {
  const { app, classId, listRecords } = await createRefusalScenario();
  await setClassStatus(classId, 'scheduled');

  await app.queue.resendRefusals(app.getRecords()[0]!);
  await waitUntilAnswered(app);

  expect(await listRecords()).toMatchObject([{ status: 'absent' }]);
  expect(app.getRecords()).toEqual([]);
});

test('a full disk rejects Save and shows nothing as saved', async () => {
  const { device, app, buildMark, saveOnDevice } = await createTeacherDeviceScenario(server);
  device.state.isDiskFull = true;

  await expect(saveOnDevice([buildMark('absent')])).rejects.toThrow('SQLITE_FULL');

  expect(app.getRecords()).toEqual([]);
});

test('Save works again once the disk has space', async () => {
  const { device, app, buildMark, saveOnDevice, listRecords } = await createTeacherDeviceScenario(server);
  device.state.isDiskFull = true;
  await saveOnDevice([buildMark('absent')]).catch(() => undefined);
  device.state.isDiskFull = false;

  await saveOnDevice([buildMark('absent')]);
  await waitUntilAnswered(app);

  expect(await listRecords()).toHaveLength(1);
});

test('a corrupt record blocks no other', async () => {
  const { teacher, device, app, buildMark, saveOnDevice, listRecords } =
    await createTeacherDeviceScenario(server);
  await device.storage.setItem(`journal:${teacher.userId}:${randomUUID()}`, '{"batchId":');

  await saveOnDevice([buildMark('absent')]);
  await waitUntilAnswered(app);

  expect(await listRecords()).toHaveLength(1);
});

test('a child whose mark was corrected offline counts as one unsent mark', async () => {
  const { device, app, buildMark, saveOnDevice } = await createTeacherDeviceScenario(server);
  device.setConnected(false);

  await saveOnDevice([buildMark('absent')]);
  await saveOnDevice([buildMark('present')]);

  expect(countUnsentMarks(app.queue.store.getState())).toBe(1);
});

test("the next person to sign in sees and sends none of the last one's marks", async () => {
  const { admin, device } = await createSignedOutScenario();

  const adminApp = await device.launchApp({ user: admin });

  expect(adminApp.getRecords()).toEqual([]);
  expect(device.state.markRequestCount).toBe(0);
});

test("signing out leaves no child's name on the device", async () => {
  const { storage } = (await createSignedOutScenario()).device;

  const values = await Promise.all((await storage.getAllKeys()).map((key) => storage.getItem(key)));

  expect(values.join()).not.toContain('Zosia');
});

test('unsent marks are sent when their author signs in again', async () => {
  const { teacher, device, listRecords } = await createSignedOutScenario();

  await waitUntilAnswered(await device.launchApp({ user: teacher }));

  expect(await listRecords()).toMatchObject([{ status: 'absent', markedBy: teacher.membershipId }]);
});

test('unsaved taps survive a restart and are not sent', async () => {
  const { classId, device, app, buildMark } = await createTeacherDeviceScenario(server);
  const marks = [buildMark('absent')];
  app.drafts.addMarks(classId, marks);
  await expect.poll(async () => (await device.storage.getAllKeys()).join()).toContain(classId);
  app.terminate();

  expect((await device.launchApp()).drafts.getMarks(classId)).toEqual(marks);
  expect(device.state.markRequestCount).toBe(0);
});
