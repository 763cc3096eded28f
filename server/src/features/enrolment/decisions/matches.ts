import type { ChildMatch, GuardianMatch } from '@attendance/contract';
import { sql, type RawBuilder } from 'kysely';

// SQL fragments that compare a visitor's row of `enrolment_requests` with the school's families.

const MAX_MATCH_COUNT = sql.lit(5);

/**
 * The record that an earlier request of the same visitor created, so that siblings share a family.
 * A record with a login never qualifies: nobody has proved that its user owns the address.
 */
export const defaultGuardianId = sql<string | null>`(
  select known.id from guardians known
  where known.email = enrolment_requests.email and known.user_id is null and known.archived_at is null
    and normalize_search_text(known.name) = normalize_search_text(enrolment_requests.guardian_name)
  order by known.created_at, known.id limit 1
)`;

/** Children with the same name, or with the same birth date and one word of the name in common. */
export function selectChildMatches(today: string): RawBuilder<ChildMatch[]> {
  return sql`(
    select coalesce(json_agg(match), '[]') from (
      select c.id, c.name, c.birth_date, g.name as guardian_name, exists (
        select from active_enrolments(${today}) e where e.child_id = c.id and e.group_id = enrolment_requests.group_id
      ) as is_enrolled
      from children c join guardians g on g.id = c.primary_guardian_id
      where enrolment_requests.child_id is null
        and (c.search_text = enrolment_requests.search_text or c.birth_date = enrolment_requests.birth_date)
        and string_to_array(c.search_text, ' ') && string_to_array(enrolment_requests.search_text, ' ')
      order by c.birth_date = enrolment_requests.birth_date desc, c.name, c.id limit ${MAX_MATCH_COUNT}
    ) match
  )`;
}

/** Guardians with the same e-mail address or phone number. */
export const guardianMatches = sql<GuardianMatch[]>`(
  select coalesce(json_agg(match), '[]') from (
    select g.id, g.name, g.email, g.phone, g.user_id is not null as has_login,
      g.id is not distinct from ${defaultGuardianId} as is_default
    from guardians g
    where enrolment_requests.child_id is null and g.archived_at is null
      and (g.email = enrolment_requests.email or g.phone = enrolment_requests.phone)
    order by is_default desc, g.name, g.id limit ${MAX_MATCH_COUNT}
  ) match
)`;
