import { addDays, countDaysBetween, type TrialStatus } from '@attendance/contract';
import type { Selectable } from 'kysely';
import type { Schools } from '../../core/db/schema.generated';
import { toInstant, toLocalDate, toLocalInstant } from '../../core/timeZone';

export const TRIAL_COLUMNS = ['plan', 'trialEndsAt', 'timeZone', 'activationRequestedAt'] as const;
type TrialColumns = Pick<Selectable<Schools>, (typeof TRIAL_COLUMNS)[number]>;

/** Returns 00:00 in `timeZone`, `dayCount` days after `firstDate`. */
export function calculateTrialEnd(firstDate: string, dayCount: number, timeZone: string): Date {
  return toInstant(addDays(firstDate, dayCount), '00:00', timeZone);
}

/** Counts today. Returns 0 after the trial and null for an active school. */
export function calculateTrialDaysLeft(
  { plan, trialEndsAt, timeZone }: Omit<TrialColumns, 'activationRequestedAt'>,
  now: Date,
): number | null {
  if (plan === 'active') {
    return null;
  }
  return Math.max(0, countDaysBetween(toLocalDate(now, timeZone), toLocalDate(trialEndsAt, timeZone)));
}

export function buildTrialStatus(school: TrialColumns, now: Date): TrialStatus {
  const { plan, trialEndsAt, timeZone, activationRequestedAt } = school;
  const daysLeft = calculateTrialDaysLeft(school, now);
  return {
    // The stored plan becomes 'expired' only at the next sweep.
    plan: daysLeft === 0 ? 'expired' : plan,
    daysLeft,
    lastDate: addDays(toLocalDate(trialEndsAt, timeZone), -1),
    activationRequestedAt: activationRequestedAt && toLocalInstant(activationRequestedAt, timeZone),
  };
}
