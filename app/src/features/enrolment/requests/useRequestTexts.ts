import { isOpenRequestStatus, type EnrolmentRequest } from '@attendance/contract';
import { joinDetails } from '../../../i18n/useFormatters';
import { useRequestsMessages } from './messages';

function preventWrapping(text: string): string {
  return text.replace(/ /g, '\u00a0');
}

/** Returns "Maja Lis, 7 years" and "Balet · 2 places left". */
export function useRequestTexts(request: EnrolmentRequest): { childText: string; groupText: string } {
  const t = useRequestsMessages();
  const { childName, age, groupName, freeCount, status } = request;
  const placesText = freeCount > 0 ? t('freePlaces', { count: freeCount }) : t('noFreePlaces');
  return {
    childText: age === null ? childName : `${childName}, ${preventWrapping(t('age', { count: age }))}`,
    groupText: joinDetails(groupName, isOpenRequestStatus(status) && preventWrapping(placesText)),
  };
}
