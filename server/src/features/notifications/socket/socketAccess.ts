import type { SocketAuthentication } from '@attendance/contract';
import { authenticateUser } from '../../../core/access/credentials';
import { isAnyId } from '../../../core/db/queryHelpers';
import { ApiError } from '../../../core/errors';
import type { Services } from '../../../core/services';
import type { SubscriberIdentity } from './Subscriber';

export async function authenticateSocket(
  { unscopedDb, clock }: Services,
  { accessToken, membershipId, language }: SocketAuthentication,
): Promise<SubscriberIdentity> {
  const user = await authenticateUser(unscopedDb, accessToken, clock.now());
  const membership = await unscopedDb
    .selectFrom('memberships')
    .select(['schoolId', 'role'])
    .where('id', '=', membershipId)
    .where('userId', '=', user.id)
    .where('endedAt', 'is', null)
    .executeTakeFirst();
  if (!membership) {
    throw new ApiError('membership_ended', 'membershipId must name a current membership of the user');
  }
  return { ...membership, membershipId, language, userId: user.id, sessionId: user.sessionId };
}

/** Returns the session ids and membership ids of `identities` that have not ended. */
export async function listCurrentAccessIds(
  { unscopedDb }: Services,
  identities: SubscriberIdentity[],
): Promise<Set<string>> {
  const sessionIds = identities.map(({ sessionId }) => sessionId);
  const membershipIds = identities.map(({ membershipId }) => membershipId);
  const memberships = unscopedDb
    .selectFrom('memberships')
    .select('id')
    .where(isAnyId('id', membershipIds))
    .where('endedAt', 'is', null);
  const rows = await unscopedDb
    .selectFrom('sessions')
    .select('id')
    .where(isAnyId('id', sessionIds))
    .unionAll(memberships)
    .execute();
  return new Set(rows.map(({ id }) => id));
}
