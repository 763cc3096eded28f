import type { OpenGroup } from '@attendance/contract';
import type { SchoolScope } from '../../../core/access/schoolScope';
import { getIds } from '../../../core/db/queryHelpers';
import { requireFound } from '../../../core/errors';
import { selectGroupSummaries } from '../../groups';
import { countAvailablePlaces, isOpenGroup, loadOccupancies } from '../capacity/occupancy';

/** Lists the groups that applicants can choose from. There are none after the trial. */
export async function listOpenGroups(scope: SchoolScope): Promise<OpenGroup[]> {
  if (scope.school.isTrialExpired) {
    return [];
  }
  // The outer select spares PostgreSQL the summary's other subqueries.
  const groups = await scope.db
    .selectFrom(selectGroupSummaries(scope).where(isOpenGroup(scope.today)).as('groups'))
    .select(['id', 'name', 'category', 'monthlyPrice', 'firstDate', 'weeklyTimes'])
    .orderBy('name')
    .orderBy('firstDate')
    .execute();
  const occupancies = await loadOccupancies(scope, getIds(groups));
  return groups.map((group) => {
    const occupancy = requireFound(occupancies.get(group.id), 'Group');
    return {
      upcomingFirstDate: group.firstDate > scope.today ? group.firstDate : null,
      availableCount: countAvailablePlaces(occupancy),
      waitingCount: occupancy.waitingCount,
      ...group,
    };
  });
}
