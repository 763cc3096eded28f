import { expect, test } from 'vitest';
import { createImportScenario, ZOFIA } from '../../../../test/support/familyImport';
import { startTestServer } from '../../../../test/support/testServer';

const server = await startTestServer();
const COUNT_ONCE = { balanceSign: 'negativeIsDebt', repeatedBalances: 'countOnce' } as const;

function buildBalanceCsv(firstNames: string[], balance = -300) {
  const lines = firstNames.map((firstName) => `${firstName} Nowak;Anna Nowak;anna@example.com;${balance}`);
  return ['Dziecko;Rodzic;E-mail;Saldo', ...lines].join('\n');
}

test.each([
  [['Jan'], ['Zofia', 'Jan'], -300],
  [['Jan'], ['Zofia'], -300],
  [['Jan', 'Zofia'], ['Zofia', 'Jan'], -300],
  [['Jan', 'Zofia'], ['Zofia', 'Jan'], -350],
])(
  'a balance recorded for %j is not recorded again for %j with %i',
  async (firstNames, secondNames, balance) => {
    const { importFile, listRows } = await createImportScenario(server);
    await importFile(buildBalanceCsv(firstNames), COUNT_ONCE);

    await importFile(buildBalanceCsv(secondNames, balance), COUNT_ONCE);

    expect(await listRows('charges')).toMatchObject([{ amount: 30_000 }]);
  },
);

test("a new sibling's equal balance is recorded when the rows add up", async () => {
  const { importFile } = await createImportScenario(server);
  await importFile(buildBalanceCsv(['Jan']), COUNT_ONCE);

  const totals = await importFile(buildBalanceCsv(['Zofia', 'Jan']), {
    ...COUNT_ONCE,
    repeatedBalances: 'countEach',
  });

  expect(totals.debtAmount).toBe(30_000);
});

test('a balance recorded for an archived child is not recorded for a sibling', async () => {
  const { school, importFile, updateChildren } = await createImportScenario(server);
  await importFile(buildBalanceCsv(['Jan']), COUNT_ONCE);
  await updateChildren({ archivedAt: school.now });

  expect(await importFile(buildBalanceCsv(['Jan', 'Zofia']), COUNT_ONCE)).toMatchObject({ debtAmount: 0 });
});

test.each([-300, 200])(
  'a balance of %i is not recorded again for a separately invited guardian',
  async (balance) => {
    const { importFile, attachLogin } = await createImportScenario(server);
    await importFile(buildBalanceCsv(['Jan'], balance), COUNT_ONCE);
    await attachLogin('Anna Nowak');
    const csv = buildBalanceCsv(['Zofia', 'Jan'], balance);
    const options = { ...COUNT_ONCE, registeredGuardians: 'inviteSeparately' } as const;

    const totals = [await importFile(csv, options), await importFile(csv, options)];

    expect(totals).toMatchObject([
      { childCount: 1, debtAmount: 0, creditAmount: 0 },
      { childCount: 0, debtAmount: 0, creditAmount: 0 },
    ]);
  },
);

test('credit is not recorded again after the primary guardian has changed', async () => {
  const { school, importFile, updateChildren } = await createImportScenario(server);
  const father = await school.addGuardianRecord({ name: 'Piotr Nowak', phone: '600100200' });
  const rows = [{ ...ZOFIA, secondGuardianName: father.name, secondGuardianPhone: '600100200', credit: 200 }];
  await importFile(rows);
  await updateChildren({ primaryGuardianId: father.id });

  expect(await importFile(rows)).toMatchObject({ creditAmount: 0 });
});

test('credit counts once for siblings whose rows list the parents in a different order', async () => {
  const { importFile } = await createImportScenario(server);
  const csv = `Dziecko;Opiekun;Telefon;Drugi opiekun;Telefon;Nadpłata
Zofia Nowak;Anna Nowak;600100200;Piotr Nowak;600100300;200
Jan Nowak;Piotr Nowak;600100300;Anna Nowak;600100200;200`;

  expect(await importFile(csv, COUNT_ONCE)).toMatchObject({ creditAmount: 20_000 });
});
