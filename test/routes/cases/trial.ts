import type { trialRoutes } from '@attendance/contract';
import type { RouteCases } from '../routeCase';

export const trialCases: RouteCases<typeof trialRoutes> = {
  getTrialStatus: { target: 'caller', buildArgs: () => ({}) },
  requestActivation: { target: 'caller', buildArgs: () => ({}) },
};
