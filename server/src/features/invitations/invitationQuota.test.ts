import { expect, test } from 'vitest';
import type { SchoolFixture } from '../../../../dev/fixtures/SchoolFixture';
import { startTestServer } from '../../../../test/support/testServer';

const server = await startTestServer();
const LIMIT_REACHED = { code: 'invitation_limit_reached', details: { max: 2000 } };

async function createSchoolWithMailCount(mailCount: number, plan: 'trial' | 'active' = 'trial') {
  const school = await server.createSchool({ school: { plan } });
  await school.insertRow('invitationCounters', { date: school.today, mailCount });
  for (const email of ['a@example.com', 'b@example.com', 'c@example.com']) {
    await school.addGuardianRecord({ email });
  }
  return school;
}

function inviteTeacher({ admin }: SchoolFixture, email = 'olga@example.com') {
  return server.call(admin, 'inviteStaff', { email, role: 'teacher' });
}

test('inviting everyone sends as many invitations as fit in the daily limit', async () => {
  const { admin } = await createSchoolWithMailCount(1998);

  expect(await server.call(admin, 'inviteGuardians')).toEqual({ invitedCount: 2, overLimitCount: 1 });
});

test('the remaining guardians can be invited on the next day', async () => {
  const { admin } = await createSchoolWithMailCount(1998);
  await server.call(admin, 'inviteGuardians');

  await expect(server.call(admin, 'inviteGuardians')).rejects.toMatchObject(LIMIT_REACHED);
  server.clock.setWarsawTime('2027-01-08', '00:00');
  expect(await server.call(admin, 'inviteGuardians')).toEqual({ invitedCount: 1, overLimitCount: 0 });
});

test('two invitations racing for the last mail of the day send one', async () => {
  const school = await createSchoolWithMailCount(1999);

  const results = await Promise.allSettled([
    inviteTeacher(school),
    inviteTeacher(school, 'piotr@example.com'),
  ]);

  expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([{ reason: LIMIT_REACHED }]);
});

test('a resend counts against the limit', async () => {
  const school = await createSchoolWithMailCount(1999);
  await inviteTeacher(school);
  const [invitation] = await server.call(school.admin, 'listStaffInvitations');

  await expect(
    server.call(school.admin, 'resendInvitation', { invitationId: invitation!.id }),
  ).rejects.toMatchObject(LIMIT_REACHED);
});

test('an active school has a limit of 20,000', async () => {
  const { admin } = await createSchoolWithMailCount(19_999, 'active');

  expect(await server.call(admin, 'inviteGuardians')).toEqual({ invitedCount: 1, overLimitCount: 2 });
});
