import { sql, type RawBuilder } from 'kysely';
import { isAnyId } from '../../core/db/queryHelpers';

/**
 * Matches the public form's requests from the guardians' addresses. Anyone can register any address, so
 * one counts only on a record that never had a login, after an invitation to it was accepted, or together
 * with the phone number of a request that an admin approved for the guardian's own child.
 */
export function isFromVerifiedAddress(guardianIds: readonly string[]): RawBuilder<boolean> {
  return sql`enrolment_requests.id in (
    with records as (
      select * from guardians where ${isAnyId('id', guardianIds)} or ${isAnyId('mergedIntoId', guardianIds)}
    ), addresses as (
      select email, user_id is null and former_user_id is null as is_verified from records
      union all
      select email, accepted_at is not null from invitations where guardian_id in (select id from records)
    )
    select id from enrolment_requests join addresses using (email)
    where is_verified or (email, phone) in (
      select approved.email, approved.phone
      from enrolment_requests approved join children on children.id = approved.child_id
      where ${isAnyId('children.primaryGuardianId', guardianIds)}))`;
}
