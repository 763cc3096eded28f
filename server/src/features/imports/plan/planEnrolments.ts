import { calculateDiscountedPrice, LIMITS, type DiscountInput } from '@attendance/contract';
import type { ImportReview } from '../ImportReview';
import type { ChildRecord, GroupRecord, MatchedRow } from './records';
import type { ResolvedGroup } from './resolveGroups';

export interface PlannedEnrolment extends DiscountInput {
  child: ChildRecord;
  group: GroupRecord;
}

function hasFreePlace(group: GroupRecord, row: MatchedRow, review: ImportReview): boolean {
  if (group.enrolledCount < group.capacity) {
    return true;
  }
  return (
    group.enrolledCount < LIMITS.capacity &&
    review.askQuestion('fullGroups', row, group.name) !== 'keepCapacity'
  );
}

/** A file can state either the list price or the price after the discount. */
function hasOtherPrice(row: MatchedRow, { monthlyPrice }: GroupRecord): boolean {
  if (row.monthlyPrice === null || monthlyPrice === null) {
    return false;
  }
  return ![monthlyPrice, calculateDiscountedPrice(monthlyPrice, row.discount)].includes(row.monthlyPrice);
}

/** Adds the enrolments to each target's `enrolledCount`. Above `capacity`, that is its new capacity. */
export function planEnrolments(groups: ResolvedGroup[], review: ImportReview): PlannedEnrolment[] {
  const enrolmentsByGroup = new Map<GroupRecord, Map<ChildRecord, PlannedEnrolment>>();
  for (const { name, rows, target } of groups) {
    if (!target) {
      rows.forEach((row) => review.addProblem(row, 'groupUnresolved', name));
      continue;
    }
    const enrolments = enrolmentsByGroup.get(target) ?? new Map<ChildRecord, PlannedEnrolment>();
    enrolmentsByGroup.set(target, enrolments);
    for (const row of rows) {
      if (enrolments.has(row.child)) {
        review.addProblem(row, 'repeatedEnrolment', target.name);
      } else if (hasFreePlace(target, row, review)) {
        enrolments.set(row.child, { child: row.child, group: target, ...row.discount });
        target.enrolledCount += 1;
      } else {
        review.addProblem(row, 'groupFull', target.name);
      }
      if (hasOtherPrice(row, target)) {
        review.addProblem(row, 'priceDiffers', target.name);
      }
    }
  }
  return [...enrolmentsByGroup.values()].flatMap((enrolments) => [...enrolments.values()]);
}
