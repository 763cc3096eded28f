import { defineMessages } from '../../i18n/defineMessages';

export const useTuitionMessages = defineMessages('tuition', {
  title: { en: 'Monthly charges', pl: 'Opłaty miesięczne' },
  automatic: { en: 'Issue automatically on the 1st', pl: 'Naliczaj automatycznie 1. dnia miesiąca' },
  automaticHint: {
    en: 'For the whole school, with standing discounts.',
    pl: 'Dla całej szkoły, z uwzględnieniem stałych zniżek.',
  },
  nextRun: { en: 'Next on {{date}}', pl: 'Następne naliczenie: {{date}}' },
  dueOn: { en: 'due {{date}}', pl: 'termin {{date}}' },
  listPrice: { en: 'instead of {{amount}}', pl: 'zamiast {{amount}}' },
  existingCharges: {
    en: {
      one: '{{count}} charge has already been issued for this month. Nobody is charged twice.',
      other: '{{count}} charges have already been issued for this month. Nobody is charged twice.',
    },
    pl: {
      one: 'Za ten miesiąc naliczono już {{count}} opłatę. Nikt nie zapłaci dwa razy.',
      few: 'Za ten miesiąc naliczono już {{count}} opłaty. Nikt nie zapłaci dwa razy.',
      many: 'Za ten miesiąc naliczono już {{count}} opłat. Nikt nie zapłaci dwa razy.',
    },
  },
  unbilledMonth: {
    en: 'Not yet charged for {{month}}: {{amount}}',
    pl: 'Do naliczenia za {{month}}: {{amount}}',
  },
  billMonth: { en: 'Bill the month', pl: 'Nalicz opłaty' },
  monthBilled: { en: 'This month is billed', pl: 'Opłaty są naliczone' },
  nothingToIssue: { en: 'Nothing to issue', pl: 'Nie ma nic do naliczenia' },
  noClassesHint: {
    en: 'A child is charged for a month in which their paid group has a class planned.',
    pl: 'Opłatę naliczamy za miesiąc, w którym dziecko ma zaplanowane zajęcia w płatnej grupie.',
  },
  issueCharges: {
    en: { one: 'Issue {{count}} charge', other: 'Issue {{count}} charges' },
    pl: { one: 'Nalicz {{count}} opłatę', few: 'Nalicz {{count}} opłaty', many: 'Nalicz {{count}} opłat' },
  },
  confirmTitle: { en: 'Issue the charges for {{month}}?', pl: 'Naliczyć opłaty za {{month}}?' },
  confirmMessage: {
    en: '{{amount}} in total, due {{date}}. Families will see the charges at once.',
    pl: 'Łącznie {{amount}}, termin {{date}}. Rodzice od razu zobaczą należności.',
  },
  confirm: { en: 'Issue', pl: 'Nalicz' },
});
