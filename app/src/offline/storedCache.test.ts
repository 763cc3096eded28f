import { persistQueryClientSave } from '@tanstack/react-query-persist-client';
import { expect, test } from 'vitest';
import { createTeacherDeviceScenario } from '../../../test/support/teacherDeviceScenario';
import { startTestServer } from '../../../test/support/testServer';
import { defineApiQuery } from '../api/useApiQuery';

const server = await startTestServer();

async function createPrefetchedScenario() {
  const { teacher, device, app } = await createTeacherDeviceScenario(server);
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

  return { teacher, device, app, storeCache, readRostersAfterRestart };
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
