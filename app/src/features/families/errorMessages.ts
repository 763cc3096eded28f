import type { familiesErrors } from '@attendance/contract';
import type { Message } from '../../i18n/defineMessages';

export const familiesErrorMessages: Record<keyof typeof familiesErrors, Message> = {
  child_already_added: { en: 'This child has already been added.', pl: 'To dziecko jest już dodane.' },
  child_limit_reached: {
    en: 'A guardian can have up to {{max}} children.',
    pl: 'Opiekun może mieć przypisanych najwyżej {{max}} dzieci.',
  },
  child_is_enrolled: {
    en: '{{name}} is still in a group or waiting for a place. Withdraw the child first.',
    pl: '{{name}} nadal jest w grupie lub czeka na miejsce. Najpierw wypisz dziecko.',
  },
  child_has_history: {
    en: 'This child has a history at the school, so the profile can only be archived.',
    pl: 'To dziecko ma historię w szkole, więc profil można tylko zarchiwizować.',
  },
  guardian_limit_reached: {
    en: 'A child can have up to {{max}} guardians.',
    pl: 'Dziecko może mieć najwyżej {{max}} opiekunów.',
  },
  guardian_is_primary: {
    en: 'Choose another primary guardian first.',
    pl: 'Najpierw wybierz innego głównego opiekuna.',
  },
  guardian_has_login: {
    en: 'This guardian already uses the app, so this cannot be changed.',
    pl: 'Ten opiekun korzysta już z aplikacji, więc nie można tego zmienić.',
  },
  guardian_has_linked_children: {
    en: 'This guardian is also linked to a child of another family. Unlink them from that child first.',
    pl: 'Ten opiekun jest też przypisany do dziecka z innej rodziny. Najpierw odłącz go od tego dziecka.',
  },
  family_has_balance: {
    en: 'This family has unpaid charges, credit or a pending payment. Settle the balance first.',
    pl: 'Ta rodzina ma nieopłacone należności, nadpłatę lub płatność w toku. Najpierw rozlicz saldo.',
  },
  family_is_archived: {
    en: 'This family is archived. Restore it first.',
    pl: 'Ta rodzina jest w archiwum. Najpierw ją przywróć.',
  },
};
