import { DAY_MS, MINUTE_MS } from '@attendance/contract';
import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createAttendanceScenario } from '../../../../test/support/attendanceScenario';
import { startTestServer } from '../../../../test/support/testServer';

const server = await startTestServer();

/** The clock stands five minutes into the scenario's class. */
async function createStartedScenario() {
  const scenario = await createAttendanceScenario(server);
  server.clock.setWarsawTime('2027-01-19', '17:05');
  return scenario;
}

test('a mark is stored with its author and the time of the tap', async () => {
  const { teacher, buildMark, saveMarks, listRecords } = await createStartedScenario();

  await saveMarks([buildMark('absent', { markedAt: '2027-01-19T16:01:02.345Z' })]);

  expect(await listRecords()).toMatchObject([
    { status: 'absent', markedBy: teacher.membershipId, markedAt: new Date('2027-01-19T16:01:02.345Z') },
  ]);
});

test('the time of a mark is never later than its receipt', async () => {
  const { buildMark, saveMarks, listRecords } = await createStartedScenario();

  await saveMarks([buildMark('absent', { markedAt: '2030-01-01T00:00:00Z' })]);

  expect(await listRecords()).toMatchObject([{ markedAt: server.clock.now() }]);
});

test('the newest mark wins in whatever order the batches arrive', async () => {
  const { school, groupId, buildMark, saveMarks, listRecords } = await createStartedScenario();
  const tap = fc.record({
    minutesAgo: fc.integer({ min: 0, max: 59 }),
    status: fc.constantFrom('present' as const, 'absent' as const, 'excused' as const),
  });
  const tapLists = fc.uniqueArray(tap, {
    minLength: 2,
    maxLength: 5,
    selector: ({ minutesAgo }) => minutesAgo,
  });

  await fc.assert(
    fc.asyncProperty(tapLists, async (taps) => {
      const { id: classId } = await school.addClass(groupId, '2027-01-19');
      for (const { minutesAgo, status } of taps) {
        const markedAt = new Date(school.now.getTime() - minutesAgo * MINUTE_MS).toISOString();
        await saveMarks([buildMark(status, { classId, markedAt })]);
      }
      const [newestTap] = taps.toSorted((first, second) => first.minutesAgo - second.minutesAgo);
      expect(await listRecords(classId)).toMatchObject([{ status: newestTap!.status }]);
    }),
    { seed: 1, numRuns: 15 },
  );
});

test('a batch with two marks for one child stores the newer', async () => {
  const { buildMark, saveMarks, listRecords } = await createStartedScenario();

  await saveMarks([buildMark('present'), buildMark('absent', { markedAt: '2027-01-19T16:00:00Z' })]);

  expect(await listRecords()).toMatchObject([{ status: 'present' }]);
});

test('a batch replayed days later does not undo a correction', async () => {
  const { admin, buildMark, saveMarks, listRecords } = await createStartedScenario();
  const batchId = randomUUID();
  const futureDatedMarks = [buildMark('absent', { markedAt: '2030-01-01T00:00:00Z' })];
  await saveMarks(futureDatedMarks, { batchId });
  await saveMarks([buildMark('present')], { caller: admin });
  server.clock.advanceBy(3 * DAY_MS);
  await server.runSweeps();

  expect(await saveMarks(futureDatedMarks, { batchId })).toEqual(['accepted']);

  expect(await listRecords()).toMatchObject([{ status: 'present', markedBy: admin.membershipId }]);
});

test('one batch sent three times at once gets the same answer each time', async () => {
  const { buildMark, saveMarks, listRecords } = await createStartedScenario();
  const batchId = randomUUID();
  const marks = [buildMark('present'), buildMark('present', { childId: randomUUID() })];

  const answers = await Promise.all([1, 2, 3].map(() => saveMarks(marks, { batchId })));

  expect(answers).toEqual(Array(3).fill(['accepted', 'not_on_roster']));
  expect(await listRecords()).toHaveLength(1);
});

test('each refused mark gets its reason and the rest of the batch is stored', async () => {
  const { school, groupId, childId, classId, addSlot, buildMark, saveMarks } = await createStartedScenario();
  const cancelledClass = await school.addClass(groupId, '2027-01-12', { status: 'cancelled' });
  const futureClass = await school.addClass(groupId, '2027-01-20');
  const foreignClass = await addSlot({ date: '2027-01-18', group: { teacherId: null }, childCount: 1 });
  const foreignChildId = foreignClass.children[0]!.id;

  const outcomes = await saveMarks([
    buildMark('present', { classId: cancelledClass.id }),
    buildMark('present', { classId: futureClass.id }),
    buildMark('present'),
    buildMark('present', { classId: foreignClass.id, childId: foreignChildId }),
    buildMark('present', { childId: foreignChildId }),
  ]);

  expect(outcomes).toEqual([
    'class_cancelled',
    'class_in_future',
    'accepted',
    'class_not_found',
    'not_on_roster',
  ]);
  expect(
    await school.runInScope(({ db }) => db.selectFrom('attendance').selectAll().execute()),
  ).toMatchObject([{ classId, childId }]);
});

