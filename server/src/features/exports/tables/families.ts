import { FAMILY_COLUMNS, FAMILY_HEADINGS, formatAmount, type FamilyColumn } from '@attendance/contract';
import { sql } from 'kysely';
import type { SchoolScope } from '../../../core/access/schoolScope';
import { selectActiveEnrolments } from '../../../core/db/queryHelpers';
import { defineTable, type ExportedColumn, type ExportedTable } from '../exportedTable';
import { fetchRows } from '../fetchRows';

const COLUMN_TYPES: Partial<Record<FamilyColumn, ExportedColumn<unknown>['type']>> = {
  birthDate: 'date',
  monthlyPrice: 'amount',
  groupCapacity: 'integer',
  debt: 'amount',
  credit: 'amount',
};

const SECOND_GUARDIANS = sql<{ childId: string; name: string; email: string | null; phone: string | null }>`(
  select distinct on (cg.child_id) cg.child_id, g.name, g.email, g.phone
  from child_guardians cg
  join children c on c.id = cg.child_id and c.primary_guardian_id <> cg.guardian_id
  join guardians g on g.id = cg.guardian_id
  order by cg.child_id, g.created_at, g.name)`;

const DEBTS = sql<{ childId: string; amount: number }>`(
  select child_id, sum(amount - paid_amount) as amount from charges where status = 'open' group by child_id)`;

// Each guardian's credit counts in one family: their own, or else that of their first child.
const CREDITS = sql<{ primaryGuardianId: string; amount: number }>`(
  select primary_guardian_id, sum(amount)::bigint as amount from (
    select distinct on (guardian_id) c.primary_guardian_id, amount
    from guardian_credits
    join child_guardians using (guardian_id)
    join children c on c.id = child_id and c.archived_at is null
    order by guardian_id, c.primary_guardian_id <> guardian_id, c.name, c.id
  ) assigned_credits
  group by primary_guardian_id)`;

// A balance stands on one row only, so that its column can be summed.
const ROW_ORDER = sql`children.name, children.id, groups.name, groups.id`;
const DEBT = sql<number | null>`
  case when row_number() over (partition by children.id order by ${ROW_ORDER}) = 1 then debts.amount end`;
const CREDIT = sql<number | null>`
  case when row_number() over (partition by guardians.id order by ${ROW_ORDER}) = 1 then credits.amount end`;

function formatDiscount(row: {
  discountPercent: number | null;
  discountAmount: number | null;
}): string | null {
  if (row.discountPercent !== null) {
    return `${row.discountPercent}%`;
  }
  return row.discountAmount === null ? null : formatAmount(row.discountAmount, 'pl');
}

/** One row per child and group. */
export async function loadFamiliesTable(scope: SchoolScope): Promise<ExportedTable> {
  const query = scope.db
    .selectFrom('children')
    .innerJoin('guardians', 'guardians.id', 'children.primaryGuardianId')
    .leftJoin(SECOND_GUARDIANS.as('secondGuardians'), 'secondGuardians.childId', 'children.id')
    .leftJoin(selectActiveEnrolments(scope.today).as('enrolments'), 'enrolments.childId', 'children.id')
    .leftJoin('groups', 'groups.id', 'enrolments.groupId')
    .leftJoin(DEBTS.as('debts'), 'debts.childId', 'children.id')
    .leftJoin(CREDITS.as('credits'), 'credits.primaryGuardianId', 'guardians.id')
    .select([
      'children.name as childName',
      'children.birthDate',
      'children.safetyNote',
      'guardians.name as guardianName',
      'guardians.email as guardianEmail',
      'guardians.phone as guardianPhone',
      'secondGuardians.name as secondGuardianName',
      'secondGuardians.email as secondGuardianEmail',
      'secondGuardians.phone as secondGuardianPhone',
      'groups.name as groupName',
      'groups.monthlyPrice',
      'groups.capacity as groupCapacity',
      'enrolments.discountPercent',
      'enrolments.discountAmount',
      DEBT.as('debt'),
      CREDIT.as('credit'),
    ])
    .where('children.archivedAt', 'is', null)
    .orderBy(ROW_ORDER);
  const rows = await fetchRows(scope, query);
  return defineTable<(typeof rows)[number]>({
    name: { en: 'Families', pl: 'Rodziny' },
    fileNameSuffix: scope.today,
    rows,
    columns: FAMILY_COLUMNS.map((column) => ({
      heading: FAMILY_HEADINGS[column],
      type: COLUMN_TYPES[column],
      getValue: (row) => (column === 'discount' ? formatDiscount(row) : row[column]),
    })),
  });
}
