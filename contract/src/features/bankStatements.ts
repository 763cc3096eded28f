import { object } from 'yup';
import { field } from '../core/field';
import { defineRoute } from '../core/route';
import { shape, type Infer } from '../core/shape';
import { createIssue } from '../core/validationIssue';
import { MANUAL_PAYMENT_METHODS, paymentShape } from './billing';
import { DATE_ORDERS, MAX_TABLE_BYTES, tableLayoutShape, tableOptionsInput } from './spreadsheets';

export const bankStatementsErrors = {
  statement_columns_missing: 422,
  transfer_already_assigned: 409,
  transfer_already_booked: 409,
} as const;

/** The `details` of a `transfer_already_booked` error. */
export type BookedTransfer = { date: string; amount: number; senderName: string; title: string };

export const STATEMENT_LIMITS = {
  previewRowCount: 2000,
  deferredRowCount: 500,
  suggestionCount: 500,
} as const;

export const STATEMENT_FIELDS = [
  'date',
  'amount',
  'title',
  'senderName',
  'senderAccount',
  'currency',
  'debit',
  'balance',
  'transactionId',
] as const;
export type StatementField = (typeof STATEMENT_FIELDS)[number];

const STATEMENT_PROBLEMS = [
  'missingDate',
  'invalidDate',
  'ambiguousDate',
  'futureDate',
  'missingAmount',
  'invalidAmount',
  'ambiguousAmount',
  'amountTooLarge',
  'foreignCurrency',
] as const;
export type StatementProblem = (typeof STATEMENT_PROBLEMS)[number];

const TRANSFER_MATCH_KINDS = ['reference', 'account', 'similarReference', 'name'] as const;
export type TransferMatchKind = (typeof TRANSFER_MATCH_KINDS)[number];

const TRANSFER_WARNINGS = [
  'possibleDuplicate',
  'severalFamilies',
  'operatorPayout',
  'beforeFamilyAdded',
  'deferred',
  'voided',
] as const;

export const TRANSFER_VIEWS = ['unassigned', 'assigned', 'ignored'] as const;
export type TransferView = (typeof TRANSFER_VIEWS)[number];

const statementOptionsInput = tableOptionsInput.shape({ dateOrder: field.optional(field.enum(DATE_ORDERS)) });
export type StatementOptions = Infer<typeof statementOptionsInput>;

const ROW_NUMBERS_PATTERN = new RegExp(`^\\d{1,7}(,\\d{1,7}){0,${STATEMENT_LIMITS.deferredRowCount - 1}}$`);

const statementImportInput = statementOptionsInput.shape({
  /** The comma-separated numbers of matched rows to leave unassigned. */
  deferredRows: field.optional(
    field.line(4000).matches(ROW_NUMBERS_PATTERN, { message: createIssue('invalid') }),
  ),
});
export type StatementImportInput = Infer<typeof statementImportInput>;

const transferFields = {
  date: shape.date,
  amount: shape.amount,
  senderName: shape.string,
  title: shape.string,
  match: shape.nullable(
    shape.object({
      guardianId: shape.id,
      guardianName: shape.string,
      childNames: shape.array(shape.string),
      kind: shape.enum(TRANSFER_MATCH_KINDS),
    }),
  ),
  warning: shape.nullable(shape.enum(TRANSFER_WARNINGS)),
};

/** A payment that the office recorded itself and that may be the same money as a transfer. */
const recordedPaymentShape = shape.object({
  date: shape.date,
  method: shape.enum(MANUAL_PAYMENT_METHODS),
  guardianName: shape.string,
});
export type RecordedPayment = Infer<typeof recordedPaymentShape>;

const previewTransferShape = shape.object({
  ...transferFields,
  rowNumber: shape.integer,
  recordedPayment: shape.nullable(recordedPaymentShape),
});
export type PreviewTransfer = Infer<typeof previewTransferShape>;

const previewGroupShape = shape.object({
  count: shape.integer,
  amount: shape.amount,
  /** At most `STATEMENT_LIMITS.previewRowCount`. */
  transfers: shape.array(previewTransferShape),
});

const problemRowShape = shape.object({
  rowNumber: shape.integer,
  problem: shape.enum(STATEMENT_PROBLEMS),
  value: shape.string,
  description: shape.string,
});
export type StatementProblemRow = Infer<typeof problemRowShape>;

