import { defineMessages } from '../../i18n/defineMessages';

export const useIdCardMessages = defineMessages('idCard', {
  codeLabel: { en: 'ID card QR code', pl: 'Kod QR legitymacji' },
  validOn: { en: 'Valid today, {{date}}', pl: 'Ważna dziś, {{date}}' },
  offlineHint: {
    en: 'The code changes every day.\nIt works without internet until {{date}}.',
    pl: 'Kod zmienia się codziennie.\nBez internetu działa do {{date}}.',
  },
  noCode: {
    en: 'Connect to the internet to get today’s code',
    pl: 'Połącz się z internetem, aby pobrać dzisiejszy kod',
  },
  previewCode: { en: 'A preview does not show the code', pl: 'W podglądzie kod jest ukryty' },
  addPhoto: { en: 'Add photo', pl: 'Dodaj zdjęcie' },
  changePhoto: { en: 'Change photo', pl: 'Zmień zdjęcie' },
  removePhoto: { en: 'Remove photo', pl: 'Usuń zdjęcie' },
  scanHint: {
    en: 'Point the camera at the code on a teacher’s or guardian’s ID card.',
    pl: 'Skieruj aparat na kod z legitymacji nauczyciela lub opiekuna.',
  },
  scanAgain: { en: 'Scan another', pl: 'Skanuj kolejną' },
  valid: { en: 'Valid ID card', pl: 'Legitymacja ważna' },
  invalid: { en: 'Not a valid ID card', pl: 'Legitymacja nieważna' },
  notChecked: { en: 'The card could not be checked', pl: 'Nie udało się sprawdzić legitymacji' },
});
