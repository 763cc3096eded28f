import type { GuardianChoice } from '@attendance/contract';
import { expect, test } from 'vitest';
import { createFamilyScenario } from '../../../../test/support/familyScenario';
import { hashSchoolData } from '../../../../test/support/schoolData';
import { startTestServer } from '../../../../test/support/testServer';

const server = await startTestServer();

function buildInput(guardians: Partial<GuardianChoice>[], groupId: string | null = null) {
  return {
    name: 'Ola Lis',
    birthDate: '2019-02-03',
    guardians: guardians.map((guardian) => ({ id: null, name: null, email: null, phone: null, ...guardian })),
    groupId,
    sendsInvitations: true,
    issuesFirstCharge: true,
  };
}

test('one request creates the child, two guardians and the enrolment', async () => {
  const school = await server.createSchool();
  const { id: groupId } = await school.addGroup();

  await server.call(
    school.admin,
    'addChildWithGuardians',
    buildInput([{ name: 'Ewa Lis' }, { name: 'Adam Lis' }], groupId),
  );

  expect(await server.call(school.admin, 'getParticipants', { groupId })).toMatchObject({
    participants: [{ name: 'Ola Lis', guardians: [{ name: 'Ewa Lis' }, { name: 'Adam Lis' }] }],
  });
});

test.each([
  [true, 1],
  [false, 0],
])('with sendsInvitations %s a new guardian gets %i e-mails', async (sendsInvitations, mailCount) => {
  const { admin } = await server.createSchool();
  const email = `ewa.${mailCount}@example.com`;

  await server.call(admin, 'addChildWithGuardians', {
    ...buildInput([{ name: 'Ewa Lis', email }]),
    sendsInvitations,
  });

  expect(await server.readMail(email)).toHaveLength(mailCount);
});

test.each([
  [true, -20_000],
  [false, 0],
])(
  "with issuesFirstCharge %s an existing guardian's balance becomes %i",
  async (issuesFirstCharge, balance) => {
    const { school, admin, father } = await createFamilyScenario(server);
    const input = buildInput([{ id: father.guardianId }], (await school.addGroup()).id);

    await server.call(admin, 'addChildWithGuardians', { ...input, issuesFirstCharge });

    expect(await server.call(father, 'getHome')).toMatchObject({ balance: { balance } });
  },
);

test('a full group refuses the whole request and stores nothing', async () => {
  const school = await server.createSchool();
  const { id: groupId } = await school.addGroup({ capacity: 1 });
  await school.addEnrolledChildren(groupId, 1);
  const initialHash = await hashSchoolData(school);
  const input = buildInput([{ name: 'Ewa Lis', email: 'refused@example.com' }], groupId);

  await expect(server.call(school.admin, 'addChildWithGuardians', input)).rejects.toMatchObject({
    code: 'group_full',
  });

  expect(await hashSchoolData(school)).toBe(initialHash);
});

test('a new guardian without a name is reported on that field', async () => {
  const { admin } = await server.createSchool();

  await expect(
    server.call(admin, 'addChildWithGuardians', buildInput([{ name: 'Ewa Lis' }, { phone: '601234567' }])),
  ).rejects.toMatchObject({
    field: 'guardians[1].name',
    issue: { code: 'required' },
  });
});
