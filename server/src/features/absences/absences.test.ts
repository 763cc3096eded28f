import { expect, test } from 'vitest';
import { createAttendanceScenario } from '../../../../test/support/attendanceScenario';
import { startTestServer } from '../../../../test/support/testServer';

const server = await startTestServer();

test('a class shows its make-up deadline before any report', async () => {
  const { guardian, classId } = await createAttendanceScenario(server);

  expect(await server.call(guardian, 'getFamilyClass', { classId })).toMatchObject({
    makeupDeadline: { date: '2027-01-19', time: '15:00' },
    participations: [{ status: null, isReported: false, makeup: null }],
  });
});

test.each([
  ['2027-01-19T14:00:00Z', { status: 'available' }],
  ['2027-01-19T14:00:01Z', null],
])('a report at %s for a class at 16:00Z is excused with make-up %j', async (instant, makeup) => {
  const { reportAbsence, getParticipation } = await createAttendanceScenario(server);
  server.clock.setInstant(instant);

  await reportAbsence();

  expect(await getParticipation()).toMatchObject({
    status: 'excused',
    isReportLate: makeup === null,
    makeup,
  });
});

test('a report at the start of the class is refused', async () => {
  const { reportAbsence } = await createAttendanceScenario(server);
  server.clock.setWarsawTime('2027-01-19', '17:00');

  await expect(reportAbsence()).rejects.toThrow('Class already started');
});

test('a cancelled class takes no report', async () => {
  const { school, groupId, reportAbsence } = await createAttendanceScenario(server);
  const cancelledClass = await school.addClass(groupId, '2027-01-12', { status: 'cancelled' });

  await expect(reportAbsence(cancelledClass.id)).rejects.toMatchObject({ code: 'absence_class_cancelled' });
});

test('simultaneous reports earn one make-up', async () => {
  const { reportAbsence } = await createAttendanceScenario(server);

  const reports = await Promise.all([reportAbsence(), reportAbsence(), reportAbsence()]);

  expect(reports.map(({ makeupCount }) => makeupCount).sort()).toEqual([0, 0, 1]);
});

test("a guardian cannot report a classmate's absence", async () => {
  const { guardian, classId, addFamily } = await createAttendanceScenario(server);
  const { childId } = await addFamily();

  await expect(server.call(guardian, 'reportAbsence', { classId, childId })).rejects.toMatchObject({
    status: 404,
  });
});

test("a guardian's view of a class holds no classmate", async () => {
  const { guardian, childId, classId, addFamily } = await createAttendanceScenario(server);
  await (await addFamily()).reportAbsence();

  expect(await server.call(guardian, 'getFamilyClass', { classId })).toMatchObject({
    participations: [{ childId, makeup: null }],
  });
});

test('an admin reports for a family without a login', async () => {
  const { school, admin, groupId, classId } = await createAttendanceScenario(server);
  const [child] = await school.addEnrolledChildren(groupId, 1);

  const report = await server.call(admin, 'reportAbsence', { classId, childId: child!.id });

  expect(report).toEqual({ classCount: 1, makeupCount: 1 });
});

test('a report replaces a mark made earlier that day', async () => {
  const { buildMark, saveMarks, reportAbsence, getParticipation } = await createAttendanceScenario(server);
  server.clock.setWarsawTime('2027-01-19', '09:00');
  await saveMarks([buildMark('present')]);

  await reportAbsence();

  expect(await getParticipation()).toMatchObject({ status: 'excused', makeup: { status: 'available' } });
});

test('a range reports the upcoming, uncancelled classes within it', async () => {
  const { school, guardian, groupId, childId } = await createAttendanceScenario(server);
  await school.addClass(groupId, '2027-01-18');
  await school.addClass(groupId, '2027-01-22', { status: 'cancelled' });
  await school.addClass(groupId, '2027-01-26');
  await school.addClass(groupId, '2027-01-27');
  server.clock.setWarsawTime('2027-01-19', '16:00');

  await server.call(guardian, 'reportAbsenceRange', {
    childId,
    firstDate: '2027-01-18',
    lastDate: '2027-01-26',
  });

  expect(await server.call(guardian, 'getChildAttendance', { childId })).toMatchObject({
    latestRecords: [],
    upcomingAbsences: [{ date: '2027-01-19' }, { date: '2027-01-26' }],
    makeups: [{ missedClass: { date: '2027-01-26' } }],
  });
});

test('a range returns a make-up that is booked within it', async () => {
  const { guardian, childId, addSlot, earnBookedMakeup, getMakeup, listRecords } =
    await createAttendanceScenario(server);
  const slot = await addSlot();
  const makeupId = await earnBookedMakeup(slot.id);

  await server.call(guardian, 'reportAbsenceRange', { childId, firstDate: slot.date, lastDate: slot.date });

  expect(await getMakeup(makeupId)).toMatchObject({ status: 'available' });
  expect(await listRecords(slot.id)).toEqual([]);
});

test.each([
  ['2027-02-01', '2027-02-10', 'absence_range_empty'],
  ['2027-01-20', '2027-01-19', 'validation_failed'],
  ['2027-01-01', '2027-04-02', 'validation_failed'],
])('a range from %s to %s is refused with %s', async (firstDate, lastDate, code) => {
  const { guardian, childId } = await createAttendanceScenario(server);

  await expect(
    server.call(guardian, 'reportAbsenceRange', { childId, firstDate, lastDate }),
  ).rejects.toMatchObject({
    code,
  });
});

test("a guest's late report earns no second make-up", async () => {
  const { addSlot, earnBookedMakeup, reportAbsence, getParticipation } =
    await createAttendanceScenario(server);
  const slot = await addSlot();
  await earnBookedMakeup(slot.id);
  server.clock.setWarsawTime(slot.date, '16:00');

  await reportAbsence(slot.id);

  expect(await getParticipation(slot.id)).toMatchObject({
    status: 'excused',
    makeup: null,
    booking: { status: 'booked' },
  });
});
