import { expect, test } from 'vitest';
import { ENGLISH_CSV, splitLines } from '../../../../../test/support/exportedLines';
import { startTestServer } from '../../../../../test/support/testServer';
import { assignTeacherIfNone, unassignTeachers } from '../../groups';

const server = await startTestServer();

/** Marta's group has one-hour classes on 5 and 12 January. Today is the 7th. */
async function createScenario() {
  const school = await server.createSchool();
  const { membershipId: martaId } = await school.addTeacher({ displayName: 'Marta' });
  const { membershipId: adamId } = await school.addTeacher({ displayName: 'Adam' });
  const group = await school.addGroup({ teacherId: martaId });
  await school.addClass(group.id, '2027-01-05');
  await school.addClass(group.id, '2027-01-12');

  async function exportJanuary(date: string) {
    server.clock.setWarsawTime(date);
    return splitLines(
      await server.call(school.admin, 'exportTeacherHours', { ...ENGLISH_CSV, month: '2027-01' }),
    );
  }

  return { school, group, martaId, adamId, exportJanuary };
}

test('held, planned and cancelled classes of the month are counted apart', async () => {
  const { school, group, exportJanuary } = await createScenario();
  await school.addClass(group.id, '2027-01-04', { endTime: '17:45' });
  await school.addClass(group.id, '2027-01-06', { status: 'cancelled' });
  await school.addClass(group.id, '2026-12-31');

  expect(await exportJanuary('2027-01-07')).toEqual({
    header: 'Teacher;Classes held;Hours;As substitute;Hours still planned;Classes cancelled;Groups',
    lines: ['Marta;2;1,75;0,00;1,00;1;Balet'],
  });
});

test('a covered class counts for the substitute alone', async () => {
  const { school, group, adamId, exportJanuary } = await createScenario();
  await school.addClass(group.id, '2027-01-19', { substituteTeacherId: adamId });

  const { lines } = await exportJanuary('2027-02-01');

  expect(lines).toEqual(['Adam;1;1,00;1,00;0,00;0;Balet', 'Marta;2;2,00;0,00;0,00;0;Balet']);
});

test('classes held before a change of teacher stay with the former teacher', async () => {
  const { school, group, adamId, exportJanuary } = await createScenario();
  await server.call(school.admin, 'updateGroup', { ...group, groupId: group.id, teacherId: adamId });

  const { lines } = await exportJanuary('2027-02-01');

  expect(lines).toEqual(['Adam;1;1,00;0,00;0,00;0;Balet', 'Marta;1;1,00;0,00;0,00;0;Balet']);
});

test("classes between a teacher's leaving and the successor's arrival have no teacher", async () => {
  const { school, group, martaId, adamId, exportJanuary } = await createScenario();
  await school.runInScope((scope) => unassignTeachers(scope, [martaId]));
  server.clock.setWarsawTime('2027-01-20');
  await school.runInScope((scope) => assignTeacherIfNone(scope, [group.id], adamId));

  const { lines } = await exportJanuary('2027-02-01');

  expect(lines).toEqual(['Marta;1;1,00;0,00;0,00;0;Balet', 'No teacher;1;1,00;0,00;0,00;0;Balet']);
});
