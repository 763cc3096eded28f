import type { groupsRoutes } from '@attendance/contract';
import type { RouteCases, Scenario } from '../routeCase';

const groupValues = {
  name: 'Jazz',
  capacity: 10,
  monthlyPrice: 18_000,
  makeupWindowDays: 30,
  firstDate: '2026-09-01',
};

function getGroupArgs({ group }: Scenario) {
  return { groupId: group.id };
}

async function addUnusedGroup({ school }: Scenario) {
  return { groupId: (await school.addGroup()).id };
}

export const groupsCases: RouteCases<typeof groupsRoutes> = {
  listGroups: { target: 'caller', buildArgs: () => ({}) },
  createGroup: { target: 'caller', buildArgs: () => groupValues },
  updateGroup: { target: 'object', buildArgs: ({ group }) => ({ ...groupValues, groupId: group.id }) },
  getGroup: { target: 'object', buildArgs: getGroupArgs },
  archiveGroup: { target: 'object', buildArgs: addUnusedGroup },
  restoreGroup: { target: 'object', buildArgs: addUnusedGroup },
  deleteGroup: { target: 'object', buildArgs: addUnusedGroup },
  listTeacherGroups: { target: 'caller', buildArgs: () => ({}) },
  getParticipants: { target: 'object', buildArgs: getGroupArgs },
};
