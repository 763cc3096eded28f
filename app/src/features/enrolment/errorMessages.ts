import type { enrolmentErrors } from '@attendance/contract';
import type { Message } from '../../i18n/defineMessages';

export const enrolmentErrorMessages: Record<keyof typeof enrolmentErrors, Message> = {
  group_full: {
    en: 'There are not enough free places in “{{name}}”',
    pl: 'W grupie „{{name}}” brakuje wolnych miejsc',
  },
  group_closed: {
    en: 'This group is closed or ends before that date',
    pl: 'Ta grupa jest zamknięta lub kończy zajęcia przed tą datą',
  },
  enrolment_closed: {
    en: 'The school is not taking requests at the moment',
    pl: 'Szkoła nie przyjmuje teraz zgłoszeń',
  },
  too_many_open_requests: {
    en: 'This group cannot take more requests. Contact the school.',
    pl: 'Ta grupa nie przyjmuje już zgłoszeń. Skontaktuj się ze szkołą.',
  },
  request_closed: {
    en: 'This request has already been decided or cancelled',
    pl: 'To zgłoszenie zostało już rozpatrzone lub wycofane',
  },
  already_enrolled: { en: 'The child is already in this group', pl: 'Dziecko jest już w tej grupie' },
  enrolment_ended: {
    en: 'The child has already been withdrawn or moved from this group',
    pl: 'Dziecko zostało już wypisane lub przeniesione z tej grupy',
  },
  archived_child_not_enrollable: {
    en: 'This child is archived. The school must restore the profile first.',
    pl: 'Profil dziecka jest w archiwum. Szkoła musi go najpierw przywrócić.',
  },
  primary_guardian_required: {
    en: 'Only the primary guardian or the school can do this',
    pl: 'Może to zrobić tylko główny opiekun lub szkoła',
  },
};
