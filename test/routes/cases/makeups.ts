import { addDays, type makeupsRoutes } from '@attendance/contract';
import type { RouteCases, Scenario } from '../routeCase';

async function earnMakeup({ server, guardian, child, futureClass }: Scenario) {
  await server.call(guardian, 'reportAbsence', { classId: futureClass.id, childId: child.id });
  const { makeups } = await server.call(guardian, 'getChildAttendance', { childId: child.id });
  return { makeupId: makeups[0]!.id };
}

async function buildBooking(scenario: Scenario) {
  const { school } = scenario;
  const slot = await school.addClass((await school.addGroup()).id, addDays(school.today, 2));
  return { ...(await earnMakeup(scenario)), classId: slot.id };
}

export const makeupsCases: RouteCases<typeof makeupsRoutes> = {
  getMakeup: { target: 'object', buildArgs: earnMakeup },
  listMakeupSlots: { target: 'object', buildArgs: earnMakeup },
  bookMakeup: { target: 'object', buildArgs: buildBooking },
  cancelMakeupBooking: { target: 'object', buildArgs: earnMakeup },
  grantMakeups: { target: 'object', buildArgs: ({ startedClass }) => ({ classId: startedClass.id }) },
  revokeMakeup: { target: 'object', buildArgs: earnMakeup },
  getMakeupSettings: { target: 'caller', buildArgs: () => ({}) },
  updateMakeupSettings: { target: 'caller', buildArgs: () => ({ areFreedSeatsBookable: true }) },
};
