import { routes } from '@attendance/contract';
import { requireGuardianId } from '../../core/access/memberScope';
import { allowRole, authorizeChild, authorizeGuardian } from '../../core/access/objectRules';
import { implementMemberRoute } from '../../core/http/implementRoute';
import { addChild } from './addChild';
import { archiveChildren, restoreChild } from './archiveChildren';
import { restoreFamily } from './archiveFamilyRecords';
import { getChildProfile, updateChild } from './childProfile';
import { deleteChild } from './deleteChild';
import { getFamily } from './getFamily';
import { updateGuardian } from './guardianDetails';
import { setPrimaryGuardian } from './guardianLinks';
import { searchChildren, selectCurrentChildren } from './listChildren';
import { listFamilies, searchGuardians } from './listGuardians';

export const familiesRoutes = [
  implementMemberRoute(routes.listFamilies, {
    authorize: allowRole,
    handle: (context) => listFamilies(context, context.input, context.input.filter ?? 'current'),
  }),

  implementMemberRoute(routes.getFamily, {
    authorize: authorizeGuardian,
    handle: (context, guardian) => getFamily(context, guardian.id),
  }),

  implementMemberRoute(routes.restoreFamily, { authorize: authorizeGuardian, handle: restoreFamily }),

  implementMemberRoute(routes.searchGuardians, {
    authorize: allowRole,
    handle: (context) => searchGuardians(context, context.input),
  }),

  implementMemberRoute(routes.updateGuardian, {
    authorize: authorizeGuardian,
    handle: (context, guardian) => updateGuardian(context, guardian, context.input),
  }),

  implementMemberRoute(routes.searchChildren, {
    authorize: allowRole,
    handle: (context) => searchChildren(context, context.input),
  }),

  implementMemberRoute(routes.listOwnChildren, {
    authorize: requireGuardianId,
    handle: (context, guardianId) => selectCurrentChildren(context, guardianId).execute(),
  }),

  implementMemberRoute(routes.addOwnChild, {
    authorize: requireGuardianId,
    handle: async (context, primaryGuardianId) => ({
      id: await addChild(context, { ...context.input, primaryGuardianId, otherGuardianIds: [] }),
    }),
  }),

  implementMemberRoute(routes.getChild, { authorize: authorizeChild, handle: getChildProfile }),

  implementMemberRoute(routes.updateChild, {
    authorize: authorizeChild,
    handle: (context, child) => updateChild(context, child, context.input),
  }),

  implementMemberRoute(routes.deleteChild, {
    authorize: authorizeChild,
    handle: (context, child) => deleteChild(context, child.id),
  }),

  implementMemberRoute(routes.archiveChild, {
    authorize: authorizeChild,
    handle: (context, child) => archiveChildren(context, [child.id]),
  }),

  implementMemberRoute(routes.restoreChild, {
    authorize: authorizeChild,
    handle: (context, child) => restoreChild(context, child.id),
  }),

  implementMemberRoute(routes.setPrimaryGuardian, {
    authorize: authorizeChild,
    handle: (context, child) => setPrimaryGuardian(context, child.id, context.input.guardianId),
  }),
];
