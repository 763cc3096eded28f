import { routes, type RouteDefinition, type RouteName } from '@attendance/contract';
import { describe, expect, test } from 'vitest';
import { features } from '../../server/src/featureList';
import { startTestServer } from '../support/testServer';
import { createScenario, getAuthorizedCaller, PRIVATE_MARKER, type RouteCase } from './routeCase';
import { routeCases } from './routeCases';

const server = await startTestServer();
const routeEntries = Object.entries(routes) as [RouteName, RouteDefinition][];

test('every route has an access case', () => {
  expect(Object.keys(routeCases).sort()).toEqual(Object.keys(routes).sort());
});

test('every route of the contract is implemented once', () => {
  const implementedRoutes = features.flatMap((feature) => feature.routes.map(({ route }) => route));

  expect(routeEntries.filter(([, route]) => !implementedRoutes.includes(route))).toEqual([]);
  expect(implementedRoutes).toHaveLength(routeEntries.length);
});

describe.each(routeEntries)('%s', (name, route) => {
  test('refuses outsiders and serves the authorized caller', async () => {
    const routeCase = routeCases[name] as RouteCase;
    const scenario = await createScenario(server);
    const { school, child, guardian, group, charge } = scenario;
    const outsiders = [
      {
        role: 'admin',
        caller: (await server.createSchool()).admin,
        hiddenIds: [group.id, school.roomId, scenario.teacher.email],
      },
      { role: 'guardian', caller: await school.addGuardian(), hiddenIds: [] },
      { role: 'teacher', caller: await school.addTeacher(), hiddenIds: [] },
    ] as const;
    const args = await routeCase.buildArgs(scenario);
    const options = await routeCase.buildRequestOptions?.(scenario);
    const privateValues = [
      PRIVATE_MARKER,
      child.id,
      guardian.guardianId,
      guardian.email,
      charge.id,
      scenario.futureClass.id,
    ];

    if (route.access !== 'public') {
      expect((await server.sendRequest(null, name, args, options)).statusCode, 'visitor').toBe(401);
    }
    // A user route that targets the caller, such as accepting an invitation, is open to every user.
    const isOpenToOutsiders =
      route.access === 'public' || (route.access === 'user' && routeCase.target === 'caller');
    for (const { role, caller, hiddenIds } of isOpenToOutsiders ? [] : outsiders) {
      const response = await server.sendRequest(caller, name, args, options);
      if (route.access !== 'user' && !route.access.includes(role)) {
        expect(response.statusCode, role).toBe(403);
      } else if (routeCase.target === 'object') {
        expect(response.statusCode, `${role}: ${response.body}`).toBe(404);
      }
      expect(response.statusCode, role).toBeLessThan(500);
      expect(
        [...privateValues, ...hiddenIds].filter((value) => response.body.includes(value)),
        role,
      ).toEqual([]);
    }

    const response = await server.sendRequest(getAuthorizedCaller(scenario, route), name, args, options);
    expect(response.statusCode, response.body).toBeLessThan(400);
  });
});
