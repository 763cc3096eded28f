import { buildConsentText, MAX_OPEN_REQUESTS_PER_GROUP, type Role } from '@attendance/contract';
import { expect, test } from 'vitest';
import { addJoinCode } from '../../../../../dev/fixtures/joinCodeFixture';
import { buildPublicRequest, createEnrolmentScenario } from '../../../../../test/support/enrolment';
import { startTestServer } from '../../../../../test/support/testServer';

const server = await startTestServer();

async function createJoinCode(role: Role, expiresAt = new Date('2027-06-01')) {
  const { school, group } = await createEnrolmentScenario(server);
  return addJoinCode(school, { role, groupId: group.id, expiresAt });
}

test('the form opens by a public code typed in lower case', async () => {
  const { school, group } = await createEnrolmentScenario(server, { capacity: 5 });
  await school.addEnrolledChildren(group.id, 2);

  const form = await server.call(null, 'getPublicEnrolmentForm', {
    code: school.record.publicCode.toLowerCase(),
  });

  expect(form).toMatchObject({
    schoolName: school.record.name,
    groups: [{ name: 'Balet', monthlyPrice: 20_000, availableCount: 3 }],
  });
});

test('a guardian join code opens the form and preselects its group', async () => {
  const { code, groupId } = await createJoinCode('guardian');

  expect(await server.call(null, 'getPublicEnrolmentForm', { code })).toMatchObject({
    suggestedGroupId: groupId,
  });
});

test.each([
  ['a teacher code', () => createJoinCode('teacher')],
  ['an expired guardian code', () => createJoinCode('guardian', new Date('2027-01-01'))],
  ['an unknown code', async () => ({ code: 'AAAAAAAA' })],
])('%s does not open the form', async (_title, createCode) => {
  const { code } = await createCode();

  await expect(server.call(null, 'getPublicEnrolmentForm', { code })).rejects.toMatchObject({
    code: 'code_not_recognised',
  });
});

test.each([{ isActive: false }, { lastDate: '2027-01-06' }])(
  'a group with %o takes no requests',
  async (values) => {
    const { school, applyAsVisitor } = await createEnrolmentScenario(server, values);

    expect(
      await server.call(null, 'getPublicEnrolmentForm', { code: school.record.publicCode }),
    ).toMatchObject({ groups: [] });
    await expect(applyAsVisitor()).rejects.toMatchObject({ code: 'group_closed' });
  },
);

test("a request for another school's group is refused", async () => {
  const { applyAsVisitor } = await createEnrolmentScenario(server);
  const otherSchool = await createEnrolmentScenario(server);

  await expect(applyAsVisitor('Maja Lis', { groupId: otherSchool.group.id })).rejects.toMatchObject({
    status: 404,
  });
});

test('the confirmation e-mail gives the position in the language of the form', async () => {
  const { addEnrolledFamily, applyAsVisitor } = await createEnrolmentScenario(server, { capacity: 1 });
  await addEnrolledFamily();

  const { email } = await applyAsVisitor('Maja Lis', { language: 'pl' });

  expect(await server.readMail(email)).toMatchObject([
    { text: expect.stringContaining('Pozycja na liście rezerwowej: 1.') },
  ]);
});

test('a request stores the text and time of the consent', async () => {
  const { school, applyAsVisitor } = await createEnrolmentScenario(server);

  const { requestId } = await applyAsVisitor();

  expect(
    await server.db.selectFrom('enrolmentRequests').selectAll().where('id', '=', requestId).execute(),
  ).toMatchObject([
    { consentText: buildConsentText(school.record.name, 'en'), consentedAt: server.clock.now() },
  ]);
});

test.each([
  ['hasConsented', false, 'consent'],
  ['birthDate', '2027-01-08', 'futureDate'],
  ['phone', '12345678', 'phone'],
  ['email', 'ewa@lis', 'email'],
])('a request whose %s is %s is refused', async (field, value, issueCode) => {
  const { applyAsVisitor } = await createEnrolmentScenario(server);

  await expect(applyAsVisitor('Maja Lis', { [field]: value })).rejects.toMatchObject({
    field,
    issue: { code: issueCode },
  });
});

test('sending the form twice at once makes one request and one e-mail', async () => {
  const { school, group, listRequests } = await createEnrolmentScenario(server);
  const request = buildPublicRequest(school, group.id, { childName: 'Łucja Żak' });
  const retypedRequest = { ...request, childName: 'lucja  zak', email: request.email.toUpperCase() };

  await Promise.all([request, retypedRequest].map((args) => server.call(null, 'sendPublicRequest', args)));

  expect(await listRequests()).toHaveLength(1);
  expect(await server.readMail(request.email)).toHaveLength(1);
});

test('the reply for an enrolled child equals the reply for an unknown child', async () => {
  const { addEnrolledFamily, applyAsVisitor } = await createEnrolmentScenario(server);
  const { child, guardian } = await addEnrolledFamily();

  const known = await applyAsVisitor(child.name, { birthDate: child.birthDate!, email: guardian.email });
  const unknown = await applyAsVisitor('Maja Lis');

  expect(known.state).toEqual(unknown.state);
});

test('requests are closed after the trial', async () => {
  const school = await server.createSchool();
  const group = await school.addGroup();
  server.clock.setWarsawTime('2027-02-06');

  expect(await server.call(null, 'getPublicEnrolmentForm', { code: school.record.publicCode })).toMatchObject(
    { groups: [] },
  );
  await expect(
    server.call(null, 'sendPublicRequest', buildPublicRequest(school, group.id)),
  ).rejects.toMatchObject({ code: 'enrolment_closed' });
});

test('a group refuses requests past its limit of open ones', async () => {
  const { school, group, applyAsVisitor } = await createEnrolmentScenario(server);
  const row = {
    schoolId: school.id,
    groupId: group.id,
    childName: 'Ola',
    status: 'pending',
    createdAt: school.now,
  };
  await server.db
    .insertInto('enrolmentRequests')
    .values(Array(MAX_OPEN_REQUESTS_PER_GROUP).fill(row))
    .execute();

  await expect(applyAsVisitor()).rejects.toMatchObject({ code: 'too_many_open_requests' });
});
