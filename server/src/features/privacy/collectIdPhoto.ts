import type { SchoolScope } from '../../core/access/schoolScope';

/** Returns the photo as a data URL. */
export async function collectIdPhoto({ db }: SchoolScope, userId: string): Promise<string | null> {
  const photo = await db
    .selectFrom('idPhotos')
    .innerJoin('files', 'files.id', 'idPhotos.fileId')
    .select(['contentType', 'bytes'])
    .where('userId', '=', userId)
    .executeTakeFirst();
  return photo ? `data:${photo.contentType};base64,${photo.bytes.toString('base64')}` : null;
}
