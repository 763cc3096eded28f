import type { OpenGroup } from '@attendance/contract';
import type { SchoolScope } from '../../../core/access/schoolScope';
import { requireFound } from '../../../core/errors';
import { selectGroupSummaries } from '../../groups';
import { countAvailablePlaces, isOpenGroup, loadOccupancies } from '../capacity/occupancy';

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
  const groupIds = groups.map(({ id }) => id);
  const occupancies = await loadOccupancies(scope, groupIds);
  return groups.map((group) => ({
    ...group,
    upcomingFirstDate: group.firstDate > scope.today ? group.firstDate : null,
    availableCount: countAvailablePlaces(requireFound(occupancies.get(group.id), 'Group')),
  }));
}
