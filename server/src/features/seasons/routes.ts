import { routes } from '@attendance/contract';
import { implementMemberRoute } from '../../core/http/implementRoute';
import { copySeason, loadGroupDrafts } from './copySeason';

export const seasonsRoutes = [
  implementMemberRoute(routes.copySeason, {
    authorize: (context) => loadGroupDrafts(context, context.input),
    handle: (context, drafts) => copySeason(context, drafts, context.input),
  }),
];
