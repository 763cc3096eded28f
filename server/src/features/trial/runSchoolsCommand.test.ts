import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { startTestServer } from '../../../../test/support/testServer';
import { runSchoolsCommand, UsageError } from './runSchoolsCommand';
import { sendTrialNoticesSweep } from './trialNotices';

const server = await startTestServer();

function runCommand(...args: string[]) {
  return runSchoolsCommand(server.db, server.clock.now(), args);
}

test('list shows the plan, the last day and the activation request of a school', async () => {
  const school = await server.createSchool();
  await server.call(school.admin, 'requestActivation');

  expect(await runCommand('list')).toContain(
    `${school.id}  trial    2027-02-05  2027-01-07  Studio Tańca Iskra`,
  );
});

test("list prints no control character from a school's name", async () => {
  await server.createSchool({ school: { name: 'Szkoła\u001b[2J' } });

  expect(await runCommand('list')).toContain('Szkoła[2J');
});

test('activate restores editing in an expired school', async () => {
  const school = await server.createSchool();
  server.clock.setWarsawTime('2027-03-01');

  await runCommand('activate', school.id);

  const response = await server.sendRequest(school.admin, 'createJoinCode', { role: 'guardian' });
  expect(response.statusCode).toBe(200);
});

test('extend adds days to a running trial', async () => {
  const school = await server.createSchool();

  await runCommand('extend', school.id, '14');

  expect(await server.call(school.admin, 'getTrialStatus')).toMatchObject({ daysLeft: 44 });
});

test('extend restarts an expired trial from today', async () => {
  const school = await server.createSchool();
  server.clock.setWarsawTime('2027-03-01');
  await sendTrialNoticesSweep.run(server.services);

  await runCommand('extend', school.id, '14');

  expect(await server.call(school.admin, 'getTrialStatus')).toMatchObject({ plan: 'trial', daysLeft: 14 });
});

test('extend does not turn an active school back into a trial', async () => {
  const school = await server.createSchool({ school: { plan: 'active' } });

  await expect(runCommand('extend', school.id, '14')).rejects.toThrow('has no trial to extend');
});

test.each(['0', '-3', '1.5', '366', 'week'])('extend refuses %s days', async (days) => {
  const school = await server.createSchool();

  await expect(runCommand('extend', school.id, days)).rejects.toThrow('must be an integer from 1 to 365');
});

test.each([[[]], [['delete']], [['activate']], [['activate', 'iskra']], [['activate', randomUUID()]]])(
  'invalid arguments give a usage error (case %#)',
  async (args) => {
    await expect(runCommand(...args)).rejects.toThrow(UsageError);
  },
);
