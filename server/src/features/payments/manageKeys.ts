import {
  PAYMENT_PROVIDERS,
  type OperatorSetup,
  type PaymentProvider,
  type SchoolOperators,
} from '@attendance/contract';
import type { FastifyRequest } from 'fastify';
import { runInSchool, type SchoolScope } from '../../core/access/schoolScope';
import { recordAuditEvent } from '../../core/audit';
import { lockSchool } from '../../core/db/lockSchool';
import { ApiError } from '../../core/errors';
import type { Services } from '../../core/services';
import { voidPayments } from '../billing';
import { getMerchantId, isSandboxAllowed, listActiveAccounts, requireActiveAccount } from './accounts';
import type { OperatorAccount, OperatorCredentials } from './accounts';
import { encryptText } from './encryption';
import { buildCallbackUrls, createOperatorOrder, loadPayer } from './operatorCalls';

const VOID_REASONS = {
  pl: 'Płatność testowa. Szkoła włączyła prawdziwe płatności.',
  en: 'Test payment. The school switched to real payments.',
};
const CHECK_DESCRIPTIONS = { pl: 'Test połączenia', en: 'Connection check' };
const CHECK_AMOUNT = 100;

interface KeyCheck {
  schoolId: string;
  userId: string;
  operator: PaymentProvider;
}

function getMode(account: OperatorAccount | undefined): OperatorSetup['mode'] {
  if (!account) {
    return 'disabled';
  }
  if (account.id === null) {
    return 'sharedSandbox';
  }
  return account.isSandbox ? 'sandbox' : 'production';
}

export async function getOperatorSettings(scope: SchoolScope): Promise<SchoolOperators> {
  const accounts = await listActiveAccounts(scope);
  const operators = PAYMENT_PROVIDERS.map((operator) => {
    const account = accounts.find((candidate) => candidate.operator === operator);
    const merchantId = account?.id ? getMerchantId(account) : null;
    return {
      operator,
      mode: getMode(account),
      merchantId,
      isLastOrderRefused: account?.isLastOrderRefused ?? false,
      ...buildCallbackUrls(scope.settings, operator),
    };
  });
  return { operators, isSandboxAllowed: await isSandboxAllowed(scope) };
}

/** Covers both operators: sandbox keys left at the other one would pay real charges. */
async function switchToProduction(scope: SchoolScope): Promise<void> {
  const { db, now } = scope;
  await db.updateTable('operatorAccounts').set({ retiredAt: now }).where('retiredAt', 'is', null).execute();
  const { language } = await db.selectFrom('schools').select('language').executeTakeFirstOrThrow();
  const payments = await db.selectFrom('payments').select('id').where('isSandbox', '=', true).execute();
  const paymentIds = payments.map(({ id }) => id);
  const itemCount = await voidPayments(scope, paymentIds, VOID_REASONS[language]);
  if (itemCount > 0) {
    await recordAuditEvent(scope, { action: 'payment_voided', itemCount });
  }
}

export async function retireOperatorKeys(scope: SchoolScope, operator: PaymentProvider): Promise<void> {
  await lockSchool(scope);
  await scope.db
    .updateTable('operatorAccounts')
    .set({ retiredAt: scope.now })
    .where('operator', '=', operator)
    .where('retiredAt', 'is', null)
    .execute();
  await recordAuditEvent(scope, { action: 'payment_settings_changed' });
}

export async function saveOperatorKeys(
  scope: SchoolScope,
  credentials: OperatorCredentials,
  isSandbox: boolean,
): Promise<void> {
  const { operator, keys } = credentials;
  await lockSchool(scope);
  const wasSandboxAllowed = await isSandboxAllowed(scope);
  if (isSandbox && !wasSandboxAllowed) {
    throw new ApiError('sandbox_disabled', 'isSandbox must be false once production keys have been saved');
  }
  if (!isSandbox && wasSandboxAllowed) {
    await switchToProduction(scope);
  }
  await retireOperatorKeys(scope, operator);
  await scope.db
    .insertInto('operatorAccounts')
    .values({
      operator,
      isSandbox,
      merchantId: getMerchantId(credentials),
      encryptedKeys: encryptText(scope, JSON.stringify(keys)),
      createdAt: scope.now,
    })
    .execute();
}

/** The order's link is discarded, so the order expires unpaid. */
export async function checkOperatorKeys(
  check: KeyCheck,
  services: Services,
  request: FastifyRequest,
): Promise<void> {
  const { account, payer } = await runInSchool(services, check.schoolId, async (scope) => ({
    account: await requireActiveAccount(scope, check.operator),
    payer: await loadPayer(scope, check.userId, request),
  }));
  const details = { amount: CHECK_AMOUNT, description: CHECK_DESCRIPTIONS[payer.language], payer };
  await createOperatorOrder(services, account, details, 'operator_keys_rejected');
}
