import type { Mark, MarkStatus } from '@attendance/contract';
import { randomUUID } from 'node:crypto';
import type { SchoolFixture } from '../../dev/fixtures/SchoolFixture';
import type { TestServer } from './testServer';

type GroupValues = Parameters<SchoolFixture['addGroup']>[0];

interface SlotOptions {
  date?: string;
  startTime?: string;
  endTime?: string;
  group?: GroupValues;
  childCount?: number;
}

/** A teacher's group with one guardian's child, and its class on Tuesday 19 January 2027 at 17:00. */
export async function createAttendanceScenario(server: TestServer, groupValues: GroupValues = {}) {
  const school = await server.createSchool({ school: { plan: 'active' } });
  const teacher = await school.addTeacher();
  const group = await school.addGroup({ teacherId: teacher.membershipId, ...groupValues });
  const classId = (await school.addClass(group.id, '2027-01-19')).id;

  async function addFamily(groupId = group.id) {
    const guardian = await school.addGuardian({ phone: '601234567' });
    const childId = (await school.addChild(guardian.guardianId)).id;
    await school.enrolChild(childId, groupId);
    const reportAbsence = (missedClassId = classId) =>
      server.call(guardian, 'reportAbsence', { classId: missedClassId, childId });
    const getParticipation = async (viewedClassId = classId) =>
      (await server.call(guardian, 'getFamilyClass', { classId: viewedClassId })).participations[0]!;

    /** Reports an absence and returns the id of the make-up that it earned. */
    async function earnMakeup(missedClassId = classId) {
      await reportAbsence(missedClassId);
      return (await getParticipation(missedClassId)).makeup!.id;
    }

    async function earnBookedMakeup(targetClassId: string, missedClassId = classId) {
      const makeupId = await earnMakeup(missedClassId);
      await server.call(guardian, 'bookMakeup', { makeupId, classId: targetClassId });
      return makeupId;
    }

    return { guardian, childId, reportAbsence, getParticipation, earnMakeup, earnBookedMakeup };
  }

  /** Adds another group of the teacher with one class, which by default is a valid make-up slot. */
  async function addSlot({ date = '2027-01-21', group: values, childCount = 0, ...times }: SlotOptions = {}) {
    const { id: groupId } = await school.addGroup({ teacherId: teacher.membershipId, ...values });
    const children = await school.addEnrolledChildren(groupId, childCount);
    return { ...(await school.addClass(groupId, date, times)), children };
  }

  const family = await addFamily();

  function buildMark(status: MarkStatus, values: Partial<Mark> = {}): Mark {
    const markedAt = server.clock.now().toISOString();
    return { classId, childId: family.childId, status, markedAt, isAllPresent: false, ...values };
  }

  async function saveMarks(marks: Mark[], { caller = teacher, batchId = randomUUID() } = {}) {
    return (await server.call(caller, 'markAttendanceBulk', { batchId, marks })).outcomes;
  }

  return {
    ...family,
    school,
    admin: school.admin,
    teacher,
    groupId: group.id,
    classId,
    addFamily,
    addSlot,
    buildMark,
    saveMarks,
    listRecords: (markedClassId = classId) =>
      server.db.selectFrom('attendance').selectAll().where('classId', '=', markedClassId).execute(),
    getMakeup: (makeupId: string) => server.call(school.admin, 'getMakeup', { makeupId }),
    getHistory: (offset = 0, classCount = 12) =>
      server.call(teacher, 'getGroupHistory', { groupId: group.id, offset, classCount }),
  };
}
