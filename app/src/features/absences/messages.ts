import { defineMessages } from '../../i18n/defineMessages';

export const useAbsencesMessages = defineMessages('absences', {
  title: { en: 'Class', pl: 'Zajęcia' },
  cancelled: { en: 'This class is cancelled', pl: 'Te zajęcia są odwołane' },
  report: { en: 'Report absence', pl: 'Zgłoś nieobecność' },
  reportByTime: {
    en: 'Report by {{time}} to keep a make-up',
    pl: 'Zgłoś do {{time}}, aby móc odrobić zajęcia',
  },
  reportByDate: {
    en: 'Report by {{time}} on {{date}} to keep a make-up',
    pl: 'Zgłoś do {{date}}, godz. {{time}}, aby móc odrobić zajęcia',
  },
  deadlinePassed: { en: 'It is too late for a make-up', pl: 'Na odrobienie jest już za późno' },
  deadlinePassedHint: {
    en: 'The deadline was {{time}}. A report still excuses the absence and tells the teacher.',
    pl: 'Termin minął o {{time}}. Zgłoszenie nadal usprawiedliwi nieobecność i trafi do nauczyciela.',
  },
  started: { en: 'Class already started', pl: 'Zajęcia już się rozpoczęły' },
  reported: { en: 'Absence reported', pl: 'Nieobecność zgłoszona' },
  undo: { en: 'Undo', pl: 'Cofnij' },
  undoTitle: { en: 'Undo the report?', pl: 'Cofnąć zgłoszenie?' },
  undoMessage: {
    en: 'The make-up booked for this absence will be cancelled.',
    pl: 'Odrabianie zarezerwowane za tę nieobecność zostanie anulowane.',
  },
  lateReport: {
    en: 'The absence was reported less than 2 hours before the class.',
    pl: 'Nieobecność zgłoszono później niż 2 godziny przed zajęciami.',
  },
  grant: { en: 'Grant a make-up', pl: 'Przyznaj odrabianie' },
  reportRange: { en: 'Away for longer?', pl: 'Dłuższa nieobecność?' },
  rangeRowHint: { en: 'One day or a range of dates', pl: 'Jeden dzień lub dłuższy okres' },
  rangeHint: {
    en: 'Every class on these dates is excused. Those at least 2 hours away earn a make-up, and make-ups booked for them are returned.',
    pl: 'Usprawiedliwimy wszystkie zajęcia w tych dniach. Te, do których zostały co najmniej 2 godziny, będzie można odrobić, a zarezerwowane na nie odrabianie wróci do wykorzystania.',
  },
  rangeReported: {
    en: { one: 'Absence reported for {{count}} class', other: 'Absence reported for {{count}} classes' },
    pl: {
      one: 'Zgłoszono {{count}} nieobecność',
      few: 'Zgłoszono {{count}} nieobecności',
      many: 'Zgłoszono {{count}} nieobecności',
    },
  },
  attendance: { en: 'Attendance', pl: 'Frekwencja' },
  attendedCount: {
    en: 'Classes attended: {{attended}} of {{total}}',
    pl: 'Obecności: {{attended}} z {{total}}',
  },
  noRecords: { en: 'No attendance has been taken yet', pl: 'Nie sprawdzano jeszcze obecności' },
  absencesAndMakeups: { en: 'Absences and make-ups', pl: 'Nieobecności i odrabianie' },
});
