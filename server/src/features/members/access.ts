import type { SchoolScope } from '../../core/access/schoolScope';
import { requireFound } from '../../core/errors';

export async function loadMembership({ db }: SchoolScope, membershipId: string): Promise<{ id: string }> {
  const query = db
    .selectFrom('memberships')
    .select('id')
    .where('id', '=', membershipId)
    .where('endedAt', 'is', null);
  return requireFound(await query.executeTakeFirst(), 'Membership');
}

/** A user without a current membership in this school is not found, whether or not the account exists. */
export async function loadUserMemberships({ db }: SchoolScope, userId: string): Promise<{ id: string }[]> {
  const memberships = await db
    .selectFrom('memberships')
    .select('id')
    .where('userId', '=', userId)
    .where('endedAt', 'is', null)
    .execute();
  requireFound(memberships[0], 'Member');
  return memberships;
}
