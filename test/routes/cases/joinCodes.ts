import type { joinCodesRoutes } from '@attendance/contract';
import { addJoinCode } from '../../../dev/fixtures/joinCodeFixture';
import type { RouteCases, Scenario } from '../routeCase';

async function buildIdArgs({ school }: Scenario) {
  return { joinCodeId: (await addJoinCode(school)).id };
}

async function buildCodeArgs({ school }: Scenario) {
  return { code: (await addJoinCode(school)).code };
}

export const joinCodesCases: RouteCases<typeof joinCodesRoutes> = {
  listJoinCodes: { target: 'caller', buildArgs: () => ({}) },
  createJoinCode: { target: 'object', buildArgs: ({ group }) => ({ role: 'guardian', groupId: group.id }) },
  updateJoinCode: { target: 'object', buildArgs: buildIdArgs },
  revokeJoinCode: { target: 'object', buildArgs: buildIdArgs },
  previewJoinCode: { target: 'caller', buildArgs: buildCodeArgs },
  joinSchool: { target: 'caller', buildArgs: buildCodeArgs },
};
