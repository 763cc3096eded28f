import { addDays } from '@attendance/contract';
import type { Services } from '../../server/src/core/services';
import { toLocalInstant } from '../../server/src/core/timeZone';
import { SchoolFixture, type FixtureGuardian } from '../fixtures/SchoolFixture';
import { DEMO_GROUPS, type DemoGroupKey } from './demoGroups';
import { DEMO_HISTORY_DAYS, type DemoSchool } from './demoSchool';
import { seedAttendance } from './seedAttendance';
import { seedBilling } from './seedBilling';
import { seedEnrolment } from './seedEnrolment';
import { seedGroups } from './seedGroups';
import { seedJoinCodes } from './seedJoinCodes';
import { seedMakeups } from './seedMakeups';
import { seedPosts } from './seedPosts';
import { seedTimetableChanges } from './seedTimetableChanges';
import { seedTransfers } from './seedTransfers';

/** Ensures that the demo guardian has a class today that has already started, at any hour. */
async function seedStartedClass({ school, groupIds }: DemoSchool): Promise<void> {
  const { time } = toLocalInstant(school.now, school.record.timeZone);
  if (time < DEMO_GROUPS.rhythmics.startTime) {
    const hour = time.slice(0, 2);
    await school.addClass(groupIds.rhythmics, school.today, {
      startTime: `${hour}:00`,
      endTime: `${hour}:45`,
    });
  }
}

/** `emailDomain` lets several copies of the demo share a database. */
export async function seedDemoSchool(services: Services, emailDomain = 'example.com'): Promise<DemoSchool> {
  const school = await SchoolFixture.create(services, { admin: { email: `admin@${emailDomain}` } });
  const teacher = await school.addTeacher({ email: `teacher@${emailDomain}`, phone: '512340781' });
  const groupIds = await seedGroups(school, {
    marta: teacher,
    olga: await school.addTeacher({ email: `teacher2@${emailDomain}`, displayName: 'Olga Sokołowska' }),
    piotr: await school.addTeacher({ email: `teacher3@${emailDomain}`, displayName: 'Piotr Urbański' }),
  });

  async function addEnrolledChild(
    { guardianId }: FixtureGuardian,
    name: string,
    groupKey: DemoGroupKey,
  ): Promise<string> {
    const child = await school.addChild(guardianId, {
      name,
      birthDate: addDays(school.today, -365 * DEMO_GROUPS[groupKey].childAge - 100),
    });
    await school.enrolChild(child.id, groupIds[groupKey], {
      firstDate: addDays(school.today, -DEMO_HISTORY_DAYS),
    });
    return child.id;
  }

  const guardian = await school.addGuardian({
    email: `guardian@${emailDomain}`,
    displayName: 'Anna Nowak',
    phone: '601234567',
  });
  const secondGuardian = await school.addGuardian({
    email: `guardian2@${emailDomain}`,
    displayName: 'Tomasz Kowalski',
    phone: '602345678',
  });
  const childIds = {
    zosia: await addEnrolledChild(guardian, 'Zosia Nowak', 'ballet'),
    jan: await addEnrolledChild(guardian, 'Jan Nowak', 'rhythmics'),
    lena: await addEnrolledChild(secondGuardian, 'Lena Kowalska', 'acrobatics'),
  };

  const demo: DemoSchool = {
    school,
    admin: school.admin,
    teacher,
    guardian,
    secondGuardian,
    groupIds,
    childIds,
  };
  for (const seedFeature of [
    seedStartedClass,
    seedJoinCodes,
    seedTimetableChanges,
    seedAttendance,
    seedMakeups,
    seedBilling,
    seedTransfers,
    seedEnrolment,
    seedPosts,
  ]) {
    await seedFeature(demo);
  }
  return demo;
}
