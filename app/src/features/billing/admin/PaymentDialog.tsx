import { isPaymentVoidable, type Payment, type PaymentDetails } from '@attendance/contract';
import Ban from 'lucide-react-native/icons/ban';
import { useState, type ReactElement } from 'react';
import { useApiQuery } from '../../../api/useApiQuery';
import { useApiWrite } from '../../../api/useApiWrite';
import { CopyButton } from '../../../ui/CopyButton';
import { Icon } from '../../../ui/Icon';
import { Section } from '../../../ui/layout/Section';
import { List } from '../../../ui/list/List';
import { ListRow } from '../../../ui/list/ListRow';
import { Notice } from '../../../ui/Notice';
import { Dialog } from '../../../ui/overlay/Dialog';
import { QueryView } from '../../../ui/state/QueryView';
import { AmountText } from '../AmountText';
import { useChargeTitle } from '../useChargeTitle';
import { PaymentRow } from '../PaymentRow';
import { useAdminBillingMessages } from './messages';
import { StatementLinkRow } from './StatementLinkRow';
import { VoidPaymentDialog } from './VoidPaymentDialog';

function PaymentFacts({ payment, details }: { payment: Payment; details: PaymentDetails }): ReactElement {
  const t = useAdminBillingMessages();
  const getChargeTitle = useChargeTitle();
  const write = useApiWrite();
  const { flag, note, voidReason, providerReference, allocations } = details;
  return (
    <>
      {flag && (
        <Notice
          tone="warning"
          title={t(flag)}
          message={t(`${flag}Hint`)}
          action={{
            label: t('resolveFlag'),
            onPress: () => write('resolvePaymentFlag', { paymentId: payment.id }),
          }}
        />
      )}
      <List>
        <PaymentRow payment={payment} showsPayer />
        {note ? <ListRow title={t('note')} subtitle={note} /> : null}
        {voidReason ? <ListRow title={t('voidReason')} subtitle={voidReason} /> : null}
        {providerReference ? (
          <ListRow
            title={t('providerReference')}
            subtitle={providerReference}
            actions={<CopyButton name={t('providerReference')} value={providerReference} />}
          />
        ) : null}
      </List>
      {allocations.length > 0 && (
        <Section title={t('covers')}>
          <List>
            {allocations.map(({ charge, amount }) => (
              <ListRow
                key={charge.id}
                title={charge.childName}
                subtitle={getChargeTitle(charge)}
                trailing={<AmountText amount={amount} />}
              />
            ))}
          </List>
        </Section>
      )}
    </>
  );
}

export function PaymentDialog({ payment, onClose }: { payment: Payment; onClose: () => void }): ReactElement {
  const t = useAdminBillingMessages();
  const query = useApiQuery('getPaymentDetails', { paymentId: payment.id });
  const [isVoiding, setIsVoiding] = useState(false);
  return (
    <Dialog title={t(payment.amount < 0 ? 'refund' : 'payment')} onClose={onClose}>
      <QueryView query={query}>{(details) => <PaymentFacts payment={payment} details={details} />}</QueryView>
      <List>
        <StatementLinkRow guardianId={payment.guardianId} onClose={onClose} />
        {payment.status !== 'voided' && isPaymentVoidable(payment) && (
          <ListRow
            leading={<Icon source={Ban} color="negative" />}
            title={t('void')}
            onPress={() => setIsVoiding(true)}
          />
        )}
      </List>
      {isVoiding && (
        <VoidPaymentDialog payment={payment} onVoided={onClose} onClose={() => setIsVoiding(false)} />
      )}
    </Dialog>
  );
}
