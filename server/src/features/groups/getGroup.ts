import type { GroupDetail } from '@attendance/contract';
import { sql } from 'kysely';
import type { SchoolScope } from '../../core/access/schoolScope';
import { listParticipants } from './listParticipants';
import { selectGroupSummaries } from './selectGroupSummaries';

export const isGroupDeletable = sql<boolean>`not exists (
  select from classes where group_id = groups.id
  union all select from class_series where group_id = groups.id
  union all select from enrolments where group_id = groups.id
  union all select from enrolment_requests where group_id = groups.id
)`;

export async function getGroup(scope: SchoolScope, groupId: string): Promise<GroupDetail> {
  const group = await selectGroupSummaries(scope)
    .select(isGroupDeletable.as('isDeletable'))
    .where('groups.id', '=', groupId)
    .executeTakeFirstOrThrow();
  return { ...group, participants: await listParticipants(scope, groupId) };
}
