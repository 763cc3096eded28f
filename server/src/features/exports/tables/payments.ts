import { addDays, OPENING_BALANCE_TITLES, OPERATOR_NAMES } from '@attendance/contract';
import type { Language, Payment, PeriodExportInput } from '@attendance/contract';
import { sql } from 'kysely';
import type { SchoolScope } from '../../../core/access/schoolScope';
import { toInstant } from '../../../core/timeZone';
import { selectPayments } from '../../billing';
import { defineTable, type ExportedTable, type Label } from '../exportedTable';
import { fetchRows } from '../fetchRows';
import { HEADINGS, NARROW_COLUMN_WIDTH, WIDE_COLUMN_WIDTH } from './headings';

const METHOD_LABELS: Record<Payment['method'], Label> = {
  online: { en: 'Online', pl: 'Online' },
  cash: { en: 'Cash', pl: 'Gotówka' },
  transfer: { en: 'Transfer', pl: 'Przelew' },
  opening_balance: OPENING_BALANCE_TITLES,
};

const SANDBOX_LABEL: Label = { en: 'test payment', pl: 'testowa' };

const STATUS_LABELS: Record<Payment['status'] | 'refunded', Label> = {
  pending: { en: 'Pending', pl: 'W toku' },
  succeeded: { en: 'Received', pl: 'Zaksięgowana' },
  refunded: { en: 'Refund', pl: 'Zwrot' },
  failed: { en: 'Failed', pl: 'Nieudana' },
  voided: { en: 'Voided', pl: 'Unieważniona' },
};

function formatMethod({ method, provider, isSandbox }: Payment, language: Language): string {
  const name = provider ? OPERATOR_NAMES[provider] : METHOD_LABELS[method][language];
  return isSandbox ? `${name} (${SANDBOX_LABEL[language]})` : name;
}

function formatStatus({ status, amount }: Payment, language: Language): string {
  return STATUS_LABELS[status === 'succeeded' && amount < 0 ? 'refunded' : status][language];
}

export async function loadPaymentsTable(
  scope: SchoolScope,
  { firstDate, lastDate, language }: PeriodExportInput,
): Promise<ExportedTable> {
  const { timeZone } = scope.school;
  const query = selectPayments(scope)
    .select(['payments.note', 'payments.voidReason', 'payments.providerReference'])
    .where('listedAt', '>=', toInstant(firstDate, '00:00', timeZone))
    .where('listedAt', '<', toInstant(addDays(lastDate, 1), '00:00', timeZone))
    .clearOrderBy()
    .orderBy(sql`listed_at, entry_number`);
  return defineTable({
    name: { en: 'Payments', pl: 'Wpłaty' },
    fileNameSuffix: `${firstDate} ${lastDate}`,
    rows: await fetchRows(scope, query),
    columns: [
      { heading: HEADINGS.date, type: 'date', getValue: (row) => row.date },
      { heading: HEADINGS.guardian, getValue: (row) => row.guardianName },
      { heading: HEADINGS.amount, type: 'amount', getValue: (row) => row.amount },
      { heading: { en: 'Method', pl: 'Sposób' }, getValue: (row) => formatMethod(row, language) },
      {
        heading: HEADINGS.status,
        width: NARROW_COLUMN_WIDTH,
        getValue: (row) => formatStatus(row, language),
      },
      {
        heading: { en: 'Revenue (PLN)', pl: 'Przychód (zł)' },
        type: 'amount',
        getValue: (row) => (row.status === 'succeeded' && row.method !== 'opening_balance' ? row.amount : 0),
      },
      {
        heading: { en: 'Note', pl: 'Notatka' },
        width: WIDE_COLUMN_WIDTH,
        getValue: (row) => row.voidReason ?? row.note,
      },
      {
        heading: { en: 'Number at the operator', pl: 'Numer u operatora' },
        getValue: (row) => row.providerReference,
      },
    ],
  });
}
