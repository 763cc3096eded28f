import { OPERATOR_NAMES, type AvailableOperator } from '@attendance/contract';
import CreditCard from 'lucide-react-native/icons/credit-card';
import { useEffect, type ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { useApiQuery } from '../../api/useApiQuery';
import { useCommonMessages } from '../../i18n/commonMessages';
import { useErrorText } from '../../i18n/useErrorText';
import { useFormatters } from '../../i18n/useFormatters';
import { List } from '../../ui/list/List';
import { ListRow } from '../../ui/list/ListRow';
import { Notice } from '../../ui/Notice';
import { Dialog } from '../../ui/overlay/Dialog';
import { QueryView } from '../../ui/state/QueryView';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme/useTheme';
import { TransferDetails } from '../billing/TransferDetails';
import { usePaymentsMessages } from './messages';
import { closePayDialog, usePayDialogStore, type PaymentSelection } from './payDialogStore';
import { useStartPayment } from './useStartPayment';

interface OperatorChoiceProps {
  selection: PaymentSelection;
  operators: AvailableOperator[];
}

function OperatorChoice({ selection, operators }: OperatorChoiceProps): ReactElement {
  const t = usePaymentsMessages();
  const common = useCommonMessages();
  const getErrorText = useErrorText();
  const { colors } = useTheme();
  const { startPayment, pendingOperator, error } = useStartPayment(selection);
  return (
    <>
      <Text variant="secondary" color="muted">
        {t('chooseOperator')}
      </Text>
      {operators.some(({ isSandbox }) => isSandbox) && (
        <Notice tone="warning" title={t('sandboxTitle')} message={t('sandboxMessage')} />
      )}
      {error ? <Notice tone="negative" title={getErrorText(error)} /> : null}
      <List>
        {operators.map(({ operator }) => (
          <ListRow
            key={operator}
            icon={CreditCard}
            title={OPERATOR_NAMES[operator]}
            subtitle={t('methods')}
            trailing={
              pendingOperator === operator && (
                <ActivityIndicator aria-label={common('loading')} color={colors.accent} />
              )
            }
            onPress={() => startPayment(operator)}
          />
        ))}
      </List>
    </>
  );
}

function PayDialog({ selection }: { selection: PaymentSelection }): ReactElement {
  const t = usePaymentsMessages();
  const { formatAmount } = useFormatters();
  const query = useApiQuery('listAvailableOperators', {});
  return (
    <Dialog title={t('payAmount', { amount: formatAmount(selection.amount) })} onClose={closePayDialog}>
      <QueryView query={query}>
        {(operators) =>
          operators.length > 0 ? (
            <OperatorChoice selection={selection} operators={operators} />
          ) : (
            <TransferDetails amount={selection.amount} />
          )
        }
      </QueryView>
    </Dialog>
  );
}

/** Renders the dialog above the screens, because starting a payment can unmount the button that opened it. */
export function PayDialogHost(): ReactElement | null {
  const selection = usePayDialogStore((state) => state.selection);
  useEffect(() => closePayDialog, []);
  return selection && <PayDialog selection={selection} />;
}
