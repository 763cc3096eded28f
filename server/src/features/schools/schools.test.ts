import { HEADERS, TIME_ZONES } from '@attendance/contract';
import { expect, test } from 'vitest';
import { addUser } from '../../../../dev/fixtures/userFixture';
import { startTestServer } from '../../../../test/support/testServer';
import { toLocalInstant } from '../../core/timeZone';

const server = await startTestServer();
const details = { name: 'Delfinek', language: 'pl', timeZone: 'Europe/Warsaw' } as const;

test('the creator of a school is its admin, with the first setup step complete', async () => {
  const user = await addUser(server.services);

  await server.call(user, 'createSchool', details);

  const { memberships } = await server.call(user, 'getAccount');
  expect(memberships).toMatchObject([{ role: 'admin', schoolName: 'Delfinek', setupStep: 1 }]);
});

test('a school defaults to Polish and to the time zone of Warsaw', async () => {
  const user = await addUser(server.services);

  const grant = await server.call(user, 'createSchool', { name: 'Delfinek' });

  expect(await server.call({ ...user, ...grant }, 'getSchool')).toMatchObject(details);
});

test('a retry with the same idempotency key creates one school', async () => {
  const user = await addUser(server.services);
  const options = { headers: { [HEADERS.idempotencyKey]: 'create-school' } };

  await Promise.all([
    server.call(user, 'createSchool', details, options),
    server.call(user, 'createSchool', details, options),
  ]);

  expect((await server.call(user, 'getAccount')).memberships).toHaveLength(1);
});

test('repeating an earlier setup step keeps the progress', async () => {
  const { admin } = await server.createSchool({ school: { setupStep: 1 } });

  await server.call(admin, 'completeSetupStep', { step: 3 });
  await server.call(admin, 'completeSetupStep', { step: 2 });

  expect((await server.call(admin, 'getAccount')).memberships).toMatchObject([{ setupStep: 3 }]);
});

test.each(TIME_ZONES)('after a move to %s the trial still ends at local midnight', async (timeZone) => {
  const school = await server.createSchool();

  await server.call(school.admin, 'updateSchool', { ...details, timeZone });

  const { trialEndsAt } = await school.runInScope(({ db }) =>
    db.selectFrom('schools').select('trialEndsAt').executeTakeFirstOrThrow(),
  );
  expect(toLocalInstant(trialEndsAt, timeZone)).toMatchObject({ date: '2027-02-06', time: '00:00' });
});

test('the time zone of a school with classes cannot change', async () => {
  const school = await server.createSchool();
  await school.addClass((await school.addGroup()).id, '2027-01-12');

  await expect(
    server.call(school.admin, 'updateSchool', { ...details, timeZone: 'Europe/London' }),
  ).rejects.toMatchObject({ code: 'time_zone_locked' });
});

test('a school with classes can be renamed', async () => {
  const school = await server.createSchool();
  await school.addClass((await school.addGroup()).id, '2027-01-12');

  await server.call(school.admin, 'updateSchool', details);

  expect(await server.call(school.admin, 'getSchool')).toMatchObject({ name: 'Delfinek', hasClasses: true });
});
