import { routes } from '@attendance/contract';
import { allowRole } from '../../core/access/objectRules';
import { implementMemberRoute, implementPublicRoute } from '../../core/http/implementRoute';
import { downloadFile } from './downloadFile';
import { storeFile } from './storedFiles';

export const filesRoutes = [
  implementMemberRoute(routes.uploadDocument, {
    authorize: allowRole,
    handle: (context) =>
      storeFile(context, { kind: 'document', name: context.input.name, bytes: context.upload }),
  }),

  implementPublicRoute(routes.downloadFile, ({ params, reply }, services) =>
    downloadFile(services, params.token, reply),
  ),
];
