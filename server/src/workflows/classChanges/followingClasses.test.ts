import { expect, test } from 'vitest';
import { startTestServer } from '../../../../test/support/testServer';
import { createTimetableScenario } from '../../../../test/support/timetableScenario';

const server = await startTestServer();

/** Tuesdays at 17:00 from 12 January. `moveFollowing` moves a class and those after it to 18:00. */
async function createWeeklyClasses(lastDate = '2027-02-02') {
  const scenario = await createTimetableScenario(server);
  await scenario.addSeries({ lastDate });
  const moveFollowing = async (date: string, weekday = 2) => {
    await scenario.clearNotices();
    const classId = await scenario.getClassId(date);
    await server.call(scenario.admin, 'updateFollowingClasses', { classId, weekday, ...scenario.laterTimes });
  };
  const listStartTimes = async () => (await scenario.listClasses()).map(({ startTime }) => startTime);
  return { ...scenario, moveFollowing, listStartTimes };
}

test('"this and following" moves later classes in place and leaves earlier and cancelled ones', async () => {
  const { admin, getClassId, listClasses, moveFollowing } = await createWeeklyClasses('2027-06-22');
  await server.call(admin, 'cancelClass', { classId: await getClassId('2027-04-13') });
  const before = await listClasses();
  server.clock.setWarsawTime('2027-03-01');

  await moveFollowing('2027-03-02');

  const after = await listClasses();
  expect(after.map(({ id }) => id)).toEqual(before.map(({ id }) => id));
  expect(after.slice(0, 7)).toEqual(before.slice(0, 7));
  expect(after.filter(({ status }) => status === 'changed')).toMatchObject(
    Array(16).fill({ startTime: '18:00', originalStartTime: '17:00' }),
  );
  expect(after.filter(({ status }) => status === 'cancelled')).toMatchObject([
    { date: '2027-04-13', startTime: '17:00' },
  ]);
});

test('a guardian of two children gets one notice for the whole edit', async () => {
  const { school, guardian, groupId, listNotices, moveFollowing } = await createWeeklyClasses();
  await school.enrolChild((await school.addChild(guardian.guardianId, { name: 'Jan Nowak' })).id, groupId);

  await moveFollowing('2027-01-19');

  expect(await listNotices(guardian)).toMatchObject([
    {
      title: 'Timetable changed: Balet, from 19 Jan',
      body: expect.stringContaining('Now: Tuesday, 18:00–19:00'),
    },
  ]);
});

test("a guest keeps the booking, and the guardian's notice opens the booked class", async () => {
  const { addGuest, getClassId, listNotices, moveFollowing } = await createWeeklyClasses();
  const targetClassId = await getClassId('2027-01-26');
  const { guestGuardian, getMakeup } = await addGuest(targetClassId);

  await moveFollowing('2027-01-19');

  expect(await getMakeup()).toMatchObject({ status: 'booked', targetClassId });
  expect(await listNotices(guestGuardian)).toMatchObject([{ targetId: targetClassId }]);
});

test('an absence report survives the edit', async () => {
  const { guardian, child, getClassId, moveFollowing } = await createWeeklyClasses();
  await server.call(guardian, 'reportAbsence', {
    classId: await getClassId('2027-01-26'),
    childId: child.id,
  });

  await moveFollowing('2027-01-19', 3);

  const { classes } = await server.call(guardian, 'getGuardianSchedule');
  expect(classes.filter(({ isAbsenceReported }) => isAbsenceReported)).toMatchObject([
    { date: '2027-01-27' },
  ]);
});

test('an individually moved class stays where it is', async () => {
  const { admin, regularTimes, getClassId, listStartTimes, moveFollowing } = await createWeeklyClasses();
  const date = '2027-01-26';
  await server.call(admin, 'updateClass', {
    classId: await getClassId(date),
    date,
    ...regularTimes,
    startTime: '16:00',
  });

  await moveFollowing('2027-01-19');

  expect(await listStartTimes()).toEqual(['17:00', '18:00', '16:00', '18:00']);
});

test('a new weekday moves each class within its week', async () => {
  const { listHeldDates, moveFollowing } = await createWeeklyClasses();

  await moveFollowing('2027-01-19', 4);

  expect(await listHeldDates()).toEqual(['2027-01-12', '2027-01-21', '2027-01-28', '2027-02-04']);
});

test('the edit splits the series at the chosen class', async () => {
  const { admin, groupId, moveFollowing } = await createWeeklyClasses();

  await moveFollowing('2027-01-26');

  expect(await server.call(admin, 'listGroupSeries', { groupId })).toMatchObject([
    { startTime: '17:00', firstDate: '2027-01-12', lastDate: '2027-01-19', upcomingClassCount: 2 },
    { startTime: '18:00', firstDate: '2027-01-26', lastDate: '2027-02-02', upcomingClassCount: 2 },
  ]);
});

test('a class that lands on a day off is cancelled, and the notice says so', async () => {
  const { school, guardian, listHeldDates, listNotices, moveFollowing } = await createWeeklyClasses();
  await school.insertRow('daysOff', { name: 'Remont', firstDate: '2027-01-28', lastDate: '2027-01-28' });

  await moveFollowing('2027-01-19', 4);

  expect(await listHeldDates()).toEqual(['2027-01-12', '2027-01-21', '2027-02-04']);
  expect((await listNotices(guardian))[0]?.body).toContain('will not take place:\nBalet, Thu, 28 Jan');
});

test("a class that would land after the group's last date is cancelled", async () => {
  const { groupId, listHeldDates, moveFollowing } = await createWeeklyClasses();
  await server.db.updateTable('groups').set({ lastDate: '2027-02-03' }).where('id', '=', groupId).execute();

  await moveFollowing('2027-01-19', 4);

  expect(await listHeldDates()).toEqual(['2027-01-12', '2027-01-21', '2027-01-28']);
});

test('a weekday that has passed in the week of the chosen class is refused', async () => {
  const { moveFollowing } = await createWeeklyClasses();
  server.clock.setWarsawTime('2027-01-19');

  await expect(moveFollowing('2027-01-19', 1)).rejects.toMatchObject({ code: 'class_time_in_past' });
});

test("a class restored after the edit returns at the series' new time", async () => {
  const { admin, getClassId, listStartTimes, moveFollowing } = await createWeeklyClasses();
  const classId = await getClassId('2027-01-26');
  await server.call(admin, 'cancelClass', { classId });
  await moveFollowing('2027-01-19');

  await server.call(admin, 'restoreClass', { classId });

  expect(await listStartTimes()).toEqual(['17:00', '18:00', '18:00', '18:00']);
});

test('an edit from an earlier class also replaces a later edit', async () => {
  const { admin, groupId, listHeldDates, moveFollowing } = await createWeeklyClasses();
  await moveFollowing('2027-01-26', 4);

  await moveFollowing('2027-01-12', 3);

  expect(await listHeldDates()).toEqual(['2027-01-13', '2027-01-20', '2027-01-27', '2027-02-03']);
  expect(await server.call(admin, 'listGroupSeries', { groupId })).toMatchObject([{ weekday: 3 }]);
});
