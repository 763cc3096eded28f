import { expect, test } from 'vitest';
import { createBillingScenario } from '../../../../test/support/billingScenario';
import { findValuesInDump } from '../../../../test/support/databaseDump';
import { buildPublicRequest, createEnrolmentScenario } from '../../../../test/support/enrolment';
import { createFamilyScenario } from '../../../../test/support/familyScenario';
import { createFormerFamily, runJobsDuringMailOutage } from '../../../../test/support/privacyScenario';
import { hashSchoolData } from '../../../../test/support/schoolData';
import type { TestCaller } from '../../../../test/support/testClient';
import { startTestServer } from '../../../../test/support/testServer';

const server = await startTestServer();

async function anonymiseFamily(admin: TestCaller, guardianId: string) {
  await server.call(admin, 'anonymiseFamily', { guardianId, isConfirmed: true });
  await runJobsDuringMailOutage(server);
}

test("a dump holds none of an anonymised family's personal data", async () => {
  const { admin, guardianId, personalValues } = await createFormerFamily(server);
  expect(await findValuesInDump(server, personalValues)).toEqual(personalValues);

  await anonymiseFamily(admin, guardianId);

  expect(await findValuesInDump(server, personalValues)).toEqual([]);
});

test('a family whose access was removed earlier is erased as completely', async () => {
  const { admin, guardian, guardianId, personalValues } = await createFormerFamily(server);
  await server.call(admin, 'removeMember', { userId: guardian.userId });

  await anonymiseFamily(admin, guardianId);

  expect(await findValuesInDump(server, personalValues)).toEqual([]);
});

test("anonymising keeps the ledger's totals", async () => {
  const { admin, guardianId } = await createFormerFamily(server);
  const readTotals = async () => ({
    month: await server.call(admin, 'getMonthTotals', { month: '2027-01' }),
    arrears: (await server.call(admin, 'listArrears')).totalAmount,
  });
  server.clock.setWarsawTime('2027-02-01');
  const expectedTotals = await readTotals();

  await anonymiseFamily(admin, guardianId);

  expect(await readTotals()).toEqual({ ...expectedTotals, arrears: 17_000 });
});

test("anonymising deletes the family's survey answers", async () => {
  const { school, admin, guardianId } = await createFormerFamily(server);

  await anonymiseFamily(admin, guardianId);

  expect(await school.runInScope(({ db }) => db.selectFrom('surveyAnswers').select('id').execute())).toEqual(
    [],
  );
});

test('an account that another school uses keeps its data there', async () => {
  const { admin, guardian, guardianId } = await createFormerFamily(server);
  const otherSchool = await server.createSchool();
  await otherSchool.addMembership(guardian, 'guardian');
  await otherSchool.addGuardianRecord({
    userId: guardian.userId,
    name: guardian.name,
    email: guardian.email,
  });
  const otherGroup = await otherSchool.addGroup();
  await server.call(
    null,
    'sendPublicRequest',
    buildPublicRequest(otherSchool, otherGroup.id, { email: guardian.email }),
  );
  const expectedHash = await hashSchoolData(otherSchool);

  await anonymiseFamily(admin, guardianId);

  expect(await hashSchoolData(otherSchool)).toBe(expectedHash);
  expect(await server.call(guardian, 'getAccount')).toMatchObject({
    email: guardian.email,
    memberships: [{ schoolId: otherSchool.id }],
  });
});

test('the audit log no longer names a guardian whose account survives elsewhere', async () => {
  const { admin, guardian, guardianId } = await createFormerFamily(server);
  await (await server.createSchool()).addMembership(guardian, 'teacher');

  await anonymiseFamily(admin, guardianId);

  const { items } = await server.call(admin, 'listAuditEvents');
  expect(JSON.stringify(items)).not.toContain(guardian.name);
  expect(items.find(({ action }) => action === 'enrolment_withdrawn')?.actorName).toMatch(/^Konto usunięte/);
});

