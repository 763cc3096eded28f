import type { Charge } from '@attendance/contract';
import Ban from 'lucide-react-native/icons/ban';
import type { ReactElement } from 'react';
import { useApiQuery } from '../../../api/useApiQuery';
import { useApiWrite } from '../../../api/useApiWrite';
import { joinDetails, useFormatters } from '../../../i18n/useFormatters';
import { Icon } from '../../../ui/Icon';
import { Section } from '../../../ui/layout/Section';
import { List } from '../../../ui/list/List';
import { ListRow } from '../../../ui/list/ListRow';
import { Dialog } from '../../../ui/overlay/Dialog';
import { requestConfirmation, showToast } from '../../../ui/overlay/overlayStore';
import { QueryView } from '../../../ui/state/QueryView';
import { Text } from '../../../ui/Text';
import { AmountText } from '../AmountText';
import { useChargeTitle } from '../useChargeTitle';
import { ChargeRow } from '../ChargeRow';
import { usePaymentTitle } from '../usePaymentTitle';
import { useAdminBillingMessages } from './messages';
import { StatementLinkRow } from './StatementLinkRow';

interface ChargeDialogProps {
  charge: Charge;
  onClose: () => void;
}

function CancelChargeRow({
  charge,
  appliesToGroup,
  onClose,
}: ChargeDialogProps & { appliesToGroup: boolean }): ReactElement {
  const t = useAdminBillingMessages();
  const getChargeTitle = useChargeTitle();
  const write = useApiWrite();
  const label = t(appliesToGroup ? 'cancelForGroup' : 'cancelCharge');

  async function cancelCharge(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t(appliesToGroup ? 'cancelForGroupTitle' : 'cancelChargeTitle', {
        title: getChargeTitle(charge),
      }),
      message: t(charge.kind === 'monthly' ? 'cancelMonthlyChargeMessage' : 'cancelChargeMessage'),
      confirmLabel: label,
      cancelLabel: t('keepCharge'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await write('cancelCharge', { chargeId: charge.id, appliesToGroup });
      onClose();
      showToast(t('chargeCancelled'));
    }
  }

  return <ListRow leading={<Icon source={Ban} color="negative" />} title={label} onPress={cancelCharge} />;
}

export function ChargeDialog({ charge, onClose }: ChargeDialogProps): ReactElement {
  const t = useAdminBillingMessages();
  const { formatDate } = useFormatters();
  const getPaymentTitle = usePaymentTitle();
  const query = useApiQuery('getChargeDetails', { chargeId: charge.id });
  const isCancellable = charge.status !== 'cancelled';
  return (
    <Dialog title={t('charge')} onClose={onClose}>
      <List>
        <ChargeRow charge={charge} />
        <ListRow title={t('dueDate')} trailing={<Text>{formatDate(charge.dueDate)}</Text>} />
      </List>
      <QueryView query={query}>
        {({ allocations, primaryGuardianId }) => (
          <>
            {allocations.length > 0 && (
              <Section title={t('coveredBy')}>
                <List>
                  {allocations.map(({ payment, amount }) => (
                    <ListRow
                      key={payment.id}
                      title={payment.guardianName}
                      subtitle={joinDetails(getPaymentTitle(payment), formatDate(payment.date))}
                      trailing={<AmountText amount={amount} />}
                    />
                  ))}
                </List>
              </Section>
            )}
            <List>
              <StatementLinkRow guardianId={primaryGuardianId} onClose={onClose} />
              {isCancellable && <CancelChargeRow charge={charge} appliesToGroup={false} onClose={onClose} />}
              {isCancellable && charge.groupName !== null && (
                <CancelChargeRow charge={charge} appliesToGroup onClose={onClose} />
              )}
            </List>
          </>
        )}
      </QueryView>
    </Dialog>
  );
}
