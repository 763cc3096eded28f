import { expect, test } from 'vitest';
import {
  createEntry,
  createStatementScenario,
  OTHER_REFERENCE,
  REFERENCE,
} from '../../../../test/support/statementScenario';
import { startTestServer } from '../../../../test/support/testServer';

const server = await startTestServer();

const FATHER_ENTRY = createEntry({ senderName: 'NOWAK PIOTR UL. POLNA 3' });
const ERASED_TRANSFER = { senderName: '', senderAccount: null, title: '' };

/** Anna Nowak is the primary guardian of Zosia Nowak, and Piotr Nowak is the second. */
async function createParentsScenario() {
  const scenario = await createStatementScenario(server);
  const { school, admin } = scenario;
  return {
    ...scenario,
    motherId: scenario.guardianId,
    fatherId: (await scenario.addCoGuardian()).guardianId,
    anonymiseFamily: (guardianId: string) =>
      server.call(admin, 'anonymiseFamily', { guardianId, isConfirmed: true }),
    listPaymentTexts: () =>
      school.runInScope(({ db }) =>
        db.selectFrom('payments').select(['note', 'voidReason']).orderBy('entryNumber').execute(),
      ),
  };
}

test("an erased guardian's transfer with the other guardian's reference loses its sender", async () => {
  const { fatherId, importStatement, anonymiseFamily, listTransfers } = await createParentsScenario();
  await importStatement([FATHER_ENTRY]);

  await anonymiseFamily(fatherId);

  expect(await listTransfers('assigned')).toMatchObject([ERASED_TRANSFER]);
});

test('the transfer of a guardian who was unlinked before being erased loses its sender', async () => {
  const { admin, child, fatherId, importStatement, anonymiseFamily, listTransfers } =
    await createParentsScenario();
  await importStatement([FATHER_ENTRY]);
  await server.call(admin, 'unlinkGuardian', { childId: child.id, guardianId: fatherId });

  await anonymiseFamily(fatherId);

  expect(await listTransfers('assigned')).toMatchObject([ERASED_TRANSFER]);
});

test("the transfer of an erased guardian who has a remaining child's name loses its sender", async () => {
  const { school, motherId, fatherId, importStatement, anonymiseFamily, listTransfers } =
    await createParentsScenario();
  await school.addChild(motherId, { name: 'Piotr Nowak' });
  await importStatement([FATHER_ENTRY]);

  await anonymiseFamily(fatherId);

  expect(await listTransfers('assigned')).toMatchObject([ERASED_TRANSFER]);
});

test.each([
  ['the remaining guardian', { senderName: 'ANNA NOWAK', title: `${REFERENCE} Zosia Nowak` }],
  ['a namesake in another family', { senderName: 'PIOTR NOWAK', title: OTHER_REFERENCE }],
])('a transfer from %s keeps its text', async (_sender, text) => {
  const { fatherId, importStatement, anonymiseFamily, listTransfers } = await createParentsScenario();
  await importStatement([createEntry(text)]);

  await anonymiseFamily(fatherId);

  expect(await listTransfers('assigned')).toMatchObject([text]);
});

test("a remaining guardian's unallocated payments lose only the notes that name an erased child", async () => {
  const { school, motherId, fatherId, recordPayment, anonymiseFamily, listPaymentTexts } =
    await createParentsScenario();
  await school.addChild(fatherId, { name: 'Olek Nowak' });
  for (const note of ['za Zosię Nowak', 'strój Zosi', 'Olek Nowak']) {
    await recordPayment(5000, { guardianId: fatherId, note });
  }

  await anonymiseFamily(motherId);

  expect(await listPaymentTexts()).toMatchObject([{ note: null }, { note: null }, { note: 'Olek Nowak' }]);
});

test("a remaining guardian's payment loses a void reason that names an erased guardian", async () => {
  const { admin, fatherId, recordPayment, anonymiseFamily, listPaymentTexts } = await createParentsScenario();
  await server.call(admin, 'voidPayment', { paymentId: await recordPayment(5000), reason: 'Wpłata Piotra' });

  await anonymiseFamily(fatherId);

  expect(await listPaymentTexts()).toMatchObject([{ voidReason: null }]);
});
