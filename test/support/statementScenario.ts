import type { ApiArgs, TransferView } from '@attendance/contract';
import {
  buildMbankStatementFile,
  generateAccountNumber,
  type StatementEntry,
} from '../../dev/fixtures/bankStatementFile';
import { createBillingScenario } from './billingScenario';
import type { TestServer } from './testServer';

export const REFERENCE = 'K7MD4XQ9';
export const OTHER_REFERENCE = 'W3HT6PAC';

/** A transfer of 200 PLN with the reference of the scenario's guardian. */
export function createEntry(values: Partial<StatementEntry> = {}): StatementEntry {
  return {
    date: '2027-01-05',
    amount: 20_000,
    title: `${REFERENCE} opłata za styczeń`,
    senderName: 'GRAŻYNA ŚLĄZAK',
    senderAccount: generateAccountNumber(1),
    ...values,
  };
}

function toUpload(file: Buffer | StatementEntry[]) {
  return { upload: Array.isArray(file) ? buildMbankStatementFile(file) : file };
}

/** The billing scenario's family, Anna and Zosia Nowak, and another: Ewa and Jan Kowalski. */
export async function createStatementScenario(server: TestServer) {
  const scenario = await createBillingScenario(server);
  const { school, admin } = scenario;
  const { guardianId } = scenario.guardian;
  await server.db
    .updateTable('guardians')
    .set({ name: 'Anna Nowak', transferReference: REFERENCE })
    .where('id', '=', guardianId)
    .execute();
  const otherGuardian = await school.addGuardianRecord({ transferReference: OTHER_REFERENCE });
  await school.addChild(otherGuardian.id, { name: 'Jan Kowalski' });

  const importStatement = (file: Buffer | StatementEntry[], args: ApiArgs<'importStatement'> = {}) =>
    server.call(admin, 'importStatement', args, toUpload(file));
  const listTransfers = async (view: TransferView = 'unassigned') =>
    (await server.call(admin, 'listTransfers', { view })).items;

  return {
    ...scenario,
    guardianId,
    otherGuardianId: otherGuardian.id,
    importStatement,
    listTransfers,
    previewStatement: (file: Buffer | StatementEntry[], args: ApiArgs<'previewStatementImport'> = {}) =>
      server.call(admin, 'previewStatementImport', args, toUpload(file)),
    /** Imports a transfer that matches nobody, and returns its id. */
    async importUnassignedTransfer() {
      await importStatement([createEntry({ title: 'czesne' })]);
      return (await listTransfers())[0]!.id;
    },
    assignTransfer: (transferId: string, args: Partial<ApiArgs<'assignTransfer'>> = {}) =>
      server.call(admin, 'assignTransfer', { transferId, guardianId, ...args }),
    /** Returns the school's succeeded payments. */
    listPayments: () =>
      server.db
        .selectFrom('payments')
        .select(['id', 'guardianId', 'amount'])
        .where('schoolId', '=', school.id)
        .where('status', '=', 'succeeded')
        .orderBy('entryNumber')
        .execute(),
  };
}
