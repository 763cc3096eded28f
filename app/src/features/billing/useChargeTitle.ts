import { formatChargeTitle, type Charge } from '@attendance/contract';
import { useLanguage } from '../../i18n/defineMessages';

/** Returns a function that names a charge, keeping its month and year on one line. */
export function useChargeTitle(): (charge: Charge) => string {
  const language = useLanguage();
  return (charge) => formatChargeTitle(charge, language).replace(/ (?=\d{4}$)/, '\u00a0');
}
