import { expect, test } from 'vitest';
import { sendTestNotification } from '../../../../test/support/notifications';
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
