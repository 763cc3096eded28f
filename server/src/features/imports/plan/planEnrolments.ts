import { calculateDiscountedPrice, LIMITS, type DiscountInput } from '@attendance/contract';
import { mapInBatches } from '../../spreadsheets';
import type { ImportReview } from '../ImportReview';
import type { ChildRecord, GroupRecord, MatchedRow } from './records';
import type { ResolvedGroup } from './resolveGroups';

export interface PlannedEnrolment extends DiscountInput {
  child: ChildRecord;
  group: GroupRecord;
}

/** Counts the child in, and raises the capacity if the admin allows it. Returns false for a full group. */
function takePlace(group: GroupRecord, row: MatchedRow, review: ImportReview): boolean {
  const otherChildIds = group.reservedChildIds.filter((id) => id === null || id !== row.child.id);
  const hasReservation = otherChildIds.length < group.reservedChildIds.length;
  const requiredCapacity = group.enrolledCount + 1 + (hasReservation ? 0 : otherChildIds.length);
  if (requiredCapacity > group.capacity) {
    if (
      requiredCapacity > LIMITS.capacity ||
      review.askQuestion('fullGroups', row, group.name) === 'keepCapacity'
    ) {
      return false;
    }
    group.capacity = requiredCapacity;
    group.isCapacityRaised = true;
  }
  group.enrolledCount += 1;
  group.reservedChildIds = otherChildIds;
  return true;
}

/** A file can state either the list price or the price after the discount. */
function hasOtherPrice(row: MatchedRow, { monthlyPrice }: GroupRecord): boolean {
  if (row.monthlyPrice === null || monthlyPrice === null) {
    return false;
  }
  return ![monthlyPrice, calculateDiscountedPrice(monthlyPrice, row.discount)].includes(row.monthlyPrice);
}

/** Updates the counts and the capacity of each target. */
export async function planEnrolments(
  groups: ResolvedGroup[],
  review: ImportReview,
): Promise<PlannedEnrolment[]> {
  const enrolmentsByChild = new Map<ChildRecord, PlannedEnrolment[]>();
  const requests = groups.flatMap((group) => group.rows.map((row) => ({ group, row })));
  await mapInBatches(requests, ({ group: { name, target }, row }) => {
    const enrolments = enrolmentsByChild.get(row.child) ?? [];
    if (!target) {
      review.addProblem(row, 'groupUnresolved', name);
    } else if (enrolments.some(({ group }) => group === target)) {
      review.addProblem(row, 'repeatedEnrolment', target.name);
    } else if (!takePlace(target, row, review)) {
      review.addProblem(row, 'groupFull', target.name);
    } else {
      enrolmentsByChild.set(row.child, [...enrolments, { child: row.child, group: target, ...row.discount }]);
      if (hasOtherPrice(row, target)) {
        review.addProblem(row, 'priceDiffers', target.name);
      }
    }
  });
  return [...enrolmentsByChild.values()].flat();
}