test('a guardian who also teaches stays a teacher', async () => {
  const { school, admin, mother } = await createFamilyScenario(server);
  await school.addMembership(mother, 'teacher');

  await anonymiseFamily(admin, mother.guardianId);

  expect(await server.call(mother, 'getAccount')).toMatchObject({
    displayName: mother.name,
    memberships: [{ role: 'teacher' }],
  });
});

test('a second guardian with a child of their own is kept', async () => {
  const { school, admin, mother, father } = await createFamilyScenario(server);
  await school.addChild(father.guardianId, { name: 'Olek Nowak' });

  await anonymiseFamily(admin, mother.guardianId);

  expect(await server.call(father, 'listOwnChildren')).toMatchObject([{ name: 'Olek Nowak' }]);
});

test("anonymising a second guardian keeps the primary guardian's family", async () => {
  const { admin, mother, father } = await createFamilyScenario(server);

  await anonymiseFamily(admin, father.guardianId);

  expect(await server.call(admin, 'getFamily', { guardianId: mother.guardianId })).toMatchObject({
    guardian: { name: mother.name },
    children: [{ name: 'Lena Łęcka' }, { name: 'Zosia Nowak' }],
    otherGuardians: [],
  });
});

test('the preview names everyone who would be erased', async () => {
  const { admin, mother } = await createFamilyScenario(server);

  expect(await server.call(admin, 'previewAnonymisation', { guardianId: mother.guardianId })).toEqual({
    guardianNames: ['Anna Żółkiewska', 'Piotr Nowak'],
    childNames: ['Lena Łęcka', 'Zosia Nowak'],
    enrolledChildNames: [],
    unsettledBalances: [],
  });
});

test("the preview shows a second guardian's credit", async () => {
  const { admin, mother, father, recordCashPayment } = await createFamilyScenario(server);
  await recordCashPayment(father.guardianId, 5000);

  const preview = await server.call(admin, 'previewAnonymisation', { guardianId: mother.guardianId });

  expect(preview.unsettledBalances).toEqual([
    { guardianName: 'Piotr Nowak', balance: 5000, pendingAmount: 0 },
  ]);
});

test('the preview shows a pending online payment', async () => {
  const { admin, guardian, issueCharge, cancelCharge, startOnlinePayment } =
    await createBillingScenario(server);
  const chargeId = await issueCharge(20_000);
  await startOnlinePayment();
  await cancelCharge(chargeId);

  const preview = await server.call(admin, 'previewAnonymisation', { guardianId: guardian.guardianId });

  expect(preview.unsettledBalances).toEqual([
    { guardianName: 'Anna Nowak', balance: 0, pendingAmount: 20_000 },
  ]);
});

test('a family with an enrolled child cannot be anonymised', async () => {
  const { school, admin, mother, zosia } = await createFamilyScenario(server);
  await school.enrolChild(zosia.id, (await school.addGroup()).id);

  await expect(anonymiseFamily(admin, mother.guardianId)).rejects.toMatchObject({
    code: 'child_is_enrolled',
    details: { name: zosia.name },
  });
});

test('a family with an open request on the public form cannot be anonymised', async () => {
  const { school, admin, applyAsVisitor } = await createEnrolmentScenario(server);
  const { email } = await applyAsVisitor();
  const guardian = await school.addGuardianRecord({ email });

  await expect(anonymiseFamily(admin, guardian.id)).rejects.toMatchObject({ code: 'child_is_enrolled' });
});

test('of a concurrent placement and anonymisation, exactly one succeeds', async () => {
  const { school, admin, mother, zosia } = await createFamilyScenario(server);
  const group = await school.addGroup();

  const responses = await Promise.all([
    server.sendRequest(admin, 'anonymiseFamily', { guardianId: mother.guardianId, isConfirmed: true }),
    server.sendRequest(admin, 'placeChild', { childId: zosia.id, groupId: group.id }),
  ]);

  expect(responses.map(({ statusCode }) => statusCode).sort()).toEqual([204, 409]);
});
