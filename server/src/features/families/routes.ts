import { routes } from '@attendance/contract';
import { requireGuardianId } from '../../core/access/memberScope';
import { allowRole } from '../../core/access/objectRules';
import { implementMemberRoute } from '../../core/http/implementRoute';
import { addChild } from './addChild';
import { searchChildren, selectChildSummaries } from './listChildren';
import { searchGuardians } from './listGuardians';

export const familiesRoutes = [
  implementMemberRoute(routes.searchGuardians, {
    authorize: allowRole,
    handle: (context) => searchGuardians(context, context.input.search, context.input.offset),
  }),

  implementMemberRoute(routes.searchChildren, {
    authorize: allowRole,
    handle: (context) => searchChildren(context, context.input.search, context.input.offset),
  }),

  implementMemberRoute(routes.listOwnChildren, {
    authorize: allowRole,
    handle: (context) => selectChildSummaries(context).execute(),
  }),

  implementMemberRoute(routes.addOwnChild, {
    authorize: requireGuardianId,
    handle: async (context, primaryGuardianId) => ({
      id: await addChild(context, { ...context.input, primaryGuardianId, otherGuardianIds: [] }),
    }),
  }),
];
