import { routes } from '@attendance/contract';
import { allowRole } from '../../core/access/objectRules';
import { implementMemberRoute } from '../../core/http/implementRoute';
import { listMembers, listTeachers } from './listMembers';

export const membersRoutes = [
  implementMemberRoute(routes.listMembers, {
    authorize: allowRole,
    handle: (context) => listMembers(context, context.input),
  }),

  implementMemberRoute(routes.listTeachers, { authorize: allowRole, handle: listTeachers }),
];
