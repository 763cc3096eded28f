import { requireGuardianId, type MemberScope } from '../../core/access/memberScope';
import { loadGuardian } from '../../core/access/objectRules';
import type { SchoolScope } from '../../core/access/schoolScope';
import { lockSchool } from '../../core/db/lockSchool';
import { attachFile, deleteFile, signFilePath, storeFile } from '../files';

async function findPhotoFileId({ db }: SchoolScope, userId: string): Promise<string | undefined> {
  const photo = await db
    .selectFrom('idPhotos')
    .select('fileId')
    .where('userId', '=', userId)
    .executeTakeFirst();
  return photo?.fileId;
}

export async function getPhotoPath(scope: MemberScope, userId: string): Promise<string | null> {
  const fileId = await findPhotoFileId(scope, userId);
  return fileId ? signFilePath(scope, fileId) : null;
}

export async function getOwnPhotoPath(scope: MemberScope): Promise<string | null> {
  const { member } = scope;
  const { userId } = member.isPreview ? await loadGuardian(scope, requireGuardianId(scope)) : member;
  return userId ? getPhotoPath(scope, userId) : null;
}

export async function deleteIdPhoto(scope: SchoolScope, userId: string): Promise<void> {
  const fileId = await findPhotoFileId(scope, userId);
  if (fileId) {
    await deleteFile(scope, fileId);
  }
}

export async function setIdPhoto(scope: SchoolScope, userId: string, bytes: Buffer): Promise<void> {
  const { db } = scope;
  const file = await storeFile(scope, { kind: 'image', name: 'photo', bytes });
  await attachFile(scope, file.id);
  await lockSchool(scope);
  await deleteIdPhoto(scope, userId);
  await db.insertInto('idPhotos').values({ userId, fileId: file.id }).execute();
}
