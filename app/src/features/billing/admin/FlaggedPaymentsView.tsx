import type { Payment } from '@attendance/contract';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Flag from 'lucide-react-native/icons/flag';
import { useState, type ReactElement } from 'react';
import { useApiPagedQuery } from '../../../api/useApiQuery';
import { useCommonMessages } from '../../../i18n/commonMessages';
import { useScreenNavigation } from '../../../navigation/useScreenNavigation';
import { Badge } from '../../../ui/Badge';
import { Button } from '../../../ui/Button';
import { Section } from '../../../ui/layout/Section';
import { PagedList } from '../../../ui/list/VirtualList';
import { PaymentRow } from '../PaymentRow';
import { useAdminBillingMessages } from './messages';
import { PaymentDialog } from './PaymentDialog';

export function FlaggedPaymentsView(): ReactElement {
  const t = useAdminBillingMessages();
  const common = useCommonMessages();
  const { setParams } = useScreenNavigation();
  const query = useApiPagedQuery('listFlaggedPayments', {});
  const [openPayment, setOpenPayment] = useState<Payment | null>(null);
  return (
    <>
      <PagedList
        query={query}
        header={
          <Section
            title={t('flagged')}
            action={
              <Button
                variant="plain"
                label={common('all')}
                accessibilityLabel={t('allPayments')}
                onPress={() => setParams({ view: 'payments' })}
              />
            }
          />
        }
        getKey={({ payment }) => payment.id}
        renderRow={({ payment, flag }) => (
          <PaymentRow payment={payment} showsPayer onPress={() => setOpenPayment(payment)}>
            <Badge tone="negative" icon={Flag} label={t(flag)} />
          </PaymentRow>
        )}
        empty={{ icon: CircleCheck, title: t('noFlagged') }}
      />
      {openPayment && <PaymentDialog payment={openPayment} onClose={() => setOpenPayment(null)} />}
    </>
  );
}
