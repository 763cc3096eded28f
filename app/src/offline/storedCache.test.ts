import { QueryObserver } from '@tanstack/react-query';
import { persistQueryClientSave } from '@tanstack/react-query-persist-client';
import { expect, test } from 'vitest';
import { createTeacherDeviceScenario, waitUntilAnswered } from '../../../test/support/teacherDeviceScenario';
import { startTestServer } from '../../../test/support/testServer';
import { defineApiQuery } from '../api/defineApiQuery';

const server = await startTestServer();

async function createPrefetchedScenario() {
  const scenario = await createTeacherDeviceScenario(server);
  const { teacher, device, app } = scenario;
  const { queryClient, persistOptions } = app;
  const caller = { userId: teacher.userId, membershipId: teacher.membershipId, previewGuardianId: null };
  const rostersQuery = defineApiQuery(app.callApi, ['listTeacherRosters', {}, caller], true);
  await queryClient.fetchQuery(rostersQuery);
  const storeCache = () => persistQueryClientSave({ queryClient, ...persistOptions });

  async function readRostersAfterRestart() {
    await storeCache();
    app.terminate();
    return (await device.launchApp()).queryClient.getQueryData(rostersQuery.queryKey);
  }

  return { ...scenario, caller, rostersQuery, storeCache, readRostersAfterRestart };
}

test('the rosters stay on the device after a failed refetch', async () => {
  const { device, app, readRostersAfterRestart } = await createPrefetchedScenario();
  device.state.isConnected = false;

  await app.queryClient.refetchQueries();

  expect(await readRostersAfterRestart()).toMatchObject({ children: [{ name: 'Zosia Nowak' }] });
});

test('the rosters leave the device when the membership ends', async () => {
  const { teacher, app, readRostersAfterRestart } = await createPrefetchedScenario();
  await server.db
    .updateTable('memberships')
    .set({ endedAt: server.clock.now() })
    .where('id', '=', teacher.membershipId)
    .execute();

  await app.session.reloadAccount();

  expect(await readRostersAfterRestart()).toBeUndefined();
});

test.each([
  [false, ['listTeacherRosters']],
  [true, []],
])('with a full disk set to %s, the routes reported as stored are %j', async (isDiskFull, routeNames) => {
  const { device, app, storeCache } = await createPrefetchedScenario();
  device.state.isDiskFull = isDiskFull;

  await storeCache();

  expect(app.storedRouteNames.getState()).toEqual(routeNames);
});

test('the end of a membership removes its queries without waiting for another request', async () => {
  const { admin, teacher, app, rostersQuery } = await createPrefetchedScenario();
  await server.call(admin, 'revokeRole', { membershipId: teacher.membershipId });

  await app.session.reloadAccount();

  expect(app.queryClient.getQueryData(rostersQuery.queryKey)).toBeUndefined();
});

test('a participant list leaves the device once the server refuses it', async () => {
  const { groupId, caller, device, app, storeCache } = await createPrefetchedScenario();
  const participantsQuery = defineApiQuery(app.callApi, ['getParticipants', { groupId }, caller], true);
  await app.queryClient.fetchQuery(participantsQuery);
  await server.db.updateTable('groups').set({ teacherId: null }).where('id', '=', groupId).execute();

  await app.queryClient.refetchQueries();
  await storeCache();

  expect((await device.launchApp()).queryClient.getQueryData(participantsQuery.queryKey)).toBeUndefined();
});

test('a restart right after the marks are sent shows them in the stored roster', async () => {
  const { device, app, rostersQuery, buildMark, saveOnDevice } = await createPrefetchedScenario();
  new QueryObserver(app.queryClient, rostersQuery).subscribe(() => undefined);
  await saveOnDevice([buildMark('absent')]);
  await waitUntilAnswered(app);

  app.terminate();

  expect((await device.launchApp()).queryClient.getQueryData(rostersQuery.queryKey)).toMatchObject({
    rosters: [{ entries: [{ status: 'absent' }] }],
  });
});
