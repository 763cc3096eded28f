import type { PaymentProvider } from '@attendance/contract';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useApiWrite } from '../../api/useApiWrite';
import { useScreenNavigation } from '../../navigation/useScreenNavigation';
import { useServices } from '../../services';

interface PaymentStarter {
  /** Never rejects: a failure is reported in `error`. */
  startPayment: (operator: PaymentProvider) => Promise<void>;
  pendingOperator: PaymentProvider | null;
  error: unknown;
}

export function useStartPayment(chargeIds: string[] | undefined, onFinished: () => void): PaymentStarter {
  const { externalPages } = useServices().platform;
  const write = useApiWrite();
  const navigation = useNavigation();
  const route = useRoute();
  const { openScreen, setParams } = useScreenNavigation();
  const [pendingOperator, setPendingOperator] = useState<PaymentProvider | null>(null);
  const [error, setError] = useState<unknown>(null);
  const isStarting = useRef(false);

  function showStatus(paymentId: string): void {
    if (route.name === 'PaymentStatus') {
      setParams({ paymentId });
    } else if (navigation.isFocused()) {
      // Otherwise the return link has already opened the status screen, as it does on Android.
      openScreen('PaymentStatus', { paymentId });
    }
  }

  async function openOperatorPage(operator: PaymentProvider): Promise<void> {
    const returnTarget = externalPages.paymentReturnTarget;
    const { paymentId, redirectUrl } = await write('startPayment', { operator, chargeIds, returnTarget });
    if (redirectUrl) {
      // The dialog stays open meanwhile: on iOS, closing it would also dismiss the browser above it.
      await externalPages.openPaymentPage(redirectUrl);
    }
    onFinished();
    const isLeavingApp = redirectUrl !== null && returnTarget === 'web';
    if (!isLeavingApp) {
      showStatus(paymentId);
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
