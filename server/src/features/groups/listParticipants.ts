import type { Participant } from '@attendance/contract';
import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { SchoolScope } from '../../core/access/schoolScope';
import { selectActiveEnrolments } from '../../core/db/queryHelpers';

export function listParticipants({ db, today }: SchoolScope, groupId: string): Promise<Participant[]> {
  return db
    .selectFrom(selectActiveEnrolments(today).as('enrolments'))
    .innerJoin('children', 'children.id', 'enrolments.childId')
    .select((eb) => [
      'children.id as childId',
      'children.name',
      'children.birthDate',
      'children.safetyNote',
      eb.fn.min('enrolments.firstDate').as('firstDate'),
      jsonArrayFrom(
        eb
          .selectFrom('childGuardians')
          .innerJoin('guardians', 'guardians.id', 'childGuardians.guardianId')
          .select(['guardians.id', 'guardians.name', 'guardians.email', 'guardians.phone'])
          .whereRef('childGuardians.childId', '=', 'children.id')
          .orderBy(sql`guardians.id = children.primary_guardian_id`, 'desc')
          .orderBy('guardians.name'),
      ).as('guardians'),
    ])
    .where('enrolments.groupId', '=', groupId)
    .groupBy('children.id')
    .orderBy('children.name')
    .execute();
}
