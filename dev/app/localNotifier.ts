import { readJson, writeJson } from '@attendance/app/src/platform/jsonStorage';
import type { DeviceNotification } from '@attendance/app/src/platform/notifier';
import type { Platform } from '@attendance/app/src/platform/platform';

const STORAGE_KEY = 'localNotifications';

/** Adds a notifier that writes each event to a list on the device, beside the real display. */
export function withLocalNotifier(platform: Platform): Platform {
  const { storage, notifier } = platform;

  async function notify(notification: DeviceNotification): Promise<boolean> {
    const notifications = (await readJson<DeviceNotification[]>(storage, STORAGE_KEY)) ?? [];
    await writeJson(storage, STORAGE_KEY, [...notifications, notification]);
    return notifier.notify(notification);
  }

  return { ...platform, notifier: { ...notifier, notify } };
}
