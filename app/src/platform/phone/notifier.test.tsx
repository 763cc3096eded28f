import { beforeEach, expect, jest, test } from '@jest/globals';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { DeviceNotification } from '../notifier';
import { createPhoneNotifier } from './notifier';

jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

const nativeModule = jest.mocked(Notifications);

const NOTIFICATION: DeviceNotification = {
  id: 'notification',
  event: 'class_cancelled',
  payload: { orgId: 'school', title: 'Zajęcia odwołane', targetId: 'class' },
  body: 'Balet, 12 sty',
};

function setPermission(permission: { granted: boolean; canAskAgain: boolean }) {
  nativeModule.getPermissionsAsync.mockResolvedValue(
    permission as Notifications.NotificationPermissionsStatus,
  );
}

beforeEach(() => {
  jest.clearAllMocks();
});

test('with permission, a notification is shown at once, on Android through its channel', async () => {
  setPermission({ granted: true, canAskAgain: true });

  await createPhoneNotifier().notify(NOTIFICATION);

  const channelId = nativeModule.setNotificationChannelAsync.mock.calls[0]?.[0];
  expect(nativeModule.scheduleNotificationAsync.mock.calls[0]?.[0]).toMatchObject({
    identifier: 'notification',
    content: { title: 'Zajęcia odwołane', body: 'Balet, 12 sty' },
    trigger: Platform.OS === 'android' ? { channelId } : null,
  });
});

test('without permission, the app is told to show its own banner and no prompt opens', async () => {
  setPermission({ granted: false, canAskAgain: true });

  expect(await createPhoneNotifier().notify(NOTIFICATION)).toBe(false);
  expect(nativeModule.requestPermissionsAsync).not.toHaveBeenCalled();
});

test('permission is not offered again after a final refusal', async () => {
  setPermission({ granted: false, canAskAgain: false });

  expect(await createPhoneNotifier().canRequestPermission()).toBe(false);
});

test('the tap that launched the app is reported and then cleared', () => {
  const response = { notification: { request: { identifier: 'notification' } } };
  nativeModule.getLastNotificationResponse.mockReturnValueOnce(
    response as Notifications.NotificationResponse,
  );
  const listener = jest.fn();

  createPhoneNotifier().subscribeToTaps(listener);

  expect(listener).toHaveBeenCalledWith('notification');
  expect(nativeModule.clearLastNotificationResponse).toHaveBeenCalled();
});
