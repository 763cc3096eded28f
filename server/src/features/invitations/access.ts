import type { SchoolScope } from '../../core/access/schoolScope';
import { isAnyId } from '../../core/db/queryHelpers';
import { ApiError, requireFound } from '../../core/errors';

export async function loadInvitation({ db }: SchoolScope, invitationId: string): Promise<{ id: string }> {
  const query = db
    .selectFrom('invitations')
    .select('id')
    .where('id', '=', invitationId)
    .where('acceptedAt', 'is', null);
  return requireFound(await query.executeTakeFirst(), 'Invitation');
}

export async function assertRowsExist(
  { db }: SchoolScope,
  table: 'guardians' | 'groups',
  ids: readonly string[],
): Promise<void> {
  const rows = await db.selectFrom(table).select('id').where(isAnyId('id', ids)).execute();
  if (rows.length < new Set(ids).size) {
    throw new ApiError('not_found', `An id was not found in ${table}`);
  }
}
