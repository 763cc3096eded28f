import { addDays, type Home } from '@attendance/contract';
import { sql } from 'kysely';
import { jsonArrayFrom, jsonObjectFrom } from 'kysely/helpers/postgres';
import type { MemberScope } from '../../core/access/memberScope';
import { definePrecompiledQuery } from '../../core/db/precompiledQuery';
import { requireFound } from '../../core/errors';
import { selectGuardianBalance } from '../billing';
import { selectChildRequests } from '../enrolment';
import { selectCurrentChildren } from '../families';
import { selectGuardianMakeups } from '../makeups';
import { selectPostSummaries } from '../posts';
import { selectUpcomingChildClasses } from '../timetable';
import { parseNestedClass } from './parseNestedClass';

// A week of classes keeps a cached Home correct while the device is offline.
const SCHEDULE_DAY_COUNT = 7;
const POST_COUNT = 3;

function getLastDate({ today }: MemberScope): string {
  return addDays(today, SCHEDULE_DAY_COUNT);
}

const queryHome = definePrecompiledQuery((scope, guardianId: string) => {
  const classes = selectUpcomingChildClasses(scope, guardianId, getLastDate(scope))
    .orderBy('classes.startsAt')
    .orderBy('children.name')
    .orderBy('children.id');
  return scope.db
    .selectNoFrom([
      jsonArrayFrom(selectCurrentChildren(scope, guardianId)).as('children'),
      jsonArrayFrom(classes).as('classes'),
      jsonObjectFrom(selectGuardianBalance(scope, guardianId)).$notNull().as('balance'),
      jsonArrayFrom(selectGuardianMakeups(scope, guardianId)).as('makeups'),
      jsonArrayFrom(selectChildRequests(scope)).as('requests'),
      jsonArrayFrom(selectPostSummaries(scope).limit(sql.lit(POST_COUNT))).as('posts'),
    ])
    .compile();
});

export async function getHome(scope: MemberScope, guardianId: string): Promise<Home> {
  const [row] = await queryHome(scope, guardianId);
  const home = requireFound(row, 'Guardian');
  return { ...home, classes: home.classes.map(parseNestedClass), lastDate: getLastDate(scope) };
}
