import { addDays, LIMITS, type FileContent, type Role } from '@attendance/contract';
import { runInSchool, type SchoolScope } from '../../core/access/schoolScope';
import { ApiError } from '../../core/errors';
import { hashToken } from '../../core/secrets';
import type { Services } from '../../core/services';
import { isClassInRange, selectChildClasses, selectTeacherClasses } from '../timetable';
import { buildCalendar, type FeedEntry } from './buildCalendar';
import { isCurrentToken } from './feedAddresses';

const PAST_DAYS = 60;

interface FeedOwner {
  membershipId: string;
  userId: string;
  role: Role;
}

async function listEntries(scope: SchoolScope, owner: FeedOwner): Promise<FeedEntry[]> {
  const { db, today } = scope;
  const range = {
    firstDate: addDays(today, -PAST_DAYS),
    lastDate: addDays(today, LIMITS.dateRangeDays),
  };
  if (owner.role === 'teacher') {
    return selectTeacherClasses(scope, owner.membershipId)
      .select('classes.revision')
      .where(isClassInRange(range))
      .orderBy('classes.startsAt')
      .execute();
  }
  const guardian = await db
    .selectFrom('guardians')
    .select('id')
    .where('userId', '=', owner.userId)
    .executeTakeFirst();
  if (!guardian) {
    return [];
  }
  return selectChildClasses(scope, guardian.id, range)
    .select('classes.revision')
    .orderBy('classes.startsAt')
    .execute();
}

export async function downloadFeed(services: Services, token: string): Promise<FileContent> {
  const feed = await services.unscopedDb
    .selectFrom('calendarFeeds')
    .innerJoin('memberships', 'memberships.id', 'calendarFeeds.membershipId')
    .innerJoin('users', 'users.id', 'memberships.userId')
    .select([
      'calendarFeeds.id',
      'calendarFeeds.schoolId',
      'membershipId',
      'userId',
      'role',
      'users.language',
    ])
    .where('tokenHash', '=', hashToken(token))
    .where('memberships.endedAt', 'is', null)
    .executeTakeFirst();
  if (!feed || !isCurrentToken(services.settings, feed.id, token)) {
    throw new ApiError('not_found', 'Calendar feed not found');
  }
  const calendar = await runInSchool(services, feed.schoolId, async (scope) =>
    buildCalendar(scope, await listEntries(scope, feed), feed.language),
  );
  return { contentType: 'text/calendar; charset=utf-8', bytes: Buffer.from(calendar) };
}
