import { sql } from 'kysely';
import type { SchoolScope } from '../../core/access/schoolScope';
import { isAnyId } from '../../core/db/queryHelpers';

export function collectNotifications(
  { db }: SchoolScope,
  ownerColumn: 'guardianId' | 'membershipId',
  ownerIds: readonly string[],
): Promise<object[]> {
  return db
    .selectFrom('notifications')
    .innerJoin('notificationMessages', 'notificationMessages.id', 'notifications.messageId')
    .select(['event', 'text', 'createdAt', 'seenAt'])
    .where(isAnyId(ownerColumn, ownerIds))
    .orderBy('sequenceNumber')
    .execute();
}

export function collectSurveyAnswers(
  { db }: SchoolScope,
  ownerColumn: 'guardianId' | 'userId',
  ownerId: string,
): Promise<object[]> {
  return db
    .selectFrom('surveyAnswers')
    .innerJoin('surveyQuestions', 'surveyQuestions.id', 'surveyAnswers.questionId')
    .select(['text as question', sql<string>`options[option_index + 1]`.as('answer'), 'answeredAt'])
    .where(ownerColumn, '=', ownerId)
    .orderBy('answeredAt')
    .execute();
}
