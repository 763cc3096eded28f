import {
  PAYMENT_PROVIDERS,
  type AutopayKeys,
  type PaymentProvider,
  type PayuKeys,
} from '@attendance/contract';
import type { Selectable } from 'kysely';
import type { SchoolScope } from '../../core/access/schoolScope';
import type { OperatorAccounts } from '../../core/db/schema.generated';
import { ApiError } from '../../core/errors';
import { decryptText } from './encryption';

export type OperatorCredentials =
  { operator: 'payu'; keys: PayuKeys } | { operator: 'autopay'; keys: AutopayKeys };

export type OperatorAccount = OperatorCredentials & {
  /** Null for the server's shared sandbox keys. */
  id: string | null;
  schoolId: string;
  isSandbox: boolean;
  isLastOrderRefused: boolean;
};

export function getMerchantId({ operator, keys }: OperatorCredentials): string {
  return operator === 'payu' ? keys.posId : keys.serviceId;
}

function listSharedAccounts({ settings, school }: SchoolScope): OperatorAccount[] {
  const properties = { id: null, schoolId: school.id, isSandbox: true, isLastOrderRefused: false };
  return PAYMENT_PROVIDERS.flatMap((operator) => {
    const keys = settings.operators[operator].sharedSandboxKeys;
    return keys ? ({ ...properties, operator, keys } as OperatorAccount) : [];
  });
}

/** Omits keys that were encrypted under another SECRET_KEY. The admin has to enter those again. */
function decryptAccounts(scope: SchoolScope, rows: Selectable<OperatorAccounts>[]): OperatorAccount[] {
  return rows.flatMap(({ encryptedKeys, ...row }) => {
    const keysJson = decryptText(scope, encryptedKeys);
    return keysJson ? { ...row, keys: JSON.parse(keysJson) } : [];
  });
}

/** Each operator's rows are ordered from newest to oldest. */
function listAccountRows({ db }: SchoolScope): Promise<Selectable<OperatorAccounts>[]> {
  return db
    .selectFrom('operatorAccounts')
    .selectAll()
    .orderBy('operator')
    .orderBy('retiredAt', (order) => order.desc().nullsFirst())
    .execute();
}

/** A school that has ever had production keys has real charges, which sandbox money must not pay. */
export async function isSandboxAllowed(scope: SchoolScope): Promise<boolean> {
  return (await listAccountRows(scope)).every((row) => row.isSandbox);
}

/** The accounts that take new payments. */
export async function listActiveAccounts(scope: SchoolScope): Promise<OperatorAccount[]> {
  const rows = await listAccountRows(scope);
  const activeRows = rows.filter((row) => row.retiredAt === null);
  const usesSharedKeys = activeRows.length === 0 && rows.every((row) => row.isSandbox);
  return usesSharedKeys ? listSharedAccounts(scope) : decryptAccounts(scope, activeRows);
}

export async function requireActiveAccount(
  scope: SchoolScope,
  operator: PaymentProvider,
): Promise<OperatorAccount> {
  const account = (await listActiveAccounts(scope)).find((candidate) => candidate.operator === operator);
  if (!account) {
    throw new ApiError('operator_not_configured', `The school has no keys for operator ${operator}`);
  }
  return account;
}

/**
 * The keys that are valid for an order: those it was created with, and the newest ones for the same
 * merchant, because an operator signs with the new key once the old one is rotated.
 */
export async function listOrderAccounts(
  scope: SchoolScope,
  order: { accountId: string | null; operator: PaymentProvider },
): Promise<OperatorAccount[]> {
  const rows = await listAccountRows(scope);
  const originalRow = rows.find((row) => row.id === order.accountId);
  if (!originalRow) {
    return listSharedAccounts(scope).filter((account) => account.operator === order.operator);
  }
  const newestRow = rows.find(
    (row) =>
      row.operator === originalRow.operator &&
      row.merchantId === originalRow.merchantId &&
      row.isSandbox === originalRow.isSandbox,
  );
  return decryptAccounts(
    scope,
    rows.filter((row) => row === newestRow || row === originalRow),
  );
}
