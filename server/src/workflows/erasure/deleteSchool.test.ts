import { DAY_MS } from '@attendance/contract';
import { expect, test } from 'vitest';
import { seedDemoSchool } from '../../../../dev/demo/seedDemoSchool';
import type { SchoolFixture } from '../../../../dev/fixtures/SchoolFixture';
import { FIXTURE_PASSWORD as password } from '../../../../dev/fixtures/userFixture';
import { findValuesInDump } from '../../../../test/support/databaseDump';
import { buildPublicRequest } from '../../../../test/support/enrolment';
import { createPaymentScenario } from '../../../../test/support/onlinePayments';
import { hashSchoolData } from '../../../../test/support/schoolData';
import { startTestServer } from '../../../../test/support/testServer';

const server = await startTestServer();

function deleteSchool({ id, admin }: SchoolFixture) {
  return server.call(admin, 'deleteSchool', { schoolId: id, password, isConfirmed: true });
}

test('only schools without another admin are listed', async () => {
  const ownSchool = await server.createSchool();
  await (await server.createSchool()).addMembership(ownSchool.admin, 'admin');

  expect(await server.call(ownSchool.admin, 'listSoleAdminSchools')).toEqual([
    { id: ownSchool.id, name: ownSchool.record.name },
  ]);
});

test("deleting a school erases all its rows and none of another school's", async () => {
  const { school } = await seedDemoSchool(server.services);
  const { school: otherSchool } = await createPaymentScenario(server, 'payu');
  const expectedHash = await hashSchoolData(otherSchool);

  await deleteSchool(school);
  await server.runJobs();

  expect(await findValuesInDump(server, [school.id, otherSchool.id])).toEqual([otherSchool.id]);
  expect(await hashSchoolData(otherSchool)).toBe(expectedHash);
});

test('members lose access before the rows are erased', async () => {
  const { school, guardian } = await createPaymentScenario(server, 'payu');

  await deleteSchool(school);

  await expect(server.call(guardian, 'getHome')).rejects.toMatchObject({ code: 'membership_ended' });
});

test('the public form closes before the rows are erased', async () => {
  const school = await server.createSchool({ school: { plan: 'active' } });
  const request = buildPublicRequest(school, (await school.addGroup()).id);

  await deleteSchool(school);

  await expect(server.call(null, 'sendPublicRequest', request)).rejects.toMatchObject({
    code: 'enrolment_closed',
  });
});

test('a sole admin can delete their account after deleting the school', async () => {
  const school = await server.createSchool();
  await deleteSchool(school);

  await server.call(school.admin, 'deleteAccount', { password });

  expect(await findValuesInDump(server, [school.admin.email])).toEqual([]);
});

test('one of several admins cannot delete the school', async () => {
  const school = await server.createSchool();
  await school.addMember('admin');

  await expect(deleteSchool(school)).rejects.toMatchObject({ code: 'school_has_other_admins' });
});

test('a real payment in progress blocks the deletion for at most a day', async () => {
  const { school, saveKeys, startPayment } = await createPaymentScenario(server, 'payu');
  await saveKeys('production');
  await startPayment();

  await expect(deleteSchool(school)).rejects.toMatchObject({ code: 'school_has_pending_payments' });
  server.clock.advanceBy(DAY_MS);
  await expect(deleteSchool(school)).resolves.toBeUndefined();
});
