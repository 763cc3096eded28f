import type { WithdrawalCharges } from '@attendance/contract';
import type { ReactElement } from 'react';
import { useApiQuery } from '../../../api/useApiQuery';
import { useApiWrite } from '../../../api/useApiWrite';
import { joinDetails, useFormatters } from '../../../i18n/useFormatters';
import { Button } from '../../../ui/Button';
import { Section } from '../../../ui/layout/Section';
import { List } from '../../../ui/list/List';
import { ListRow } from '../../../ui/list/ListRow';
import { Dialog } from '../../../ui/overlay/Dialog';
import { showToast } from '../../../ui/overlay/overlayStore';
import { QueryView } from '../../../ui/state/QueryView';
import { Text } from '../../../ui/Text';
import { useEnrolmentMessages } from '../messages';
import type { EnrolmentDialogProps } from './enrolmentDialogProps';

function AmountRow({
  charges,
  name,
}: {
  charges: WithdrawalCharges;
  name: keyof WithdrawalCharges;
}): ReactElement {
  const t = useEnrolmentMessages();
  const { formatAmount } = useFormatters();
  return (
    <ListRow
      title={t(name)}
      subtitle={t(`${name}Hint`)}
      trailing={
        <Text isStrong isTabular>
          {formatAmount(charges[name])}
        </Text>
      }
    />
  );
}

export function WithdrawDialog({ enrolment, onClose }: EnrolmentDialogProps): ReactElement {
  const t = useEnrolmentMessages();
  const write = useApiWrite();
  const { id: enrolmentId, childName, groupName } = enrolment;
  const query = useApiQuery('previewWithdrawal', { enrolmentId });

  async function withdrawChild(): Promise<void> {
    await write('withdrawEnrolment', { enrolmentId });
    onClose();
    showToast(t('withdrawn', { groupName }));
  }

  return (
    <Dialog
      title={t('withdrawTitle')}
      onClose={onClose}
      footer={
        <Button
          variant="destructive"
          label={t('withdraw')}
          isDisabled={!query.data}
          onPress={withdrawChild}
        />
      }
    >
      <Section title={joinDetails(childName, groupName)} description={t('withdrawMessage')} />
      <QueryView query={query}>
        {(charges) => (
          <List>
            <AmountRow charges={charges} name="remainingAmount" />
            <AmountRow charges={charges} name="cancelledAmount" />
            {charges.releasedAmount > 0 && <AmountRow charges={charges} name="releasedAmount" />}
          </List>
        )}
      </QueryView>
    </Dialog>
  );
}
