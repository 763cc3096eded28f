import type { attendanceExportInput, Infer } from '@attendance/contract';
import { sql } from 'kysely';
import type { SchoolScope } from '../../../core/access/schoolScope';
import type { AttendanceStatus } from '../../../core/db/schema.generated';
import { defineTable, type ExportedTable, type Label } from '../exportedTable';
import { fetchRows } from '../fetchRows';
import { HEADINGS, NARROW_COLUMN_WIDTH } from './headings';

interface CountedRecord {
  classId: string;
  groupId: string;
  childId: string;
  date: string;
  status: AttendanceStatus;
  isAttended: boolean;
}

const STATUS_LABELS: Record<AttendanceStatus, Label> = {
  present: { en: 'Present', pl: 'Obecność' },
  absent: { en: 'Absent', pl: 'Nieobecność' },
  excused: { en: 'Excused', pl: 'Usprawiedliwiono' },
  makeup: { en: 'Make-up', pl: 'Odrabianie' },
};

/** Holds the records that the app's attendance percentages count. */
export async function loadAttendanceTable(
  scope: SchoolScope,
  { firstDate, lastDate, groupId, language }: Infer<typeof attendanceExportInput>,
): Promise<ExportedTable> {
  const query = scope.db
    .selectFrom(sql<CountedRecord>`counted_attendance(${scope.now})`.as('records'))
    .innerJoin('classes', 'classes.id', 'records.classId')
    .innerJoin('groups', 'groups.id', 'records.groupId')
    .innerJoin('children', 'children.id', 'records.childId')
    .select(['records.date', 'classes.startTime', 'records.status', 'records.isAttended'])
    .select(['groups.name as groupName', 'children.name as childName'])
    .where('records.date', '>=', firstDate)
    .where('records.date', '<=', lastDate)
    .orderBy(sql`classes.starts_at, groups.name, classes.id, children.name`);
  return defineTable({
    name: { en: 'Attendance', pl: 'Obecności' },
    fileNameSuffix: `${firstDate} ${lastDate}`,
    rows: await fetchRows(scope, groupId ? query.where('records.groupId', '=', groupId) : query),
    columns: [
      { heading: HEADINGS.date, type: 'date', getValue: (row) => row.date },
      {
        heading: { en: 'Time', pl: 'Godzina' },
        width: NARROW_COLUMN_WIDTH,
        getValue: (row) => row.startTime,
      },
      { heading: HEADINGS.group, getValue: (row) => row.groupName },
      { heading: HEADINGS.child, getValue: (row) => row.childName },
      { heading: HEADINGS.status, getValue: (row) => STATUS_LABELS[row.status][language] },
      {
        heading: { en: 'Attended', pl: 'Udział' },
        type: 'integer',
        getValue: (row) => Number(row.isAttended),
      },
    ],
  });
}
