import type { PreviewTransfer, TransferMatchKind } from '@attendance/contract';
import type { StatementTransfer } from '../reading/readRow';
import type { MultiMap } from './MultiMap';
import type { Payer, PayerIndex } from './payerIndex';
import { listReferenceKeys, listTitleTypoKeys, listWordPairKeys } from './textKeys';

export interface PayerMatch extends Pick<PreviewTransfer, 'match' | 'warning'> {
  /** False when `match` is only a suggestion. */
  isCertain: boolean;
}

const OPERATOR_NAME_PATTERN = /^(payu|autopay|blue media)\b/i;
const NO_MATCH: PayerMatch = { match: null, warning: null, isCertain: false };

function findPayers(payersByKey: MultiMap<Payer>, keys: string[]): Payer[] {
  return [...new Set(keys.flatMap((key) => payersByKey.get(key)))];
}

function areRelated(first: Payer, second: Payer): boolean {
  return first === second || first.childIds.some((childId) => second.childIds.includes(childId));
}

/** Returns the first of `payers` if all the others share a child with that one. */
function findSoleFamily(payers: readonly Payer[]): Payer | undefined {
  const [firstPayer] = payers;
  return firstPayer && payers.every((payer) => areRelated(payer, firstPayer)) ? firstPayer : undefined;
}

function createMatch(payer: Payer, kind: TransferMatchKind, isCertain: boolean): PayerMatch {
  return {
    match: { guardianId: payer.id, guardianName: payer.name, childNames: payer.childNames, kind },
    warning: null,
    isCertain,
  };
}

/** Prefers guardians named together with their child, then a named child's, then those named alone. */
function findNamedPayers(index: PayerIndex, { senderName, title }: StatementTransfer): Payer[] {
  const keys = [senderName, title].flatMap(listWordPairKeys);
  const namedGuardians = findPayers(index.byOwnName, keys);
  const childGuardians = findPayers(index.byChildName, keys);
  const namedWithChild = namedGuardians.filter((payer) => childGuardians.includes(payer));
  return [namedWithChild, childGuardians].find((payers) => payers.length > 0) ?? namedGuardians;
}

function matchWithoutReference(index: PayerIndex, transfer: StatementTransfer): PayerMatch {
  const accountPayer = findSoleFamily(index.byAccount.get(transfer.senderAccount ?? ''));
  const typoPayer = findSoleFamily(findPayers(index.byReferenceTypo, listTitleTypoKeys(transfer.title)));
  const indicatedPayers = typoPayer ? [typoPayer] : findNamedPayers(index, transfer);

  // A grandparent or a post office pays for several families from one account.
  const isAccountPlausible =
    accountPayer !== undefined &&
    (indicatedPayers.length === 0 || indicatedPayers.some((payer) => areRelated(payer, accountPayer)));
  if (isAccountPlausible) {
    return createMatch(accountPayer, 'account', true);
  }
  const suggestedPayer = findSoleFamily(indicatedPayers);
  if (!suggestedPayer) {
    return NO_MATCH;
  }
  // The opening balance may already include a transfer from before the family was added.
  const warning = transfer.date < suggestedPayer.addedDate ? 'beforeFamilyAdded' : null;
  return { ...createMatch(suggestedPayer, typoPayer ? 'similarReference' : 'name', false), warning };
}

export function matchPayer(index: PayerIndex, transfer: StatementTransfer): PayerMatch {
  // A payout repeats online payments that are already in the ledger.
  if (OPERATOR_NAME_PATTERN.test(transfer.senderName || transfer.title)) {
    return { ...NO_MATCH, warning: 'operatorPayout' };
  }
  const referencedPayers = findPayers(index.byReference, listReferenceKeys(transfer.title));
  if (referencedPayers.length === 0) {
    return matchWithoutReference(index, transfer);
  }
  const payer = findSoleFamily(referencedPayers);
  return payer ? createMatch(payer, 'reference', true) : { ...NO_MATCH, warning: 'severalFamilies' };
}
