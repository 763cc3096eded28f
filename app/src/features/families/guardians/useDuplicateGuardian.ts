import { field, type GuardianChoice, type GuardianSummary } from '@attendance/contract';
import { useApiQuery } from '../../../api/useApiQuery';

function useGuardianByContact(
  key: 'email' | 'phone',
  typedValue: string | null,
): GuardianSummary | undefined {
  const search = field[key].isValidSync(typedValue) ? field[key].cast(typedValue) : null;
  const { data } = useApiQuery('searchGuardians', { search }, { isEnabled: search !== null });
  return data?.items.find((guardian) => guardian[key] === search);
}

/** Finds an existing guardian with the e-mail address or phone number that is being typed. */
export function useDuplicateGuardian({ email, phone }: GuardianChoice): GuardianSummary | undefined {
  const emailMatch = useGuardianByContact('email', email);
  const phoneMatch = useGuardianByContact('phone', phone);
  return emailMatch ?? phoneMatch;
}
