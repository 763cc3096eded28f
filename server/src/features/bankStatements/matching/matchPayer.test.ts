import { expect, test } from 'vitest';
import {
  createEntry,
  createStatementScenario,
  OTHER_REFERENCE,
  REFERENCE,
} from '../../../../../test/support/statementScenario';
import { startTestServer } from '../../../../../test/support/testServer';
import { mergeGuardians } from '../../../workflows/guardianMerge';

const server = await startTestServer();

const LATER_ENTRY = createEntry({ date: '2027-01-06', title: 'za zajęcia' });

test.each([
  'K7MD4XQ9',
  'czesne k7md4xq9',
  'K7MD-4XQ9 styczeń',
  'opłata za zajęcia taneczne nr K7M D4XQ9',
  'czesneK7MD4XQ9/01/2027',
  '"K7MD4XQ9"; Jan Kowalski',
])('the title %s is matched by its reference', async (title) => {
  const { previewStatement, guardianId } = await createStatementScenario(server);

  const preview = await previewStatement([createEntry({ title })]);

  expect(preview.booked.transfers).toMatchObject([{ match: { guardianId, kind: 'reference' } }]);
});

test.each(['K7MD4XO9', 'K7DM4XQ9', 'K7M4XQ9', 'K7MMD4XQ9'])(
  'the mistyped reference %s is only a suggestion',
  async (reference) => {
    const { previewStatement, guardianId } = await createStatementScenario(server);

    const preview = await previewStatement([createEntry({ title: `czesne ${reference}` })]);

    expect(preview.unassigned.transfers).toMatchObject([{ match: { guardianId, kind: 'similarReference' } }]);
  },
);

test('the reference of a record that was merged twice pays for the surviving record', async () => {
  const { school, guardianId, otherGuardianId, importStatement, listPayments } =
    await createStatementScenario(server);
  const { id: intermediateId } = await school.addGuardianRecord();
  await school.runInScope((scope) =>
    mergeGuardians(scope, { sourceId: otherGuardianId, targetId: intermediateId }),
  );
  await school.runInScope((scope) =>
    mergeGuardians(scope, { sourceId: intermediateId, targetId: guardianId }),
  );

  await importStatement([createEntry({ title: OTHER_REFERENCE })]);

  expect(await listPayments()).toMatchObject([{ guardianId }]);
});

test("a title with two families' references is left to the admin", async () => {
  const { previewStatement } = await createStatementScenario(server);

  const preview = await previewStatement([createEntry({ title: `${REFERENCE} i ${OTHER_REFERENCE}` })]);

  expect(preview.unassigned.transfers).toMatchObject([{ match: null, warning: 'severalFamilies' }]);
});

test("an operator's payout is not booked, even with a reference", async () => {
  const { previewStatement } = await createStatementScenario(server);

  const preview = await previewStatement([createEntry({ senderName: 'PayU S.A.' })]);

  expect(preview.unassigned.transfers).toMatchObject([{ match: null, warning: 'operatorPayout' }]);
});

test.each([
  { senderName: 'ANNA NOWAK UL. DŁUGA 5', title: 'czesne' },
  { senderName: 'NOWAK ANNA MARIA', title: 'czesne' },
  { senderName: 'NOWAK PIOTR I ANNA', title: 'czesne' },
  { senderName: 'GRAŻYNA ŚLĄZAK', title: 'za Zosię Nowak' },
  { senderName: 'EWA KOWALSKA', title: 'balet Zosi Nowak' },
])('the names in "$senderName: $title" give only a suggestion', async (details) => {
  const { importStatement, listTransfers, guardianId } = await createStatementScenario(server);

  await importStatement([createEntry(details)]);

  expect(await listTransfers()).toMatchObject([{ match: { guardianId, kind: 'name' }, payments: [] }]);
});

test('a suggested transfer from before the family was added carries a warning', async () => {
  const { school, previewStatement } = await createStatementScenario(server);
  const entries = ['2027-01-06', school.today].map((date) => createEntry({ date, title: 'Zosia Nowak' }));

  const preview = await previewStatement(entries);

  expect(preview.unassigned.transfers).toMatchObject([{ warning: 'beforeFamilyAdded' }, { warning: null }]);
});

test('a name that two families share suggests neither', async () => {
  const { school, previewStatement } = await createStatementScenario(server);
  await school.addGuardianRecord({ name: 'Anna Nowak' });

  const preview = await previewStatement([createEntry({ senderName: 'ANNA NOWAK', title: 'czesne' })]);

  expect(preview.unassigned.transfers).toMatchObject([{ match: null }]);
});

test("an assignment confirms the sender's account for later statements", async () => {
  const { importUnassignedTransfer, assignTransfer, previewStatement, guardianId } =
    await createStatementScenario(server);
  await assignTransfer(await importUnassignedTransfer());

  const preview = await previewStatement([LATER_ENTRY]);

  expect(preview.booked.transfers).toMatchObject([{ match: { guardianId, kind: 'account' } }]);
});

test('a reference takes precedence over a confirmed account', async () => {
  const { importStatement, previewStatement, otherGuardianId } = await createStatementScenario(server);
  await importStatement([createEntry()]);

  const preview = await previewStatement([{ ...LATER_ENTRY, title: OTHER_REFERENCE }]);

  expect(preview.booked.transfers).toMatchObject([{ match: { guardianId: otherGuardianId } }]);
});

test('an account that has paid for two families matches neither', async () => {
  const { importStatement, previewStatement } = await createStatementScenario(server);
  await importStatement([createEntry(), createEntry({ title: OTHER_REFERENCE })]);

  const preview = await previewStatement([LATER_ENTRY]);

  expect(preview.unassigned.transfers).toMatchObject([{ match: null }]);
});

test("a confirmed account does not book a transfer that names another family's child", async () => {
  const { importStatement, previewStatement, otherGuardianId } = await createStatementScenario(server);
  await importStatement([createEntry()]);

  const preview = await previewStatement([{ ...LATER_ENTRY, title: 'za Jana Kowalskiego' }]);

  expect(preview.unassigned.transfers).toMatchObject([
    { match: { guardianId: otherGuardianId, kind: 'name' } },
  ]);
});

test("voiding a booking withdraws its account's confirmation", async () => {
  const { importStatement, previewStatement, listPayments, voidPayment } =
    await createStatementScenario(server);
  await importStatement([createEntry()]);
  await voidPayment((await listPayments())[0]!.id);

  const preview = await previewStatement([LATER_ENTRY]);

  expect(preview.unassigned.transfers).toMatchObject([{ match: null }]);
});
