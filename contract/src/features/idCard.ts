import { object } from 'yup';
import { field } from '../core/field';
import { defineRoute, ROLES } from '../core/route';
import { shape, type Infer } from '../core/shape';
import { MAX_FILE_BYTES } from './files';

export const idCardErrors = {
  id_code_unrecognised: 422,
  id_code_altered: 422,
  id_code_revoked: 422,
  id_code_other_day: 422,
  id_code_other_school: 404,
  id_holder_not_member: 410,
} as const;

export const ID_TOKEN_DAY_COUNT = 7;

// The capacity of the largest QR code.
const MAX_SCANNED_TEXT_LENGTH = 7089;

const idCardShape = shape.object({
  name: shape.string,
  /** One QR text per date, starting today. A preview gets none. */
  tokens: shape.array(shape.object({ date: shape.date, code: shape.string })),
});
export type IdCard = Infer<typeof idCardShape>;

const idHolderShape = shape.object({
  name: shape.string,
  role: shape.enum(ROLES),
  photoPath: shape.nullable(shape.string),
  groupNames: shape.array(shape.string),
  childNames: shape.array(shape.string),
});
export type IdHolder = Infer<typeof idHolderShape>;

export const idCardRoutes = {
  getIdCard: defineRoute({
    method: 'GET',
    path: '/api/id-card',
    summary: "Get the member's ID card with the codes for the next 7 days",
    access: ['teacher', 'guardian'],
    output: idCardShape,
  }),
  getIdPhoto: defineRoute({
    method: 'GET',
    path: '/api/id-card/photo',
    summary: "Get a signed path to the member's photo",
    access: ['teacher', 'guardian'],
    output: shape.object({ photoPath: shape.nullable(shape.string) }),
  }),
  setIdPhoto: defineRoute({
    method: 'PUT',
    path: '/api/id-card/photo',
    summary: "Replace the member's photo",
    access: ['teacher', 'guardian'],
    maxUploadBytes: MAX_FILE_BYTES,
  }),
  deleteIdPhoto: defineRoute({
    method: 'DELETE',
    path: '/api/id-card/photo',
    summary: "Delete the member's photo",
    access: ['teacher', 'guardian'],
  }),
  scanIdCard: defineRoute({
    method: 'POST',
    path: '/api/id-card/scans',
    summary: 'Verify a scanned ID code and return its holder',
    access: ['admin'],
    input: object({ code: field.text(MAX_SCANNED_TEXT_LENGTH) }),
    output: idHolderShape,
    isAllowedAfterTrial: true,
    isRepeatable: true,
  }),
};
