import { addDays } from '@attendance/contract';
import { randomInt, randomUUID } from 'node:crypto';
import { toBuffer } from 'qrcode';
import { addUser } from '../../dev/fixtures/userFixture';
import { createEnrolmentScenario } from './enrolment';
import { readMailToken } from './mailTokens';
import { buildAnswers, publishTestPost, SURVEY_VALUES } from './posts';
import type { TestServer } from './testServer';

/** The values are unique, because the tests of one file share the database that they search. */
export function generatePerson(firstName: string) {
  return {
    displayName: `${firstName} X${randomUUID().slice(0, 8)}`,
    email: `${randomUUID().slice(0, 8)}@example.com`,
    phone: String(randomInt(500_000_000, 800_000_000)),
  };
}

/** A family that applied on the public form, used every feature that stores personal data, and left. */
export async function createFormerFamily(server: TestServer) {
  const { school, group, admin, applyAsVisitor } = await createEnrolmentScenario(server);
  const mother = generatePerson('Anna');
  const father = generatePerson('Piotr');
  const childName = generatePerson('Zosia').displayName;
  const siblingName = generatePerson('Jan').displayName;
  const duplicateName = generatePerson('Ania').displayName;
  const safetyNote = `Astma ${randomUUID()}`;
  const senderAccount = `61109010140000071${mother.phone}`;
  const photo = await toBuffer(randomUUID());
  const contacts = { guardianName: mother.displayName, email: mother.email, phone: mother.phone };

  const { requestId } = await applyAsVisitor(childName, contacts);
  await server.call(admin, 'approveRequest', { requestId });
  const user = await addUser(server.services, mother);
  const token = await readMailToken(server, mother.email, 'invitation');
  const guardian = { ...user, ...(await server.call(user, 'acceptInvitation', { token })) };
  const { id: childId, primaryGuardianId: guardianId } = (await server.call(admin, 'searchChildren'))
    .items[0]!;
  await server.call(guardian, 'updateChild', {
    childId,
    name: childName,
    birthDate: '2019-03-04',
    safetyNote,
  });

  const fatherRecord = await school.addGuardianRecord({
    name: father.displayName,
    email: father.email,
    phone: father.phone,
  });
  await school.insertRow('childGuardians', { childId, guardianId: fatherRecord.id });
  const duplicate = await school.addGuardianRecord({ name: duplicateName });
  await server.call(admin, 'mergeGuardian', { guardianId: duplicate.id, targetGuardianId: guardianId });

  await server.call(guardian, 'setIdPhoto', {}, { upload: photo });
  const answers = await buildAnswers(server, guardian, await publishTestPost(server, admin, SURVEY_VALUES));
  await server.call(guardian, 'answerSurvey', answers);
  await server.call(admin, 'answerSurveyForGuardian', { ...answers, guardianId: fatherRecord.id });
  const missedClass = await school.addClass(group.id, school.today);
  await server.call(guardian, 'reportAbsence', { classId: missedClass.id, childId });

  const charge = { childId, description: `Strój: ${childName}`, amount: 9000, dueDate: school.today };
  await server.call(admin, 'createCharges', { target: 'child', ...charge });
  const paymentValues = { guardianId, amount: 12_000, date: school.today, note: childName, chargeIds: [] };
  const mistypedPayment = await server.call(admin, 'recordPayment', { method: 'cash', ...paymentValues });
  await server.call(admin, 'voidPayment', { paymentId: mistypedPayment.id, reason: mother.displayName });
  const payment = await server.call(admin, 'recordPayment', { method: 'transfer', ...paymentValues });
  const transfer = await school.insertRow('bankTransfers', {
    date: school.today,
    amount: paymentValues.amount,
    senderName: mother.displayName,
    senderAccount,
    title: childName,
    layout: 'test',
    status: 'linked',
  });
  await school.insertRow('transferPayments', { paymentId: payment.id, transferId: transfer.id });

  server.clock.setWarsawTime(addDays(school.today, 2));
  const enrolment = await server.db
    .selectFrom('enrolments')
    .select('id')
    .where('childId', '=', childId)
    .executeTakeFirstOrThrow();
  await server.call(guardian, 'withdrawEnrolment', { enrolmentId: enrolment.id });
  const siblingRequest = await applyAsVisitor(siblingName, contacts);
  await server.call(admin, 'rejectRequests', { requestIds: [siblingRequest.requestId] });
  await server.call(admin, 'inviteGuardians', { guardianIds: [fatherRecord.id] });
  await storeResponse(server, admin.userId, { childName });

  return {
    school,
    group,
    admin,
    guardian,
    guardianId,
    childId,
    childName,
    father: { ...father, guardianId: fatherRecord.id },
    senderAccount,
    photo,
    personalValues: [
      ...Object.values(mother),
      ...Object.values(father),
      childName,
      siblingName,
      duplicateName,
      safetyNote,
      senderAccount,
      photo,
    ],
  };
}

/** Stores `response` as the reply to an idempotent request of the user. */
export async function storeResponse({ db, clock }: TestServer, userId: string, response: object) {
  await db
    .insertInto('idempotencyKeys')
    .values({
      userId,
      key: randomUUID(),
      requestHash: '',
      responseJson: JSON.stringify(response),
      createdAt: clock.now(),
    })
    .execute();
}

/** Runs the queued jobs so that those which send mail fail and stay queued. */
export async function runJobsDuringMailOutage(server: TestServer) {
  server.standIns.mail.setAvailable(false);
  await server.runJobs();
  server.standIns.mail.setAvailable(true);
}
