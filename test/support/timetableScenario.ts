import type { ApiArgs } from '@attendance/contract';
import type { NotificationDraft } from '../../server/src/features/notifications';
import type { TestServer } from './testServer';

/** A school with a teacher's group "Balet" and one enrolled child, but no classes yet. */
export async function createTimetableScenario(server: TestServer) {
  const school = await server.createSchool({ school: { plan: 'active' } });
  const { admin, roomId } = school;
  const teacher = await school.addTeacher();
  const guardian = await school.addGuardian({ language: 'en' });
  const child = await school.addChild(guardian.guardianId);
  const { id: groupId } = await school.addGroup({ teacherId: teacher.membershipId });
  const enrolment = await school.enrolChild(child.id, groupId);
  const regularTimes = { roomId, startTime: '17:00', endTime: '18:00' };

  function listClasses() {
    return server.db
      .selectFrom('classes')
      .selectAll()
      .where('groupId', '=', groupId)
      .orderBy('startsAt')
      .execute();
  }

  return {
    school,
    admin,
    teacher,
    guardian,
    child,
    groupId,
    enrolment,
    regularTimes,
    laterTimes: { roomId, startTime: '18:00', endTime: '19:00' },
    listClasses,

    /** Adds Tuesdays at 17:00 from 12 January to 2 February, unless `values` differ. */
    async addSeries(values: Partial<ApiArgs<'createSeries'>> = {}) {
      const range = { firstDate: '2027-01-12', lastDate: '2027-02-02' };
      await server.call(admin, 'createSeries', {
        groupId,
        weekdays: [2],
        ...regularTimes,
        ...range,
        ...values,
      });
      return (await listClasses())[0]!.seriesId!;
    },

    async getClassId(date: string) {
      return (await listClasses()).find((row) => row.date === date)!.id;
    },

    async listHeldDates() {
      return (await listClasses()).filter(({ status }) => status !== 'cancelled').map(({ date }) => date);
    },

    /** Lists the notifications of a guardian, or else of a membership, oldest first and in English. */
    async listNotices({ guardianId, membershipId }: { guardianId?: string; membershipId: string }) {
      const messages = await server.db
        .selectFrom('notifications')
        .innerJoin('notificationMessages', 'notificationMessages.id', 'notifications.messageId')
        .select(['event', 'targetId', 'text'])
        .where(guardianId ? 'guardianId' : 'membershipId', '=', guardianId ?? membershipId)
        .orderBy('sequenceNumber')
        .execute();
      return messages.map(({ text, ...message }) => ({
        ...message,
        ...(text as unknown as NotificationDraft['text']).en,
      }));
    },

    async clearNotices() {
      await server.db.deleteFrom('notificationMessages').where('schoolId', '=', school.id).execute();
    },

    /** Books a child of another group into `targetClassId` as a make-up. */
    async addGuest(targetClassId: string) {
      const guestGuardian = await school.addGuardian();
      const guest = await school.addChild(guestGuardian.guardianId, { name: 'Lena Kowalska' });
      const ownGroup = await school.addGroup({ name: 'Jazz' });
      await school.enrolChild(guest.id, ownGroup.id);
      const { id } = await school.insertRow('makeups', {
        childId: guest.id,
        missedClassId: (await school.addClass(ownGroup.id, '2027-01-05')).id,
        targetClassId,
        status: 'booked',
        lastDate: '2027-02-04',
        expiresAt: new Date('2027-02-04T23:00:00Z'),
        createdAt: school.now,
      });
      const getMakeup = () =>
        server.db.selectFrom('makeups').selectAll().where('id', '=', id).executeTakeFirst();
      return { guestGuardian, getMakeup };
    },

    async addBranchRoom() {
      const { id: locationId } = await school.insertRow('locations', {
        name: 'Wola',
        address: 'ul. Wolska 5',
      });
      return school.insertRow('rooms', { locationId, name: 'Basen', capacity: 10 });
    },
  };
}
