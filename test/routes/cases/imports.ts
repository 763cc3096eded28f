import type { importsRoutes } from '@attendance/contract';
import { buildFamilyCsv, generateFamilyRows } from '../../../dev/fixtures/familyFile';
import type { RouteCase, RouteCases } from '../routeCase';

const uploadCase: RouteCase<'previewFamilyImport' | 'importFamilies'> = {
  target: 'caller',
  buildArgs: () => ({
    encoding: 'UTF-8',
    sheetIndex: 0,
    columns: 'childName,birthDate,guardianName,guardianEmail,-,-,-,-,groupName',
    groupChoices: '0123456789_20000',
    balanceSign: 'negativeIsDebt',
  }),
  buildRequestOptions: () => ({ upload: buildFamilyCsv(generateFamilyRows(4)) }),
};

export const importsCases: RouteCases<typeof importsRoutes> = {
  getFamilyImportTemplate: { target: 'caller', buildArgs: () => ({ language: 'pl' }) },
  previewFamilyImport: uploadCase,
  importFamilies: uploadCase,
};
