import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { createBillingScenario } from '../../../../test/support/billingScenario';
import { ENGLISH_CSV, JANUARY_CSV, splitLines } from '../../../../test/support/exportedLines';
import { buildAnswers, publishTestPost, SURVEY_VALUES } from '../../../../test/support/posts';
import type { TestCaller } from '../../../../test/support/testClient';
import { startTestServer } from '../../../../test/support/testServer';

const server = await startTestServer();

test('the headings and the file name are in the requested language', async () => {
  const { admin } = await server.createSchool();

  const response = await server.sendRequest(admin, 'exportAttendance', { ...JANUARY_CSV, language: 'pl' });

  expect(response.headers['x-file-name']).toBe('obecnosci-2027-01-01-2027-01-31.csv');
  expect(splitLines({ bytes: response.rawPayload }).header).toBe('Data;Godzina;Grupa;Dziecko;Status;Udział');
});

test('an export works after the trial', async () => {
  const { admin } = await server.createSchool();
  server.clock.setWarsawTime('2027-03-01');

  const response = await server.sendRequest(admin, 'exportFamilies', ENGLISH_CSV);

  expect(response.statusCode).toBe(200);
});

test('an export records who made it and how many rows it had', async () => {
  const { school, admin } = await createBillingScenario(server);

  await server.call(admin, 'exportFamilies', ENGLISH_CSV);

  const events = await server.db
    .selectFrom('auditEvents')
    .selectAll()
    .where('schoolId', '=', school.id)
    .execute();
  expect(events).toMatchObject([{ action: 'data_exported', actorUserId: admin.userId, itemCount: 1 }]);
});

async function createSchoolWithCharges(chargeCount: number) {
  const { school, child } = await createBillingScenario(server);
  await sql`
    insert into charges (school_id, child_id, kind, description, amount, due_date, created_at)
    select ${school.id}, ${child.id}, 'single', 'Strój', amount, '2027-01-10', ${school.now}
    from generate_series(1, ${chargeCount}::integer) as amount`.execute(server.db);
  return school;
}

test('an export of several batches holds every row once', async () => {
  const { admin } = await createSchoolWithCharges(4001);

  const { lines } = splitLines(await server.call(admin, 'exportCharges', JANUARY_CSV));

  expect([lines.length, new Set(lines).size]).toEqual([4001, 4001]);
});

test('an export above the row limit is refused, not truncated', async () => {
  const { admin } = await createSchoolWithCharges(100_001);

  await expect(server.call(admin, 'exportCharges', JANUARY_CSV)).rejects.toMatchObject({
    code: 'export_too_large',
  });
});

test('the families export has a row per group, with the debt on the first', async () => {
  const { school, admin, guardian, child, addCoGuardian, issueCharge } = await createBillingScenario(server);
  const coGuardian = await addCoGuardian();
  await school.enrolChild(child.id, (await school.addGroup()).id, { discountPercent: 10 });
  await school.enrolChild(child.id, (await school.addGroup({ name: 'Judo' })).id, { discountAmount: 2050 });
  await issueCharge(15_050);

  const { lines } = splitLines(await server.call(admin, 'exportFamilies', ENGLISH_CSV));

  const contacts = [guardian, coGuardian].flatMap(({ name, email, phone }) => [name, email, phone]).join(';');
  expect(lines).toEqual([
    `Zosia Nowak;2018-05-11;${contacts};Balet;200,00;12;10%;150,50;;`,
    `Zosia Nowak;2018-05-11;${contacts};Judo;200,00;12;20,50\u00a0zł;;;`,
  ]);
});

async function exportCredits(admin: TestCaller) {
  const { lines } = splitLines(await server.call(admin, 'exportFamilies', ENGLISH_CSV));
  return lines.map((line) => line.split(';').at(-2));
}

test("the families export gives a family's credit once", async () => {
  const { school, admin, guardian, recordPayment } = await createBillingScenario(server);
  await school.addChild(guardian.guardianId, { name: 'Jan Nowak' });
  await recordPayment(5000);

  expect(await exportCredits(admin)).toEqual(['50,00', '']);
});

test("the families export adds a second guardian's credit to the family's, once", async () => {
  const { school, admin, guardian, child, addCoGuardian, recordPayment } =
    await createBillingScenario(server);
  const sibling = await school.addChild(guardian.guardianId, { name: 'Jan Nowak' });
  const { guardianId } = await addCoGuardian([child.id, sibling.id]);
  await recordPayment(5000);
  await recordPayment(3000, { guardianId });

  expect(await exportCredits(admin)).toEqual(['80,00', '']);
});

test('the families export gives the credit of a guardian in two families to their own', async () => {
  const { school, admin, addCoGuardian, recordPayment } = await createBillingScenario(server);
  const { guardianId } = await addCoGuardian();
  await school.addChild(guardianId, { name: 'Żaneta Nowak' });
  await recordPayment(3000, { guardianId });

  expect(await exportCredits(admin)).toEqual(['', '30,00']);
});

