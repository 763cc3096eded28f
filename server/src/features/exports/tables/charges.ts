import { formatChargeTitle, getMonth, type Charge, type PeriodExportInput } from '@attendance/contract';
import { sql } from 'kysely';
import type { SchoolScope } from '../../../core/access/schoolScope';
import { selectCharges } from '../../billing';
import { defineTable, type ExportedTable, type Label } from '../exportedTable';
import { fetchRows } from '../fetchRows';
import { HEADINGS, NARROW_COLUMN_WIDTH, WIDE_COLUMN_WIDTH } from './headings';

const STATUS_LABELS: Record<Charge['status'] | 'overdue', Label> = {
  open: { en: 'Open', pl: 'Do zapłaty' },
  overdue: { en: 'Overdue', pl: 'Po terminie' },
  paid: { en: 'Paid', pl: 'Opłacona' },
  cancelled: { en: 'Cancelled', pl: 'Anulowana' },
};

export async function loadChargesTable(
  scope: SchoolScope,
  { firstDate, lastDate, language }: PeriodExportInput,
): Promise<ExportedTable> {
  const query = selectCharges(scope)
    .innerJoin('guardians', 'guardians.id', 'children.primaryGuardianId')
    .select('guardians.name as guardianName')
    .where('listedMonth', '>=', `${getMonth(firstDate)}-01`)
    .where('listedMonth', '<=', lastDate)
    .orderBy(sql`listed_month, children.name, entry_number`);
  return defineTable({
    name: { en: 'Charges', pl: 'Należności' },
    fileNameSuffix: `${getMonth(firstDate)} ${getMonth(lastDate)}`,
    rows: await fetchRows(scope, query),
    columns: [
      { heading: { en: 'Due date', pl: 'Termin' }, type: 'date', getValue: (row) => row.dueDate },
      { heading: HEADINGS.child, getValue: (row) => row.childName },
      { heading: HEADINGS.guardian, getValue: (row) => row.guardianName },
      { heading: HEADINGS.group, getValue: (row) => row.groupName },
      {
        heading: { en: 'Description', pl: 'Opis' },
        width: WIDE_COLUMN_WIDTH,
        getValue: (row) => formatChargeTitle(row, language),
      },
      { heading: HEADINGS.amount, type: 'amount', getValue: (row) => row.amount },
      {
        heading: { en: 'Paid (PLN)', pl: 'Zapłacono (zł)' },
        type: 'amount',
        getValue: (row) => row.paidAmount,
      },
      {
        heading: { en: 'To pay (PLN)', pl: 'Do zapłaty (zł)' },
        type: 'amount',
        getValue: (row) => (row.status === 'open' ? row.amount - row.paidAmount : 0),
      },
      {
        heading: HEADINGS.status,
        width: NARROW_COLUMN_WIDTH,
        getValue: (row) => STATUS_LABELS[row.isOverdue ? 'overdue' : row.status][language],
      },
    ],
  });
}
