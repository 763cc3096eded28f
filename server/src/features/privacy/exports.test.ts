import type { FileContent } from '@attendance/contract';
import { expect, test } from 'vitest';
import { addJoinCode } from '../../../../dev/fixtures/joinCodeFixture';
import { FIXTURE_PASSWORD as password } from '../../../../dev/fixtures/userFixture';
import { createEnrolmentScenario } from '../../../../test/support/enrolment';
import { createFamilyScenario } from '../../../../test/support/familyScenario';
import { createFormerFamily } from '../../../../test/support/privacyScenario';
import type { TestCaller } from '../../../../test/support/testClient';
import { startTestServer } from '../../../../test/support/testServer';

const server = await startTestServer();

function decodeFile({ bytes }: FileContent) {
  return Buffer.from(bytes).toString();
}

async function downloadOwnData(caller: TestCaller) {
  return decodeFile(await server.call(caller, 'exportOwnData', { password }));
}

test("a download holds the person's account, children, payments, answers and photo", async () => {
  const { guardian, childName, photo } = await createFormerFamily(server);

  const { account, schools } = JSON.parse(await downloadOwnData(guardian));

  expect(account).toMatchObject({ displayName: guardian.name, email: guardian.email, phone: guardian.phone });
  expect(schools).toMatchObject([
    {
      family: {
        children: [
          {
            name: childName,
            enrolments: [{ group: 'Balet' }],
            enrolmentRequests: [{ status: 'approved', consentText: expect.any(String) }],
            attendance: [{ status: 'excused' }],
            makeups: [{ missedDate: '2027-01-07' }],
            charges: [{ amount: 20_000 }, { amount: 9000 }],
          },
        ],
        payments: [{ status: 'voided' }, { status: 'succeeded', amount: 12_000 }],
      },
      surveyAnswers: [{ question: 'Jedziecie na obóz?', answer: 'Tak' }],
      idPhoto: `data:image/png;base64,${photo.toString('base64')}`,
    },
  ]);
});

test("a download holds none of the other guardian's contacts, payments or children", async () => {
  const { school, mother, father, zosia, lena, recordCashPayment } = await createFamilyScenario(server);
  await school.addCharge(zosia.id);
  await recordCashPayment(mother.guardianId, 1_234_567);
  await school.insertRow('enrolmentRequests', {
    groupId: (await school.addGroup()).id,
    childId: zosia.id,
    status: 'approved',
    guardianName: mother.name,
    email: mother.email,
    phone: mother.phone,
    createdAt: school.now,
  });

  const text = await downloadOwnData(father);

  const values = [zosia.name, lena.name, mother.name, mother.email, mother.phone!, '1234567'];
  expect(values.filter((value) => text.includes(value))).toEqual([zosia.name]);
});

test("registering a visitor's address does not reveal the visitor's request", async () => {
  const { school, applyAsVisitor } = await createEnrolmentScenario(server);
  const { email } = await applyAsVisitor('Maja Lis');
  const stranger = await school.addGuardian({ email });

  expect(await downloadOwnData(stranger)).not.toContain('Maja Lis');
});

test('a guardian whose access has ended downloads nothing about the children', async () => {
  const { admin, father } = await createFamilyScenario(server);
  await server.call(admin, 'removeMember', { userId: father.userId });

  expect(JSON.parse(await downloadOwnData(father)).schools).toMatchObject([{ family: null }]);
});

/** The father paid 50 PLN before his access ended, and 70 PLN was booked to his record afterwards. */
async function createFormerGuardian() {
  const { school, admin, father, recordCashPayment } = await createFamilyScenario(server);
  await recordCashPayment(father.guardianId, 5000);
  await server.call(admin, 'removeMember', { userId: father.userId });
  server.clock.setWarsawTime('2027-01-08');
  await recordCashPayment(father.guardianId, 7000);
  return { school, admin, father };
}

test('a former guardian downloads their record and the payments made before their access ended', async () => {
  const { father } = await createFormerGuardian();

  expect(JSON.parse(await downloadOwnData(father)).schools[0].formerGuardianRecords).toMatchObject([
    {
      guardian: { name: father.name, email: father.email, phone: father.phone },
      payments: [{ amount: 5000 }],
    },
  ]);
});

test('a former guardian who has rejoined downloads the same payments', async () => {
  const { school, father } = await createFormerGuardian();
  await server.call(father, 'joinSchool', { code: (await addJoinCode(school)).code });

  expect(JSON.parse(await downloadOwnData(father)).schools[0].formerGuardianRecords).toMatchObject([
    { payments: [{ amount: 5000 }] },
  ]);
});

test('a former guardian downloads nothing of a record whose address the office has corrected', async () => {
  const { admin, father } = await createFormerGuardian();
  const { guardianId, name } = father;
  await server.call(admin, 'updateGuardian', { guardianId, name, email: 'piotr@example.org', phone: null });

  expect(JSON.parse(await downloadOwnData(father)).schools[0].formerGuardianRecords).toEqual([]);
});

test("an admin's own download holds nothing about the school's families", async () => {
  const { admin, personalValues } = await createFormerFamily(server);

  const text = await downloadOwnData(admin);

  expect(personalValues.filter((value) => text.includes(String(value)))).toEqual([]);
});

test("a family export adds the guardian's public requests and bank transfers", async () => {
  const { admin, guardianId, childName, senderAccount } = await createFormerFamily(server);

  const file = await server.call(admin, 'exportFamily', { guardianId });

  expect(JSON.parse(decodeFile(file))).toMatchObject({
    children: [{ name: childName }],
    publicFormRequests: [{ status: 'approved' }, { status: 'rejected' }],
    bankTransfers: [{ senderAccount }],
  });
});

test("a family export omits the other guardian's contacts", async () => {
  const { admin, father, guardian } = await createFormerFamily(server);

  const text = decodeFile(await server.call(admin, 'exportFamily', { guardianId: father.guardianId }));

  expect([father.email, guardian.email, guardian.phone!].filter((value) => text.includes(value))).toEqual([
    father.email,
  ]);
});
