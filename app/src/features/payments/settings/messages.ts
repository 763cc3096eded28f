import { defineMessages } from '../../../i18n/defineMessages';

export const useOperatorSettingsMessages = defineMessages('operatorSettings', {
  title: { en: 'Online payments', pl: 'Płatności online' },
  introduction: {
    en: 'Money goes straight to your account with the operator. One operator is enough; with two, families choose.',
    pl: 'Pieniądze trafiają prosto na konto szkoły u operatora. Wystarczy jeden operator; przy dwóch wybór należy do rodzica.',
  },
  disabledTitle: { en: 'Not connected', pl: 'Nie połączono' },
  disabledMessage: { en: 'Families do not see this operator.', pl: 'Rodzice nie widzą tego operatora.' },
  sharedSandboxTitle: { en: 'Test payments', pl: 'Płatności testowe' },
  sharedSandboxMessage: {
    en: 'On a shared test account. No money reaches the school.',
    pl: 'Na wspólnym koncie testowym. Pieniądze nie trafiają do szkoły.',
  },
  sandboxTitle: { en: 'Test payments', pl: 'Płatności testowe' },
  sandboxMessage: {
    en: '{{merchant}}. No money reaches the school.',
    pl: '{{merchant}}. Pieniądze nie trafiają do szkoły.',
  },
  productionTitle: { en: 'Real payments', pl: 'Prawdziwe płatności' },
  productionMessage: { en: '{{merchant}}. The keys are saved.', pl: '{{merchant}}. Klucze są zapisane.' },
  refusedTitle: { en: 'The operator refused the last order', pl: 'Operator odrzucił ostatnie zamówienie' },
  refusedMessage: {
    en: '{{merchant}}. Check the keys and their environment.',
    pl: '{{merchant}}. Sprawdź klucze i wybrane środowisko.',
  },
  enterKeys: { en: 'Enter {{operator}} keys', pl: 'Wpisz klucze {{operator}}' },
  replaceKeys: { en: 'Replace {{operator}} keys', pl: 'Zmień klucze {{operator}}' },
  checkKeys: { en: 'Check connection', pl: 'Sprawdź połączenie' },
  keysAccepted: { en: '{{operator}} accepted a test order', pl: 'Połączenie z {{operator}} działa' },
  removeKeys: { en: 'Disconnect', pl: 'Odłącz' },
  removeTitle: { en: 'Disconnect {{operator}}?', pl: 'Odłączyć {{operator}}?' },
  removeMessage: {
    en: 'New payments will not use these keys. Payments already under way will still be counted.',
    pl: 'Nowe płatności nie użyją tych kluczy. Rozpoczęte płatności zostaną zaksięgowane.',
  },
  payuDescription: {
    en: 'Nothing to register: the addresses go with each order.',
    pl: 'Adresów nie trzeba zgłaszać: wysyłamy je z każdym zamówieniem.',
  },
  autopayDescription: {
    en: 'Register both addresses in your Autopay service.',
    pl: 'Zgłoś oba adresy w konfiguracji serwisu Autopay.',
  },
  notificationUrl: { en: 'Notification address', pl: 'Adres powiadomień' },
  returnUrl: { en: 'Return address', pl: 'Adres powrotu' },
  keysTitle: { en: '{{operator}} keys', pl: 'Klucze {{operator}}' },
  keysHint: {
    en: 'Copy them from your {{operator}} panel. They are stored encrypted and never shown again.',
    pl: 'Skopiuj je z panelu {{operator}}. Zapiszemy je w postaci zaszyfrowanej i nie pokażemy ponownie.',
  },
  environment: { en: 'Environment', pl: 'Środowisko' },
  sandbox: { en: 'Sandbox', pl: 'Testowe (sandbox)' },
  production: { en: 'Production', pl: 'Produkcyjne' },
  payuMerchantId: { en: 'POS ID', pl: 'Id punktu płatności' },
  secondKey: { en: 'Second key (MD5)', pl: 'Drugi klucz (MD5)' },
  clientId: { en: 'OAuth client_id', pl: 'OAuth client_id' },
  clientSecret: { en: 'OAuth client_secret', pl: 'OAuth client_secret' },
  autopayMerchantId: { en: 'Service ID', pl: 'Identyfikator serwisu' },
  sharedKey: { en: 'Shared key', pl: 'Klucz współdzielony' },
  hashAlgorithm: { en: 'Hash algorithm', pl: 'Funkcja skrótu' },
  switchTitle: { en: 'Turn on real payments?', pl: 'Włączyć prawdziwe płatności?' },
  switchMessage: {
    en: 'All test payments will be voided, and the charges they covered will be open again. Test mode ends for both operators and cannot be turned back on.',
    pl: 'Wszystkie płatności testowe zostaną unieważnione, a pokryte nimi opłaty wrócą do zapłaty. Tryb testowy skończy się u obu operatorów i nie da się do niego wrócić.',
  },
  switchConfirm: { en: 'Turn on', pl: 'Włącz' },
});
