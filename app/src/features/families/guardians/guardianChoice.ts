import type { Guardian, GuardianChoice } from '@attendance/contract';

export const NEW_GUARDIAN: GuardianChoice = { id: null, name: null, email: null, phone: null };

export function toGuardianChoice({ id, name }: Guardian): GuardianChoice {
  return { ...NEW_GUARDIAN, id, name };
}

export function isInvitableChoice({ id, email }: GuardianChoice): boolean {
  return id === null && Boolean(email);
}
