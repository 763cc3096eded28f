import type { Language } from '@attendance/contract';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { usePreferences } from '../../preferences';
import type { Notifier } from '../notifier';

const CHANNEL_ID = 'school';
const CHANNEL_NAMES: Record<Language, string> = { en: 'Messages from school', pl: 'Wiadomości ze szkoły' };

/** Android needs a channel before it shows a notification or, from version 13, the permission prompt. */
async function ensureAndroidChannel(): Promise<void> {
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: CHANNEL_NAMES[usePreferences.getState().language],
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
}

function subscribeToTaps(listener: (notificationId: string) => void): () => void {
  function handleResponse(response: Notifications.NotificationResponse): void {
    Notifications.clearLastNotificationResponse();
    listener(response.notification.request.identifier);
  }

  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) {
    handleResponse(launchResponse);
  }
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}

export function createPhoneNotifier(): Notifier {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      // Android shows no heads-up alert for a silent notification.
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  return {
    async canRequestPermission(): Promise<boolean> {
      const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
      return !granted && canAskAgain;
    },
    async requestPermission(): Promise<void> {
      await ensureAndroidChannel();
      await Notifications.requestPermissionsAsync();
    },
    async notify({ id, event, payload, body }): Promise<boolean> {
      const { granted } = await Notifications.getPermissionsAsync();
      if (granted) {
        await ensureAndroidChannel();
        await Notifications.scheduleNotificationAsync({
          identifier: id,
          content: { title: payload.title, body, data: { event, ...payload } },
          trigger: Platform.OS === 'android' ? { channelId: CHANNEL_ID } : null,
        });
      }
      return granted;
    },
    subscribeToTaps,
  };
}
