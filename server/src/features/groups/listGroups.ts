import { MAX_ACTIVE_GROUP_COUNT, type GroupSummary } from '@attendance/contract';
import type { MemberScope } from '../../core/access/memberScope';
import { canAccessGroup } from '../../core/access/objectRules';
import { selectGroupSummaries } from './selectGroupSummaries';

export function listActiveGroups(scope: MemberScope): Promise<GroupSummary[]> {
  return selectGroupSummaries(scope)
    .where('groups.isActive', '=', true)
    .where(canAccessGroup(scope))
    .orderBy('groups.name')
    .orderBy('groups.firstDate')
    .execute();
}

export function listArchivedGroups(scope: MemberScope): Promise<GroupSummary[]> {
  return selectGroupSummaries(scope)
    .where('groups.isActive', '=', false)
    .orderBy('groups.firstDate', 'desc')
    .orderBy('groups.name')
    .limit(MAX_ACTIVE_GROUP_COUNT)
    .execute();
}
