import type { GroupInput } from '@attendance/contract';
import { expect, test } from 'vitest';
import { startTestServer } from '../../../../test/support/testServer';

const server = await startTestServer();

async function createGroupScenario({ capacity = 2, enrolledCount = 2 } = {}) {
  const school = await server.createSchool();
  const teacher = await school.addTeacher();
  const group = await school.addGroup({ capacity, teacherId: teacher.membershipId });
  const groupId = group.id;
  const children = await school.addEnrolledChildren(groupId, enrolledCount);
  return {
    school,
    teacher,
    groupId,
    children,
    updateGroup: (changes: Partial<GroupInput>) =>
      server.call(school.admin, 'updateGroup', { ...group, groupId, ...changes }),
    addRequest: (status: 'pending' | 'waitlist') =>
      school.insertRow('enrolmentRequests', {
        groupId,
        status,
        childName: 'Ola',
        guardianName: 'Ewa',
        email: 'ewa@example.com',
        createdAt: school.now,
      }),
    listRequests: () =>
      server.db
        .selectFrom('enrolmentRequests')
        .selectAll()
        .where('groupId', '=', groupId)
        .orderBy('sequenceNumber')
        .execute(),
    listHeldClasses: () =>
      server.db
        .selectFrom('classes')
        .select('date')
        .where('groupId', '=', groupId)
        .where('status', '!=', 'cancelled')
        .execute(),
  };
}

test('capacity cannot fall below the active enrolments', async () => {
  const { updateGroup } = await createGroupScenario();

  await expect(updateGroup({ capacity: 1 })).rejects.toMatchObject({
    code: 'capacity_below_enrolments',
    details: { enrolledCount: 2 },
  });
});

test('raising the capacity by two offers places to the first two waiting children', async () => {
  const { updateGroup, addRequest, listRequests } = await createGroupScenario();
  for (let count = 0; count < 3; count++) {
    await addRequest('waitlist');
  }

  await updateGroup({ capacity: 4 });

  expect((await listRequests()).map(({ offeredAt }) => offeredAt !== null)).toEqual([true, true, false]);
});

test('lowering the capacity until the group is full moves pending requests to the waiting list', async () => {
  const { updateGroup, addRequest, listRequests } = await createGroupScenario({ capacity: 3 });
  await addRequest('pending');

  await updateGroup({ capacity: 2 });

  expect(await listRequests()).toMatchObject([{ status: 'waitlist' }]);
});

test('of a concurrent capacity cut and enrolment for the last place, exactly one succeeds', async () => {
  const { school, groupId, updateGroup } = await createGroupScenario({ capacity: 3 });
  const guardians = [{ id: null, name: 'Ewa Lis', email: null, phone: null }];

  const results = await Promise.allSettled([
    updateGroup({ capacity: 2 }),
    server.call(school.admin, 'addChildWithGuardians', {
      name: 'Ola Lis',
      birthDate: '2019-02-03',
      guardians,
      groupId,
      sendsInvitations: false,
      issuesFirstCharge: false,
    }),
  ]);

  expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
});

test('extending an ended group counts its reactivated enrolments against the capacity', async () => {
  const { updateGroup } = await createGroupScenario();
  await updateGroup({ lastDate: '2027-01-10' });
  server.clock.setWarsawTime('2027-01-11');

  await expect(updateGroup({ lastDate: '2027-06-30', capacity: 1 })).rejects.toMatchObject({
    code: 'capacity_below_enrolments',
  });
});

test('a price change is audited with the new price', async () => {
  const { groupId, updateGroup } = await createGroupScenario();

  await updateGroup({ monthlyPrice: 22_000 });

  const events = await server.db
    .selectFrom('auditEvents')
    .selectAll()
    .where('groupId', '=', groupId)
    .execute();
  expect(events).toMatchObject([{ action: 'price_changed', amount: 22_000 }]);
});

test("a replaced teacher loses access to the group's participants", async () => {
  const { teacher, groupId, updateGroup } = await createGroupScenario();

  await updateGroup({ teacherId: null });

  await expect(server.call(teacher, 'getParticipants', { groupId })).rejects.toMatchObject({ status: 404 });
});

test('an earlier last date ends the classes after it', async () => {
  const { school, groupId, updateGroup, listHeldClasses } = await createGroupScenario();
  await school.addClass(groupId, '2027-01-12');
  await school.addClass(groupId, '2027-01-19');

  await updateGroup({ lastDate: '2027-01-12' });

  expect(await listHeldClasses()).toEqual([{ date: '2027-01-12' }]);
});

test('the first date cannot move past a class', async () => {
  const { school, groupId, updateGroup } = await createGroupScenario();
  await school.addClass(groupId, '2027-01-12');

  await expect(updateGroup({ firstDate: '2027-01-13' })).rejects.toMatchObject({
    code: 'group_has_earlier_classes',
  });
});

test('a group with enrolled children cannot be archived', async () => {
  const { school, groupId } = await createGroupScenario();

  await expect(server.call(school.admin, 'archiveGroup', { groupId })).rejects.toMatchObject({
    code: 'group_has_enrolments',
  });
});

test('an ended group is archived without withdrawing its children', async () => {
  const { school, groupId, updateGroup } = await createGroupScenario();
  await updateGroup({ lastDate: '2027-01-10' });
  server.clock.setWarsawTime('2027-01-11');

  await server.call(school.admin, 'archiveGroup', { groupId });

  expect(await server.call(school.admin, 'listGroups')).toEqual([]);
  expect(await server.call(school.admin, 'listGroups', { isArchived: true })).toMatchObject([
    { id: groupId },
  ]);
});

test('archiving a group ends its upcoming classes and keeps past ones', async () => {
  const { school, groupId, listHeldClasses } = await createGroupScenario({ enrolledCount: 0 });
  for (const date of ['2027-01-05', '2027-01-07', '2027-01-12']) {
    await school.addClass(groupId, date);
  }

  await server.call(school.admin, 'archiveGroup', { groupId });

  expect(await listHeldClasses()).toEqual([{ date: '2027-01-05' }]);
});

test('archiving a group rejects its open requests', async () => {
  const { school, groupId, addRequest, listRequests } = await createGroupScenario({ enrolledCount: 0 });
  await addRequest('pending');

  await server.call(school.admin, 'archiveGroup', { groupId });

  expect(await listRequests()).toMatchObject([{ status: 'rejected' }]);
});

test('a restored group is listed again', async () => {
  const { school, groupId } = await createGroupScenario({ enrolledCount: 0 });
  await server.call(school.admin, 'archiveGroup', { groupId });

  await server.call(school.admin, 'restoreGroup', { groupId });

  expect(await server.call(school.admin, 'listGroups')).toMatchObject([{ id: groupId }]);
});
