import { addDays, type GroupInput } from '@attendance/contract';
import type { SchoolScope } from '../../core/access/schoolScope';
import { cancelChargesOutsideGroupDates } from '../../features/billing';
import { rebalanceWaitingList, rejectOpenRequests } from '../../features/enrolment';
import { deactivateGroup, updateGroup } from '../../features/groups';
import { publishChange } from '../../features/notifications';
import { endGroupClasses } from '../classChanges';

export async function changeGroup(scope: SchoolScope, groupId: string, input: GroupInput): Promise<void> {
  const previous = await updateGroup(scope, groupId, input);
  if (input.lastDate !== null && input.lastDate !== previous.lastDate) {
    await endGroupClasses(scope, groupId, input.lastDate);
  }
  if (input.firstDate !== previous.firstDate || input.lastDate !== previous.lastDate) {
    await cancelChargesOutsideGroupDates(scope, groupId);
  }
  if (input.capacity !== previous.capacity) {
    await rebalanceWaitingList(scope, groupId, input.capacity - previous.capacity);
  }
  publishChange(scope, 'classes', { groupIds: [groupId] });
}

export async function archiveGroup(scope: SchoolScope, groupId: string): Promise<void> {
  await deactivateGroup(scope, groupId);
  await rejectOpenRequests(scope, groupId);
  await endGroupClasses(scope, groupId, addDays(scope.today, -1));
}
