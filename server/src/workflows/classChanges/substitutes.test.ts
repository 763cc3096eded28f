import { expect, test } from 'vitest';
import { startTestServer } from '../../../../test/support/testServer';
import { createTimetableScenario } from '../../../../test/support/timetableScenario';

const server = await startTestServer();

/** A substitute covers the class of 19 January and, with `lastDate`, the following ones. */
async function createSubstitution(lastDate?: string) {
  const scenario = await createTimetableScenario(server);
  await scenario.addSeries();
  await scenario.clearNotices();
  const substitute = await scenario.school.addTeacher({ displayName: 'Olga Sokołowska' });
  const classId = await scenario.getClassId('2027-01-19');
  await server.call(scenario.admin, 'setSubstitute', {
    classId,
    teacherId: substitute.membershipId,
    lastDate,
  });
  const listCoveredDates = async () =>
    (await server.call(substitute, 'getTeacherSchedule')).classes.map(({ date }) => date);
  return { ...scenario, substitute, classId, listCoveredDates };
}

test('a substitution notifies the substitute, the teacher and the guardians', async () => {
  const { substitute, teacher, guardian, listNotices } = await createSubstitution('2027-01-31');

  for (const recipient of [substitute, teacher, guardian]) {
    expect(await listNotices(recipient)).toMatchObject([
      {
        title: 'Substitute teacher: Balet, 19 Jan – 26 Jan',
        body: expect.stringContaining('Olga Sokołowska'),
      },
    ]);
  }
});

test('a substitute sees only the covered class', async () => {
  const { listCoveredDates } = await createSubstitution();

  expect(await listCoveredDates()).toEqual(['2027-01-19']);
});

test("a substitution with a last date covers the group's classes through it", async () => {
  const { listCoveredDates } = await createSubstitution('2027-01-26');

  expect(await listCoveredDates()).toEqual(['2027-01-19', '2027-01-26']);
});

test('a removed substitute is told so and loses the class', async () => {
  const { admin, substitute, classId, listCoveredDates, listNotices } = await createSubstitution();

  await server.call(admin, 'setSubstitute', { classId, teacherId: null });

  expect((await listNotices(substitute)).at(-1)?.title).toBe('Regular teacher is back: Balet, Tue, 19 Jan');
  expect(await listCoveredDates()).toEqual([]);
});

test('a member who is not a teacher cannot be a substitute', async () => {
  const { admin, guardian, classId } = await createSubstitution();

  await expect(
    server.call(admin, 'setSubstitute', { classId, teacherId: guardian.membershipId }),
  ).rejects.toMatchObject({
    status: 404,
  });
});
