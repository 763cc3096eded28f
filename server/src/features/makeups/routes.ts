import { routes } from '@attendance/contract';
import { allowRole, authorizeClass } from '../../core/access/objectRules';
import { implementMemberRoute } from '../../core/http/implementRoute';
import { authorizeMakeup } from './access';
import { bookMakeup, cancelMakeupBooking, revokeMakeup } from './bookings';
import { grantMakeups } from './issueMakeups';
import { listMakeupSlots } from './slots';

export const makeupsRoutes = [
  implementMemberRoute(routes.getMakeup, {
    authorize: authorizeMakeup,
    handle: async (_context, makeup) => makeup,
  }),

  implementMemberRoute(routes.listMakeupSlots, {
    authorize: authorizeMakeup,
    handle: (context, makeup) => listMakeupSlots(context, makeup, context.input.offset),
  }),

  implementMemberRoute(routes.bookMakeup, {
    authorize: authorizeMakeup,
    handle: (context, makeup) => bookMakeup(context, makeup, context.input.classId),
  }),

  implementMemberRoute(routes.cancelMakeupBooking, {
    authorize: authorizeMakeup,
    handle: cancelMakeupBooking,
  }),

  implementMemberRoute(routes.grantMakeups, {
    authorize: authorizeClass,
    handle: async (context, { id }) => ({
      grantedCount: await grantMakeups(context, id, context.input.childId),
    }),
  }),

  implementMemberRoute(routes.revokeMakeup, { authorize: authorizeMakeup, handle: revokeMakeup }),

  implementMemberRoute(routes.getMakeupSettings, {
    authorize: allowRole,
    handle: ({ db }) => db.selectFrom('schools').select('areFreedSeatsBookable').executeTakeFirstOrThrow(),
  }),

  implementMemberRoute(routes.updateMakeupSettings, {
    authorize: allowRole,
    handle: async ({ db, input, school }) => {
      await db.updateTable('schools').set(input).where('id', '=', school.id).execute();
    },
  }),
];
