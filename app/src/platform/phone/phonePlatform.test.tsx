import { beforeEach, describe, expect, jest, test } from '@jest/globals';
import NetInfo from '@react-native-community/netinfo';
import { File } from 'expo-file-system';
import { printAsync } from 'expo-print';
import * as SecureStore from 'expo-secure-store';
import { shareAsync } from 'expo-sharing';
import { Linking } from 'react-native';
import { InAppBrowser } from 'react-native-inappbrowser-reborn';
import { DISABLED_MONITOR } from '../monitor';
import { createPhonePlatform } from './createPhonePlatform';
import { readDeviceLocale } from './deviceLocale';
import { inAppBrowser } from './inAppBrowser';

// The adapters are tested up to the native modules, which do not exist under Jest.
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-localize', () => jest.requireActual('react-native-localize/mock'));
jest.mock('react-native-inappbrowser-reborn');
jest.mock('expo-secure-store');
jest.mock('expo-sharing');
jest.mock('expo-print', () => ({ printAsync: jest.fn() }));
jest.mock('expo-notifications', () => ({
  setNotificationHandler: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
}));

const SERVER_URL = 'https://school.example.com';
const PAYMENT_URL = 'https://pay.example.com/1';

function createPlatform() {
  return createPhonePlatform({
    serverUrl: SERVER_URL,
    locale: readDeviceLocale(),
    externalPages: inAppBrowser,
    monitor: DISABLED_MONITOR,
  });
}

beforeEach(() => void jest.clearAllMocks());

describe('the refresh token', () => {
  test('is stored in the keychain of this device only', async () => {
    await createPlatform().refreshTokens.write('token');

    expect(SecureStore.setItemAsync).toHaveBeenCalledWith('refreshToken', 'token', {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  });

  test('is deleted from the keychain when cleared', async () => {
    await createPlatform().refreshTokens.write(null);

    expect(SecureStore.deleteItemAsync).toHaveBeenCalledWith('refreshToken');
  });
});

describe('a payment page', () => {
  test("opens in the in-app browser, which closes on the app's link", async () => {
    jest.mocked(InAppBrowser.isAvailable).mockResolvedValue(true);

    await inAppBrowser.openPaymentPage(PAYMENT_URL);

    expect(InAppBrowser.openAuth).toHaveBeenCalledWith(PAYMENT_URL, 'classattendance://', expect.any(Object));
  });

  test('opens in the system browser where the in-app browser is unavailable', async () => {
    jest.mocked(InAppBrowser.isAvailable).mockResolvedValue(false);

    await inAppBrowser.openPaymentPage(PAYMENT_URL);

    expect(Linking.openURL).toHaveBeenCalledWith(PAYMENT_URL);
  });
});

test("reachability is probed on the app's own server", () => {
  createPlatform();

  expect(NetInfo.configure).toHaveBeenCalledWith(
    expect.objectContaining({ reachabilityUrl: `${SERVER_URL}/health` }),
  );
});

test.each([
  [false, false],
  [true, true],
  [null, true],
])('the network state %s is reported as connected: %s', (isConnected, expected) => {
  const listener = jest.fn();
  createPlatform().subscribeToNetwork(listener);

  jest.mocked(NetInfo.addEventListener).mock.lastCall![0]({ isConnected } as never);

  expect(listener).toHaveBeenCalledWith(expected);
});

test('a saved file is offered in the share sheet under its name', async () => {
  await createPlatform().files.saveFile({
    fileName: 'rodziny.csv',
    contentType: 'text/csv',
    bytes: new Uint8Array([65]),
  });

  expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/rodziny\.csv$/), { mimeType: 'text/csv' });
});

test('a saved file is deleted with the user data', async () => {
  const platform = createPlatform();
  await platform.files.saveFile({
    fileName: 'rodziny.csv',
    contentType: 'text/csv',
    bytes: new Uint8Array([65]),
  });
  const savedFile = new File(jest.mocked(shareAsync).mock.lastCall![0]);
  expect(savedFile.exists).toBe(true);

  await platform.deleteUserData!();

  expect(savedFile.exists).toBe(false);
});

test('closing the print dialog is not an error', async () => {
  jest.mocked(printAsync).mockRejectedValue({ code: 'ERR_PRINT_INCOMPLETE' });

  await expect(createPlatform().files.printHtml('<p>Poster</p>')).resolves.toBeUndefined();
});
