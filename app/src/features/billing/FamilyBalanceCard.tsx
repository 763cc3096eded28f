import { useState, type ReactElement } from 'react';
import { useApiQuery } from '../../api/useApiQuery';
import { useScreenNavigation } from '../../navigation/useScreenNavigation';
import { Button } from '../../ui/Button';
import { Columns } from '../../ui/layout/Columns';
import { QueryView } from '../../ui/state/QueryView';
import { useAdminBillingMessages } from './admin/messages';
import { RecordPaymentDialog } from './admin/RecordPaymentDialog';
import { RefundDialog } from './admin/RefundDialog';
import { BalancePanel } from './BalancePanel';

interface FamilyBalanceCardProps {
  guardianId: string;
  isStatementLinkHidden?: boolean;
}

/** A guardian's balance with the admin's actions. */
export function FamilyBalanceCard({
  guardianId,
  isStatementLinkHidden,
}: FamilyBalanceCardProps): ReactElement {
  const t = useAdminBillingMessages();
  const { openScreen } = useScreenNavigation();
  const query = useApiQuery('getGuardianBilling', { guardianId });
  const [dialog, setDialog] = useState<'payment' | 'refund' | null>(null);
  return (
    <QueryView query={query}>
      {({ balance }) => (
        <>
          <BalancePanel balance={balance}>
            <Columns minColumnWidth={120} gap="sm">
              <Button
                variant="highlight"
                label={t('record')}
                accessibilityLabel={t('recordPayment')}
                onPress={() => setDialog('payment')}
              />
              {balance.balance > 0 && (
                <Button variant="onHero" label={t('refund')} onPress={() => setDialog('refund')} />
              )}
              {!isStatementLinkHidden && (
                <Button
                  variant="onHero"
                  label={t('statement')}
                  onPress={() => openScreen('Statement', { guardianId })}
                />
              )}
            </Columns>
          </BalancePanel>
          {dialog === 'payment' && (
            <RecordPaymentDialog
              guardianId={guardianId}
              defaultAmount={balance.dueAmount || undefined}
              onClose={() => setDialog(null)}
            />
          )}
          {dialog === 'refund' && (
            <RefundDialog
              guardianId={guardianId}
              creditAmount={balance.balance}
              onClose={() => setDialog(null)}
            />
          )}
        </>
      )}
    </QueryView>
  );
}