test("importing the families export into its own school does not repeat a second guardian's credit", async () => {
  const { admin, addCoGuardian, recordPayment } = await createBillingScenario(server);
  await recordPayment(3000, { guardianId: (await addCoGuardian()).guardianId });
  const { bytes } = await server.call(admin, 'exportFamilies', ENGLISH_CSV);

  await server.call(admin, 'importFamilies', {}, { upload: bytes });

  expect(await exportCredits(admin)).toEqual(['30,00']);
});

test("importing the families export into its own school does not repeat the credit of a sibling's guardian", async () => {
  const { school, admin, guardian, addCoGuardian, recordPayment } = await createBillingScenario(server);
  await school.addChild(guardian.guardianId, { name: 'Adam Nowak' });
  await recordPayment(3000, { guardianId: (await addCoGuardian()).guardianId });
  const { bytes } = await server.call(admin, 'exportFamilies', ENGLISH_CSV);

  const totals = await server.call(admin, 'importFamilies', {}, { upload: bytes });

  expect(totals.creditAmount).toBe(0);
});

test("the attendance export holds the marks of one group's held classes in the period", async () => {
  const { school, admin, child } = await createBillingScenario(server);
  const group = await school.addGroup();
  const classes = [
    await school.addClass(group.id, '2027-01-05'),
    await school.addClass(group.id, '2026-12-29'),
    await school.addClass(group.id, '2027-01-06', { status: 'cancelled' }),
    await school.addClass((await school.addGroup({ name: 'Judo' })).id, '2027-01-04'),
  ];
  for (const { id: classId } of classes) {
    const mark = {
      status: 'present',
      source: 'teacher',
      markedBy: admin.membershipId,
      markedAt: school.now,
    } as const;
    await school.insertRow('attendance', { ...mark, classId, childId: child.id });
  }

  const file = await server.call(admin, 'exportAttendance', { ...JANUARY_CSV, groupId: group.id });

  expect(splitLines(file).lines).toEqual(['2027-01-05;17:00;Balet;Zosia Nowak;Present;1']);
});

test('the charges export leaves nothing to pay on a cancelled charge', async () => {
  const { admin, issueCharge, cancelCharge, recordPayment } = await createBillingScenario(server);
  await issueCharge(20_000, '2027-01-10');
  await cancelCharge(await issueCharge(5000, '2027-01-20'));
  await issueCharge(20_000, '2027-02-10');
  await recordPayment(12_000);

  const file = await server.call(admin, 'exportCharges', JANUARY_CSV);

  expect(splitLines(file).lines).toEqual([
    '2027-01-10;Zosia Nowak;Anna Nowak;;Czesne;200,00;120,00;80,00;Open',
    '2027-01-20;Zosia Nowak;Anna Nowak;;Czesne;50,00;0,00;0,00;Cancelled',
  ]);
});

test('the payments export counts a refund as negative revenue and a voided payment as none', async () => {
  const { admin, recordPayment, recordRefund, voidPayment } = await createBillingScenario(server);
  await recordPayment(20_000, { date: '2026-12-31' });
  await recordRefund(5000);
  await voidPayment(await recordPayment(1000));

  const file = await server.call(admin, 'exportPayments', JANUARY_CSV);

  expect(splitLines(file).lines).toEqual([
    '2027-01-07;Anna Nowak;-50,00;Transfer;Refund;-50,00;;',
    '2027-01-07;Anna Nowak;10,00;Cash;Voided;0,00;Pomyłka;',
  ]);
});

test('the arrears export counts the unpaid part of overdue charges', async () => {
  const { admin, issueCharge, recordPayment } = await createBillingScenario(server);
  await issueCharge(20_000, '2027-01-10');
  await issueCharge(20_000, '2027-02-10');
  await recordPayment(12_000);
  server.clock.setWarsawTime('2027-01-13');

  const { lines } = splitLines(await server.call(admin, 'exportArrears', ENGLISH_CSV));

  expect(lines).toEqual([expect.stringMatching(/^Anna Nowak;Zosia Nowak;80,00;3;/)]);
});

test("the survey export has a row for a guardian's, a teacher's and a recorded answer", async () => {
  const { school, admin, guardian } = await createBillingScenario(server);
  const teacher = await school.addTeacher();
  const { id: guardianId } = await school.addGuardianRecord();
  const postId = await publishTestPost(server, admin, SURVEY_VALUES);
  await server.call(guardian, 'answerSurvey', await buildAnswers(server, guardian, postId, 0));
  await server.call(teacher, 'answerSurvey', await buildAnswers(server, teacher, postId, 0));
  await server.call(admin, 'answerSurveyForGuardian', {
    ...(await buildAnswers(server, admin, postId, 1)),
    guardianId,
  });

  const file = await server.call(admin, 'exportSurveyAnswers', { ...ENGLISH_CSV, postId });

  expect(splitLines(file)).toEqual({
    header: 'Respondent;Children;Date;Jedziecie na obóz?',
    lines: [
      'Anna Nowak;Zosia Nowak;2027-01-07;Tak',
      'Ewa Kowalska;;2027-01-07;Nie',
      'Marta Wiśniewska;;2027-01-07;Tak',
    ],
  });
});
