import { defineMessages } from '../../i18n/defineMessages';

export const useMakeupsMessages = defineMessages('makeups', {
  title: { en: 'Make-up', pl: 'Odrabianie' },
  missedClass: { en: 'For {{group}}, {{date}}', pl: 'Za: {{group}}, {{date}}' },
  toBook: { en: 'Book a make-up', pl: 'Wybierz termin odrabiania' },
  useBy: { en: 'Use by {{date}}', pl: 'Można odrobić do {{date}}' },
  slots: { en: 'Make-up slots', pl: 'Terminy odrabiania' },
  otherSlots: { en: 'Other slots', pl: 'Inne terminy' },
  allSlots: { en: 'Show all slots', pl: 'Pokaż wszystkie terminy' },
  freeSeats: {
    en: { one: '{{count}} free place', other: '{{count}} free places' },
    pl: { one: '{{count}} wolne miejsce', few: '{{count}} wolne miejsca', many: '{{count}} wolnych miejsc' },
  },
  none: { en: 'No make-up available', pl: 'Brak możliwości odrobienia' },
  noOtherSlot: { en: 'No other slot', pl: 'Nie ma innych terminów' },
  no_matching_group: {
    en: 'The school has no other group of this kind at the same price.',
    pl: 'Szkoła nie ma innej grupy tego rodzaju w tej samej cenie.',
  },
  no_class_in_window: {
    en: 'No matching group has a class by {{date}}.',
    pl: 'Żadna pasująca grupa nie ma zajęć do {{date}}.',
  },
  schedule_clash: {
    en: 'The matching classes overlap the child’s other classes.',
    pl: 'Pasujące terminy pokrywają się z innymi zajęciami dziecka.',
  },
  no_free_seat: {
    en: 'The matching classes are full. A place may come free by {{date}}.',
    pl: 'Na pasujących zajęciach nie ma miejsc. Do {{date}} któreś może się zwolnić.',
  },
  expired: { en: 'It was valid until {{date}}.', pl: 'Termin na odrobienie minął {{date}}.' },
  cancelled: { en: 'It was cancelled.', pl: 'Odrabianie zostało anulowane.' },
  booked: { en: 'Make-up booked', pl: 'Odrabianie zarezerwowane' },
  bookedBadge: { en: 'Booked', pl: 'Zarezerwowane' },
  used: { en: 'Make-up used', pl: 'Odrabianie wykorzystane' },
  book: { en: 'Book', pl: 'Zarezerwuj' },
  bookTitle: { en: 'Book this class?', pl: 'Zarezerwować ten termin?' },
  bookTerms: {
    en: 'You can change it until 2 hours before. A missed make-up is not returned.',
    pl: 'Termin można zmienić do 2 godzin przed zajęciami. Opuszczone odrabianie przepada.',
  },
  changeUntil: { en: 'You can change it until {{deadline}}', pl: 'Zmiana możliwa do {{deadline}}' },
  changeClosed: { en: 'It can no longer be changed', pl: 'Nie można go już zmienić' },
  change: { en: 'Change', pl: 'Zmień termin' },
  changeOrCancel: { en: 'Change or cancel', pl: 'Zmień lub zrezygnuj' },
  cancelBooking: { en: 'Cancel booking', pl: 'Zrezygnuj' },
  keepBooking: { en: 'Keep it', pl: 'Zostaw' },
  cancelBookingTitle: { en: 'Cancel this booking?', pl: 'Zrezygnować z tego terminu?' },
  cancelBookingMessage: {
    en: 'You can book another class until {{date}}.',
    pl: 'Inny termin można wybrać do {{date}}.',
  },
  grant: { en: 'Grant', pl: 'Przyznaj' },
  grantClassTitle: { en: 'Grant everyone a make-up?', pl: 'Przyznać wszystkim odrabianie?' },
  grantChildTitle: { en: 'Grant a make-up?', pl: 'Przyznać odrabianie?' },
  grantMessage: {
    en: 'A child gets one make-up for this class. It lasts for the group’s make-up window, and at least 7 days.',
    pl: 'Za te zajęcia dziecko dostaje jedno odrabianie. Jest ważne tyle dni, ile ustawiono w grupie, co najmniej 7.',
  },
  grantedCount: {
    en: { one: '{{count}} make-up granted', other: '{{count}} make-ups granted' },
    pl: {
      one: 'Przyznano odrabianie {{count}} dziecku',
      few: 'Przyznano odrabianie {{count}} dzieciom',
      many: 'Przyznano odrabianie {{count}} dzieciom',
    },
  },
  nothingGranted: {
    en: 'Nobody in this class is without a make-up',
    pl: 'Wszyscy z tej listy mają już odrabianie',
  },
  revoke: { en: 'Revoke make-up', pl: 'Cofnij odrabianie' },
  revokeTitle: { en: 'Revoke this make-up?', pl: 'Cofnąć to odrabianie?' },
  revokeMessage: {
    en: 'The family loses it, together with any booking.',
    pl: 'Rodzina straci je razem z ewentualną rezerwacją.',
  },
  settingsTitle: { en: 'Make-ups', pl: 'Odrabianie zajęć' },
  freedSeats: { en: 'Offer places freed by absences', pl: 'Udostępniaj miejsca zwolnione przez nieobecnych' },
  freedSeatsHint: {
    en: 'A full group takes a guest for each child reported absent. Once that place is booked, the report cannot be undone.',
    pl: 'Pełna grupa przyjmie jedną osobę za każdą zgłoszoną nieobecność. Po zajęciu miejsca zgłoszenia nie da się cofnąć.',
  },
  rules: { en: 'How make-ups work', pl: 'Jak działa odrabianie' },
  noticeRule: { en: 'Report 2 hours ahead', pl: 'Zgłoszenie 2 godziny wcześniej' },
  noticeRuleHint: {
    en: 'A later report is excused but earns no make-up. You can still grant one from the class’s attendance list.',
    pl: 'Późniejsze zgłoszenie usprawiedliwia, ale nie daje odrabiania. Możesz je przyznać na liście obecności.',
  },
  slotRule: { en: 'Same price and category', pl: 'Ta sama cena i kategoria' },
  slotRuleHint: {
    en: 'Families choose among the free places of such groups.',
    pl: 'Rodziny wybierają spośród wolnych miejsc w takich grupach.',
  },
  windowRule: { en: 'Each group has its own window', pl: 'Każda grupa ma własny czas na odrobienie' },
  windowRuleHint: {
    en: 'Set the number of days and the category in the group.',
    pl: 'Liczbę dni i kategorię ustawisz w grupie.',
  },
});
