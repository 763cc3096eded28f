import type { Notifier } from '../notifier';

export function createBrowserNotifier(): Notifier {
  const isSupported = 'Notification' in window;
  const tapListeners = new Set<(notificationId: string) => void>();
  return {
    requestPermission: async () => isSupported && (await Notification.requestPermission()) === 'granted',
    async notify({ id, payload, body }): Promise<void> {
      if (isSupported && Notification.permission === 'granted') {
        const notification = new Notification(payload.title, { body, tag: id });
        notification.addEventListener('click', () => tapListeners.forEach((listener) => listener(id)));
      }
    },
    subscribeToTaps(listener): () => void {
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },
  };
}
