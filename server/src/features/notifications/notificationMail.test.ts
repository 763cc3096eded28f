import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { endMembership, sendTestNotification } from '../../../../test/support/notifications';
import { startTestServer } from '../../../../test/support/testServer';

const server = await startTestServer();

test('a guardian is mailed in their own language, with a link to the notification', async () => {
  const school = await server.createSchool();
  const guardian = await school.addGuardian({ language: 'en' });

  await sendTestNotification(school, { guardianIds: [guardian.guardianId] });

  expect(await server.readMail(guardian.email)).toMatchObject([
    {
      subject: 'Class cancelled – Studio Tańca Iskra',
      text: expect.stringContaining(`${server.url}/notifications/`),
    },
  ]);
});

test("a guardian without a login is mailed in the school's language, without a link", async () => {
  const school = await server.createSchool();
  const guardian = await school.addGuardianRecord({ email: 'no-login@example.com' });

  await sendTestNotification(school, { guardianIds: [guardian.id] });

  expect(await server.readMail('no-login@example.com')).toMatchObject([
    { subject: 'Zajęcia odwołane – Studio Tańca Iskra', text: expect.not.stringContaining('http') },
  ]);
});

test('a visitor is mailed in the language of their request', async () => {
  const school = await server.createSchool();

  await sendTestNotification(school, { addresses: [{ email: 'visitor@example.com', language: 'en' }] });

  expect(await server.readMail('visitor@example.com')).toMatchObject([
    { text: expect.stringContaining('Ballet, 12 Jan') },
  ]);
});

test('a teacher who is also a guardian gets one e-mail', async () => {
  const school = await server.createSchool();
  const guardian = await school.addGuardian();
  const teacher = await school.addMembership(guardian, 'teacher');

  await sendTestNotification(school, {
    guardianIds: [guardian.guardianId],
    membershipIds: [teacher.membershipId],
  });

  expect(await server.readMail(guardian.email)).toHaveLength(1);
});

test.each([
  ['post_published', 0],
  ['class_cancelled', 1],
] as const)('with mail about posts turned off, %s sends %i e-mails', async (event, expectedCount) => {
  const school = await server.createSchool();
  const guardian = await school.addGuardian({ isPostMailEnabled: false });

  await sendTestNotification(school, { guardianIds: [guardian.guardianId] }, { event });

  expect(await server.readMail(guardian.email)).toHaveLength(expectedCount);
});

test('mail refused by the mail server goes out on a later attempt', async () => {
  const school = await server.createSchool();
  const guardian = await school.addGuardian();
  server.standIns.mail.setAvailable(false);
  await sendTestNotification(school, { guardianIds: [guardian.guardianId] });
  const mailDuringOutage = await server.readMail(guardian.email);

  server.standIns.mail.setAvailable(true);
  await sql`select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), now())`.execute(
    server.db,
  );

  expect(mailDuringOutage).toEqual([]);
  expect(await server.readMail(guardian.email)).toHaveLength(1);
});

test('a teacher whose membership ended before the job ran is not mailed', async () => {
  const school = await server.createSchool();
  const teacher = await school.addTeacher();
  await sendTestNotification(school, { membershipIds: [teacher.membershipId] });

  await endMembership(server, teacher);

  expect(await server.readMail(teacher.email)).toEqual([]);
});

test('a line break in a title cannot add a mail header', async () => {
  const school = await server.createSchool();
  const guardian = await school.addGuardian();
  const text = { title: 'Zmiana\r\nBcc: other@example.com', body: '' };

  await sendTestNotification(
    school,
    { guardianIds: [guardian.guardianId] },
    { text: { pl: text, en: text } },
  );

  expect(await server.readMail(guardian.email)).toMatchObject([{ subject: expect.stringContaining('Bcc') }]);
  expect(await server.readMail('other@example.com')).toEqual([]);
});
