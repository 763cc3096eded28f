import { routes } from '@attendance/contract';
import { allowRole } from '../../core/access/objectRules';
import { implementMemberRoute } from '../../core/http/implementRoute';
import { getIdCard } from './getIdCard';
import { deleteIdPhoto, getOwnPhotoPath, setIdPhoto } from './idPhotos';
import { scanIdCard } from './scanIdCard';

export const idCardRoutes = [
  implementMemberRoute(routes.getIdCard, { authorize: allowRole, handle: getIdCard }),

  implementMemberRoute(routes.getIdPhoto, {
    authorize: allowRole,
    handle: async (context) => ({ photoPath: await getOwnPhotoPath(context) }),
  }),

  implementMemberRoute(routes.setIdPhoto, {
    authorize: allowRole,
    handle: (context) => setIdPhoto(context, context.member.userId, context.upload),
  }),

  implementMemberRoute(routes.deleteIdPhoto, {
    authorize: allowRole,
    handle: (context) => deleteIdPhoto(context, context.member.userId),
  }),

  implementMemberRoute(routes.scanIdCard, {
    authorize: allowRole,
    handle: (context) => scanIdCard(context, context.input.code),
  }),
];
