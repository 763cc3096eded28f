import type { attendanceRoutes } from '@attendance/contract';
import { randomUUID } from 'node:crypto';
import type { RouteCases } from '../routeCase';

export const attendanceCases: RouteCases<typeof attendanceRoutes> = {
  getRoster: { target: 'object', buildArgs: ({ startedClass }) => ({ classId: startedClass.id }) },
  listTeacherRosters: { target: 'caller', buildArgs: () => ({}) },
  markAttendanceBulk: {
    target: 'object',
    buildArgs: ({ school, startedClass, child }) => ({
      batchId: randomUUID(),
      marks: [
        {
          classId: startedClass.id,
          childId: child.id,
          status: 'present',
          markedAt: school.now.toISOString(),
          isAllPresent: false,
        },
      ],
    }),
  },
  getGroupHistory: { target: 'object', buildArgs: ({ group }) => ({ groupId: group.id, classCount: 12 }) },
  getChildAttendance: { target: 'object', buildArgs: ({ child }) => ({ childId: child.id }) },
};
