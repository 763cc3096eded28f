import { addDays } from '@attendance/contract';
import type { MemberScope } from '../../server/src/core/access/memberScope';
import { reportAbsence } from '../../server/src/features/absences';
import { bookMakeup, grantMakeups, selectMakeups } from '../../server/src/features/makeups';
import type { DemoSchool } from './demoSchool';

async function findClassId({ db }: MemberScope, groupId: string, firstDate: string): Promise<string> {
  const { id } = await db
    .selectFrom('classes')
    .select('id')
    .where('groupId', '=', groupId)
    .where('date', '>=', firstDate)
    .where('status', '!=', 'cancelled')
    .orderBy('startsAt')
    .executeTakeFirstOrThrow();
  return id;
}

/** Reports the group's alphabetically first child absent from its next class, and returns the child's id. */
async function reportFirstChild(scope: MemberScope, groupId: string): Promise<string> {
  const { childId } = await scope.db
    .selectFrom('enrolments')
    .innerJoin('children', 'children.id', 'enrolments.childId')
    .select('childId')
    .where('groupId', '=', groupId)
    .orderBy('children.name')
    .executeTakeFirstOrThrow();
  await reportAbsence(scope, {
    childId,
    classId: await findClassId(scope, groupId, addDays(scope.today, 1)),
  });
  return childId;
}

/** The next ballet class gets a reported absence and a guest. Zosia has a make-up for last week to book. */
export async function seedMakeups({ school, admin, groupIds, childIds }: DemoSchool): Promise<void> {
  await school.runInScope(async (schoolScope) => {
    const scope: MemberScope = {
      ...schoolScope,
      member: {
        id: admin.membershipId,
        userId: admin.userId,
        role: 'admin',
        guardianId: null,
        isPreview: false,
      },
    };
    await reportFirstChild(scope, groupIds.ballet);
    const guestId = await reportFirstChild(scope, groupIds.secondBallet);
    const makeup = await selectMakeups(scope)
      .where('makeups.childId', '=', guestId)
      .executeTakeFirstOrThrow();
    await bookMakeup(scope, makeup, await findClassId(scope, groupIds.ballet, addDays(scope.today, 1)));

    const missedClassId = await findClassId(scope, groupIds.ballet, addDays(scope.today, -7));
    await scope.db
      .updateTable('attendance')
      .set({ status: 'excused' })
      .where('classId', '=', missedClassId)
      .where('childId', '=', childIds.zosia)
      .execute();
    await grantMakeups(scope, missedClassId, childIds.zosia);
  });
}
