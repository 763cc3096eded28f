import { expect, test } from 'vitest';
import { createFamilyScenario } from '../../../../test/support/familyScenario';
import { startTestServer } from '../../../../test/support/testServer';

const server = await startTestServer();

test('a guardian without children gets an empty Home', async () => {
  const { school } = await createFamilyScenario(server);

  expect(await server.call(await school.addGuardian(), 'getHome')).toMatchObject({
    children: [],
    classes: [],
    makeups: [],
    requests: [],
    balance: { balance: 0 },
  });
});

test("Home shows today's class with the child, local time, location and room", async () => {
  const { school, mother, zosia } = await createFamilyScenario(server);
  const { id: groupId } = await school.addGroup();
  await school.enrolChild(zosia.id, groupId);
  await school.addClass(groupId, school.today, {
    status: 'changed',
    originalDate: school.today,
    originalStartTime: '16:00',
  });

  const { classes } = await server.call(mother, 'getHome');

  expect(classes).toMatchObject([
    {
      childName: 'Zosia Nowak',
      startTime: '17:00',
      endTime: '18:00',
      originalStartTime: '16:00',
      startsAt: '2027-01-07T16:00:00.000Z',
      locationName: 'Mokotów',
      roomName: 'Sala Lustrzana',
    },
  ]);
});

test("after a long break Home still holds the child's first class that is not cancelled", async () => {
  const { school, mother, zosia } = await createFamilyScenario(server);
  const { id: groupId } = await school.addGroup();
  await school.enrolChild(zosia.id, groupId);
  await school.addClass(groupId, '2027-02-09', { status: 'cancelled' });
  await school.addClass(groupId, '2027-02-23');
  await school.addClass(groupId, '2027-02-16');

  expect(await server.call(mother, 'getHome')).toMatchObject({ classes: [{ date: '2027-02-16' }] });
});

test("Home holds nothing about the other guardian's other child", async () => {
  const { school, father, lena } = await createFamilyScenario(server);
  const { id: groupId } = await school.addGroup();
  await school.enrolChild(lena.id, groupId);
  await school.addClass(groupId, school.today);
  await school.addCharge(lena.id);
  await school.insertRow('enrolmentRequests', {
    groupId: (await school.addGroup()).id,
    childId: lena.id,
    status: 'pending',
    createdAt: school.now,
  });

  expect(await server.call(father, 'getHome')).toMatchObject({
    children: [{ name: 'Zosia Nowak' }],
    classes: [],
    requests: [],
    balance: { balance: 0 },
  });
});

test('Home shows an offer of a place', async () => {
  const { school, mother, lena } = await createFamilyScenario(server);
  await school.insertRow('enrolmentRequests', {
    groupId: (await school.addGroup()).id,
    childId: lena.id,
    status: 'waitlist',
    createdAt: school.now,
    offeredAt: school.now,
  });

  expect(await server.call(mother, 'getHome')).toMatchObject({
    requests: [{ childName: 'Lena Łęcka', isOffered: true }],
  });
});
