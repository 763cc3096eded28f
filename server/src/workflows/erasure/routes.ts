import { routes } from '@attendance/contract';
import { authorizeGuardian } from '../../core/access/objectRules';
import { implementMemberRoute, implementUserRoute } from '../../core/http/implementRoute';
import { confirmPassword } from '../../features/auth';
import { authorizeRequest } from '../../features/enrolment';
import { anonymiseFamily, previewAnonymisation } from './anonymiseFamily';
import { deleteAccount } from './deleteAccount';
import { deleteSchool, listSoleAdminSchools } from './deleteSchool';
import { deleteVisitorRequest } from './deleteVisitorRequest';

export const erasureRoutes = [
  implementUserRoute(routes.listSoleAdminSchools, listSoleAdminSchools),

  implementUserRoute(routes.deleteAccount, async (context) => {
    await confirmPassword(context.unscopedDb, context.user.id, context.input.password);
    await deleteAccount(context);
  }),

  implementUserRoute(routes.deleteSchool, async (context) => {
    await confirmPassword(context.unscopedDb, context.user.id, context.input.password);
    await deleteSchool(context, context.params.schoolId);
  }),

  implementMemberRoute(routes.previewAnonymisation, {
    authorize: authorizeGuardian,
    handle: (context, guardian) => previewAnonymisation(context, guardian.id),
  }),

  implementMemberRoute(routes.anonymiseFamily, {
    authorize: authorizeGuardian,
    handle: (context, guardian) => anonymiseFamily(context, guardian.id),
  }),

  implementMemberRoute(routes.deleteVisitorRequest, {
    authorize: authorizeRequest,
    handle: (context, request) => deleteVisitorRequest(context, request.id),
  }),
];
