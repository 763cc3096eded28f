import { DATE_ORDERS, STATEMENT_LIMITS, type DateOrder, type StatementPreview } from '@attendance/contract';
import type { ReactElement } from 'react';
import { List } from '../../../ui/list/List';
import { RowListSection } from '../../spreadsheets/RowListSection';
import { SelectRow } from '../../spreadsheets/SelectRow';
import { MatchCheckRow } from '../MatchCheckRow';
import { TransferRow } from '../TransferRow';
import { useStatementMessages } from './messages';
import { ProblemsSection } from './ProblemsSection';
import { SummaryCard } from './SummaryCard';

interface PreviewSummaryProps {
  preview: StatementPreview;
  /** The numbers of the matched rows that the admin has unticked. */
  deferredRows: number[];
}

interface TransferSectionsProps extends PreviewSummaryProps {
  dateOrder: DateOrder | null;
  onDateOrderChange: (dateOrder: DateOrder | null) => void;
  onToggleRow: (rowNumber: number) => void;
}

function PreviewSummary({ preview, deferredRows }: PreviewSummaryProps): ReactElement {
  const t = useStatementMessages();
  const { booked, linked, unassigned } = preview;
  const amount = booked.transfers
    .filter(({ rowNumber }) => deferredRows.includes(rowNumber))
    .reduce((remainder, transfer) => remainder - transfer.amount, booked.amount);
  const emptyTitle = t(booked.count + linked.count + unassigned.count > 0 ? 'newTransfers' : 'nothingNew');
  return (
    <SummaryCard
      title={amount > 0 ? t('toBook') : emptyTitle}
      amount={amount}
      counts={[
        { label: t('matched'), count: booked.count - deferredRows.length },
        { label: t('unassigned'), count: unassigned.count + deferredRows.length },
        { label: t('linked'), count: linked.count },
        { label: t('duplicates'), count: preview.duplicateCount },
        { label: t('outgoing'), count: preview.outgoingCount },
        { label: t('problems'), count: preview.problemCount },
      ]}
    />
  );
}

export function TransferSections({
  preview,
  dateOrder,
  deferredRows,
  onDateOrderChange,
  onToggleRow,
}: TransferSectionsProps): ReactElement {
  const t = useStatementMessages();
  const hasAmbiguousDates =
    dateOrder !== null || preview.problems.some(({ problem }) => problem === 'ambiguousDate');
  const canDeferMore = deferredRows.length < STATEMENT_LIMITS.deferredRowCount;
  return (
    <>
      <PreviewSummary preview={preview} deferredRows={deferredRows} />
      {hasAmbiguousDates && (
        <List>
          <SelectRow
            label={t('dateOrder')}
            options={DATE_ORDERS.map((value) => ({ value, label: t(value) }))}
            value={dateOrder}
            onChange={onDateOrderChange}
          />
        </List>
      )}
      <ProblemsSection problems={preview.problems} totalCount={preview.problemCount} />
      <RowListSection
        title={t('matched')}
        description={t('matchedHint')}
        items={preview.booked.transfers}
        totalCount={preview.booked.count}
        renderRow={(transfer) => {
          const isChecked = !deferredRows.includes(transfer.rowNumber);
          return (
            <MatchCheckRow
              transfer={transfer}
              isChecked={isChecked}
              isDisabled={isChecked && !canDeferMore}
              onChange={() => onToggleRow(transfer.rowNumber)}
            />
          );
        }}
      />
      <RowListSection
        title={t('unassigned')}
        description={t('unassignedHint')}
        items={preview.unassigned.transfers}
        totalCount={preview.unassigned.count}
        renderRow={(transfer) => <TransferRow transfer={transfer} />}
      />
      <RowListSection
        title={t('linked')}
        description={t('linkedHint')}
        items={preview.linked.transfers}
        totalCount={preview.linked.count}
        renderRow={(transfer) => <TransferRow transfer={transfer} badges={[]} />}
      />
    </>
  );
}
