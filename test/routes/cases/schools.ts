import type { schoolsRoutes } from '@attendance/contract';
import type { RouteCases } from '../routeCase';

const school = { name: 'Delfinek', language: 'pl', timeZone: 'Europe/Warsaw' } as const;

export const schoolsCases: RouteCases<typeof schoolsRoutes> = {
  createSchool: { target: 'caller', buildArgs: () => school },
  getSchool: { target: 'caller', buildArgs: () => ({}) },
  updateSchool: { target: 'caller', buildArgs: () => school },
  completeSetupStep: { target: 'caller', buildArgs: () => ({ step: 2 }) },
};
