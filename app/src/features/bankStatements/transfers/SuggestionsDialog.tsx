import { STATEMENT_LIMITS, type ImportedTransfer } from '@attendance/contract';
import { useState, type ReactElement } from 'react';
import { useApiWrite } from '../../../api/useApiWrite';
import { Button } from '../../../ui/Button';
import { CheckRow } from '../../../ui/controls/CheckRow';
import { toggleItem } from '../../../ui/controls/toggleItem';
import { List } from '../../../ui/list/List';
import { VirtualList } from '../../../ui/list/VirtualList';
import { Dialog } from '../../../ui/overlay/Dialog';
import { showToast } from '../../../ui/overlay/overlayStore';
import { Text } from '../../../ui/Text';
import { MatchCheckRow } from '../MatchCheckRow';
import { useTransferMessages } from '../messages';

export type SuggestedTransfer = ImportedTransfer & { match: NonNullable<ImportedTransfer['match']> };

interface SuggestionsDialogProps {
  transfers: SuggestedTransfer[];
  onClose: () => void;
}

/** Leaves out the transfers that each need a decision of their own. */
export function listSuggestedTransfers(transfers: ImportedTransfer[]): SuggestedTransfer[] {
  return transfers
    .filter((transfer): transfer is SuggestedTransfer => transfer.match !== null)
    .filter(
      ({ warning, recordedPayment }) => (!warning || warning === 'beforeFamilyAdded') && !recordedPayment,
    )
    .slice(0, STATEMENT_LIMITS.suggestionCount);
}

export function SuggestionsDialog({ transfers, onClose }: SuggestionsDialogProps): ReactElement {
  const t = useTransferMessages();
  const write = useApiWrite();
  const earlyIds = transfers.filter(({ warning }) => warning === 'beforeFamilyAdded').map(({ id }) => id);
  const [rejectedIds, setRejectedIds] = useState(earlyIds);
  const assignments = transfers
    .filter(({ id }) => !rejectedIds.includes(id))
    .map(({ id, match }) => ({ transferId: id, guardianId: match.guardianId }));

  function toggleEarlyTransfers(areIncluded: boolean): void {
    const otherIds = rejectedIds.filter((id) => !earlyIds.includes(id));
    setRejectedIds(areIncluded ? otherIds : [...otherIds, ...earlyIds]);
  }

  async function acceptSuggestions(): Promise<void> {
    const { bookedCount } = await write('acceptTransferSuggestions', { assignments });
    onClose();
    showToast(t('bookedCount', { count: bookedCount }));
  }

  return (
    <Dialog
      title={t('suggestions')}
      scrolls={false}
      onClose={onClose}
      footer={
        <Button
          variant="filled"
          label={t('bookTransfers', { count: assignments.length })}
          isDisabled={assignments.length === 0}
          onPress={acceptSuggestions}
        />
      }
    >
      <VirtualList
        items={transfers}
        getKey={({ id }) => id}
        header={
          <>
            <Text color="muted">{t('suggestionsHint')}</Text>
            {earlyIds.length > 0 && (
              <List>
                <CheckRow
                  label={t('earlyTransfers', { count: earlyIds.length })}
                  description={t('earlyTransfersHint')}
                  isChecked={earlyIds.some((id) => !rejectedIds.includes(id))}
                  onChange={toggleEarlyTransfers}
                />
              </List>
            )}
          </>
        }
        renderRow={(transfer) => (
          <MatchCheckRow
            transfer={transfer}
            isChecked={!rejectedIds.includes(transfer.id)}
            onChange={() => setRejectedIds(toggleItem(rejectedIds, transfer.id))}
          />
        )}
      />
    </Dialog>
  );
}
