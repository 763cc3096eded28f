import { expect, test } from 'vitest';
import { createImportScenario, ZOFIA } from '../../../../test/support/familyImport';
import { startTestServer } from '../../../../test/support/testServer';

const server = await startTestServer();

async function createSelfAddedChildScenario() {
  const scenario = await createImportScenario(server);
  const stranger = await scenario.school.addGuardian({ displayName: 'Anna Nowak' });
  await scenario.school.addChild(stranger.guardianId, { name: 'Zofia Nowak' });
  return scenario;
}

test.each([{ groupName: 'Balet' }, { credit: 200 }, { debt: 300 }, { safetyNote: 'Astma' }])(
  'a child whom an unconfirmed login added does not get %j',
  async (values) => {
    const { previewFile } = await createSelfAddedChildScenario();

    const preview = await previewFile([{ ...ZOFIA, ...values }], { registeredGuardians: 'inviteSeparately' });

    expect(preview).toMatchObject({
      errors: [{ code: 'addedByGuardian' }],
      totals: { enrolmentCount: 0, creditAmount: 0, debtAmount: 0, safetyNoteCount: 0 },
    });
  },
);

test('a child whom a confirmed login added gets the credit', async () => {
  const { importFile } = await createSelfAddedChildScenario();

  const totals = await importFile([{ ...ZOFIA, credit: 200 }], { registeredGuardians: 'linkAccounts' });

  expect(totals.creditAmount).toBe(20_000);
});

test('an imported file asks nothing after its guardian has got a login', async () => {
  const { importFile, previewFile, attachLogin } = await createImportScenario(server);
  const rows = [{ ...ZOFIA, credit: 200, safetyNote: 'Astma' }];
  await importFile(rows);
  await attachLogin('Anna Nowak');

  expect(await previewFile(rows)).toMatchObject({ questions: [], errors: [], warnings: [] });
});
