import { routes } from '@attendance/contract';
import { allowRole } from '../../core/access/objectRules';
import { lockSchool } from '../../core/db/lockSchool';
import { implementMemberRoute } from '../../core/http/implementRoute';
import { loadLocation, loadRoom } from './access';
import { archiveLocation, archiveRooms } from './archive';
import { listLocations } from './listLocations';

export const locationsRoutes = [
  implementMemberRoute(routes.listLocations, { authorize: allowRole, handle: listLocations }),

  implementMemberRoute(routes.createLocation, {
    authorize: allowRole,
    handle: ({ db, input }) =>
      db.insertInto('locations').values(input).returning('id').executeTakeFirstOrThrow(),
  }),

  implementMemberRoute(routes.updateLocation, {
    authorize: (context) => loadLocation(context, context.params.locationId),
    handle: async ({ db, input }, location) => {
      await db.updateTable('locations').set(input).where('id', '=', location.id).execute();
    },
  }),

  implementMemberRoute(routes.archiveLocation, {
    authorize: (context) => loadLocation(context, context.params.locationId),
    handle: (context, location) => archiveLocation(context, location.id),
  }),

  implementMemberRoute(routes.createRoom, {
    authorize: async (context) => {
      await lockSchool(context);
      return loadLocation(context, context.params.locationId);
    },
    handle: ({ db, input }, location) =>
      db
        .insertInto('rooms')
        .values({ ...input, locationId: location.id })
        .returning('id')
        .executeTakeFirstOrThrow(),
  }),

  implementMemberRoute(routes.updateRoom, {
    authorize: (context) => loadRoom(context, context.params.roomId),
    handle: async ({ db, input }, room) => {
      await db.updateTable('rooms').set(input).where('id', '=', room.id).execute();
    },
  }),

  implementMemberRoute(routes.archiveRoom, {
    authorize: (context) => loadRoom(context, context.params.roomId),
    handle: (context, room) => archiveRooms(context, [room.id]),
  }),
];
