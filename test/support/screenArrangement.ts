import { addDays, DAY_MS } from '@attendance/contract';
import type { DemoSchool } from '../../dev/demo/demoSchool';
import { addJoinCode } from '../../dev/fixtures/joinCodeFixture';
import { addUser } from '../../dev/fixtures/userFixture';
import { generateToken, hashToken } from '../../server/src/core/secrets';

interface VisitedSchool extends Pick<DemoSchool, 'school' | 'admin' | 'teacher' | 'guardian'> {
  groupIds: Pick<DemoSchool['groupIds'], 'ballet' | 'modern'>;
  childIds: Pick<DemoSchool['childIds'], 'zosia'>;
}

async function findId(query: { select(column: 'id'): { executeTakeFirstOrThrow(): Promise<object> } }) {
  const row = await query.select('id').executeTakeFirstOrThrow();
  return (row as { id: string }).id;
}

/** Adds to the demo what some screens need, and returns the sign-ins and URL values of SCREEN_VISITS. */
export async function arrangeScreenVisits({
  school,
  admin,
  teacher,
  guardian,
  groupIds,
  childIds,
}: VisitedSchool) {
  const { now, today } = school;
  const { guardianId } = guardian;
  const db = school.services.unscopedDb;
  const findClassId = (groupId: string, dayOffset: number) =>
    findId(
      db.selectFrom('classes').where('groupId', '=', groupId).where('date', '=', addDays(today, dayOffset)),
    );
  const findPostId = (type: 'survey' | 'document') =>
    findId(db.selectFrom('posts').where('schoolId', '=', school.id).where('type', '=', type));

  const invitationToken = generateToken();
  const expiresAt = new Date(now.getTime() + 14 * DAY_MS);
  await school.insertRow('invitations', {
    role: 'teacher',
    email: 'nowa@example.com',
    tokenHash: hashToken(invitationToken),
    expiresAt,
  });
  const makeup = await school.insertRow('makeups', {
    childId: childIds.zosia,
    missedClassId: await findClassId(groupIds.ballet, -3),
    lastDate: addDays(today, 14),
    expiresAt,
    createdAt: now,
  });
  const payment = await school.insertRow('payments', {
    guardianId,
    amount: 20_000,
    method: 'online',
    provider: 'payu',
    status: 'failed',
    createdAt: now,
  });

  return {
    emails: {
      user: (await addUser(school.services)).email,
      guardian: guardian.email,
      teacher: teacher.email,
      admin: admin.email,
    },
    pathValues: {
      invitationToken,
      guardianId,
      joinCode: (await addJoinCode(school)).code,
      publicCode: school.record.publicCode,
      childId: childIds.zosia,
      groupId: groupIds.ballet,
      futureClassId: await findClassId(groupIds.ballet, 1),
      todayClassId: await findClassId(groupIds.modern, 0),
      surveyId: await findPostId('survey'),
      documentId: await findPostId('document'),
      notificationId: await findId(db.selectFrom('notifications').where('guardianId', '=', guardianId)),
      makeupId: makeup.id,
      paymentId: payment.id,
    },
  };
}
