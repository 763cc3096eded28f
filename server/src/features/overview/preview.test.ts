import { listPathParams, routes, type RouteDefinition, type RouteName } from '@attendance/contract';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createFamilyScenario } from '../../../../test/support/familyScenario';
import { startTestServer } from '../../../../test/support/testServer';

const server = await startTestServer();

test("a preview returns the guardian's own Home", async () => {
  const { school, admin, father, zosia } = await createFamilyScenario(server);
  await school.addCharge(zosia.id);

  const previewedHome = await server.call({ ...admin, previewGuardianId: father.guardianId }, 'getHome');

  expect(previewedHome).toEqual(await server.call(father, 'getHome'));
});

test('a guardian without a login can be previewed', async () => {
  const school = await server.createSchool();
  const { id: previewGuardianId } = await school.addGuardianRecord();
  await school.addChild(previewGuardianId);

  expect(await server.call({ ...school.admin, previewGuardianId }, 'getHome')).toMatchObject({
    children: [{ name: 'Zosia Nowak' }],
  });
});

test("a preview refuses every one of a guardian's write routes", async () => {
  const { admin, mother } = await createFamilyScenario(server);
  const writeRoutes = (Object.entries(routes) as [RouteName, RouteDefinition][]).filter(
    ([, { method, access }]) => method !== 'GET' && access.includes('guardian'),
  );

  const errorCodes = new Set();
  for (const [name, route] of writeRoutes) {
    const args = Object.fromEntries(listPathParams(route).map((param) => [param, randomUUID()]));
    const response = await server.sendRequest(
      { ...admin, previewGuardianId: mother.guardianId },
      name,
      args as never,
    );
    errorCodes.add(response.json().error.code);
  }

  expect([...errorCodes]).toEqual(['preview_read_only']);
});

test('a guardian cannot preview another guardian', async () => {
  const { mother, father } = await createFamilyScenario(server);

  await expect(
    server.call({ ...father, previewGuardianId: mother.guardianId }, 'getHome'),
  ).rejects.toMatchObject({ code: 'forbidden' });
});

test("an admin cannot preview another school's guardian", async () => {
  const { mother } = await createFamilyScenario(server);
  const { admin } = await server.createSchool();

  await expect(
    server.call({ ...admin, previewGuardianId: mother.guardianId }, 'getHome'),
  ).rejects.toMatchObject({ status: 404 });
});

test('starting a preview is audited', async () => {
  const { admin, mother } = await createFamilyScenario(server);
  const { guardianId } = mother;

  await server.call(admin, 'startGuardianPreview', { guardianId });

  const events = await server.db
    .selectFrom('auditEvents')
    .selectAll()
    .where('guardianId', '=', guardianId)
    .execute();
  expect(events).toMatchObject([{ action: 'guardian_previewed', actorUserId: admin.userId }]);
});
