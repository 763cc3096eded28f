import type { StartedPayment } from '@attendance/contract';
import { expect, jest, test } from '@jest/globals';
import {
  createNavigationContainerRef,
  NavigationContainer,
  type ParamListBase,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { View } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { createStore } from 'zustand';
import { usePreferences } from '../../preferences';
import { ServicesContext, type Services } from '../../services';
import { PortalHost } from '../../ui/overlay/Portal';
import { PayButton } from './PayButton';
import { PayDialogHost } from './PayDialog';

const Stack = createNativeStackNavigator();
const STARTED_PAYMENT: StartedPayment = {
  paymentId: 'payment-1',
  redirectUrl: 'https://operator.example/pay',
};
const EXPECTED_ROUTES = [{ name: 'Payments' }, { name: 'PaymentStatus', params: { paymentId: 'payment-1' } }];

/** Starts a payment on a phone and resolves while the in-app browser is open. */
async function openInAppBrowser() {
  let resolveBrowser: () => void;
  const openPaymentPage = jest.fn<(url: string) => Promise<void>>(
    () => new Promise((resolve) => (resolveBrowser = resolve)),
  );
  const services = {
    platform: {
      generateId: () => 'request-1',
      externalPages: { paymentReturnTarget: 'app', openPaymentPage },
    },
    session: { store: createStore(() => ({})) },
    callApi: async (name: string) =>
      name === 'startPayment' ? STARTED_PAYMENT : [{ operator: 'payu', isSandbox: false }],
  } as unknown as Services;
  const navigation = createNavigationContainerRef<ParamListBase>();
  usePreferences.setState({ language: 'en' });
  render(
    <ServicesContext value={services}>
      <QueryClientProvider client={new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } })}>
        <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
          <NavigationContainer ref={navigation}>
            <PortalHost>
              <Stack.Navigator>
                <Stack.Screen name="Payments">{() => <PayButton amount={20_000} />}</Stack.Screen>
                <Stack.Screen name="PaymentStatus">{() => <View />}</Stack.Screen>
              </Stack.Navigator>
              <PayDialogHost />
            </PortalHost>
          </NavigationContainer>
        </SafeAreaInsetsContext>
      </QueryClientProvider>
    </ServicesContext>,
  );
  fireEvent.press(await screen.findByText('Pay'));
  fireEvent.press(await screen.findByText('PayU'));
  await waitFor(() => expect(openPaymentPage).toHaveBeenCalledWith(STARTED_PAYMENT.redirectUrl!));
  return { navigation, openPaymentPage, closeBrowser: () => act(async () => resolveBrowser()) };
}

test('closing the in-app browser opens the status screen', async () => {
  const { navigation, closeBrowser } = await openInAppBrowser();

  await closeBrowser();

  expect(navigation.getRootState()?.routes).toMatchObject(EXPECTED_ROUTES);
});

test('a status screen opened by the return link is not opened twice', async () => {
  const { navigation, closeBrowser } = await openInAppBrowser();
  act(() => navigation.navigate('PaymentStatus', { paymentId: 'payment-1' }));

  await closeBrowser();

  expect(navigation.getRootState()?.routes).toMatchObject(EXPECTED_ROUTES);
});

test('a second tap on the operator starts no second payment', async () => {
  const { openPaymentPage, closeBrowser } = await openInAppBrowser();

  fireEvent.press(screen.getByText('PayU'));
  await closeBrowser();

  expect(openPaymentPage).toHaveBeenCalledTimes(1);
});
