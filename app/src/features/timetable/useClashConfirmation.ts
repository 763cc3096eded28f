import type { Clash, ClashDetails } from '@attendance/contract';
import { hasErrorCode } from '../../api/apiError';
import { capitalizeText, useFormatters } from '../../i18n/useFormatters';
import { requestConfirmation } from '../../ui/overlay/overlayStore';
import { useEditingMessages } from './editing/messages';
import { formatTimeRange } from './times';

type TimetableWrite = (allowsClashes: boolean) => Promise<unknown>;

/**
 * Returns a function that runs a write and repeats it if the admin accepts its clashes.
 * The function resolves to false when the admin declines.
 */
export function useClashConfirmation(): (write: TimetableWrite) => Promise<boolean> {
  const t = useEditingMessages();
  const { formatDate } = useFormatters();

  function describeClash(clash: Clash): string {
    const { kind, name, groupName, date } = clash;
    const heading = `${capitalizeText(formatDate(date, 'weekdayShort'))}, ${formatTimeRange(clash)}`;
    return `${heading}\n${t(`${kind}Clash`, { name, groupName })}`;
  }

  function confirmClashes({ clashes, clashCount }: ClashDetails): Promise<boolean> {
    const paragraphs = clashes.map(describeClash);
    if (clashCount > clashes.length) {
      paragraphs.push(t('moreClashes', { clashCount: clashCount - clashes.length }));
    }
    return requestConfirmation({
      title: t('clashTitle'),
      message: paragraphs.join('\n\n'),
      confirmLabel: t('saveAnyway'),
      cancelLabel: t('goBack'),
    });
  }

  return async (write) => {
    try {
      await write(false);
    } catch (error) {
      if (!hasErrorCode(error, 'class_clash')) {
        throw error;
      }
      if (!(await confirmClashes(error.extras.details as ClashDetails))) {
        return false;
      }
      await write(true);
    }
    return true;
  };
}
