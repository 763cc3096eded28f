import { sql } from 'kysely';
import type { SchoolScope } from '../../../core/access/schoolScope';
import { signText } from '../../../core/secrets';
import { mapInBatches } from '../../spreadsheets';
import type { StatementTransfer } from '../reading/readRow';

type Transfer = Omit<StatementTransfer, 'rowNumber'>;
type PersonalFields = Pick<Transfer, 'senderName' | 'senderAccount' | 'title'>;

/** `senderName` and `title` are reduced to ASCII letters and digits, which survive a wrong encoding. */
export type Fingerprint = Transfer & { layout: string; isErased?: boolean };

interface ErasureHashes {
  erasedTextHash: string | null;
  erasedAccountHash: string | null;
}

function reduceText(text: string): string {
  return text.replace(/[^a-z0-9]/gi, '').toLowerCase();
}

export function createFingerprint(transfer: Transfer, layout: string): Fingerprint {
  return {
    ...transfer,
    senderName: reduceText(transfer.senderName),
    title: reduceText(transfer.title),
    // The number of PKO BP's trailing unnamed columns varies between files.
    layout: layout.replace(/(,-)+$/, ''),
  };
}

/** The hashes are keyed, so that names and accounts cannot be guessed from a dump. */
export function hashPersonalFields(
  { school, settings }: SchoolScope,
  { senderName, senderAccount, title }: PersonalFields,
): ErasureHashes {
  const hashText = (text: string): string =>
    signText(settings.secretKey, 'erased-transfer', `${school.id} ${text}`);
  return {
    erasedTextHash: hashText(reduceText(senderName + title)),
    erasedAccountHash: senderAccount && hashText(senderAccount),
  };
}

/**
 * Returns a function that looks an erased transfer's fields up in `transfers`. An account that is
 * not among them is represented by its hash, so that it conflicts with each of theirs.
 */
async function createFieldLookup(
  scope: SchoolScope,
  transfers: Transfer[],
): Promise<(hashes: ErasureHashes) => PersonalFields> {
  const byTextHash = new Map<string | null, Transfer>();
  const byAccountHash = new Map<string | null, Transfer>();
  await mapInBatches(transfers, (transfer) => {
    const { erasedTextHash, erasedAccountHash } = hashPersonalFields(scope, transfer);
    byTextHash.set(erasedTextHash, transfer);
    byAccountHash.set(erasedAccountHash, transfer);
  });
  return ({ erasedTextHash, erasedAccountHash }) => ({
    senderName: byTextHash.get(erasedTextHash)?.senderName ?? '',
    title: byTextHash.get(erasedTextHash)?.title ?? '',
    senderAccount: byAccountHash.get(erasedAccountHash)?.senderAccount ?? erasedAccountHash,
  });
}

/** Loads the stored transfers of `dates` in a form that can be compared with `transfers`. */
export async function loadStoredFingerprints(
  scope: SchoolScope,
  dates: string[],
  transfers: Transfer[],
): Promise<Fingerprint[]> {
  const { rows } = await sql<Transfer & ErasureHashes & { layout: string }>`
    select date, amount, sender_name, sender_account, title, transaction_id, balance, layout,
      erased_text_hash, erased_account_hash
    from bank_transfers where date = any(${dates}::date[]) order by sequence_number`.execute(scope.db);
  const hasErasedRows = rows.some(({ erasedTextHash }) => erasedTextHash !== null);
  const lookUpFields = await createFieldLookup(scope, hasErasedRows ? transfers : []);
  return mapInBatches(rows, (row) =>
    row.erasedTextHash === null
      ? createFingerprint(row, row.layout)
      : { ...createFingerprint({ ...row, ...lookUpFields(row) }, row.layout), isErased: true },
  );
}
