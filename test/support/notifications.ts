import { randomUUID } from 'node:crypto';
import type { SchoolFixture } from '../../dev/fixtures/SchoolFixture';
import { sendNotifications, type NotificationDraft } from '../../server/src/features/notifications';
import type { TestServer } from './testServer';

type Recipients = NotificationDraft['recipients'];

export function buildTestDraft(
  recipients: Recipients,
  overrides: Partial<NotificationDraft> = {},
): NotificationDraft {
  return {
    event: 'class_cancelled',
    targetId: randomUUID(),
    recipients,
    text: {
      pl: { title: 'Zajęcia odwołane', body: 'Balet, 12 sty' },
      en: { title: 'Class cancelled', body: 'Ballet, 12 Jan' },
    },
    ...overrides,
  };
}

export function sendTestNotification(
  school: SchoolFixture,
  recipients: Recipients,
  overrides?: Partial<NotificationDraft>,
) {
  return school.runInScope((scope) => sendNotifications(scope, [buildTestDraft(recipients, overrides)]));
}

export async function endMembership({ db, clock }: TestServer, { membershipId }: { membershipId: string }) {
  await db.updateTable('memberships').set({ endedAt: clock.now() }).where('id', '=', membershipId).execute();
}
