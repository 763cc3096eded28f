import { addDays } from '@attendance/contract';
import { expect, test } from 'vitest';
import { startTestServer } from '../../../../test/support/testServer';
import { sendTrialNoticesSweep } from './trialNotices';

const server = await startTestServer();
const SCHOOL_OPTIONS = { school: { name: 'Delfinek' }, admin: { language: 'en' } } as const;

async function readSubjects(email: string) {
  return (await server.readMail(email)).map(({ subject }) => subject);
}

test('admins are mailed 7, 3 and 1 days before the end, and at the end', async () => {
  const { admin } = await server.createSchool(SCHOOL_OPTIONS);
  const datesBySubject: Record<string, string> = {};

  for (let date = '2027-01-29'; date <= '2027-02-07'; date = addDays(date, 1)) {
    server.clock.setWarsawTime(date);
    await sendTrialNoticesSweep.run(server.services);
    for (const subject of await readSubjects(admin.email)) {
      datesBySubject[subject] ??= date;
    }
  }

  expect(await readSubjects(admin.email)).toHaveLength(4);
  expect(datesBySubject).toEqual({
    'The trial ends in 7 days: Delfinek': '2027-01-30',
    'The trial ends in 3 days: Delfinek': '2027-02-03',
    'Last day of the trial: Delfinek': '2027-02-05',
    'The trial has ended: Delfinek': '2027-02-06',
  });
});

test('concurrent sweeps after downtime send only the current notice', async () => {
  const { admin } = await server.createSchool(SCHOOL_OPTIONS);
  server.clock.setWarsawTime('2027-02-04');

  await Promise.all([sendTrialNoticesSweep.run(server.services), sendTrialNoticesSweep.run(server.services)]);

  expect(await readSubjects(admin.email)).toEqual(['The trial ends in 2 days: Delfinek']);
});

test('an active school gets no notice', async () => {
  const { admin } = await server.createSchool({ school: { plan: 'active' } });
  server.clock.setWarsawTime('2027-02-05');

  await sendTrialNoticesSweep.run(server.services);

  expect(await readSubjects(admin.email)).toEqual([]);
});
