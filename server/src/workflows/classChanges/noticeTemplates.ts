import { formatDate, type Language } from '@attendance/contract';
import type { NotificationDraft } from '../../features/notifications';
import type { ClassSummaryRow } from '../../features/timetable';
import {
  formatClassDates,
  formatClassList,
  formatClassName,
  formatMoveTarget,
  formatSlot,
  joinLines,
  NOTICE_PHRASES,
  type NoticeClasses,
} from './noticeFormat';

export interface NoticeTemplate {
  event: 'class_changed' | 'class_cancelled';
  buildText: (classes: NoticeClasses) => NotificationDraft['text'];
}

type TextBuilder = (
  classes: NoticeClasses,
  phrases: (typeof NOTICE_PHRASES)[Language],
  language: Language,
) => NotificationDraft['text'][Language];

function defineTemplate(event: NoticeTemplate['event'], buildText: TextBuilder): NoticeTemplate {
  return {
    event,
    buildText: (classes) => ({
      en: buildText(classes, NOTICE_PHRASES.en, 'en'),
      pl: buildText(classes, NOTICE_PHRASES.pl, 'pl'),
    }),
  };
}

export const CLASS_CANCELLED = defineTemplate('class_cancelled', ([summary], phrases, language) => ({
  title: `${phrases.cancelled}: ${formatClassName(summary, language)}`,
  body: joinLines(
    phrases.singleNotHeld,
    summary.cancellationReason && `${phrases.reason}: ${summary.cancellationReason}`,
  ),
}));

export const DAYS_OFF_ADDED = defineTemplate('class_cancelled', (classes, phrases, language) => ({
  title: `${phrases.daysOff}: ${[...new Set(classes.map((summary) => summary.cancellationReason))].join(', ')}, ${formatClassDates(classes, language)}`,
  body: joinLines(phrases.notHeld, formatClassList(classes, language)),
}));

export const CLASSES_ENDED = defineTemplate('class_cancelled', (classes, phrases, language) => ({
  title: `${phrases.ended}: ${classes[0].groupName}, ${phrases.from} ${formatDate(classes[0].date, 'short', language)}`,
  body: joinLines(phrases.notHeld, formatClassList(classes, language)),
}));

export const CLASS_RESTORED = defineTemplate('class_changed', ([summary], phrases, language) => ({
  title: `${phrases.restored}: ${formatClassName(summary, language)}`,
  body: formatSlot(summary, 'weekdayLong', language),
}));

export const DAY_OFF_REMOVED = defineTemplate('class_changed', (classes, phrases, language) => ({
  title: `${phrases.daysOffRemoved}: ${formatClassDates(classes, language)}`,
  body: formatClassList(classes, language),
}));

export const CLASS_ADDED = defineTemplate('class_changed', ([summary], phrases, language) => ({
  title: `${phrases.added}: ${formatClassName(summary, language)}`,
  body: formatSlot(summary, 'weekdayLong', language),
}));

export const SERIES_ADDED = defineTemplate('class_changed', (classes, phrases, language) => ({
  title: `${phrases.seriesAdded}: ${classes[0].groupName}, ${formatClassDates(classes, language)}`,
  body: formatClassList(classes, language),
}));

export const SUBSTITUTE_CHANGED = defineTemplate('class_changed', (classes, phrases, language) => {
  const [{ hasSubstitute, teacherName, groupName }] = classes;
  return {
    title: `${hasSubstitute ? phrases.substitute : phrases.substituteRemoved}: ${groupName}, ${formatClassDates(classes, language)}`,
    body: joinLines(teacherName && `${phrases.teacher}: ${teacherName}`, formatClassList(classes, language)),
  };
});

export function createClassMovedTemplate(previous: ClassSummaryRow): NoticeTemplate {
  return defineTemplate('class_changed', ([summary], phrases, language) => ({
    title: `${phrases.changed}: ${formatClassName(previous, language)} → ${formatMoveTarget(previous, summary, language)}`,
    body: joinLines(
      `${phrases.after}: ${formatSlot(summary, 'weekdayLong', language)}`,
      summary.locationId !== previous.locationId && summary.address,
      `${phrases.before}: ${formatSlot(previous, 'weekdayLong', language)}`,
    ),
  }));
}

/** `previous` and `current` are the first class of the edit, before and after it. */
export function createSeriesMovedTemplate(
  previous: ClassSummaryRow,
  current: ClassSummaryRow,
): NoticeTemplate {
  return defineTemplate('class_changed', (classes, phrases, language) => {
    const firstDate = formatDate(
      previous.date < current.date ? previous.date : current.date,
      'short',
      language,
    );
    const cancelledClasses = classes.filter(({ status }) => status === 'cancelled');
    return {
      title: `${phrases.seriesChanged}: ${current.groupName}, ${phrases.from} ${firstDate}`,
      body: joinLines(
        `${phrases.after}: ${formatSlot(current, 'weekdayName', language)}`,
        current.locationId !== previous.locationId && current.address,
        `${phrases.before}: ${formatSlot(previous, 'weekdayName', language)}`,
        cancelledClasses.length > 0 && phrases.notHeld,
        formatClassList(cancelledClasses, language),
      ),
    };
  });
}
