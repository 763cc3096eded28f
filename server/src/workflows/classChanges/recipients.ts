import { sql } from 'kysely';
import type { SchoolScope } from '../../core/access/schoolScope';
import { isAnyId } from '../../core/db/queryHelpers';

export interface Recipient {
  role: 'guardian' | 'teacher';
  /** A guardian id or a membership id. */
  id: string;
  /** The classes that concern this person, earliest first. */
  classIds: string[];
}

export interface Audience {
  classIds: string[];
  guardianIds: string[];
  membershipIds: string[];
}

/** Lists the teachers, substitutes and guardians, guests' too, of the classes that have not ended. */
export async function listRecipients(
  { db, now }: SchoolScope,
  classIds: readonly string[],
): Promise<Recipient[]> {
  const { rows } = await sql<Recipient>`
    select person.role, person.id, array_agg(c.id order by c.starts_at) as class_ids
    from (
      select 'guardian' as role, cg.guardian_id as id, r.class_id
      from class_rosters r
      join child_guardians cg on cg.child_id = r.child_id
      where ${isAnyId('r.classId', classIds)}
      union
      select 'teacher', m.id, c.id
      from classes c
      join groups g on g.id = c.group_id
      join memberships m on m.id in (g.teacher_id, c.substitute_teacher_id) and m.ended_at is null
      where ${isAnyId('c.id', classIds)}
    ) person
    join classes c on c.id = person.class_id and c.ends_at > ${now}
    group by person.role, person.id`.execute(db);
  return rows;
}

function mergeRecipients(recipients: Recipient[]): Recipient[] {
  const recipientsById = new Map<string, Recipient>();
  for (const recipient of recipients) {
    const classIds = new Set([...(recipientsById.get(recipient.id)?.classIds ?? []), ...recipient.classIds]);
    recipientsById.set(recipient.id, { ...recipient, classIds: [...classIds] });
  }
  return [...recipientsById.values()];
}

/** Puts each person in exactly one audience, with everyone whom the same classes concern. */
export function groupRecipients(recipients: Recipient[]): Audience[] {
  const audiences = new Map<string, Audience>();
  for (const { role, id, classIds } of mergeRecipients(recipients)) {
    const key = classIds.join();
    const audience = audiences.get(key) ?? { classIds, guardianIds: [], membershipIds: [] };
    (role === 'guardian' ? audience.guardianIds : audience.membershipIds).push(id);
    audiences.set(key, audience);
  }
  return [...audiences.values()];
}
