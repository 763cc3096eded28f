import { describe, expect, test } from 'vitest';
import { startTestServer } from '../../../../test/support/testServer';
import { createTimetableScenario } from '../../../../test/support/timetableScenario';

const server = await startTestServer();
const date = '2027-01-12';

async function createPlannedClass() {
  const scenario = await createTimetableScenario(server);
  const { id: classId } = await scenario.school.addClass(scenario.groupId, date);
  const getClass = () => server.call(scenario.admin, 'getManagedClass', { classId });
  const markPresent = () =>
    scenario.school.insertRow('attendance', {
      classId,
      childId: scenario.child.id,
      status: 'present',
      source: 'teacher',
      markedBy: scenario.teacher.membershipId,
      markedAt: server.clock.now(),
    });
  return { ...scenario, classId, getClass, markPresent };
}

describe('cancelling', () => {
  test("notifies the guardians, the teacher and a guest's guardian", async () => {
    const { admin, guardian, teacher, classId, addGuest, listNotices } = await createPlannedClass();
    const { guestGuardian } = await addGuest(classId);

    await server.call(admin, 'cancelClass', { classId, reason: 'Awaria ogrzewania' });

    for (const recipient of [guardian, teacher, guestGuardian]) {
      expect(await listNotices(recipient)).toEqual([
        {
          event: 'class_cancelled',
          targetId: classId,
          title: 'Class cancelled: Balet, Tue, 12 Jan, 17:00',
          body: 'This class will not take place.\nReason: Awaria ogrzewania',
        },
      ]);
    }
  });

  test('does not notify a teacher of their own change as admin', async () => {
    const { school, teacher, classId, listNotices } = await createPlannedClass();
    const teachingAdmin = await school.addMembership(teacher, 'admin');

    await server.call(teachingAdmin, 'cancelClass', { classId });

    expect(await listNotices(teacher)).toEqual([]);
  });

  test('mails a guardian who has no login', async () => {
    const { school, admin, groupId, classId } = await createPlannedClass();
    const record = await school.addGuardianRecord({ email: 'bez.konta@example.com' });
    await school.enrolChild((await school.addChild(record.id)).id, groupId);

    await server.call(admin, 'cancelClass', { classId });

    expect(await server.readMail('bez.konta@example.com')).toMatchObject([
      { subject: expect.stringContaining('Zajęcia odwołane: Balet') },
    ]);
  });

  test('skips a family whose enrolment starts after the class', async () => {
    const { school, admin, groupId, classId, listNotices } = await createPlannedClass();
    const newcomer = await school.addGuardian();
    await school.enrolChild((await school.addChild(newcomer.guardianId)).id, groupId, {
      firstDate: '2027-01-13',
    });

    await server.call(admin, 'cancelClass', { classId });

    expect(await listNotices(newcomer)).toEqual([]);
  });

  test('twice at once sends one notice', async () => {
    const { admin, guardian, classId, listNotices } = await createPlannedClass();

    await Promise.all([1, 2].map(() => server.call(admin, 'cancelClass', { classId })));

    expect(await listNotices(guardian)).toHaveLength(1);
  });

  test('a class that has ended notifies nobody', async () => {
    const { admin, guardian, classId, listNotices } = await createPlannedClass();
    server.clock.setWarsawTime(date, '18:00');

    await server.call(admin, 'cancelClass', { classId });

    expect(await listNotices(guardian)).toEqual([]);
  });

  test("returns a guest's make-up", async () => {
    const { admin, classId, addGuest } = await createPlannedClass();
    const { getMakeup } = await addGuest(classId);

    await server.call(admin, 'cancelClass', { classId });

    expect(await getMakeup()).toMatchObject({ status: 'available', targetClassId: null });
  });

  test('is undone by restoring, with a notice', async () => {
    const { admin, guardian, classId, getClass, listNotices } = await createPlannedClass();
    await server.call(admin, 'cancelClass', { classId, reason: 'Pomyłka' });

    await server.call(admin, 'restoreClass', { classId });

    expect(await getClass()).toMatchObject({ status: 'scheduled', cancellationReason: null });
    expect((await listNotices(guardian)).at(-1)?.title).toBe('Class is back on: Balet, Tue, 12 Jan, 17:00');
  });
});

