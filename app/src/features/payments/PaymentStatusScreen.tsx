import { formatChargeTitle, OPERATOR_NAMES, type OnlinePayment } from '@attendance/contract';
import type { ReactElement } from 'react';
import { useApiQuery } from '../../api/useApiQuery';
import { useLanguage } from '../../i18n/defineMessages';
import { useFormatters } from '../../i18n/useFormatters';
import { useScreenNavigation, useScreenParams } from '../../navigation/useScreenNavigation';
import { Button } from '../../ui/Button';
import { CopyButton } from '../../ui/CopyButton';
import { Section } from '../../ui/layout/Section';
import { List } from '../../ui/list/List';
import { ListRow } from '../../ui/list/ListRow';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/screen/Screen';
import { QueryView } from '../../ui/state/QueryView';
import { usePaymentsMessages } from './messages';
import { PaymentSummary } from './PaymentSummary';
import { RetryPaymentButton } from './RetryPaymentButton';

const POLL_INTERVAL_MS = 3000;

function PaymentDetails({ payment }: { payment: OnlinePayment }): ReactElement {
  const t = usePaymentsMessages();
  const language = useLanguage();
  const { formatDateTime } = useFormatters();
  return (
    <>
      <PaymentSummary payment={payment} />
      {payment.status === 'pending' && payment.hasReturnError && (
        <Notice tone="warning" title={t('returnErrorTitle')} message={t('returnErrorMessage')} />
      )}
      {payment.isDuplicate && <Notice title={t('duplicateTitle')} message={t('duplicateMessage')} />}
      {payment.charges.length > 0 && (
        <Section title={t('charges')}>
          <List>
            {payment.charges.map((charge) => (
              <ListRow
                key={charge.id}
                title={formatChargeTitle(charge, language)}
                subtitle={charge.childName}
              />
            ))}
          </List>
        </Section>
      )}
      <List>
        <ListRow title={OPERATOR_NAMES[payment.operator]} subtitle={formatDateTime(payment.createdAt)} />
        {payment.reference !== null && (
          <ListRow
            title={t('reference')}
            subtitle={payment.reference}
            actions={<CopyButton name={t('reference')} value={payment.reference} />}
          />
        )}
      </List>
    </>
  );
}

export function PaymentStatusScreen(): ReactElement {
  const t = usePaymentsMessages();
  const { openScreen } = useScreenNavigation();
  const { paymentId } = useScreenParams<'PaymentStatus'>();
  const query = useApiQuery('getOnlinePayment', { paymentId });
  const isPending = query.data?.status === 'pending';
  const isFailed = query.data?.status === 'failed';
  // A second observer of the same query polls it until the operator decides.
  useApiQuery(
    'getOnlinePayment',
    { paymentId },
    { isEnabled: isPending, refetchIntervalMs: POLL_INTERVAL_MS },
  );
  return (
    <Screen
      title={t('statusTitle')}
      footer={
        <>
          {(isFailed || isPending) && (
            <RetryPaymentButton paymentId={paymentId} variant={isFailed ? 'filled' : 'plain'} />
          )}
          <Button
            variant={isFailed ? 'plain' : 'filled'}
            label={t('seeBalance')}
            onPress={() => openScreen('Payments')}
          />
        </>
      }
    >
      <QueryView query={query}>{(payment) => <PaymentDetails payment={payment} />}</QueryView>
    </Screen>
  );
}
