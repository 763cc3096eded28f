import { DAY_MS } from '@attendance/contract';
import { describe, expect, test } from 'vitest';
import { addJoinCode } from '../../../../dev/fixtures/joinCodeFixture';
import { addUser } from '../../../../dev/fixtures/userFixture';
import { startTestServer } from '../../../../test/support/testServer';

const server = await startTestServer();
const location = { name: 'Wola', address: 'ul. Wolska 5' };

async function createSchoolAsNewUser() {
  const user = await addUser(server.services);
  return { ...user, ...(await server.call(user, 'createSchool', { name: 'Delfinek' })) };
}

async function createExpiredSchool() {
  const school = await server.createSchool();
  server.clock.setWarsawTime('2027-02-06');
  return school;
}

describe('a school created on 7 January at 10:00', () => {
  test.each([
    ['2027-01-07T09:00:00Z', 'trial', 30],
    ['2027-02-04T23:00:00Z', 'trial', 1],
    ['2027-02-05T22:59:59Z', 'trial', 1],
    ['2027-02-05T23:00:00Z', 'expired', 0],
  ])('at %s has the plan %s and %i days left', async (instant, plan, daysLeft) => {
    const admin = await createSchoolAsNewUser();

    server.clock.setInstant(instant);

    expect(await server.call(admin, 'getTrialStatus')).toMatchObject({
      plan,
      daysLeft,
      lastDate: '2027-02-05',
    });
  });

  test('refuses admin edits from midnight in Warsaw', async () => {
    const admin = await createSchoolAsNewUser();

    server.clock.setInstant('2027-02-05T22:59:59Z');
    await server.call(admin, 'createLocation', location);
    server.clock.setInstant('2027-02-05T23:00:00Z');

    await expect(server.call(admin, 'createLocation', location)).rejects.toMatchObject({
      code: 'trial_expired',
    });
  });
});

test('a trial that spans the change to summer time ends at local midnight', async () => {
  server.clock.setWarsawTime('2027-03-10', '23:30');
  const admin = await createSchoolAsNewUser();

  server.clock.setInstant('2027-04-08T22:00:00Z');

  expect((await server.call(admin, 'getAccount')).memberships).toMatchObject([{ isTrialExpired: true }]);
});

describe('after the trial an admin', () => {
  test('can read', async () => {
    const { admin } = await createExpiredSchool();

    expect(await server.call(admin, 'listLocations')).toHaveLength(1);
  });

  test("can remove a member's access", async () => {
    const school = await createExpiredSchool();

    await server.call(school.admin, 'removeMember', { userId: (await school.addTeacher()).userId });

    expect(await server.call(school.admin, 'listTeachers')).toEqual([]);
  });

  test('can revoke a join code', async () => {
    const school = await createExpiredSchool();

    await server.call(school.admin, 'revokeJoinCode', { joinCodeId: (await addJoinCode(school)).id });

    expect((await server.call(school.admin, 'listJoinCodes')).items).toEqual([]);
  });

  test('can edit their own account', async () => {
    const { admin } = await createExpiredSchool();

    await server.call(admin, 'updateProfile', { displayName: 'Ewa Lis' });

    expect(await server.call(admin, 'getAccount')).toMatchObject({ displayName: 'Ewa Lis' });
  });
});

describe('an activation request', () => {
  test('mails the support address with the command that activates the school', async () => {
    const school = await createExpiredSchool();

    await server.call(school.admin, 'requestActivation', { message: 'Poproszę fakturę.' });

    const mail = (await server.readMail(server.services.settings.supportEmail)).at(-1);
    expect(mail?.text).toContain(`npm run schools -- activate ${school.id}`);
    expect(mail?.text).toContain('Poproszę fakturę.');
  });

  test('can be repeated only after 24 hours', async () => {
    const { admin } = await server.createSchool();
    await server.call(admin, 'requestActivation');

    expect((await server.sendRequest(admin, 'requestActivation')).statusCode).toBe(409);
    server.clock.advanceBy(DAY_MS);
    expect((await server.sendRequest(admin, 'requestActivation')).statusCode).toBe(204);
  });
});
