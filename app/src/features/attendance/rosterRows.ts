import type {
  AttendanceStatus,
  Mark,
  MarkStatus,
  Roster,
  RosterChild,
  RosterEntry,
} from '@attendance/contract';
import type { ClassDraft } from '../../offline/attendanceDrafts';

/** A roster entry as it will be once the journal has been sent. */
export interface RosterRow {
  classId: string;
  child: RosterChild;
  /** The server's last known state. */
  entry: RosterEntry;
  status: MarkStatus | null;
  markedAtMs: number;
  isUnsent: boolean;
}

function toMarkStatus(status: AttendanceStatus | null): MarkStatus | null {
  return status === 'makeup' ? 'present' : status;
}

/** The server's rule: the newest mark wins, and "All present" skips a reported absence. */
function overridesRow(mark: Mark, row: RosterRow): boolean {
  return Date.parse(mark.markedAt) >= row.markedAtMs && !(mark.isAllPresent && row.entry.isReported);
}

function applyUnsentMark(row: RosterRow, mark: Mark): RosterRow {
  return mark.childId === row.child.id && overridesRow(mark, row)
    ? { ...row, status: mark.status, markedAtMs: Date.parse(mark.markedAt), isUnsent: true }
    : row;
}

export function buildRosterRows(roster: Roster, children: RosterChild[], unsentMarks: Mark[]): RosterRow[] {
  const childrenById = new Map(children.map((child) => [child.id, child]));
  const classMarks = unsentMarks.filter(({ classId }) => classId === roster.id);
  return roster.entries.flatMap((entry) => {
    const child = childrenById.get(entry.childId);
    if (!child) {
      return [];
    }
    return classMarks.reduce(applyUnsentMark, {
      classId: roster.id,
      child,
      entry,
      status: toMarkStatus(entry.status),
      markedAtMs: entry.markedAt ? Date.parse(entry.markedAt.instant) : 0,
      isUnsent: false,
    });
  });
}

/** Returns the draft mark that would change `row` if it were saved. */
export function findChange(row: RosterRow, draft: ClassDraft | undefined): Mark | undefined {
  const mark = draft?.[row.child.id];
  return mark && mark.status !== row.status && overridesRow(mark, row) ? mark : undefined;
}

export function getDisplayedStatus(row: RosterRow, draft: ClassDraft | undefined): MarkStatus | null {
  return findChange(row, draft)?.status ?? row.status;
}

export function createMark(row: RosterRow, status: MarkStatus, now: Date): Mark {
  // A tap is later than the mark that was on screen, even if the clock offset is slightly wrong.
  const markedAt = new Date(Math.max(now.getTime(), row.markedAtMs + 1)).toISOString();
  return { classId: row.classId, childId: row.child.id, status, markedAt, isAllPresent: false };
}

export function createAllPresentMarks(rows: RosterRow[], draft: ClassDraft | undefined, now: Date): Mark[] {
  return rows
    .filter((row) => !row.entry.isReported && getDisplayedStatus(row, draft) !== 'present')
    .map((row) => ({ ...createMark(row, 'present', now), isAllPresent: true }));
}
