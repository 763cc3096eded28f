import { addDays, type ApiArgs, type RequestFilter } from '@attendance/contract';
import { randomUUID } from 'node:crypto';
import type { SchoolFixture } from '../../dev/fixtures/SchoolFixture';
import type { TestServer } from './testServer';

type PublicRequestArgs = ApiArgs<'sendPublicRequest'>;

export function buildPublicRequest(
  school: SchoolFixture,
  groupId: string,
  overrides: Partial<PublicRequestArgs> = {},
): PublicRequestArgs {
  return {
    code: school.record.publicCode,
    groupId,
    childName: 'Maja Lis',
    birthDate: '2019-03-04',
    guardianName: 'Ewa Lis',
    email: `${randomUUID().slice(0, 8)}@example.com`,
    phone: '501502503',
    hasConsented: true,
    language: 'en',
    ...overrides,
  };
}

/** Creates an activated school with one group, and the actions that enrolment tests perform on it. */
export async function createEnrolmentScenario(
  server: TestServer,
  groupValues?: Parameters<SchoolFixture['addGroup']>[0],
) {
  const school = await server.createSchool({ school: { plan: 'active' } });
  const group = await school.addGroup(groupValues);
  const { admin } = school;

  async function listRequests(filter: RequestFilter = 'open') {
    return (await server.call(admin, 'listEnrolmentRequests', { filter })).items;
  }

  async function findRequestId(childName: string) {
    return (await listRequests()).findLast((request) => request.childName === childName)!.id;
  }

  async function addFamily(childName = 'Zosia Nowak') {
    const guardian = await school.addGuardian({ language: 'en' });
    return { guardian, child: await school.addChild(guardian.guardianId, { name: childName }) };
  }

  return {
    school,
    group,
    admin,
    listRequests,
    addFamily,

    async addEnrolledFamily(childName?: string, values?: Parameters<SchoolFixture['enrolChild']>[2]) {
      const family = await addFamily(childName);
      return { ...family, enrolmentId: (await school.enrolChild(family.child.id, group.id, values)).id };
    },

    async addSecondGuardian(childId: string) {
      const guardian = await school.addGuardian();
      await school.insertRow('childGuardians', { childId, guardianId: guardian.guardianId });
      return guardian;
    },

    async billMonths(...months: string[]) {
      for (const month of months) {
        await server.call(admin, 'runMonthlyBilling', { month });
      }
    },

    listRosterIds: (classId: string) =>
      server.db.selectFrom('classRosters').select('childId').where('classId', '=', classId).execute(),

    listNotifications: (guardianId: string) =>
      server.db
        .selectFrom('notifications')
        .innerJoin('notificationMessages', 'notificationMessages.id', 'messageId')
        .select(['event', 'targetId'])
        .where('guardianId', '=', guardianId)
        .execute(),

    async addWeeklyClasses(firstDate: string, lastDate: string, groupId = group.id) {
      const classes = [];
      for (let date = firstDate; date <= lastDate; date = addDays(date, 7)) {
        classes.push(await school.addClass(groupId, date));
      }
      return classes;
    },

    async applyAsVisitor(childName = 'Maja Lis', overrides: Partial<PublicRequestArgs> = {}) {
      const args = buildPublicRequest(school, group.id, { childName, ...overrides });
      const state = await server.call(null, 'sendPublicRequest', args);
      return { state, email: args.email, requestId: await findRequestId(childName) };
    },

    async applyAsGuardian(childName: string) {
      const { guardian, child } = await addFamily(childName);
      const state = await server.call(guardian, 'requestEnrolment', { childId: child.id, groupId: group.id });
      return { state, guardian, child, requestId: await findRequestId(childName) };
    },

    /** Returns one line per waiting child, such as "1 Basia (offer)". */
    async describeWaitingList() {
      const requests = await listRequests('waitlist');
      return requests.map(
        ({ position, childName, isOffered }) => `${position} ${childName}${isOffered ? ' (offer)' : ''}`,
      );
    },

    listUncancelledCharges: () =>
      server.db
        .selectFrom('charges')
        .select(['groupId', 'month', 'amount', 'dueDate'])
        .where('schoolId', '=', school.id)
        .where('cancelledAt', 'is', null)
        .orderBy('month')
        .execute(),

    async countRows(table: 'enrolments' | 'guardians' | 'children' | 'charges') {
      return (await server.db.selectFrom(table).select('id').where('schoolId', '=', school.id).execute())
        .length;
    },
  };
}
