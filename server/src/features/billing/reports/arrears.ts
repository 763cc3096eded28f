import type { ArrearsPage } from '@attendance/contract';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import type { MemberScope } from '../../../core/access/memberScope';
import type { SchoolScope } from '../../../core/access/schoolScope';
import { definePrecompiledQuery } from '../../../core/db/precompiledQuery';
import { FETCHED_ROW_COUNT, fetchPage, matchesSearch, toPage } from '../../../core/db/queryHelpers';
import type { DB } from '../../../core/db/schema.generated';
import { isOverdueCharge, unpaidAmount } from '../ledger/expressions';

interface ArrearsRow {
  guardianId: string;
  amount: number;
  firstDueDate: string;
}

type ArrearsListRow = ArrearsPage['items'][number] & Pick<ArrearsPage, 'totalAmount' | 'familyCount'>;

/** Null for a guardian whose access has ended. */
export const reminderAddress = sql<
  string | null
>`case when not guardians.is_access_ended then guardians.email end`;

/** One row per family. A charge counts once, for the primary guardian of its child. */
export function selectFamilyArrears({
  db,
  today,
}: SchoolScope): SelectQueryBuilder<DB, 'charges', ArrearsRow> {
  return db
    .selectFrom('charges')
    .select([
      sql<string>`(select primary_guardian_id from children where id = charges.child_id)`.as('guardianId'),
      sql<number>`sum(${unpaidAmount})`.as('amount'),
      sql<string>`min(due_date)`.as('firstDueDate'),
    ])
    .where(isOverdueCharge(today))
    .groupBy('guardianId');
}

function selectArrearsList(scope: SchoolScope): SelectQueryBuilder<DB, 'guardians', ArrearsListRow> {
  return scope.db
    .selectFrom(selectFamilyArrears(scope).as('arrears'))
    .innerJoin('guardians', 'guardians.id', 'arrears.guardianId')
    .select([
      'arrears.guardianId',
      'guardians.name as guardianName',
      'guardians.phone',
      reminderAddress.as('email'),
      'arrears.amount',
      sql<number>`${scope.today}::date - first_due_date`.as('daysLate'),
      sql<
        string[]
      >`array(select name from children where primary_guardian_id = guardians.id order by name)`.as(
        'childNames',
      ),
      sql<string | null>`(select sent_date from payment_reminders where guardian_id = guardians.id)`.as(
        'lastReminderDate',
      ),
      sql<number>`sum(arrears.amount) over ()`.as('totalAmount'),
      sql<number>`count(*) over ()`.as('familyCount'),
    ])
    .orderBy('arrears.amount', 'desc')
    .orderBy('guardians.name')
    .orderBy('guardians.id');
}

function matchesFamilySearch(search: string): RawBuilder<boolean> {
  return sql<boolean>`${matchesSearch('guardians.searchText', search)} or guardians.id in (
      select primary_guardian_id from children where ${matchesSearch('children.searchText', search)})`;
}

const queryArrearsPage = definePrecompiledQuery((scope, offset: number) =>
  selectArrearsList(scope).limit(FETCHED_ROW_COUNT).offset(offset).compile(),
);

export async function listArrears(
  scope: MemberScope,
  { search, offset }: { search: string | null; offset: number },
): Promise<ArrearsPage> {
  const page = search
    ? await fetchPage(selectArrearsList(scope).where(matchesFamilySearch(search)), offset)
    : toPage(await queryArrearsPage(scope, offset), offset);
  const { totalAmount = 0, familyCount = 0 } = page.items[0] ?? {};
  return { ...page, totalAmount, familyCount };
}
