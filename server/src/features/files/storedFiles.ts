import { DAY_MS, DOCUMENT_CONTENT_TYPES, IMAGE_CONTENT_TYPES, type StoredFile } from '@attendance/contract';
import { fileTypeFromBuffer } from 'file-type';
import type { SchoolScope } from '../../core/access/schoolScope';
import { ApiError, requireFound } from '../../core/errors';
import { defineSweep } from '../../core/jobs/job';

const FILE_KINDS = {
  document: { contentTypes: DOCUMENT_CONTENT_TYPES, errorCode: 'unsupported_document_type' },
  image: { contentTypes: IMAGE_CONTENT_TYPES, errorCode: 'unsupported_image_type' },
} as const;

interface Upload {
  kind: keyof typeof FILE_KINDS;
  name: string;
  bytes: Buffer;
}

/** Ends the name with the detected extension, so that a saved copy cannot open as another type. */
function buildFileName(uploadName: string, extension: string): string {
  const baseName = uploadName.replace(/\.[a-z]{2,5}$/i, '').replace(/[\p{C}/\\:*?"<>|]/gu, '_');
  return `${baseName || 'file'}.${extension}`;
}

/** Stores an upload if its content is of an accepted type. `attachFile` makes it permanent. */
export async function storeFile(
  { db, now }: SchoolScope,
  { kind, name, bytes }: Upload,
): Promise<StoredFile> {
  const { contentTypes, errorCode } = FILE_KINDS[kind];
  // The detector throws on some truncated files.
  const type = await fileTypeFromBuffer(bytes).catch(() => undefined);
  if (!type || !contentTypes.includes(type.mime)) {
    throw new ApiError(errorCode, `The content must be one of: ${contentTypes.join(', ')}`);
  }
  return db
    .insertInto('files')
    .values({
      name: buildFileName(name, type.ext),
      contentType: type.mime,
      byteCount: bytes.length,
      bytes,
      createdAt: now,
    })
    .returning(['id', 'name', 'contentType', 'byteCount'])
    .executeTakeFirstOrThrow();
}

/** Throws 404 for a file that is already attached, so that each file has one access rule. */
export async function attachFile({ db }: SchoolScope, fileId: string): Promise<void> {
  const query = db
    .updateTable('files')
    .set({ isAttached: true })
    .where('id', '=', fileId)
    .where('isAttached', '=', false)
    .returning('id');
  requireFound(await query.executeTakeFirst(), 'File');
}

export async function deleteFile({ db }: SchoolScope, fileId: string): Promise<void> {
  await db.deleteFrom('files').where('id', '=', fileId).execute();
}

export const deleteUnattachedFilesSweep = defineSweep(
  'deleteUnattachedFiles',
  async ({ unscopedDb, clock }) => {
    await unscopedDb
      .deleteFrom('files')
      .where((eb) => eb.not(eb.ref('isAttached')))
      .where('createdAt', '<', new Date(clock.now().getTime() - DAY_MS))
      .execute();
  },
);
