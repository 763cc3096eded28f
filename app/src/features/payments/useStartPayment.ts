import type { PaymentProvider } from '@attendance/contract';
import { CommonActions, useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useApiWrite } from '../../api/useApiWrite';
import { useServices } from '../../services';
import { closePayDialog, usePayDialogStore, type PaymentSelection } from './payDialogStore';

interface PaymentStarter {
  /** Never rejects: a failure is reported in `error`. */
  startPayment: (operator: PaymentProvider) => Promise<void>;
  pendingOperator: PaymentProvider | null;
  error: unknown;
}

export function useStartPayment(selection: PaymentSelection): PaymentStarter {
  const { externalPages } = useServices().platform;
  const write = useApiWrite();
  const navigation = useNavigation();
  const [pendingOperator, setPendingOperator] = useState<PaymentProvider | null>(null);
  const [error, setError] = useState<unknown>(null);
  const isStarting = useRef(false);

  async function openOperatorPage(operator: PaymentProvider): Promise<void> {
    const { chargeIds } = selection;
    const returnTarget = externalPages.paymentReturnTarget;
    const { paymentId, redirectUrl } = await write('startPayment', { operator, chargeIds, returnTarget });
    const isDismissed = usePayDialogStore.getState().selection !== selection;
    if (isDismissed) {
      return;
    }
    if (redirectUrl) {
      await externalPages.openPaymentPage(redirectUrl);
    }
    closePayDialog();
    const isLeavingApp = redirectUrl !== null && returnTarget === 'web';
    if (!isLeavingApp) {
      // Unlike a push, this reuses a status screen that is in front after a retry or a return link.
      navigation.dispatch(CommonActions.navigate('PaymentStatus', { paymentId }));
    }
  }

  async function startPayment(operator: PaymentProvider): Promise<void> {
    if (isStarting.current) {
      return;
    }
    isStarting.current = true;
    setPendingOperator(operator);
    setError(null);
    await openOperatorPage(operator).catch(setError);
    isStarting.current = false;
    setPendingOperator(null);
  }

  return { startPayment, pendingOperator, error };
}
