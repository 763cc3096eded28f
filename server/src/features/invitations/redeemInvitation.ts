import type { Role } from '@attendance/contract';
import { sql, type RawBuilder } from 'kysely';
import type { SchoolScope } from '../../core/access/schoolScope';
import type { Database } from '../../core/db/database';
import { ApiError } from '../../core/errors';
import { hashToken } from '../../core/secrets';

interface InvitationSummary {
  schoolId: string;
  schoolName: string;
  role: Role;
  email: string;
}

interface RedeemedInvitation {
  role: Role;
  guardianId: string | null;
  groupIds: string[];
}

/** Correcting a guardian's address voids the link that went to the wrong mailbox. */
function isValidForToken(token: string, now: Date): RawBuilder<boolean> {
  return sql`invitations.token_hash = ${hashToken(token)}
    and invitations.accepted_at is null
    and invitations.expires_at > ${now}
    and (invitations.guardian_id is null or exists (
      select from guardians g
      where g.id = invitations.guardian_id and g.email = invitations.email
        and g.user_id is null and g.archived_at is null))`;
}

function createInvalidInvitationError(): ApiError {
  return new ApiError('invitation_invalid', 'The invitation token is unknown, expired, used or revoked');
}

export function findInvitation(unscopedDb: Database, token: string, now: Date): Promise<InvitationSummary> {
  return unscopedDb
    .selectFrom('invitations')
    .innerJoin('schools', 'schools.id', 'invitations.schoolId')
    .select(['schoolId', 'schools.name as schoolName', 'role', 'invitations.email'])
    .where(isValidForToken(token, now))
    .executeTakeFirstOrThrow(createInvalidInvitationError);
}

/** Marks the invitation as accepted. Of concurrent calls with one token, only the first succeeds. */
export function redeemInvitation({ db, now }: SchoolScope, token: string): Promise<RedeemedInvitation> {
  return db
    .updateTable('invitations')
    .set({ acceptedAt: now, tokenHash: null })
    .where(isValidForToken(token, now))
    .returning(['role', 'guardianId', 'groupIds'])
    .executeTakeFirstOrThrow(createInvalidInvitationError);
}
