import { describe, expect, test } from 'vitest';
import { FIXTURE_PASSWORD as password } from '../../../../dev/fixtures/userFixture';
import { createScenario, type Scenario } from '../../../../test/routes/routeCase';
import { createEnrolmentScenario } from '../../../../test/support/enrolment';
import { publishTestPost } from '../../../../test/support/posts';
import { startTestServer } from '../../../../test/support/testServer';

const server = await startTestServer();

const MAIL_TRIGGERS: Record<string, (scenario: Scenario) => Promise<unknown>> = {
  'a cancelled class': ({ admin, futureClass }) =>
    server.call(admin, 'cancelClass', { classId: futureClass.id }),
  'a post': ({ admin }) => publishTestPost(server, admin),
  arrears: ({ admin }) => server.call(admin, 'sendPaymentReminders'),
  'a withdrawal': ({ admin, enrolment }) =>
    server.call(admin, 'withdrawEnrolment', { enrolmentId: enrolment.id }),
};

function removeAccess({ admin, guardian }: Scenario) {
  return server.call(admin, 'removeMember', { userId: guardian.userId });
}

describe.each(Object.entries(MAIL_TRIGGERS))('mail about %s', (_name, triggerMail) => {
  test('stops when an admin removes access', async () => {
    const scenario = await createScenario(server);
    await removeAccess(scenario);

    await triggerMail(scenario);

    expect(await server.readMail(scenario.guardian.email)).toEqual([]);
  });

  test('is dropped from the queue when the guardian deletes their account', async () => {
    const scenario = await createScenario(server);
    await triggerMail(scenario);

    await server.call(scenario.guardian, 'deleteAccount', { password });

    expect(await server.readMail(scenario.guardian.email)).toEqual([]);
  });

  test('resumes with a new invitation', async () => {
    const scenario = await createScenario(server);
    const { admin, guardian } = scenario;
    await removeAccess(scenario);
    await server.call(admin, 'inviteGuardians', { guardianIds: [guardian.guardianId] });

    await triggerMail(scenario);

    const messages = await server.readMail(guardian.email);
    expect(messages.filter(({ text }) => !text.includes('/invitation/'))).toHaveLength(1);
  });
});

test('queued mail about a request from the public form is dropped when access ends', async () => {
  const { school, admin, applyAsVisitor } = await createEnrolmentScenario(server);
  const { email, userId } = await school.addGuardian();
  await applyAsVisitor('Maja Lis', { email });

  await server.call(admin, 'removeMember', { userId });

  expect(await server.readMail(email)).toEqual([]);
});

test('inviting all guardians skips one who deleted their account', async () => {
  const { admin, guardian } = await createScenario(server);
  await server.call(guardian, 'deleteAccount', { password });

  expect(await server.call(admin, 'inviteGuardians')).toMatchObject({ invitedCount: 0 });
});
