import { routes, type RouteDefinition, type RouteName } from '@attendance/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { hashSchoolData } from '../support/schoolData';
import { startTestServer } from '../support/testServer';
import { createScenario, getAuthorizedCaller, type RouteCase } from './routeCase';
import { routeCases } from './routeCases';

const SEED = 2027;
const MUTATIONS_PER_ROUTE = Number(process.env.BAD_INPUT_RUNS ?? 12);

const DEEP_VALUE = JSON.parse(`${'{"a":['.repeat(500)}1${']}'.repeat(500)}`);
const BAD_VALUES = [
  ...[undefined, null, true, [], [null], [[]], {}, { constructor: 1 }, DEEP_VALUE],
  ...[0, -1, 1.5, 2 ** 31, Number.MAX_SAFE_INTEGER, 1e308],
  ...['', ' ', 'a\0b', '%_\\', "'; --", '<b>', '😀', 'x'.repeat(20_000), '1e400', 'NaN'],
  ...[
    '2027-02-30',
    '0000-00-00',
    '1900-01-01',
    '2099-12-31',
    '9999-12-31',
    '2027-13',
    '2099-12',
    '24:00',
    '00:00',
    '23:59',
  ],
  ...['2027-13-01T00:00:00.000Z', '0001-01-01T00:00:00.000Z', '00000000-0000-4000-8000-000000000000'],
];
const UNKNOWN_KEY_PATHS = [['unknownKey'], ['constructor'], ['schoolId']];

const server = await startTestServer();

function listValuePaths(value: unknown): string[][] {
  const entries = typeof value === 'object' && value !== null ? Object.entries(value) : [];
  return entries.flatMap(([key, child]) => [[key], ...listValuePaths(child).map((path) => [key, ...path])]);
}

function replaceValue(source: object, path: string[], value: unknown) {
  const copy = structuredClone(source);
  const parent = path.slice(0, -1).reduce((node, key) => node[key], copy);
  parent[path.at(-1)!] = value;
  return copy;
}

test.each(Object.entries(routes) as [RouteName, RouteDefinition][])(
  '%s answers bad input without a server error or a partial write',
  async (name, route) => {
    const routeCase = routeCases[name] as RouteCase;
    const scenario = await createScenario(server);
    const validArgs = await routeCase.buildArgs(scenario);
    const options = await routeCase.buildRequestOptions?.(scenario);
    const declaredPaths = Object.keys(route.input?.fields ?? {}).map((key) => [key]);
    const paths = [...listValuePaths(validArgs), ...declaredPaths];
    const mutations = [
      ...(paths.length > 0
        ? fc.sample(fc.tuple(fc.constantFrom(...paths), fc.constantFrom(...BAD_VALUES)), {
            seed: SEED + name.length,
            numRuns: MUTATIONS_PER_ROUTE,
            unbiased: true,
          })
        : []),
      ...UNKNOWN_KEY_PATHS.map((path) => [path, 'x'] as const),
    ];

    let expectedHash = await hashSchoolData(scenario.school);
    for (const [path, value] of mutations) {
      const response = await server.sendRequest(
        getAuthorizedCaller(scenario, route),
        name,
        replaceValue(validArgs, path, value),
        options,
      );
      const description = `${path.join('.')} = ${JSON.stringify(value)?.slice(0, 60)}`;
      const actualHash = await hashSchoolData(scenario.school);
      expect(response.statusCode, description).toBeLessThan(500);
      if (response.statusCode >= 400) {
        expect(actualHash, description).toBe(expectedHash);
      }
      expectedHash = actualHash;
    }
  },
);
