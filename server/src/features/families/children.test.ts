import { MAX_CHILDREN_PER_GUARDIAN } from '@attendance/contract';
import { expect, test } from 'vitest';
import { createFamilyScenario } from '../../../../test/support/familyScenario';
import { startTestServer } from '../../../../test/support/testServer';

const server = await startTestServer();
const childValues = { name: 'Jan Nowak', birthDate: '2020-03-14' };

test('a child added by one guardian is not shown to the other', async () => {
  const { mother, father } = await createFamilyScenario(server);

  await server.call(father, 'addOwnChild', childValues);

  expect(await server.call(father, 'listOwnChildren')).toMatchObject([
    { name: 'Jan Nowak' },
    { name: 'Zosia Nowak' },
  ]);
  expect(await server.call(mother, 'listOwnChildren')).toMatchObject([
    { name: 'Lena Łęcka' },
    { name: 'Zosia Nowak' },
  ]);
});

test("a shared child's profile holds nothing about the other guardian", async () => {
  const { mother, father, zosia } = await createFamilyScenario(server);

  const { body } = await server.sendRequest(father, 'getChild', { childId: zosia.id });

  expect(body).toContain('Zosia Nowak');
  expect(
    [mother.guardianId, mother.name, mother.email, mother.phone!].filter((value) => body.includes(value)),
  ).toEqual([]);
});

test("a guardian cannot open the other guardian's other child", async () => {
  const { father, lena } = await createFamilyScenario(server);

  await expect(server.call(father, 'getChild', { childId: lena.id })).rejects.toMatchObject({ status: 404 });
});

test('a child submitted twice at once is added once', async () => {
  const { father } = await createFamilyScenario(server);

  const responses = await Promise.all([
    server.sendRequest(father, 'addOwnChild', childValues),
    server.sendRequest(father, 'addOwnChild', { ...childValues, name: ' jan  NOWAK' }),
  ]);

  expect(responses.map(({ statusCode }) => statusCode).sort()).toEqual([200, 409]);
});

test('a birth date in the future is refused', async () => {
  const { father } = await createFamilyScenario(server);

  await expect(
    server.call(father, 'addOwnChild', { ...childValues, birthDate: '2027-01-08' }),
  ).rejects.toMatchObject({ field: 'birthDate', issue: { code: 'futureDate' } });
});

test('a guardian at the limit of children cannot add another', async () => {
  const school = await server.createSchool();
  const guardian = await school.addGuardian();
  for (let count = 0; count < MAX_CHILDREN_PER_GUARDIAN; count++) {
    await school.addChild(guardian.guardianId);
  }

  await expect(server.call(guardian, 'addOwnChild', childValues)).rejects.toMatchObject({
    code: 'child_limit_reached',
  });
});

test("a guardian edits a child's name, birth date and safety note", async () => {
  const { mother, father, zosia } = await createFamilyScenario(server);
  const values = { name: 'Zofia Nowak', birthDate: '2018-05-12', safetyNote: 'Alergia na orzechy' };

  await server.call(father, 'updateChild', { childId: zosia.id, ...values });

  expect(await server.call(mother, 'getChild', { childId: zosia.id })).toMatchObject(values);
});

test('a known birth date cannot be cleared', async () => {
  const { mother, zosia } = await createFamilyScenario(server);

  await expect(
    server.call(mother, 'updateChild', { childId: zosia.id, name: 'Zosia' }),
  ).rejects.toMatchObject({ field: 'birthDate', issue: { code: 'required' } });
});

test('a child imported without a birth date can be edited without one', async () => {
  const { school, admin, mother } = await createFamilyScenario(server);
  const { id: childId } = await school.addChild(mother.guardianId, { birthDate: null });

  await server.call(admin, 'updateChild', { childId, name: 'Ola Lis' });

  expect(await server.call(admin, 'getChild', { childId })).toMatchObject({
    name: 'Ola Lis',
    birthDate: null,
  });
});

test('the primary guardian deletes a child who has no history', async () => {
  const { mother, lena } = await createFamilyScenario(server);

  await server.call(mother, 'deleteChild', { childId: lena.id });

  expect(await server.call(mother, 'listOwnChildren')).toMatchObject([{ name: 'Zosia Nowak' }]);
});

test('a guardian who is not the primary one cannot delete the child', async () => {
  const { father, zosia } = await createFamilyScenario(server);

  await expect(server.call(father, 'deleteChild', { childId: zosia.id })).rejects.toMatchObject({
    code: 'forbidden',
  });
});

test('a child with a charge cannot be deleted', async () => {
  const { school, admin, lena } = await createFamilyScenario(server);
  await school.addCharge(lena.id);

  await expect(server.call(admin, 'deleteChild', { childId: lena.id })).rejects.toMatchObject({
    code: 'child_has_history',
  });
});

test('an enrolled child cannot be archived', async () => {
  const { school, admin, lena } = await createFamilyScenario(server);
  await school.enrolChild(lena.id, (await school.addGroup()).id);

  await expect(server.call(admin, 'archiveChild', { childId: lena.id })).rejects.toMatchObject({
    code: 'child_is_enrolled',
  });
});

test("an archived child leaves the guardian's list and the office's search", async () => {
  const { admin, mother, lena } = await createFamilyScenario(server);

  await server.call(admin, 'archiveChild', { childId: lena.id });

  expect(await server.call(mother, 'listOwnChildren')).toMatchObject([{ name: 'Zosia Nowak' }]);
  expect(await server.call(admin, 'searchChildren')).toMatchObject({ items: [{ name: 'Zosia Nowak' }] });
});

test("a restored child returns to the guardian's list", async () => {
  const { admin, mother, lena } = await createFamilyScenario(server);
  await server.call(admin, 'archiveChild', { childId: lena.id });

  await server.call(admin, 'restoreChild', { childId: lena.id });

  expect(await server.call(mother, 'listOwnChildren')).toHaveLength(2);
});
