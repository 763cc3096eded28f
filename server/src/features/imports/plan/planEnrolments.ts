import { calculateDiscountedPrice, LIMITS, type DiscountInput } from '@attendance/contract';
import { mapInBatches } from '../../spreadsheets';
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
    } else if (!hasFreePlace(target, row, review)) {
      review.addProblem(row, 'groupFull', target.name);
    } else {
      enrolmentsByChild.set(row.child, [...enrolments, { child: row.child, group: target, ...row.discount }]);
      target.enrolledCount += 1;
      if (hasOtherPrice(row, target)) {
        review.addProblem(row, 'priceDiffers', target.name);
      }
    }
  });
  return [...enrolmentsByChild.values()].flat();
}
