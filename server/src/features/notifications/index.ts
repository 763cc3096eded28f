import type { Feature } from '../../core/feature';
import { mailNotificationBatchJob, mailNotificationJob } from './notificationMail';
import { deleteOldNotificationsSweep } from './reviseNotifications';
import { notificationsRoutes } from './routes';
import { registerSocketEndpoint } from './socket/socketEndpoint';

export { transferNotifications } from './guardianNotifications';
export { selectUnseenTargetIds } from './inbox';
export { publishChange } from './liveEvents';
export type { NotificationDraft } from './notificationDraft';
export { deleteNotifications, reviseNotifications } from './reviseNotifications';
export { sendNotifications } from './sendNotifications';

export const notificationsFeature: Feature = {
  routes: notificationsRoutes,
  jobs: [mailNotificationBatchJob, mailNotificationJob],
  sweeps: [deleteOldNotificationsSweep],
  registerPlugin: registerSocketEndpoint,
};
