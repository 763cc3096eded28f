import { defineMessages } from '../../i18n/defineMessages';

export const usePaymentsMessages = defineMessages('payments', {
  pay: { en: 'Pay', pl: 'Zapłać' },
  payAmount: { en: 'Pay {{amount}}', pl: 'Zapłać {{amount}}' },
  retry: { en: 'Retry payment', pl: 'Ponów płatność' },
  chooseOperator: {
    en: 'Choose an operator. You will pay on its secure page.',
    pl: 'Wybierz operatora. Zapłacisz na jego bezpiecznej stronie.',
  },
  methods: { en: 'BLIK, card or instant transfer', pl: 'BLIK, karta lub szybki przelew' },
  sandboxTitle: { en: 'Test payment', pl: 'Płatność testowa' },
  sandboxMessage: {
    en: 'No real money is taken. It stops counting once the school turns on real payments.',
    pl: 'Nie pobieramy prawdziwych pieniędzy. Przestanie się liczyć, gdy szkoła włączy prawdziwe płatności.',
  },
  statusTitle: { en: 'Payment', pl: 'Płatność' },
  succeededTitle: { en: 'Payment succeeded', pl: 'Płatność przyjęta' },
  succeededMessage: {
    en: 'Thank you. Your balance is up to date.',
    pl: 'Dziękujemy. Saldo jest już aktualne.',
  },
  pendingTitle: { en: 'Payment pending', pl: 'Płatność w toku' },
  pendingMessage: {
    en: 'We are waiting for {{operator}} to confirm it. You can leave this screen: we keep checking.',
    pl: 'Czekamy na potwierdzenie od {{operator}}. Możesz opuścić ten ekran, będziemy sprawdzać dalej.',
  },
  failedTitle: { en: 'Payment failed', pl: 'Płatność nieudana' },
  failedMessage: {
    en: 'It was declined, cancelled or expired. No money was taken.',
    pl: 'Została odrzucona, anulowana lub wygasła. Pieniądze nie zostały pobrane.',
  },
  voidedTitle: { en: 'Payment voided', pl: 'Płatność unieważniona' },
  voidedMessage: { en: 'It no longer counts towards your balance.', pl: 'Nie jest już wliczana do salda.' },
  returnErrorTitle: { en: 'The payment was not authorised', pl: 'Płatność nie została autoryzowana' },
  returnErrorMessage: {
    en: 'You can retry now. We check this attempt before starting a new one.',
    pl: 'Możesz ją ponowić. Zanim zaczniemy nową próbę, sprawdzimy poprzednią.',
  },
  duplicateTitle: { en: 'This was already paid', pl: 'Te opłaty były już uregulowane' },
  duplicateMessage: {
    en: 'The surplus covers your other and future charges. For a refund, contact the office.',
    pl: 'Nadpłata pokryje pozostałe i przyszłe opłaty. W sprawie zwrotu skontaktuj się z biurem.',
  },
  charges: { en: 'What it is for', pl: 'Za co' },
  reference: { en: 'Transaction number', pl: 'Numer transakcji' },
  seeBalance: { en: 'See balance', pl: 'Zobacz saldo' },
});
