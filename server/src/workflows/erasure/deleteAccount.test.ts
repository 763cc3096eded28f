import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { addUser, FIXTURE_PASSWORD as password } from '../../../../dev/fixtures/userFixture';
import { findValuesInDump } from '../../../../test/support/databaseDump';
import { createFamilyScenario } from '../../../../test/support/familyScenario';
import { readMailToken } from '../../../../test/support/mailTokens';
import { PNG_BYTES } from '../../../../test/support/posts';
import { generatePerson, storeResponse } from '../../../../test/support/privacyScenario';
import { startTestServer } from '../../../../test/support/testServer';

const server = await startTestServer();

test("a dump holds none of a deleted teacher's personal data", async () => {
  const { admin } = await server.createSchool();
  const person = generatePerson('Marta');
  const { email } = person;
  const user = await addUser(server.services, person);
  await server.call(admin, 'inviteStaff', { email, role: 'teacher' });
  const token = await readMailToken(server, email, 'invitation');
  const teacher = { ...user, ...(await server.call(user, 'acceptInvitation', { token })) };
  await server.call(teacher, 'setIdPhoto', {}, { upload: PNG_BYTES });
  await server.call(null, 'signIn', { email, password, deviceName: 'iPhone Marty' });
  await server.call(null, 'requestPasswordReset', { email });
  await storeResponse(server, admin.userId, { name: person.displayName });
  const personalValues = [...Object.values(person), 'iPhone Marty', PNG_BYTES];
  expect(await findValuesInDump(server, personalValues)).toEqual(personalValues);

  await server.call(teacher, 'deleteAccount', { password });

  expect(await findValuesInDump(server, personalValues)).toEqual([]);
});

test('a guardian without children or payments leaves no record behind', async () => {
  const person = generatePerson('Anna');
  const guardian = await (await server.createSchool()).addGuardian(person);

  await server.call(guardian, 'deleteAccount', { password });

  expect(await findValuesInDump(server, Object.values(person))).toEqual([]);
});

test('a payment retried after a member named "id" deleted their account is recorded once', async () => {
  const { school, admin, mother } = await createFamilyScenario(server);
  const member = await school.addGuardian({ displayName: 'id' });
  const payment = { guardianId: mother.guardianId, amount: 5000, date: school.today, chargeIds: [] };
  const options = { headers: { 'idempotency-key': randomUUID() } };
  const recordPayment = () => server.call(admin, 'recordPayment', { ...payment, method: 'cash' }, options);
  const { id } = await recordPayment();

  await server.call(member, 'deleteAccount', { password });

  expect(await recordPayment()).toEqual({ id });
});

test("another member's stored response loses only the deleted name", async () => {
  const school = await server.createSchool();
  const name = 'Anna "Ania" Żak';
  const member = await school.addGuardian({ displayName: name });
  await storeResponse(server, school.admin.userId, { names: [name, 'Ewa Lis'], count: 2 });

  await server.call(member, 'deleteAccount', { password });

  const query = server.db.selectFrom('idempotencyKeys').where('userId', '=', school.admin.userId);
  expect(await query.select('responseJson').execute()).toEqual([
    { responseJson: '{"names":["","Ewa Lis"],"count":2}' },
  ]);
});

test('the school keeps its record of a guardian with children', async () => {
  const { admin, mother } = await createFamilyScenario(server);

  await server.call(mother, 'deleteAccount', { password });

  expect(await server.call(admin, 'getFamily', { guardianId: mother.guardianId })).toMatchObject({
    guardian: { name: mother.name, phone: mother.phone, loginStatus: 'ended' },
    children: { length: 2 },
  });
});

test("a deleted account's token and password stop working", async () => {
  const user = await addUser(server.services);

  await server.call(user, 'deleteAccount', { password });

  await expect(server.call(user, 'getAccount')).rejects.toMatchObject({ status: 401 });
  await expect(server.call(null, 'signIn', { email: user.email, password })).rejects.toMatchObject({
    status: 401,
  });
});

test('registering the address again gives an empty account', async () => {
  const { mother } = await createFamilyScenario(server);
  await server.call(mother, 'deleteAccount', { password });

  const { account } = await server.call(null, 'register', {
    displayName: 'Anna',
    email: mother.email,
    password: 'zielony-parasol-7',
  });

  expect(account.memberships).toEqual([]);
});

test("deleting an account ends the user's memberships in every school", async () => {
  const schools = [await server.createSchool(), await server.createSchool()];
  const user = await addUser(server.services);
  await Promise.all(schools.map((school) => school.addMembership(user, 'teacher')));

  await server.call(user, 'deleteAccount', { password });

  expect(await Promise.all(schools.map(({ admin }) => server.call(admin, 'listTeachers')))).toEqual([[], []]);
});

test.each(['deleteAccount', 'exportOwnData', 'deleteSchool'] as const)(
  '%s refuses 20 wrong passwords and then limits the rate',
  async (routeName) => {
    const school = await server.createSchool();
    const extraArgs = routeName === 'deleteSchool' && { schoolId: school.id, isConfirmed: true };

    const errorCodes = [];
    for (let attempt = 0; attempt < 21; attempt++) {
      const response = await server.sendRequest(school.admin, routeName, { password: 'wrong', ...extraArgs });
      errorCodes.push(response.json().error.code);
    }

    expect(errorCodes).toEqual([...Array(20).fill('wrong_password'), 'rate_limited']);
  },
);

test("a school's only admin keeps their account", async () => {
  const { admin } = await server.createSchool();

  await expect(server.call(admin, 'deleteAccount', { password })).rejects.toMatchObject({
    code: 'last_admin',
  });

  expect(await server.call(admin, 'getAccount')).toMatchObject({ email: admin.email });
});

test('when the only two admins delete their accounts at once, one remains', async () => {
  const school = await server.createSchool();
  const admins = [school.admin, await school.addMember('admin')];

  const responses = await Promise.all(
    admins.map((admin) => server.sendRequest(admin, 'deleteAccount', { password })),
  );

  expect(responses.map(({ statusCode }) => statusCode).sort()).toEqual([204, 409]);
});
