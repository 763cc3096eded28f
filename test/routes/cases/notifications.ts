import type { notificationsRoutes } from '@attendance/contract';
import { sendTestNotification } from '../../support/notifications';
import type { RouteCases, Scenario } from '../routeCase';

async function notifyGuardian({ server, school, guardian, futureClass }: Scenario) {
  await server.db
    .updateTable('classes')
    .set({ status: 'cancelled' })
    .where('id', '=', futureClass.id)
    .execute();
  await sendTestNotification(school, { guardianIds: [guardian.guardianId] }, { targetId: futureClass.id });
  const { items } = await server.call(guardian, 'listNotifications', { language: 'pl' });
  return { notificationId: items[0]!.id };
}

async function buildListArgs(scenario: Scenario) {
  await notifyGuardian(scenario);
  return { language: 'pl' } as const;
}

export const notificationsCases: RouteCases<typeof notificationsRoutes> = {
  listNotifications: { target: 'caller', buildArgs: buildListArgs },
  getUnreadNotifications: { target: 'caller', buildArgs: buildListArgs },
  getNotificationTarget: { target: 'object', buildArgs: notifyGuardian },
  markNotificationSeen: { target: 'object', buildArgs: notifyGuardian },
  markNotificationsSeen: { target: 'caller', buildArgs: ({ futureClass }) => ({ targetId: futureClass.id }) },
  listCancellationRecipients: {
    target: 'object',
    buildArgs: async (scenario) => {
      await notifyGuardian(scenario);
      return { classId: scenario.futureClass.id };
    },
  },
  setGuardianInformed: {
    target: 'object',
    buildArgs: async (scenario) => ({ ...(await notifyGuardian(scenario)), isInformed: true }),
  },
};
