import type { SchoolScope } from '../../core/access/schoolScope';
import { getIds, isAnyId } from '../../core/db/queryHelpers';
import { publishChange, sendNotifications, type NotificationDraft } from '../../features/notifications';
import { selectClassSummaries } from '../../features/timetable';
import type { NoticeTemplate } from './noticeTemplates';
import { groupRecipients, listRecipients, type Recipient } from './recipients';

/**
 * Sends one notification to each person whom `classIds` concern, and refreshes open screens.
 * `previousRecipients` are those from before a change that can alter the roster or the teacher.
 */
export async function announceChange(
  scope: SchoolScope,
  classIds: readonly string[],
  { event, buildText }: NoticeTemplate,
  previousRecipients: Recipient[] = [],
): Promise<void> {
  const summaries = await selectClassSummaries(scope).where(isAnyId('classes.id', classIds)).execute();
  const summariesById = new Map(summaries.map((summary) => [summary.id, summary]));
  const audiences = groupRecipients([...(await listRecipients(scope, classIds)), ...previousRecipients]);

  const drafts: NotificationDraft[] = [];
  for (const { classIds: audienceClassIds, ...recipients } of audiences) {
    const [firstClass, ...laterClasses] = audienceClassIds.flatMap((id) => summariesById.get(id) ?? []);
    if (firstClass) {
      const text = buildText([firstClass, ...laterClasses]);
      drafts.push({ event, targetId: firstClass.id, relatedIds: getIds(laterClasses), recipients, text });
    }
  }
  await sendNotifications(scope, drafts);

  const groupIds = [...new Set(summaries.map(({ groupId }) => groupId))];
  publishChange(scope, 'classes', { groupIds, classIds });
}
