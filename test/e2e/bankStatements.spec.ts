import { addDays } from '@attendance/contract';
import type { Page } from '@playwright/test';
import {
  buildMbankStatementFile,
  buildSantanderFile,
  generateAccountNumber,
  type StatementEntry,
} from '../../dev/fixtures/bankStatementFile';
import { buildFamilyWorkbook, generateFamilyRows } from '../../dev/fixtures/familyFile';
import type { SchoolFixture } from '../../dev/fixtures/SchoolFixture';
import { toInstant } from '../../server/src/core/timeZone';
import { recordPayments } from '../../server/src/features/billing';
import { fillFields, getDialog, getScreen, openSection, pressButton } from './support/actions';
import { chooseFile } from './support/chooseFile';
import { expect, LAPTOP, test } from './support/fixtures';
import { importFamilies } from './support/importFamilies';

const FAMILY_ROWS = generateFamilyRows(400);

function chooseStatement(page: Page, buffer: Buffer) {
  return chooseFile(page, 'Choose a file', { name: 'wyciag.csv', mimeType: 'text/csv', buffer });
}

function recordTransferByHand(school: SchoolFixture, guardianId: string, date: string) {
  const paidAt = toInstant(date, '12:00', school.record.timeZone);
  return school.runInScope((scope) =>
    recordPayments(scope, [{ guardianId, amount: 20_000, method: 'transfer', paidAt }]),
  );
}

/** The month's fee less the imported credit, for the family whose first row is `rowIndex`. */
function calculateFee(rowIndex: number) {
  const siblingFee = rowIndex % 4 === 2 ? 18_000 : 0;
  const credit = rowIndex % 20 === 1 ? 5000 : 0;
  return 20_000 + siblingFee - credit;
}

/** The families that do not simply pay their fee with their reference, by their first row. */
const IRREGULAR_TRANSFERS: Record<number, Partial<StatementEntry>[]> = {
  2: [],
  4: [{ amount: 10_000 }, { amount: 10_000 }],
  5: [{ amount: 12_000 }],
  8: [{ title: `czesne ${FAMILY_ROWS[8]!.childName}` }],
  9: [{ title: 'za wnuczkę', senderName: 'GRAŻYNA ŚLĄZAK' }],
};
const RECORDED_ROW_INDEX = 12;

async function arrangeStatement(school: SchoolFixture, date: string) {
  const guardians = await school.runInScope(({ db }) => db.selectFrom('guardians').selectAll().execute());
  const getGuardian = (rowIndex: number) =>
    guardians.find(({ email }) => email === FAMILY_ROWS[rowIndex]!.guardianEmail)!;
  await recordTransferByHand(school, getGuardian(RECORDED_ROW_INDEX).id, date);

  const firstRowIndexes = [...FAMILY_ROWS.keys()].filter((rowIndex) => rowIndex % 4 !== 3);
  const feeEntries = firstRowIndexes.flatMap((rowIndex) => {
    const { name, transferReference } = getGuardian(rowIndex);
    const entry = {
      date,
      amount: calculateFee(rowIndex),
      title: `czesne ${transferReference.toLowerCase()}`,
      senderName: name.toUpperCase(),
      senderAccount: generateAccountNumber(rowIndex),
    };
    return IRREGULAR_TRANSFERS[rowIndex]?.map((values) => ({ ...entry, ...values })) ?? [entry];
  });
  return buildMbankStatementFile([
    ...feeEntries,
    {
      date,
      amount: 500_000,
      title: 'Dotacja',
      senderName: 'URZĄD DZIELNICY',
      senderAccount: generateAccountNumber(901),
    },
    {
      date,
      amount: -350_000,
      title: 'Czynsz',
      senderName: 'SPÓŁDZIELNIA',
      senderAccount: generateAccountNumber(902),
    },
  ]);
}

