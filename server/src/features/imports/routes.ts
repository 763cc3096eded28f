import { routes } from '@attendance/contract';
import { allowRole } from '../../core/access/objectRules';
import { implementMemberRoute } from '../../core/http/implementRoute';
import { buildTemplate } from './buildTemplate';
import { importFamilies } from './importFamilies';
import { previewFamilyImport } from './previewFamilyImport';

export const importsRoutes = [
  implementMemberRoute(routes.getFamilyImportTemplate, {
    authorize: allowRole,
    handle: ({ input }) => buildTemplate(input.language),
  }),

  implementMemberRoute(routes.previewFamilyImport, {
    authorize: allowRole,
    handle: (context) => previewFamilyImport(context, context.upload, context.input),
  }),

  implementMemberRoute(routes.importFamilies, {
    authorize: allowRole,
    handle: (context) => importFamilies(context, context.upload, context.input),
  }),
];
