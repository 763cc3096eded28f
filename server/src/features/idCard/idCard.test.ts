import { expect, test } from 'vitest';
import { endMembership } from '../../../../test/support/notifications';
import { PDF_BYTES, PNG_BYTES } from '../../../../test/support/posts';
import { startTestServer } from '../../../../test/support/testServer';

const server = await startTestServer();

async function createCard() {
  const school = await server.createSchool();
  const teacher = await school.addTeacher();
  await school.addGroup({ teacherId: teacher.membershipId });
  const { tokens } = await server.call(teacher, 'getIdCard');
  const scanCode = (code: string) => server.call(school.admin, 'scanIdCard', { code });
  return { school, teacher, tokens, todayCode: tokens[0]!.code, scanCode };
}

test('a card holds a different code for each of 7 days', async () => {
  const { tokens } = await createCard();

  expect(tokens.map(({ date }) => date.slice(8))).toEqual(['07', '08', '09', '10', '11', '12', '13']);
  expect(new Set(tokens.map(({ code }) => code)).size).toBe(7);
});

test("a scan resolves a teacher's name and groups", async () => {
  const { todayCode, scanCode } = await createCard();

  expect(await scanCode(todayCode)).toEqual({
    name: 'Marta Wiśniewska',
    role: 'teacher',
    photoPath: null,
    groupNames: ['Balet'],
    childNames: [],
  });
});

test("a scan of a guardian's card names their children", async () => {
  const { school, scanCode } = await createCard();
  const guardian = await school.addGuardian();
  await school.addChild(guardian.guardianId);
  const { tokens } = await server.call(guardian, 'getIdCard');

  expect(await scanCode(tokens[0]!.code)).toMatchObject({ role: 'guardian', childNames: ['Zosia Nowak'] });
});

test.each(['2027-01-12T23:00:00Z', '2027-01-13T22:59:59Z'])(
  'the code for 13 January is accepted at %s',
  async (instant) => {
    const { tokens, scanCode } = await createCard();

    server.clock.setInstant(instant);

    expect(await scanCode(tokens[6]!.code)).toMatchObject({ name: 'Marta Wiśniewska' });
  },
);

test.each(['2027-01-12T22:59:59Z', '2027-01-13T23:00:00Z'])(
  'the code for 13 January is refused at %s',
  async (instant) => {
    const { tokens, scanCode } = await createCard();

    server.clock.setInstant(instant);

    await expect(scanCode(tokens[6]!.code)).rejects.toMatchObject({ code: 'id_code_other_day' });
  },
);

test('a code with a changed date is refused as altered', async () => {
  const { tokens, scanCode } = await createCard();

  await expect(scanCode(tokens[1]!.code.replace('2027-01-08', '2027-01-07'))).rejects.toMatchObject({
    code: 'id_code_altered',
  });
});

test('a code with a changed member is refused as altered', async () => {
  const { school, teacher, todayCode, scanCode } = await createCard();

  await expect(
    scanCode(todayCode.replace(teacher.membershipId, school.admin.membershipId)),
  ).rejects.toMatchObject({
    code: 'id_code_altered',
  });
});

test("another school's code is refused", async () => {
  const { scanCode } = await createCard();
  const otherCard = await createCard();

  await expect(scanCode(otherCard.todayCode)).rejects.toMatchObject({ code: 'id_code_other_school' });
});

test("a former member's code is refused", async () => {
  const { teacher, todayCode, scanCode } = await createCard();

  await endMembership(server, teacher);

  await expect(scanCode(todayCode)).rejects.toMatchObject({ code: 'id_holder_not_member' });
});

test('an unrelated QR code is refused', async () => {
  const { scanCode } = await createCard();

  await expect(scanCode('WIFI:S:Iskra;;')).rejects.toMatchObject({ code: 'id_code_unrecognised' });
});

test("a preview shows the guardian's name and no code", async () => {
  const school = await server.createSchool();
  const { guardianId } = await school.addGuardian();

  const card = await server.call({ ...school.admin, previewGuardianId: guardianId }, 'getIdCard');

  expect(card).toEqual({ name: 'Anna Nowak', tokens: [] });
});

test("a scan gives the admin the holder's photo", async () => {
  const { teacher, todayCode, scanCode } = await createCard();
  await server.call(teacher, 'setIdPhoto', {}, { upload: PNG_BYTES });

  const { photoPath } = await scanCode(todayCode);

  expect((await server.app.inject(photoPath!)).rawPayload).toEqual(PNG_BYTES);
});

test('a PDF is refused as a photo', async () => {
  const { teacher } = await createCard();

  await expect(server.call(teacher, 'setIdPhoto', {}, { upload: PDF_BYTES })).rejects.toMatchObject({
    code: 'unsupported_image_type',
  });
});

test('concurrent photo uploads leave one file', async () => {
  const { school, teacher } = await createCard();

  await Promise.all([1, 2, 3].map(() => server.call(teacher, 'setIdPhoto', {}, { upload: PNG_BYTES })));

  expect(await school.runInScope(({ db }) => db.selectFrom('files').select('id').execute())).toHaveLength(1);
});

test('a deleted photo is no longer served', async () => {
  const { teacher } = await createCard();
  await server.call(teacher, 'setIdPhoto', {}, { upload: PNG_BYTES });
  const { photoPath } = await server.call(teacher, 'getIdPhoto');

  await server.call(teacher, 'deleteIdPhoto');

  expect((await server.app.inject(photoPath!)).statusCode).toBe(404);
});
