import type { familiesRoutes } from '@attendance/contract';
import type { RouteCases } from '../routeCase';

const childValues = { name: 'Jan Nowak', birthDate: '2020-03-14' };

export const familiesCases: RouteCases<typeof familiesRoutes> = {
  searchGuardians: { target: 'caller', buildArgs: () => ({}) },
  searchChildren: { target: 'caller', buildArgs: () => ({}) },
  listOwnChildren: { target: 'caller', buildArgs: () => ({}) },
  addOwnChild: { target: 'caller', buildArgs: () => childValues },
};
