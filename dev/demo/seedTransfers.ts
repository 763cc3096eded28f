import { importStatement } from '../../server/src/features/bankStatements/importStatement';
import { buildIngFile, generateAccountNumber } from '../fixtures/bankStatementFile';
import { generateFamily } from './demoNames';
import type { DemoSchool } from './demoSchool';

/** Imports a statement whose transfers all wait for the admin, so no balance changes. */
export async function seedTransfers({ school }: DemoSchool): Promise<void> {
  const namedEntries = [3, 7].map(generateFamily).map(({ guardian, childName }) => {
    return {
      amount: 20_000,
      senderName: guardian.name.toUpperCase(),
      title: `Zajęcia taneczne ${childName}`,
    };
  });
  const entries = [
    ...namedEntries,
    { amount: 18_000, senderName: 'GRAŻYNA ŚLĄZAK', title: 'Za zajęcia wnuczki' },
    { amount: 184_320, senderName: 'PAYU S.A.', title: 'Wypłata środków' },
  ].map((entry, index) => {
    return { ...entry, date: school.today, senderAccount: generateAccountNumber(index) };
  });
  const input = {
    encoding: 'Windows-1250',
    sheetIndex: null,
    columns: null,
    dateOrder: null,
    deferredRows: null,
  } as const;
  await school.runInScope((scope) => importStatement(scope, buildIngFile(entries), input));
}
