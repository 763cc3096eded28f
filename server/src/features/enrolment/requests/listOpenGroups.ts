import type { OpenGroup } from '@attendance/contract';
import type { SchoolScope } from '../../../core/access/schoolScope';
import { selectGroupSummaries } from '../../groups';
import { isOpenGroup } from '../capacity/occupancy';

/** Lists the groups that applicants can choose from. There are none after the trial. */
export async function listOpenGroups(scope: SchoolScope): Promise<OpenGroup[]> {
  if (scope.school.isTrialExpired) {
    return [];
  }
  const groups = await selectGroupSummaries(scope)
    .where(isOpenGroup(scope.today))
    .orderBy('groups.name')
    .orderBy('groups.firstDate')
    .execute();
  return groups.map((group) => ({
    ...group,
    upcomingFirstDate: group.firstDate > scope.today ? group.firstDate : null,
    availableCount: Math.max(0, group.capacity - group.enrolledCount - group.waitingCount),
  }));
}
