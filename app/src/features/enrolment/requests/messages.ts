import { defineMessages } from '../../../i18n/defineMessages';

export const useRequestsMessages = defineMessages('enrolmentRequests', {
  enrolmentLink: { en: 'Enrolment link', pl: 'Link do zapisów' },
  open: { en: 'Open', pl: 'Otwarte' },
  waitlist: { en: 'Waiting list', pl: 'Rezerwowe' },
  closed: { en: 'Closed', pl: 'Zamknięte' },
  emptyTitle: { en: 'No requests', pl: 'Brak zgłoszeń' },
  emptyMessage: {
    en: 'Requests from guardians and from your enrolment link appear here.',
    pl: 'Tu trafiają zgłoszenia od opiekunów i z linku do zapisów.',
  },
  shareLink: { en: 'Share the link', pl: 'Udostępnij link' },
  showAll: { en: 'Show all', pl: 'Pokaż wszystkie' },
  groupSectionTitle: { en: 'Requests and waiting list', pl: 'Zgłoszenia i lista rezerwowa' },

  age: {
    en: { one: '{{count}} year', other: '{{count}} years' },
    pl: { one: '{{count}} rok', few: '{{count}} lata', many: '{{count}} lat' },
  },
  freePlaces: {
    en: { one: '{{count}} place left', other: '{{count}} places left' },
    pl: { one: '{{count}} wolne miejsce', few: '{{count}} wolne miejsca', many: '{{count}} wolnych miejsc' },
  },
  noFreePlaces: { en: 'full', pl: 'brak miejsc' },
  approved: { en: 'Approved', pl: 'Przyjęte' },
  rejected: { en: 'Rejected', pl: 'Odrzucone' },
  withdrawn: { en: 'Cancelled', pl: 'Wycofane' },
  likelyDuplicate: { en: 'Likely duplicate', pl: 'Możliwy duplikat' },
  staleOffer: { en: 'Open for over {{hours}} hours', pl: 'Czeka ponad {{hours}} godz.' },
  bornOn: { en: 'born {{date}}', pl: 'ur. {{date}}' },
  sentByForm: { en: 'Public form, {{dateTime}}', pl: 'Formularz zapisów, {{dateTime}}' },
  sentInApp: { en: 'In the app, {{dateTime}}', pl: 'W aplikacji, {{dateTime}}' },
  showConsent: { en: 'Consent', pl: 'Zgoda' },
  groupFull: { en: 'The group is full', pl: 'Grupa jest pełna' },
  groupFullHint: {
    en: 'You can approve once a place is freed or you raise the capacity.',
    pl: 'Przyjmiesz dziecko, gdy zwolni się miejsce lub zwiększysz liczbę miejsc.',
  },

  duplicateQuestion: { en: 'Is this child already at the school?', pl: 'Czy to dziecko jest już w szkole?' },
  familyQuestion: { en: 'Is this family already at the school?', pl: 'Czy ta rodzina jest już w szkole?' },
  sameChild: { en: 'Same child: {{name}}', pl: 'To samo dziecko: {{name}}' },
  alreadyInGroup: { en: 'already in this group', pl: 'już w tej grupie' },
  sameGuardians: { en: 'guardians stay the same', pl: 'opiekunowie bez zmian' },
  sameFamily: { en: 'New child of {{name}}', pl: 'Nowe dziecko w rodzinie: {{name}}' },
  hasLogin: {
    en: 'Has an account and will see the child at once. Make sure it is the same person.',
    pl: 'Ma konto i od razu zobaczy dziecko. Upewnij się, że to ta sama osoba.',
  },
  newFamily: { en: 'New family', pl: 'Nowa rodzina' },
  newFamilyHint: { en: 'The invitation goes to {{email}}', pl: 'Zaproszenie wyślemy na {{email}}' },
  matchRequired: {
    en: 'First choose whether this child is already at the school',
    pl: 'Najpierw zaznacz, czy to dziecko jest już w szkole',
  },

  approve: { en: 'Approve', pl: 'Przyjmij' },
  reject: { en: 'Reject', pl: 'Odrzuć' },
  moveToWaitingList: { en: 'Move to waiting list', pl: 'Na listę rezerwową' },
  cancelForFamily: { en: 'Family declined', pl: 'Rodzina rezygnuje' },
  cancelTitle: { en: 'Cancel this request?', pl: 'Wycofać to zgłoszenie?' },
  cancelMessage: {
    en: 'It loses its position, and the family gets no message.',
    pl: 'Straci miejsce w kolejce, a rodzina nie dostanie wiadomości.',
  },
  cancelRequest: { en: 'Cancel request', pl: 'Wycofaj zgłoszenie' },
  rejectTitle: {
    en: { one: 'Reject this request?', other: 'Reject {{count}} requests?' },
    pl: {
      one: 'Odrzucić zgłoszenie?',
      few: 'Odrzucić {{count}} zgłoszenia?',
      many: 'Odrzucić {{count}} zgłoszeń?',
    },
  },
  reason: { en: 'Message to the family', pl: 'Wiadomość do rodziny' },
  reasonHint: {
    en: 'It goes with the notice of your decision.',
    pl: 'Dołączymy ją do powiadomienia o decyzji.',
  },
  deleteRequest: { en: 'Delete request', pl: 'Usuń zgłoszenie' },
  deleteTitle: { en: 'Delete this request?', pl: 'Usunąć to zgłoszenie?' },
  deleteMessage: {
    en: 'The child’s details and the contacts in this request are erased. This cannot be undone.',
    pl: 'Usuniemy dane dziecka i dane kontaktowe z tego zgłoszenia. Tego nie można cofnąć.',
  },
  deleted: { en: 'Request deleted', pl: 'Usunięto zgłoszenie' },

  select: { en: 'Select', pl: 'Zaznacz' },
  selectedCount: { en: 'Selected: {{count}}', pl: 'Zaznaczono: {{count}}' },
  approvedCount: { en: 'Approved: {{count}}', pl: 'Przyjęto: {{count}}' },
  approvedChild: { en: 'Approved: {{name}}', pl: 'Przyjęto: {{name}}' },
  approvedUninvitedChild: {
    en: 'Approved: {{name}}. No invitation was sent.',
    pl: 'Przyjęto: {{name}}. Nie wysłano zaproszenia.',
  },
  uninvitedCount: {
    en: 'Families not invited to the app: {{count}}',
    pl: 'Rodziny bez zaproszenia do aplikacji: {{count}}',
  },
  rejectedCount: { en: 'Rejected: {{count}}', pl: 'Odrzucono: {{count}}' },
  waitlisted: { en: 'Moved to the waiting list', pl: 'Przeniesiono na listę rezerwową' },
  refusedCount: { en: 'No place available: {{count}}', pl: 'Brak miejsca: {{count}}' },
  duplicateCount: {
    en: 'Likely duplicates to open one by one: {{count}}',
    pl: 'Możliwe duplikaty do sprawdzenia osobno: {{count}}',
  },
  approveTitle: {
    en: { one: 'Approve this request?', other: 'Approve {{count}} requests?' },
    pl: {
      one: 'Przyjąć zgłoszenie?',
      few: 'Przyjąć {{count}} zgłoszenia?',
      many: 'Przyjąć {{count}} zgłoszeń?',
    },
  },
  approveMessage: {
    en: 'Each child is charged the full price for the month of their first class, and the families are notified.',
    pl: 'Każdemu dziecku naliczymy pełną opłatę za miesiąc pierwszych zajęć i powiadomimy rodziny.',
  },
});
