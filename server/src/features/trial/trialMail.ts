import { formatDate, type Language, type TrialStatus } from '@attendance/contract';

type LocalizedMail = Record<Language, { subject: string; text: string }>;

const RESTRICTIONS: Record<Language, string> = {
  en: 'After the trial, editing in the admin panel, automatic billing and new enrolment requests stop. Your data stays, and attendance, absences, payments and export keep working.',
  pl: 'Po okresie próbnym wyłączone są: edycja w panelu, automatyczne naliczanie opłat i nowe zgłoszenia. Dane zostają, a obecności, nieobecności, płatności i eksport nadal działają.',
};

function buildSubjects({ daysLeft }: TrialStatus): Record<Language, string> {
  switch (daysLeft) {
    case 0:
      return { en: 'The trial has ended', pl: 'Okres próbny minął' };
    case 1:
      return { en: 'Last day of the trial', pl: 'Ostatni dzień okresu próbnego' };
    default:
      return { en: `The trial ends in ${daysLeft} days`, pl: `Okres próbny kończy się za ${daysLeft} dni` };
  }
}

export function buildTrialMail(schoolName: string, status: TrialStatus, appUrl: string): LocalizedMail {
  const subjects = buildSubjects(status);
  return {
    en: {
      subject: `${subjects.en}: ${schoolName}`,
      text: [
        `Last day of the trial for ${schoolName}: ${formatDate(status.lastDate, 'medium', 'en')}.`,
        RESTRICTIONS.en,
        `Request activation:\n${appUrl}/trial`,
      ].join('\n\n'),
    },
    pl: {
      subject: `${subjects.pl}: ${schoolName}`,
      text: [
        `Ostatni dzień okresu próbnego szkoły ${schoolName}: ${formatDate(status.lastDate, 'medium', 'pl')}.`,
        RESTRICTIONS.pl,
        `Poproś o aktywację:\n${appUrl}/trial`,
      ].join('\n\n'),
    },
  };
}