test(
  'a school imports 400 children, bills the month, imports a statement and sees the right arrears',
  { tag: '@import' },
  async ({ school, openDevice }) => {
    test.slow();
    const yesterday = addDays(school.today, -1);
    for (const name of new Set(FAMILY_ROWS.map(({ groupName }) => String(groupName)))) {
      const group = await school.addGroup({ name, capacity: 16 });
      // An enrolment made after the day's last class starts tomorrow, and would have no class to bill.
      await school.addClass(group.id, school.today, { startTime: '23:00', endTime: '23:59' });
    }
    const page = await openDevice(school.admin, LAPTOP);

    await test.step('import the families', async () => {
      await importFamilies(page, await buildFamilyWorkbook(FAMILY_ROWS), 'rodziny.xlsx');
    });

    await test.step('bill the month', async () => {
      await page.goto('/billing/monthly');
      await pressButton(page, 'Issue 400 charges');
      await pressButton(getDialog(page), 'Issue');
      await expect(getScreen(page).getByText('This month is billed')).toBeVisible();
      // New charges fall due in a week at the earliest, and this server runs on the real clock.
      await school.runInScope(({ db }) => db.updateTable('charges').set({ dueDate: yesterday }).execute());
    });

    const statement = await arrangeStatement(school, school.today);
    await test.step('import the statement', async () => {
      await openSection(page, 'Import and export');
      await pressButton(page, /^Import a bank statement/);
      await chooseStatement(page, statement);
      await pressButton(page, 'Book 297 transfers');
      await pressButton(page, 'Assign transfers');
    });

    await test.step('assign or ignore the rest', async () => {
      await pressButton(page, 'Review suggestions (1)');
      await pressButton(getDialog(page), 'Book 1 transfer');
      await pressButton(page, /^GRAŻYNA ŚLĄZAK/);
      await pressButton(getDialog(page), 'Choose a family');
      await getDialog(page).getByRole('searchbox').fill(String(FAMILY_ROWS[9]!.guardianEmail));
      await pressButton(getDialog(page), new RegExp(String(FAMILY_ROWS[9]!.childName)));
      await pressButton(page, /^URZĄD DZIELNICY/);
      await pressButton(getDialog(page), 'Ignore');
      await expect(getScreen(page).getByText('Nothing to assign')).toBeVisible();
    });

    await test.step('choose the same statement again', async () => {
      await pressButton(page, 'Import a statement');
      await chooseStatement(page, statement);
      await expect(getScreen(page).getByText('No new incoming transfers')).toBeVisible();
    });

    // 20 imported debts of 150.50, an unpaid fee of 380, and 80 left of another.
    await openSection(page, 'Billing');
    await expect(getScreen(page).getByText('3,470.00 PLN')).toBeVisible();
    await expect(getScreen(page).getByText(/22 families/)).toBeVisible();
  },
);

test("an admin assigns another bank's columns and links a transfer to the payment recorded by hand", async ({
  school,
  openDevice,
}) => {
  const guardian = await school.addGuardianRecord();
  await recordTransferByHand(school, guardian.id, addDays(school.today, -1));
  const entry = {
    date: addDays(school.today, -3),
    amount: 20_000,
    title: guardian.transferReference,
    senderName: 'PIOTR KOWALSKI',
    senderAccount: generateAccountNumber(1),
  };
  const page = await openDevice(school.admin);
  await page.goto('/billing/import');
  await chooseStatement(page, buildSantanderFile([entry]));

  const fieldsByColumn = {
    B: 'Date',
    C: 'Title or description',
    F: 'Amount',
    D: 'Sender',
    E: 'Sender’s account',
  };
  for (const [letter, field] of Object.entries(fieldsByColumn)) {
    await pressButton(page, new RegExp(`^Column ${letter}`));
    await getDialog(page).getByRole('radio', { name: field, exact: true }).click();
  }
  await pressButton(page, 'Show transfers');
  await pressButton(page, 'Import transfers');
  await pressButton(page, 'Assign transfers');
  await pressButton(page, /^PIOTR KOWALSKI/);
  await pressButton(getDialog(page), 'Assign to Ewa Kowalska');
  await pressButton(getDialog(page), 'Yes, the same payment');

  await expect(getScreen(page).getByText('Nothing to assign')).toBeVisible();
  expect(await school.runInScope(({ db }) => db.selectFrom('payments').select('id').execute())).toHaveLength(
    1,
  );
});

test('recording a transfer that a statement has booked asks first', async ({ school, openDevice }) => {
  const { id: guardianId, transferReference: title } = await school.addGuardianRecord();
  const sender = { senderName: 'EWA KOWALSKA', senderAccount: generateAccountNumber(1) };
  const page = await openDevice(school.admin);
  const question = page.getByRole('dialog', { name: 'Is this a different payment?' });
  await page.goto('/billing/import');
  await chooseStatement(
    page,
    buildMbankStatementFile([{ date: school.today, amount: 20_000, title, ...sender }]),
  );
  await pressButton(page, 'Book 1 transfer');
  await expect(getScreen(page).getByText('Statement imported')).toBeVisible();

  await page.goto(`/billing/statements/${guardianId}`);
  await pressButton(page, 'Record payment');
  await fillFields(getDialog(page), { Amount: '200' });
  await getDialog(page).getByText('Transfer', { exact: true }).click();
  await pressButton(getDialog(page), /^Save 200.00/);
  await expect(question).toContainText(sender.senderName);
  await pressButton(question, 'Yes, record it');

  await expect(getScreen(page)).toContainText('400.00 PLN');
});
