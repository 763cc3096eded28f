import type { Guardian } from '@attendance/contract';
import { formatPhone, joinLines } from '../../../i18n/useFormatters';
import { useGuardiansMessages } from './messages';

/** Returns a function that formats a phone number and an e-mail address on separate lines. */
export function useContactText(): (contacts: Pick<Guardian, 'phone' | 'email'>) => string {
  const t = useGuardiansMessages();
  return ({ phone, email }) => joinLines(phone && formatPhone(phone), email) || t('noContacts');
}
