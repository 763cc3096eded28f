import type { timetableRoutes } from '@attendance/contract';
import type { RouteCases } from '../routeCase';

export const timetableCases: RouteCases<typeof timetableRoutes> = {
  getGuardianSchedule: { target: 'caller', buildArgs: () => ({}) },
  getTeacherSchedule: { target: 'caller', buildArgs: () => ({}) },
  getTimetableWeek: { target: 'caller', buildArgs: ({ school }) => ({ date: school.today }) },
};