const statementPreviewShape = shape.object({
  layout: tableLayoutShape,
  missingFields: shape.array(shape.enum(STATEMENT_FIELDS)),
  booked: previewGroupShape,
  linked: previewGroupShape,
  unassigned: previewGroupShape,
  duplicateCount: shape.integer,
  outgoingCount: shape.integer,
  problemCount: shape.integer,
  problems: shape.array(problemRowShape),
});
export type StatementPreview = Infer<typeof statementPreviewShape>;

const importedTransferShape = shape.object({
  ...transferFields,
  id: shape.id,
  status: shape.enum(['unassigned', 'booked', 'linked', 'ignored']),
  senderAccount: shape.nullable(shape.string),
  recordedPayment: shape.nullable(recordedPaymentShape),
  payments: shape.array(paymentShape),
});
export type ImportedTransfer = Infer<typeof importedTransferShape>;

const transferFilterInput = object({
  view: field.enum(TRANSFER_VIEWS),
  search: field.search,
  offset: field.offset,
});
export type TransferFilter = Infer<typeof transferFilterInput>;

const transferAssignmentInput = object({
  guardianId: field.id,
  /** The admin's answer after a call returned `recordedPayment`. */
  isRecordedPayment: field.optional(field.boolean),
});
export type TransferAssignmentInput = Infer<typeof transferAssignmentInput>;

export const bankStatementsRoutes = {
  previewStatementImport: defineRoute({
    method: 'POST',
    path: '/api/bank-statements/preview',
    summary: 'Show what importing a bank statement would do; nothing is written',
    access: ['admin'],
    input: statementOptionsInput,
    output: statementPreviewShape,
    maxUploadBytes: MAX_TABLE_BYTES,
    isRepeatable: true,
    isAllowedAfterTrial: true,
  }),
  importStatement: defineRoute({
    method: 'POST',
    path: '/api/bank-statements',
    summary: "Store a statement's new incoming transfers and book the matched ones",
    access: ['admin'],
    input: statementImportInput,
    output: shape.object({
      bookedCount: shape.integer,
      bookedAmount: shape.amount,
      linkedCount: shape.integer,
      unassignedCount: shape.integer,
      problemCount: shape.integer,
    }),
    maxUploadBytes: MAX_TABLE_BYTES,
    isAllowedAfterTrial: true,
  }),
  getTransferSummary: defineRoute({
    method: 'GET',
    path: '/api/bank-transfers/summary',
    summary: 'Count the unassigned transfers and give the date of the latest imported one',
    access: ['admin'],
    output: shape.object({
      unassignedCount: shape.integer,
      unassignedAmount: shape.amount,
      lastDate: shape.nullable(shape.date),
    }),
  }),
  listTransfers: defineRoute({
    method: 'GET',
    path: '/api/bank-transfers',
    summary: 'List imported transfers, newest first',
    access: ['admin'],
    input: transferFilterInput,
    output: shape.page(importedTransferShape),
  }),
  assignTransfer: defineRoute({
    method: 'POST',
    path: '/api/bank-transfers/:transferId/assignment',
    summary: 'Assign a transfer to a guardian, or return the recorded payment that may be the same money',
    access: ['admin'],
    input: transferAssignmentInput,
    output: shape.object({ recordedPayment: shape.nullable(recordedPaymentShape) }),
    isAllowedAfterTrial: true,
  }),
  acceptTransferSuggestions: defineRoute({
    method: 'POST',
    path: '/api/bank-transfers/assignments',
    summary: 'Book several unassigned transfers, except those that the office may have recorded',
    access: ['admin'],
    input: object({
      assignments: field.list(
        object({ transferId: field.id, guardianId: field.id }),
        1,
        STATEMENT_LIMITS.suggestionCount,
      ),
    }),
    output: shape.object({ bookedCount: shape.integer }),
    isAllowedAfterTrial: true,
  }),
  ignoreTransfer: defineRoute({
    method: 'POST',
    path: '/api/bank-transfers/:transferId/ignore',
    summary: "Mark an unassigned transfer as not a family's payment",
    access: ['admin'],
    isAllowedAfterTrial: true,
  }),
  reopenTransfer: defineRoute({
    method: 'POST',
    path: '/api/bank-transfers/:transferId/reopen',
    summary: 'Make an ignored or linked transfer unassigned again; no payment changes',
    access: ['admin'],
    isAllowedAfterTrial: true,
  }),
};
