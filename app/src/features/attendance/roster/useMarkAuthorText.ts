import { joinDetails, useFormatters } from '../../../i18n/useFormatters';
import type { RosterRow } from '../rosterRows';

/** Who marked the row and when. Null while the row is unmarked or its mark is not sent yet. */
export function useMarkAuthorText({ entry, isUnsent }: RosterRow): string | null {
  const { formatDateTime } = useFormatters();
  return entry.markedAt && !isUnsent ? joinDetails(entry.markedByName, formatDateTime(entry.markedAt)) : null;
}
