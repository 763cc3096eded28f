import { STATEMENT_LIMITS, type ImportedTransfer } from '@attendance/contract';
import { useState, type ReactElement } from 'react';
import { useApiWrite } from '../../../api/useApiWrite';
import { Button } from '../../../ui/Button';
import { toggleItem } from '../../../ui/form/SelectField';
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

/** A transfer with a warning needs a decision of its own, so it is left out. */
export function listSuggestedTransfers(transfers: ImportedTransfer[]): SuggestedTransfer[] {
  return transfers
    .filter((transfer): transfer is SuggestedTransfer => transfer.match !== null)
    .filter(({ warning, recordedPayment }) => !warning && !recordedPayment)
    .slice(0, STATEMENT_LIMITS.suggestionCount);
}

export function SuggestionsDialog({ transfers, onClose }: SuggestionsDialogProps): ReactElement {
  const t = useTransferMessages();
  const write = useApiWrite();
  const [rejectedIds, setRejectedIds] = useState<string[]>([]);
  const assignments = transfers
    .filter(({ id }) => !rejectedIds.includes(id))
    .map(({ id, match }) => ({ transferId: id, guardianId: match.guardianId }));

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
        header={<Text color="muted">{t('suggestionsHint')}</Text>}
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
