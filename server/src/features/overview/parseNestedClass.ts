import type { ClassSummary } from '@attendance/contract';

type NestedClass = Pick<ClassSummary, 'startTime' | 'endTime' | 'originalStartTime'> &
  Record<'startsAt' | 'endsAt', string | Date>;

/** Converts the HH:MM:SS times and timestamp texts of a class nested in JSON to the contract's formats. */
export function parseNestedClass<Item extends NestedClass>(
  item: Item,
): Item & Pick<ClassSummary, 'startsAt' | 'endsAt'> {
  return {
    ...item,
    startTime: item.startTime.slice(0, 5),
    endTime: item.endTime.slice(0, 5),
    originalStartTime: item.originalStartTime?.slice(0, 5) ?? null,
    startsAt: new Date(item.startsAt).toISOString(),
    endsAt: new Date(item.endsAt).toISOString(),
  };
}
