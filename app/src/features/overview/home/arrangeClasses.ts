import type { ChildClass, LocalInstant } from '@attendance/contract';

type ClassState = Pick<ChildClass, 'childId' | 'date' | 'endsAt' | 'status' | 'isAbsenceReported'>;

interface ArrangedClasses<Item> {
  todayClasses: Item[];
  /** Each child's first expected class after today, and the cancelled or reported ones before it. */
  upcomingClasses: Item[];
  /** The running or next class that a child is expected at. It is also in one of the two lists. */
  featuredClass: Item | undefined;
}

function isChildExpected({ status, isAbsenceReported }: ClassState): boolean {
  return status !== 'cancelled' && !isAbsenceReported;
}

/** `classes` must be sorted by start. They may have been cached on an earlier day than `now`. */
export function arrangeClasses<Item extends ClassState>(
  classes: Item[],
  now: LocalInstant,
): ArrangedClasses<Item> {
  const upcomingClasses: Item[] = [];
  const completedChildIds = new Set<string>();
  for (const item of classes) {
    if (item.date > now.date && !completedChildIds.has(item.childId)) {
      upcomingClasses.push(item);
      if (isChildExpected(item)) {
        completedChildIds.add(item.childId);
      }
    }
  }
  return {
    todayClasses: classes.filter((item) => item.date === now.date),
    upcomingClasses,
    featuredClass: classes.find((item) => item.endsAt > now.instant && isChildExpected(item)),
  };
}
