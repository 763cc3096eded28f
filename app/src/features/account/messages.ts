import { defineMessages } from '../../i18n/defineMessages';

export const useAccountMessages = defineMessages('account', {
  editProfile: { en: 'Edit profile', pl: 'Edytuj profil' },
  phoneHint: {
    en: 'The school and your children’s teachers can call this number.',
    pl: 'Pod ten numer zadzwoni szkoła lub nauczyciel Twojego dziecka.',
  },
  theme: { en: 'Theme', pl: 'Motyw' },
  system: { en: 'System', pl: 'Systemowy' },
  light: { en: 'Light', pl: 'Jasny' },
  dark: { en: 'Dark', pl: 'Ciemny' },
  postMail: { en: 'E-mails about news', pl: 'E-maile o aktualnościach' },
  postMailHint: {
    en: 'Class changes and enrolment decisions are always e-mailed.',
    pl: 'O zmianach w zajęciach i decyzjach o zapisach piszemy zawsze.',
  },
  changePassword: { en: 'Change password', pl: 'Zmień hasło' },
  currentPassword: { en: 'Current password', pl: 'Obecne hasło' },
  changePasswordHint: {
    en: 'This signs you out on your other devices.',
    pl: 'Wylogujemy Cię na pozostałych urządzeniach.',
  },
  devices: { en: 'Signed-in devices', pl: 'Zalogowane urządzenia' },
  devicesHint: {
    en: 'If you do not recognise a device, sign it out and change your password.',
    pl: 'Jeśli nie rozpoznajesz urządzenia, wyloguj je i zmień hasło.',
  },
  unknownDevice: { en: 'Unknown device', pl: 'Nieznane urządzenie' },
  currentDevice: { en: 'This device', pl: 'To urządzenie' },
  usedRecently: { en: 'Used in the last 24 hours', pl: 'Używane w ciągu ostatniej doby' },
  usedDaysAgo: {
    en: { one: 'Used {{count}} day ago', other: 'Used {{count}} days ago' },
    pl: {
      one: 'Używane {{count}} dzień temu',
      few: 'Używane {{count}} dni temu',
      many: 'Używane {{count}} dni temu',
    },
  },
  signOutDevice: { en: 'Sign out', pl: 'Wyloguj' },
  privacy: { en: 'Privacy and your data', pl: 'Prywatność i Twoje dane' },
  signOut: { en: 'Sign out', pl: 'Wyloguj się' },
  previewTitle: { en: 'The profile is not part of a preview', pl: 'Profil nie jest częścią podglądu' },
  previewMessage: {
    en: 'Here guardians change their name, phone, language and password.',
    pl: 'Tutaj opiekun zmienia swoje dane, telefon, język i hasło.',
  },
});
