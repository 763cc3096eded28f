import { routes } from '@attendance/contract';
import { allowRole } from '../../core/access/objectRules';
import { implementMemberRoute } from '../../core/http/implementRoute';
import { requestActivation } from './requestActivation';
import { buildTrialStatus, TRIAL_COLUMNS } from './trialStatus';

export const trialRoutes = [
  implementMemberRoute(routes.getTrialStatus, {
    authorize: allowRole,
    handle: async ({ db, now }) =>
      buildTrialStatus(await db.selectFrom('schools').select(TRIAL_COLUMNS).executeTakeFirstOrThrow(), now),
  }),

  implementMemberRoute(routes.requestActivation, {
    authorize: allowRole,
    handle: (context) => requestActivation(context, context.input),
  }),
];
