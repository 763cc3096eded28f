import { DEFAULT_TIME_ZONE, routes } from '@attendance/contract';
import { allowRole } from '../../core/access/objectRules';
import { implementMemberRoute, implementUserRoute } from '../../core/http/implementRoute';
import { createSchool } from './createSchool';
import { getSchool, updateSchool } from './schoolDetails';

export const schoolsRoutes = [
  implementUserRoute(routes.createSchool, (context) => {
    const { name, language, timeZone } = context.input;
    return createSchool(context, {
      name,
      language: language ?? 'pl',
      timeZone: timeZone ?? DEFAULT_TIME_ZONE,
    });
  }),

  implementMemberRoute(routes.getSchool, { authorize: allowRole, handle: getSchool }),

  implementMemberRoute(routes.updateSchool, {
    authorize: allowRole,
    handle: (context) => updateSchool(context, context.input),
  }),

  implementMemberRoute(routes.completeSetupStep, {
    authorize: allowRole,
    handle: async ({ db, input: { step } }) => {
      await db.updateTable('schools').set({ setupStep: step }).where('setupStep', '<', step).execute();
    },
  }),
];
