import type { Feature } from '../../core/feature';
import { mailNotificationsJob } from './notificationMail';

export { transferNotifications } from './guardianNotifications';
export { publishChange } from './liveEvents';
export type { NotificationDraft } from './notificationDraft';
export { sendNotifications } from './sendNotifications';

export const notificationsFeature: Feature = { routes: [], jobs: [mailNotificationsJob] };