test.each([
  ['2027-01-18T22:59:59Z', 'class_in_future'],
  ['2027-01-18T23:00:00Z', 'accepted'],
])("marking opens at the school's midnight: at %s the outcome is %s", async (instant, outcome) => {
  const { buildMark, saveMarks } = await createAttendanceScenario(server);
  server.clock.setInstant(instant);

  expect(await saveMarks([buildMark('present')])).toEqual([outcome]);
});

test.each(['2027-13-01T10:00:00Z', '2027-02-30T10:00:00Z', '2027-01-19T24:00:00Z', '2027-01-19'])(
  'a markedAt of %s is refused',
  async (markedAt) => {
    const { buildMark, saveMarks } = await createStartedScenario();

    await expect(saveMarks([buildMark('present', { markedAt })])).rejects.toMatchObject({
      code: 'validation_failed',
      field: 'marks[0].markedAt',
    });
  },
);

test.each([
  ['classId', 'not-an-id'],
  ['childId', undefined],
  ['status', 'makeup'],
  ['isAllPresent', null],
])('a mark whose %s is %s is refused', async (property, value) => {
  const { buildMark, saveMarks } = await createStartedScenario();

  const request = saveMarks([{ ...buildMark('present'), [property]: value }]);

  await expect(request).rejects.toMatchObject({ field: `marks[0].${property}` });
});

test('an admin can correct attendance after the trial has ended', async () => {
  const { school, admin, buildMark, saveMarks } = await createAttendanceScenario(server);
  await server.db.updateTable('schools').set({ plan: 'trial' }).where('id', '=', school.id).execute();
  server.clock.setWarsawTime('2027-03-01');

  expect(await saveMarks([buildMark('present')], { caller: admin })).toEqual(['accepted']);
});

test('"All present" from a stale roster keeps a report and marks the guest as a make-up', async () => {
  const scenario = await createAttendanceScenario(server);
  const { school, teacher, classId, groupId, addSlot, addFamily, buildMark, getMakeup } = scenario;
  await school.addEnrolledChildren(groupId, 9);
  const guestsOwnClass = await addSlot();
  const guestMakeupId = await (
    await addFamily(guestsOwnClass.groupId)
  ).earnBookedMakeup(classId, guestsOwnClass.id);
  server.clock.setWarsawTime('2027-01-19', '12:00');
  const { roster } = await server.call(teacher, 'getRoster', { classId });
  server.clock.setWarsawTime('2027-01-19', '14:00');
  const absenteeMakeupId = await scenario.earnMakeup();
  server.clock.setWarsawTime('2027-01-19', '17:05');

  await scenario.saveMarks(
    roster.entries.map(({ childId }) => buildMark('present', { childId, isAllPresent: true })),
  );

  const statuses = (await scenario.listRecords()).map(({ status }) => status).sort();
  expect(statuses).toEqual(['excused', 'makeup', ...Array(9).fill('present')]);
  expect(await scenario.getHistory()).toMatchObject({ percent: 91 });
  expect(await getMakeup(absenteeMakeupId)).toMatchObject({ status: 'available' });
  expect(await getMakeup(guestMakeupId)).toMatchObject({ status: 'used' });
});

test.each([
  ['present', 'cancelled'],
  ['absent', 'booked'],
] as const)('a tap of %s on a reported row wins and leaves the make-up %s', async (status, makeupStatus) => {
  const { addSlot, earnBookedMakeup, buildMark, saveMarks, listRecords, getMakeup } =
    await createAttendanceScenario(server);
  const makeupId = await earnBookedMakeup((await addSlot()).id);
  server.clock.setWarsawTime('2027-01-19', '17:05');

  await saveMarks([buildMark(status)]);

  expect(await listRecords()).toMatchObject([{ status }]);
  expect(await getMakeup(makeupId)).toMatchObject({ status: makeupStatus });
});

test('correcting a mistaken "present" restores the make-up', async () => {
  const { earnMakeup, buildMark, saveMarks, getMakeup } = await createAttendanceScenario(server);
  const makeupId = await earnMakeup();
  server.clock.setWarsawTime('2027-01-19', '17:05');
  await saveMarks([buildMark('present')]);

  await saveMarks([buildMark('excused')]);

  expect(await getMakeup(makeupId)).toMatchObject({ status: 'available' });
});

test('"present" leaves a make-up that was used in advance', async () => {
  const { addSlot, earnBookedMakeup, buildMark, saveMarks, getMakeup } =
    await createAttendanceScenario(server);
  const makeupId = await earnBookedMakeup((await addSlot({ date: '2027-01-14' })).id);
  server.clock.setWarsawTime('2027-01-19', '17:05');

  await saveMarks([buildMark('present')]);

  expect(await getMakeup(makeupId)).toMatchObject({ status: 'used' });
});
