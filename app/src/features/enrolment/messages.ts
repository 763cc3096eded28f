import { defineMessages } from '../../i18n/defineMessages';

export const useEnrolmentMessages = defineMessages('enrolment', {
  addChild: { en: 'Add child', pl: 'Dodaj dziecko' },
  addChildFirst: { en: 'Add your child to request a place', pl: 'Dodaj dziecko, aby wysłać zgłoszenie' },
  currentGroups: { en: 'Groups and requests', pl: 'Grupy i zgłoszenia' },
  chooseGroup: { en: 'Choose a group', pl: 'Wybierz grupę' },
  noOtherGroups: { en: 'No other groups to choose from', pl: 'Brak innych grup do wyboru' },
  requestPlace: { en: 'Request a place', pl: 'Wyślij zgłoszenie' },
  requestSent: { en: 'Request sent', pl: 'Zgłoszenie wysłane' },
  enrolInGroup: { en: 'Enrol in a group', pl: 'Zapisz do grupy' },
  enrol: { en: 'Enrol', pl: 'Zapisz' },
  enrolled: { en: 'Enrolled in {{groupName}}', pl: 'Zapisano do grupy {{groupName}}' },
  groupFullTitle: { en: '“{{groupName}}” is full', pl: 'Grupa „{{groupName}}” jest pełna' },
  groupFullMessage: {
    en: 'The child can wait for a place on its waiting list.',
    pl: 'Dziecko może poczekać na miejsce na liście rezerwowej.',
  },

  pending: { en: 'Awaiting approval', pl: 'Czeka na decyzję' },
  waitlistPosition: { en: 'Waiting list, position {{position}}', pl: 'Lista rezerwowa, poz. {{position}}' },
  offered: { en: 'Place offered', pl: 'Propozycja miejsca' },
  offerHint: { en: 'The school will confirm the enrolment.', pl: 'Szkoła potwierdzi zapis.' },
  cancelRequest: { en: 'Cancel request', pl: 'Wycofaj zgłoszenie' },
  leaveWaitingList: { en: 'Leave the waiting list', pl: 'Wypisz z listy rezerwowej' },
  declineOffer: { en: 'Decline the place', pl: 'Zrezygnuj z miejsca' },
  cancelRequestMessage: {
    en: 'If you change your mind, a new request goes to the end of the queue.',
    pl: 'Jeśli zmienisz zdanie, nowe zgłoszenie trafi na koniec kolejki.',
  },
  keepRequest: { en: 'Keep it', pl: 'Zostaw' },

  fromDate: { en: 'From {{date}}', pl: 'Od {{date}}' },
  untilDate: { en: 'Until {{date}}', pl: 'Do {{date}}' },
  discountBadge: { en: '{{discount}} off', pl: 'Zniżka {{discount}}' },

  withdraw: { en: 'Withdraw', pl: 'Wypisz z grupy' },
  withdrawTitle: { en: 'Withdraw from the group?', pl: 'Wypisać z grupy?' },
  withdrawMessage: {
    en: 'This takes effect at once. The place can go to another child, and unused make-ups are cancelled.',
    pl: 'Rezygnacja działa od razu. Miejsce może zająć inne dziecko, a niewykorzystane odrabiania przepadną.',
  },
  remainingAmount: { en: 'Still to pay', pl: 'Zostaje do zapłaty' },
  remainingAmountHint: { en: 'This month and earlier', pl: 'Ten miesiąc i wcześniejsze' },
  cancelledAmount: { en: 'Cancelled', pl: 'Anulujemy' },
  cancelledAmountHint: { en: 'Later months', pl: 'Kolejne miesiące' },
  releasedAmount: { en: 'Becomes credit', pl: 'Wróci jako nadpłata' },
  releasedAmountHint: { en: 'Already paid for later months', pl: 'Wpłaty za kolejne miesiące' },
  withdrawn: { en: 'Withdrawn from {{groupName}}', pl: 'Wypisano z grupy {{groupName}}' },

  moveToGroup: { en: 'Move to another group', pl: 'Przenieś do innej grupy' },
  move: { en: 'Move', pl: 'Przenieś' },
  newGroup: { en: 'New group', pl: 'Nowa grupa' },
  moveDate: { en: 'From', pl: 'Od dnia' },
  moveHint: {
    en: 'Past attendance and the discount stay. The month of the move is charged once.',
    pl: 'Dotychczasowe obecności i zniżka zostają. Za miesiąc zmiany naliczamy jedną opłatę.',
  },
  cancelMove: { en: 'Cancel the move', pl: 'Odwołaj przeniesienie' },

  discount: { en: 'Standing discount', pl: 'Stała zniżka' },
  noDiscount: { en: 'None', pl: 'Brak' },
  discountPercent: { en: 'Percent', pl: 'Procent' },
  discountAmount: { en: 'Amount', pl: 'Kwota' },
  discountHint: { en: 'Charges already issued do not change.', pl: 'Opłaty już naliczone się nie zmienią.' },

  childrenAhead: {
    en: {
      one: '{{count}} child is ahead on the waiting list',
      other: '{{count}} children are ahead on the waiting list',
    },
    pl: {
      one: '{{count}} dziecko jest wyżej na liście rezerwowej',
      few: '{{count}} dzieci jest wyżej na liście rezerwowej',
      many: '{{count}} dzieci jest wyżej na liście rezerwowej',
    },
  },
  firstDate: { en: 'Start date', pl: 'Data rozpoczęcia' },
  firstClass: { en: 'First class: {{date}}', pl: 'Pierwsze zajęcia: {{date}}' },
  noClassesPlanned: { en: 'No classes are planned yet', pl: 'Nie ma jeszcze zaplanowanych zajęć' },
  firstCharge: { en: 'First charge', pl: 'Pierwsza opłata' },
  chargeMonth: { en: 'First month', pl: 'Pierwszy miesiąc' },
  fullPrice: { en: 'Full price', pl: 'Pełna cena' },
  share: {
    en: '{{remainingClassCount}} of {{classCount}} classes: {{amount}}',
    pl: '{{remainingClassCount}} z {{classCount}} zajęć: {{amount}}',
  },
  alreadyCharged: {
    en: 'This month already has its charge, so none is added.',
    pl: 'Opłata za ten miesiąc już istnieje, więc nie dodamy nowej.',
  },

  linkTitle: { en: 'Enrolment link', pl: 'Link do zapisów' },
  linkIntro: {
    en: 'Put it on your website or on a poster. Parents see your groups and send a request, with no account or app.',
    pl: 'Umieść go na stronie lub plakacie. Rodzice zobaczą grupy i wyślą zgłoszenie bez konta i aplikacji.',
  },
  link: { en: 'Link', pl: 'Link' },
  schoolCode: { en: 'School code', pl: 'Kod szkoły' },
  openForm: { en: 'Open the form', pl: 'Otwórz formularz' },
  qrLabel: { en: 'QR code of the enrolment link', pl: 'Kod QR z linkiem do zapisów' },
  posterLine: { en: 'Scan the code to enrol your child', pl: 'Zeskanuj kod i zapisz dziecko na zajęcia' },
});
