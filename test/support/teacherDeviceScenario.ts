import type { Mark } from '@attendance/contract';
import { expect } from 'vitest';
import { countUnsentMarks } from '../../app/src/offline/attendanceQueue';
import { createAttendanceScenario } from './attendanceScenario';
import { createTestDevice, type TestApp } from './testDevice';
import type { TestServer } from './testServer';

export const POLL_OPTIONS = { timeout: 30_000 };

export async function waitUntilAnswered({ queue }: TestApp) {
  await expect.poll(() => countUnsentMarks(queue.store.getState()), POLL_OPTIONS).toBe(0);
}

/** An attendance scenario at 17:05 on the day of its class, with the app open on the teacher's device. */
export async function createTeacherDeviceScenario(server: TestServer) {
  const scenario = await createAttendanceScenario(server);
  server.clock.setWarsawTime('2027-01-19', '17:05');
  const device = createTestDevice(server.url);
  const app = await device.launchApp({ user: scenario.teacher });

  function saveOnDevice(marks: Mark[], { queue } = app) {
    return queue.saveBatch({
      membershipId: scenario.teacher.membershipId,
      markedClass: { id: marks[0]!.classId, groupName: 'Balet', date: '2027-01-19', startTime: '17:00' },
      marks,
      childNames: { [scenario.childId]: 'Zosia Nowak' },
    });
  }

  return { ...scenario, device, app, saveOnDevice };
}
