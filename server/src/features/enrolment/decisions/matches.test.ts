import { expect, test } from 'vitest';
import { createEnrolmentScenario } from '../../../../../test/support/enrolment';
import { startTestServer } from '../../../../../test/support/testServer';

const server = await startTestServer();

async function createLikelyDuplicate() {
  const scenario = await createEnrolmentScenario(server);
  const family = await scenario.addFamily('Zosia Nowak');
  return { ...scenario, ...family, ...(await scenario.applyAsVisitor('Zosia Nowak')) };
}

test.each([
  ['lucja zak', '2019-01-01', 1],
  ['Lusia Żak', '2018-05-11', 1],
  ['Żak Łucja', '2018-05-11', 1],
  ['Ola Żak', '2020-02-02', 0],
  ['Maja Lis', '2018-05-11', 0],
])('%s born on %s has %i matches with Łucja Żak born on 2018-05-11', async (name, birthDate, matchCount) => {
  const { addFamily, applyAsVisitor, listRequests } = await createEnrolmentScenario(server);
  await addFamily('Łucja Żak');

  await applyAsVisitor(name, { birthDate });

  expect((await listRequests())[0]?.childMatches).toHaveLength(matchCount);
});

test('a guardian with the same phone number is suggested but not used by default', async () => {
  const { school, applyAsVisitor, listRequests } = await createEnrolmentScenario(server);
  const { id } = await school.addGuardianRecord({ phone: '601234567' });

  await applyAsVisitor('Maja Lis', { phone: '+48 601-234-567' });

  expect(await listRequests()).toMatchObject([{ guardianMatches: [{ id, isDefault: false }] }]);
});

test('a likely duplicate is not merged unless the admin links it', async () => {
  const { admin, requestId, countRows } = await createLikelyDuplicate();

  await server.call(admin, 'approveRequest', { requestId });

  expect(await countRows('children')).toBe(2);
});

test('linking a request to a known child enrols that child and adds no guardian', async () => {
  const { admin, requestId, guardian, child, countRows } = await createLikelyDuplicate();

  await server.call(admin, 'approveRequest', { requestId, childId: child.id });

  expect(await server.call(guardian, 'getEnrolmentOptions')).toMatchObject({
    enrolments: [{ childId: child.id }],
  });
  expect(await countRows('guardians')).toBe(1);
});

test('linking a request to a child who is in the group closes it without a charge', async () => {
  const { school, group, admin, requestId, child, countRows, listRequests } = await createLikelyDuplicate();
  await school.enrolChild(child.id, group.id);

  await server.call(admin, 'approveRequest', { requestId, childId: child.id });

  expect(await listRequests()).toEqual([]);
  expect([await countRows('enrolments'), await countRows('charges')]).toEqual([1, 0]);
});

test('linking a request to a known guardian adds the child to that family', async () => {
  const { admin, addFamily, applyAsVisitor } = await createEnrolmentScenario(server);
  const { guardian } = await addFamily('Zosia Nowak');
  const { requestId } = await applyAsVisitor('Jan Nowak');

  await server.call(admin, 'approveRequest', { requestId, guardianId: guardian.guardianId });

  expect(await server.call(guardian, 'getEnrolmentOptions')).toMatchObject({
    children: [{ name: 'Jan Nowak' }, { name: 'Zosia Nowak' }],
  });
});

test.each(['childId', 'guardianId'] as const)('a %s of another school cannot be linked', async (key) => {
  const { admin, requestId } = await createLikelyDuplicate();
  const { child, guardian } = await createLikelyDuplicate();
  const foreignIds = { childId: child.id, guardianId: guardian.guardianId };

  await expect(
    server.call(admin, 'approveRequest', { requestId, [key]: foreignIds[key] }),
  ).rejects.toMatchObject({ status: 404 });
});

test('a bulk approval leaves likely duplicates open', async () => {
  const { admin, requestId, listRequests } = await createLikelyDuplicate();

  const result = await server.call(admin, 'approveRequests', { requestIds: [requestId] });

  expect(result).toEqual({ approvedCount: 0, refusedCount: 0, duplicateCount: 1, uninvitedCount: 0 });
  expect(await listRequests()).toMatchObject([{ id: requestId, status: 'pending' }]);
});

test("a visitor's children approved one by one share a family and one invitation", async () => {
  const { admin, applyAsVisitor, countRows } = await createEnrolmentScenario(server);
  const maja = await applyAsVisitor('Maja Lis');
  const adam = await applyAsVisitor('Adam Lis', { email: maja.email, birthDate: '2017-01-01' });

  await server.call(admin, 'approveRequest', { requestId: maja.requestId });
  await server.call(admin, 'approveRequest', { requestId: adam.requestId });

  expect(await countRows('guardians')).toBe(1);
  expect(
    (await server.readMail(maja.email)).filter(({ text }) => text.includes('/invitation/')),
  ).toHaveLength(1);
});

test("a bulk approval of one visitor's requests creates each person once", async () => {
  const { school, admin, applyAsVisitor, listRequests, countRows } = await createEnrolmentScenario(server);
  const { email } = await applyAsVisitor('Maja Lis');
  await applyAsVisitor('Maja Lis', { email, groupId: (await school.addGroup()).id });
  await applyAsVisitor('Adam Lis', { email });

  await server.call(admin, 'approveRequests', { requestIds: (await listRequests()).map(({ id }) => id) });

  expect([await countRows('guardians'), await countRows('children'), await countRows('enrolments')]).toEqual([
    1, 2, 3,
  ]);
});

test("a member who registered with a visitor's name and address does not get the child", async () => {
  const { school, admin, applyAsVisitor } = await createEnrolmentScenario(server);
  const { requestId, email } = await applyAsVisitor('Maja Lis', { guardianName: 'Ewa Lis' });
  const stranger = await school.addGuardian({ email, displayName: 'Ewa Lis' });

  await server.call(admin, 'approveRequest', { requestId });

  expect(await server.call(stranger, 'getEnrolmentOptions')).toMatchObject({ children: [] });
});
