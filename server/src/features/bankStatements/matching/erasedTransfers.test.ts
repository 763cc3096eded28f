import { expect, test } from 'vitest';
import {
  buildIngFile,
  buildMbankListFile,
  buildMbankStatementFile,
  buildPkoFile,
  generateAccountNumber,
} from '../../../../../dev/fixtures/bankStatementFile';
import {
  createEntry,
  createStatementScenario,
  OTHER_REFERENCE,
} from '../../../../../test/support/statementScenario';
import { startTestServer } from '../../../../../test/support/testServer';

const server = await startTestServer();

const OTHER_ENTRY = createEntry({
  title: OTHER_REFERENCE,
  senderName: 'EWA KOWALSKA',
  senderAccount: generateAccountNumber(2),
});

async function createErasedScenario(file = buildMbankStatementFile([createEntry()])) {
  const scenario = await createStatementScenario(server);
  await scenario.importStatement(file);
  await server.call(scenario.admin, 'anonymiseFamily', {
    guardianId: scenario.guardianId,
    isConfirmed: true,
  });
  return scenario;
}

test.each([
  ["mBank's statement", buildMbankStatementFile],
  ["mBank's list", buildMbankListFile],
  ["PKO BP's statement", buildPkoFile],
  ["ING's statement", buildIngFile],
])('an erased transfer is skipped when %s is imported again', async (_layout, buildFile) => {
  const file = buildFile([createEntry()]);
  const { previewStatement } = await createErasedScenario(file);

  expect(await previewStatement(file)).toMatchObject({ duplicateCount: 1 });
});

test.each([
  ['alone', [OTHER_ENTRY]],
  ['before the erased one', [OTHER_ENTRY, createEntry()]],
])(
  "another sender's transfer with the same date and amount is booked when listed %s",
  async (_position, entries) => {
    const { importStatement } = await createErasedScenario();

    expect(await importStatement(entries)).toMatchObject({ bookedCount: 1, unassignedCount: 0 });
  },
);

test.each([
  ['another title', buildMbankStatementFile([createEntry({ title: 'obóz' })])],
  ['another layout', buildMbankListFile([createEntry()])],
  ['another layout and date', buildMbankListFile([createEntry({ date: '2027-01-03' })])],
])(
  "the erased sender's transfer with %s is left to the admin without its text",
  async (_difference, file) => {
    const { importStatement, listTransfers } = await createErasedScenario();

    await importStatement(file);

    expect(await listTransfers()).toMatchObject([
      { warning: 'possibleDuplicate', amount: 20_000, senderName: '', senderAccount: null, title: '' },
    ]);
  },
);

test('a transfer that was stored without its text is skipped by the next import', async () => {
  const { importStatement, previewStatement } = await createErasedScenario();
  const file = buildMbankListFile([createEntry()]);
  await importStatement(file);

  expect(await previewStatement(file)).toMatchObject({ duplicateCount: 1 });
});

test('a transfer that was erased twice is still skipped', async () => {
  const { admin, guardianId, previewStatement } = await createErasedScenario();
  await server.call(admin, 'anonymiseFamily', { guardianId, isConfirmed: true });

  expect(await previewStatement([createEntry()])).toMatchObject({ duplicateCount: 1 });
});
