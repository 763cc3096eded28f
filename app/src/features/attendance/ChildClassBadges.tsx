import type { ChildClass } from '@attendance/contract';
import type { ReactElement } from 'react';
import { StatusBadge } from './StatusBadge';

export function hasChildClassBadges({ status, isGuest, attendanceStatus }: ChildClass): boolean {
  return status !== 'cancelled' && (isGuest || attendanceStatus !== null);
}

/** The badges of a child's make-up, report or mark. The parent is a wrapping Row. */
export function ChildClassBadges({ item }: { item: ChildClass }): ReactElement {
  const { isGuest, isAbsenceReported, attendanceStatus } = item;
  return (
    <>
      {isGuest && attendanceStatus !== 'makeup' && <StatusBadge status="makeup" />}
      {attendanceStatus !== null && (
        <StatusBadge status={isAbsenceReported ? 'reported' : attendanceStatus} />
      )}
    </>
  );
}
