import { getMonth, type tuitionRoutes } from '@attendance/contract';
import type { RouteCases, Scenario } from '../routeCase';

const buildBillingArgs = ({ school, group }: Scenario) => ({
  month: getMonth(school.today),
  groupId: group.id,
});

export const tuitionCases: RouteCases<typeof tuitionRoutes> = {
  previewMonthlyBilling: { target: 'object', buildArgs: buildBillingArgs },
  runMonthlyBilling: { target: 'object', buildArgs: buildBillingArgs },
  getAutomaticBilling: { target: 'caller', buildArgs: () => ({}) },
  updateAutomaticBilling: { target: 'caller', buildArgs: () => ({ isEnabled: true }) },
};
