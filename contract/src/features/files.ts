import { object } from 'yup';
import { field } from '../core/field';
import { defineRoute } from '../core/route';
import { shape, type Infer } from '../core/shape';

export const filesErrors = { unsupported_document_type: 415, unsupported_image_type: 415 } as const;

export const MAX_FILE_MEGABYTES = 20;
export const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024;
export const IMAGE_CONTENT_TYPES = ['image/jpeg', 'image/png', 'image/webp'];
export const DOCUMENT_CONTENT_TYPES = ['application/pdf', ...IMAGE_CONTENT_TYPES];

export const storedFileShape = shape.object({
  id: shape.id,
  name: shape.string,
  contentType: shape.string,
  byteCount: shape.integer,
});
export type StoredFile = Infer<typeof storedFileShape>;

export const filesRoutes = {
  uploadDocument: defineRoute({
    method: 'POST',
    path: '/api/files',
    summary: 'Upload a PDF or an image for a post',
    access: ['admin'],
    input: object({ name: field.line(255) }),
    maxUploadBytes: MAX_FILE_BYTES,
    output: storedFileShape,
  }),
  downloadFile: defineRoute({
    method: 'GET',
    path: '/api/files/:token',
    summary: 'Download a file from a short-lived signed path',
    access: 'public',
    output: 'file',
  }),
};
