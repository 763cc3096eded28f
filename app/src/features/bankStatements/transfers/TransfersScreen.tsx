import { TRANSFER_VIEWS, type ImportedTransfer } from '@attendance/contract';
import Check from 'lucide-react-native/icons/check';
import Landmark from 'lucide-react-native/icons/landmark';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement } from 'react';
import { useApiPagedQuery } from '../../../api/useApiQuery';
import { useCommonMessages } from '../../../i18n/commonMessages';
import { useScreenNavigation, useScreenParams } from '../../../navigation/useScreenNavigation';
import type { BadgeProps } from '../../../ui/Badge';
import { Button } from '../../../ui/Button';
import { SearchInput } from '../../../ui/controls/SearchInput';
import { SegmentedControl } from '../../../ui/controls/SegmentedControl';
import { PagedList } from '../../../ui/list/VirtualList';
import { Screen } from '../../../ui/screen/Screen';
import { useTransferMessages } from '../messages';
import { TransferRow } from '../TransferRow';
import { AssignmentDialog } from './AssignmentDialog';
import { ResolvedTransferDialog } from './ResolvedTransferDialog';
import { listSuggestedTransfers, SuggestionsDialog, type SuggestedTransfer } from './SuggestionsDialog';

function listPayerBadges({ payments: [payment] }: ImportedTransfer): BadgeProps[] {
  return payment ? [{ label: payment.guardianName, tone: 'positive', icon: Check }] : [];
}

export function TransfersScreen(): ReactElement {
  const t = useTransferMessages();
  const common = useCommonMessages();
  const { openScreen, setParams } = useScreenNavigation();
  const params = useScreenParams<'Transfers'>();
  const view = TRANSFER_VIEWS.find((name) => name === params.view) ?? 'unassigned';
  const [search, setSearch] = useState('');
  const [openTransfer, setOpenTransfer] = useState<ImportedTransfer | null>(null);
  // A copy, so that a refetch cannot add a transfer that the admin has not reviewed.
  const [reviewedTransfers, setReviewedTransfers] = useState<SuggestedTransfer[] | null>(null);
  const query = useApiPagedQuery('listTransfers', { view, search });
  const suggestedTransfers = listSuggestedTransfers(query.data?.items ?? []);
  const TransferDialog = openTransfer?.status === 'unassigned' ? AssignmentDialog : ResolvedTransferDialog;
  return (
    <Screen
      title={t('title')}
      scrolls={false}
      primaryAction={{
        label: t('importStatement'),
        icon: Plus,
        onPress: () => openScreen('StatementImport'),
      }}
      toolbar={
        <>
          <SegmentedControl
            label={t('view')}
            options={TRANSFER_VIEWS.map((value) => ({ value, label: t(value) }))}
            value={view}
            onChange={(value) => setParams({ view: value })}
          />
          <SearchInput label={t('search')} onSearch={setSearch} />
        </>
      }
      footer={
        suggestedTransfers.length > 0 && (
          <Button
            variant="filled"
            label={t('reviewSuggestions', { count: suggestedTransfers.length })}
            onPress={() => setReviewedTransfers(suggestedTransfers)}
          />
        )
      }
    >
      <PagedList
        key={view}
        query={query}
        getKey={({ id }) => id}
        empty={
          search
            ? { icon: SearchX, title: common('noResults') }
            : { icon: Landmark, title: t(`${view}Empty`), message: t('emptyHint') }
        }
        renderRow={(transfer) => (
          <TransferRow
            transfer={transfer}
            badges={transfer.status === 'unassigned' ? undefined : listPayerBadges(transfer)}
            onPress={() => setOpenTransfer(transfer)}
          />
        )}
      />
      {openTransfer && <TransferDialog transfer={openTransfer} onClose={() => setOpenTransfer(null)} />}
      {reviewedTransfers && (
        <SuggestionsDialog transfers={reviewedTransfers} onClose={() => setReviewedTransfers(null)} />
      )}
    </Screen>
  );
}