describe('moving', () => {
  test('tells a guardian the old and the new time', async () => {
    const { admin, guardian, classId, laterTimes, listNotices } = await createPlannedClass();

    await server.call(admin, 'updateClass', { classId, date, ...laterTimes });

    expect(await listNotices(guardian)).toMatchObject([
      { event: 'class_changed', title: 'Class changed: Balet, Tue, 12 Jan, 17:00 → 18:00' },
    ]);
  });

  test('to another location gives its address', async () => {
    const { admin, guardian, classId, regularTimes, addBranchRoom, listNotices } = await createPlannedClass();

    await server.call(admin, 'updateClass', {
      classId,
      date,
      ...regularTimes,
      roomId: (await addBranchRoom()).id,
    });

    expect((await listNotices(guardian))[0]?.body).toContain('Wola, Basen\nul. Wolska 5');
  });

  test('twice keeps the regular start as the original', async () => {
    const { admin, classId, laterTimes, getClass } = await createPlannedClass();

    await server.call(admin, 'updateClass', { classId, date, ...laterTimes });
    await server.call(admin, 'updateClass', { classId, date: '2027-01-14', ...laterTimes });

    expect(await getClass()).toMatchObject({
      status: 'changed',
      originalDate: date,
      originalStartTime: '17:00',
    });
  });

  test('to the same time and room notifies nobody', async () => {
    const { admin, guardian, classId, regularTimes, listNotices } = await createPlannedClass();

    await server.call(admin, 'updateClass', { classId, date, ...regularTimes });

    expect(await listNotices(guardian)).toEqual([]);
  });

  test("past the end of a child's enrolment still notifies the family", async () => {
    const { admin, guardian, enrolment, classId, regularTimes, listNotices } = await createPlannedClass();
    await server.db
      .updateTable('enrolments')
      .set({ lastDate: date })
      .where('id', '=', enrolment.id)
      .execute();

    await server.call(admin, 'updateClass', { classId, date: '2027-01-14', ...regularTimes });

    expect(await listNotices(guardian)).toHaveLength(1);
  });

  test('into the past is refused', async () => {
    const { admin, classId, regularTimes } = await createPlannedClass();

    await expect(
      server.call(admin, 'updateClass', { classId, date: '2027-01-06', ...regularTimes }),
    ).rejects.toMatchObject({
      code: 'class_time_in_past',
    });
  });

  test('a class that has ended is refused', async () => {
    const { admin, classId, laterTimes } = await createPlannedClass();
    server.clock.setWarsawTime(date, '18:00');

    await expect(server.call(admin, 'updateClass', { classId, date, ...laterTimes })).rejects.toMatchObject({
      code: 'class_not_editable',
    });
  });

  test('a marked class to another day is refused', async () => {
    const { admin, classId, regularTimes, markPresent } = await createPlannedClass();
    server.clock.setWarsawTime(date, '17:10');
    await markPresent();

    await expect(
      server.call(admin, 'updateClass', { classId, date: '2027-01-14', ...regularTimes }),
    ).rejects.toMatchObject({
      code: 'class_has_marks',
    });
  });
});

describe('deleting', () => {
  test('a class that families expect is refused', async () => {
    const { admin, classId } = await createPlannedClass();

    await expect(server.call(admin, 'deleteClass', { classId })).rejects.toMatchObject({
      code: 'class_not_deletable',
    });
  });

  test('a past class with attendance is refused', async () => {
    const { admin, classId, markPresent } = await createPlannedClass();
    server.clock.setWarsawTime('2027-01-13');
    await markPresent();

    await expect(server.call(admin, 'deleteClass', { classId })).rejects.toMatchObject({
      code: 'class_not_deletable',
    });
  });

  test('a class that nothing refers to removes it', async () => {
    const { admin, classId, listClasses } = await createPlannedClass();
    server.clock.setWarsawTime('2027-01-13');

    await server.call(admin, 'deleteClass', { classId });

    expect(await listClasses()).toEqual([]);
  });
});
