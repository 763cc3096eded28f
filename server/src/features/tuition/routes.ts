import { routes, type MonthlyBillingInput } from '@attendance/contract';
import type { MemberScope } from '../../core/access/memberScope';
import { allowRole, loadGroup } from '../../core/access/objectRules';
import { implementMemberRoute } from '../../core/http/implementRoute';
import { updateAutomaticBilling } from './automaticBilling';
import { previewMonthlyBilling, runMonthlyBilling } from './monthlyBilling';

async function authorizeBilledGroup(context: MemberScope & { input: MonthlyBillingInput }): Promise<void> {
  if (context.input.groupId) {
    await loadGroup(context, context.input.groupId);
  }
}

export const tuitionRoutes = [
  implementMemberRoute(routes.previewMonthlyBilling, {
    authorize: authorizeBilledGroup,
    handle: (context) => previewMonthlyBilling(context, context.input),
  }),

  implementMemberRoute(routes.runMonthlyBilling, {
    authorize: authorizeBilledGroup,
    handle: (context) => runMonthlyBilling(context, context.input),
  }),

  implementMemberRoute(routes.getAutomaticBilling, {
    authorize: allowRole,
    handle: ({ db }) => db.selectFrom('schools').select('nextBillingDate').executeTakeFirstOrThrow(),
  }),

  implementMemberRoute(routes.updateAutomaticBilling, {
    authorize: allowRole,
    handle: (context) => updateAutomaticBilling(context, context.input.isEnabled),
  }),
];
