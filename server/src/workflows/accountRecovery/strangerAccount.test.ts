import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { addJoinCode } from '../../../../dev/fixtures/joinCodeFixture';
import { FIXTURE_PASSWORD } from '../../../../dev/fixtures/userFixture';
import { readMailToken } from '../../../../test/support/mailTokens';
import { PNG_BYTES } from '../../../../test/support/posts';
import { startTestServer } from '../../../../test/support/testServer';

const NEW_PASSWORD = 'zielony-parasol-7';
const REPLACEMENT = { isAccountReplaced: true, displayName: 'Ewa Lis' };

const server = await startTestServer();

/** A stranger registers the address of Zosia's invited guardian and enters their own phone number. */
async function createStrangerScenario() {
  const school = await server.createSchool();
  const email = `${randomUUID()}@example.com`;
  const { id: guardianId } = await school.addGuardianRecord({ email, phone: null });
  await school.addChild(guardianId, { name: 'Zosia Lis' });
  await server.call(school.admin, 'inviteGuardians', { guardianIds: [guardianId] });
  const invitationToken = await readMailToken(server, email, 'invitation');
  const stranger = await server.call(null, 'register', {
    email,
    displayName: 'Obcy',
    password: FIXTURE_PASSWORD,
  });
  await server.call(stranger, 'updateProfile', { displayName: 'Obcy', phone: '600000666' });
  await server.call(null, 'requestPasswordReset', { email });
  const resetToken = await readMailToken(server, email, 'reset-password');

  async function joinAsStranger() {
    const { code } = await addJoinCode(school);
    return { ...stranger, ...(await server.call(stranger, 'joinSchool', { code })) };
  }

  async function recoverAndAccept(options = {}) {
    await server.call(null, 'resetPassword', { token: resetToken, newPassword: NEW_PASSWORD, ...options });
    const owner = await server.call(null, 'signIn', { email, password: NEW_PASSWORD });
    return { ...owner, ...(await server.call(owner, 'acceptInvitation', { token: invitationToken })) };
  }

  return { admin: school.admin, guardianId, stranger, joinAsStranger, recoverAndAccept };
}

test("the stranger's phone number does not become the child's contact", async () => {
  const { admin, guardianId, recoverAndAccept } = await createStrangerScenario();

  await recoverAndAccept();

  expect((await server.call(admin, 'getFamily', { guardianId })).guardian.phone).toBeNull();
});

test("a member's reset keeps their phone number", async () => {
  const { joinAsStranger, recoverAndAccept } = await createStrangerScenario();
  await joinAsStranger();

  expect((await recoverAndAccept()).account.phone).toBe('600000666');
});

test("the ID card on the stranger's device is refused after the reset", async () => {
  const { admin, joinAsStranger, recoverAndAccept } = await createStrangerScenario();
  const { tokens } = await server.call(await joinAsStranger(), 'getIdCard');

  await recoverAndAccept();

  await expect(server.call(admin, 'scanIdCard', { code: tokens[0]!.code })).rejects.toMatchObject({
    code: 'id_code_revoked',
  });
});

test("a replaced account has none of the stranger's name, photo or children", async () => {
  const { admin, joinAsStranger, recoverAndAccept } = await createStrangerScenario();
  const stranger = await joinAsStranger();
  await server.call(stranger, 'setIdPhoto', {}, { upload: PNG_BYTES });
  await server.call(stranger, 'addOwnChild', { name: 'Jan Obcy', birthDate: '2020-03-14' });

  const { tokens } = await server.call(await recoverAndAccept(REPLACEMENT), 'getIdCard');

  expect(await server.call(admin, 'scanIdCard', { code: tokens[0]!.code })).toMatchObject({
    name: 'Ewa Lis',
    photoPath: null,
    childNames: ['Zosia Lis'],
  });
});

test("a school's only admin cannot be replaced, and the reset link stays valid", async () => {
  const { stranger, recoverAndAccept } = await createStrangerScenario();
  await server.call(stranger, 'createSchool', { name: 'Delfinek' });

  await expect(recoverAndAccept(REPLACEMENT)).rejects.toMatchObject({ code: 'account_not_replaceable' });

  expect((await recoverAndAccept()).account.id).toBe(stranger.account.id);
});
