import { addDays, type Home } from '@attendance/contract';
import { jsonArrayFrom, jsonObjectFrom } from 'kysely/helpers/postgres';
import type { MemberScope } from '../../core/access/memberScope';
import { selectGuardianBalance } from '../billing';
import { selectChildRequests } from '../enrolment';
import { selectCurrentChildren } from '../families';
import { selectGuardianMakeups } from '../makeups';
import { selectPostSummaries } from '../posts';
import { isClassInRange, selectChildClasses } from '../timetable';
import { parseNestedClass } from './parseNestedClass';

// A week of classes keeps a cached Home correct while the device is offline.
const SCHEDULE_DAY_COUNT = 7;
const POST_COUNT = 3;

export async function getHome(scope: MemberScope, guardianId: string): Promise<Home> {
  const lastDate = addDays(scope.today, SCHEDULE_DAY_COUNT);
  const childClasses = selectChildClasses(scope, guardianId);
  const weekClassQuery = childClasses
    .where(isClassInRange({ firstDate: scope.today, lastDate }))
    .orderBy('children.name');
  const laterClassQuery = childClasses
    .distinctOn('children.id')
    .where('classes.date', '>', lastDate)
    .where('classes.status', '!=', 'cancelled')
    .orderBy('children.id')
    .orderBy('classes.startsAt');

  const { weekClasses, laterClasses, ...home } = await scope.db
    .selectNoFrom([
      jsonArrayFrom(selectCurrentChildren(scope, guardianId)).as('children'),
      jsonArrayFrom(weekClassQuery).as('weekClasses'),
      jsonArrayFrom(laterClassQuery).as('laterClasses'),
      jsonObjectFrom(selectGuardianBalance(scope, guardianId)).$notNull().as('balance'),
      jsonArrayFrom(selectGuardianMakeups(scope, guardianId)).as('makeups'),
      jsonArrayFrom(selectChildRequests(scope)).as('requests'),
      jsonArrayFrom(selectPostSummaries(scope).limit(POST_COUNT)).as('posts'),
    ])
    .executeTakeFirstOrThrow();

  const classes = [...weekClasses, ...laterClasses]
    .map(parseNestedClass)
    .sort((first, second) => first.startsAt.localeCompare(second.startsAt));
  return { ...home, classes, lastDate };
}
