import type { DeviceNotification, Notifier } from '../notifier';

export function createBrowserNotifier(): Notifier {
  // Android browsers expose the API, but its constructor throws outside a service worker.
  const isSupported = 'Notification' in window && !navigator.userAgent.includes('Android');
  const tapListeners = new Set<(notificationId: string) => void>();

  function showSystemNotification({ id, payload, body }: DeviceNotification): void {
    // The tag collapses the copies that several open tabs create.
    const notification = new Notification(payload.title, { body, tag: id });
    notification.addEventListener('click', () => {
      window.focus();
      notification.close();
      tapListeners.forEach((listener) => listener(id));
    });
  }

  return {
    canRequestPermission: async () => isSupported && Notification.permission === 'default',
    async requestPermission(): Promise<void> {
      await Notification.requestPermission();
    },
    async notify(notification): Promise<boolean> {
      if (isSupported && Notification.permission === 'granted') {
        showSystemNotification(notification);
      }
      // The operating system may suppress it without telling the page.
      return false;
    },
    subscribeToTaps(listener): () => void {
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },
  };
}
