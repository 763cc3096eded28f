import { routes } from '@attendance/contract';
import { allowRole, authorizeChild, authorizeGuardian, loadGuardian } from '../../core/access/objectRules';
import { ApiError, createValidationError } from '../../core/errors';
import { implementMemberRoute } from '../../core/http/implementRoute';
import { addChildWithGuardians } from './addChildWithGuardians';
import { archiveFamily } from './archiveFamily';
import { linkGuardian, unlinkGuardian } from './changeGuardianLinks';
import { mergeGuardians } from '../guardianMerge';

export const familyChangesRoutes = [
  implementMemberRoute(routes.addChildWithGuardians, {
    authorize: allowRole,
    handle: async (context) => ({ id: await addChildWithGuardians(context, context.input) }),
  }),

  implementMemberRoute(routes.linkGuardian, {
    authorize: authorizeChild,
    handle: (context, child) => linkGuardian(context, child.id, context.input),
  }),

  implementMemberRoute(routes.unlinkGuardian, {
    authorize: authorizeChild,
    handle: (context, child) => unlinkGuardian(context, child.id, context.params.guardianId),
  }),

  implementMemberRoute(routes.archiveFamily, {
    authorize: authorizeGuardian,
    handle: (context, guardian) => archiveFamily(context, guardian.id),
  }),

  implementMemberRoute(routes.mergeGuardian, {
    authorize: authorizeGuardian,
    handle: async (context, source) => {
      const target = await loadGuardian(context, context.input.targetGuardianId);
      if (target.id === source.id || target.archivedAt !== null) {
        throw createValidationError('targetGuardianId');
      }
      if (source.userId !== null) {
        throw new ApiError('guardian_has_login', `Guardian ${source.id} has a login and cannot be merged`);
      }
      await mergeGuardians(context, { sourceId: source.id, targetId: target.id });
    },
  }),
];
