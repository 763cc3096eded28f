import * as Notifications from 'expo-notifications';
import type { Notifier } from '../notifier';

export function createPhoneNotifier(): Notifier {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });
  return {
    requestPermission: async () => (await Notifications.requestPermissionsAsync()).granted,
    async notify({ id, payload, body }): Promise<void> {
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title: payload.title, body },
        trigger: null,
      });
    },
    subscribeToTaps(listener): () => void {
      const subscription = Notifications.addNotificationResponseReceivedListener((response) => {
        listener(response.notification.request.identifier);
      });
      return () => subscription.remove();
    },
  };
}
