import { buildTransferTitle, countDaysBetween } from '@attendance/contract';
import { sql } from 'kysely';
import type { SchoolScope } from '../../../core/access/schoolScope';
import { selectFamilyArrears } from '../../billing';
import { defineTable, type ExportedTable } from '../exportedTable';
import { fetchRows } from '../fetchRows';
import { HEADINGS, NARROW_COLUMN_WIDTH, WIDE_COLUMN_WIDTH } from './headings';

const CHILD_NAMES = sql<string>`(
  select string_agg(name, ', ' order by name) from children where primary_guardian_id = guardians.id)`;

export async function loadArrearsTable(scope: SchoolScope): Promise<ExportedTable> {
  const query = scope.db
    .selectFrom(selectFamilyArrears(scope).as('arrears'))
    .innerJoin('guardians', 'guardians.id', 'arrears.guardianId')
    .leftJoin('paymentReminders', 'paymentReminders.guardianId', 'guardians.id')
    .select(['name', 'email', 'phone', 'transferReference', 'amount', 'firstDueDate', 'sentDate'])
    .select(CHILD_NAMES.as('childNames'))
    .orderBy(sql`amount desc, name`);
  return defineTable({
    name: { en: 'Arrears', pl: 'Zaległości' },
    fileNameSuffix: scope.today,
    rows: await fetchRows(scope, query),
    columns: [
      { heading: HEADINGS.guardian, getValue: (row) => row.name },
      { heading: HEADINGS.children, width: WIDE_COLUMN_WIDTH, getValue: (row) => row.childNames },
      { heading: HEADINGS.amount, type: 'amount', getValue: (row) => row.amount },
      {
        heading: { en: 'Days late', pl: 'Dni po terminie' },
        type: 'integer',
        getValue: (row) => countDaysBetween(row.firstDueDate, scope.today),
      },
      {
        heading: { en: 'Last reminder', pl: 'Ostatnie przypomnienie' },
        type: 'date',
        getValue: (row) => row.sentDate,
      },
      { heading: { en: 'Phone', pl: 'Telefon' }, width: NARROW_COLUMN_WIDTH, getValue: (row) => row.phone },
      { heading: { en: 'E-mail', pl: 'E-mail' }, getValue: (row) => row.email },
      {
        heading: { en: 'Transfer title', pl: 'Tytuł przelewu' },
        width: WIDE_COLUMN_WIDTH,
        getValue: (row) => buildTransferTitle(row.transferReference, row.name),
      },
    ],
  });
}
