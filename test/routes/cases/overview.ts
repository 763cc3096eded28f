import type { overviewRoutes } from '@attendance/contract';
import type { RouteCases } from '../routeCase';

export const overviewCases: RouteCases<typeof overviewRoutes> = {
  getHome: { target: 'caller', buildArgs: () => ({}) },
  getDashboard: { target: 'caller', buildArgs: () => ({}) },
  listGroupAttendance: { target: 'caller', buildArgs: () => ({}) },
  listUnmarkedClasses: { target: 'caller', buildArgs: () => ({}) },
  listAbsentees: { target: 'caller', buildArgs: () => ({}) },
  startGuardianPreview: {
    target: 'object',
    buildArgs: ({ guardian }) => ({ guardianId: guardian.guardianId }),
  },
};
