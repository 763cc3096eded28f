import { object } from 'yup';
import { field } from '../../core/field';
import { LANGUAGES } from '../../core/language';
import { defineRoute } from '../../core/route';
import { MAX_TABLE_BYTES } from '../spreadsheets';
import { familyImportInput } from './options';
import { familyImportPreviewShape, familyImportTotalsShape } from './preview';

export const importsErrors = {
  import_columns_invalid: 422,
  import_question_unanswered: 422,
  import_rows_contradictory: 422,
} as const;

export const importsRoutes = {
  getFamilyImportTemplate: defineRoute({
    method: 'GET',
    path: '/api/family-imports/template',
    summary: 'Download a workbook with the headings that the import recognizes',
    access: ['admin'],
    input: object({ language: field.enum(LANGUAGES) }),
    output: 'file',
  }),
  previewFamilyImport: defineRoute({
    method: 'POST',
    path: '/api/family-imports/preview',
    summary: 'Show what importing an .xlsx or CSV file would add, without writing anything',
    access: ['admin'],
    input: familyImportInput,
    maxUploadBytes: MAX_TABLE_BYTES,
    output: familyImportPreviewShape,
    isRepeatable: true,
  }),
  importFamilies: defineRoute({
    method: 'POST',
    path: '/api/family-imports',
    summary: 'Add the children, guardians, groups, enrolments and opening balances that the school lacks',
    access: ['admin'],
    input: familyImportInput,
    maxUploadBytes: MAX_TABLE_BYTES,
    output: familyImportTotalsShape,
  }),
};
