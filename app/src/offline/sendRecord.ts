import type { CallApi } from '../api/apiClient';
import { ApiError, type ApiErrorCode } from '../api/apiError';
import type { JournalRecord, RefusalReason, RefusedMark } from './journal';

/** The errors that refuse a whole batch. Every other error is transient. */
const BATCH_REFUSAL_REASONS: Partial<Record<ApiErrorCode, RefusalReason>> = {
  not_found: 'class_not_found',
  membership_ended: 'access_ended',
  forbidden: 'access_ended',
  validation_failed: 'invalid_request',
  payload_too_large: 'invalid_request',
};

/** Sends the unsent marks of `record` and returns the refused ones. Rejects only with a transient error. */
export async function sendRecord(
  callApi: CallApi,
  userId: string,
  record: JournalRecord,
): Promise<RefusedMark[]> {
  const { batchId, membershipId, unsentMarks: marks } = record;
  const caller = { userId, membershipId, previewGuardianId: null };
  try {
    const { outcomes } = await callApi('markAttendanceBulk', { batchId, marks }, { caller });
    return marks.flatMap((mark, index) => {
      const outcome = outcomes[index] ?? 'invalid_request';
      return outcome === 'accepted' ? [] : [{ ...mark, reason: outcome }];
    });
  } catch (error) {
    const reason = error instanceof ApiError ? BATCH_REFUSAL_REASONS[error.code] : undefined;
    if (!reason) {
      throw error;
    }
    return marks.map((mark) => ({ ...mark, reason }));
  }
}
