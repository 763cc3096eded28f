import { defineMessages } from '../../i18n/defineMessages';

export const useJoinMessages = defineMessages('join', {
  code: { en: 'Code', pl: 'Kod' },
  codeHint: {
    en: 'The 8 characters that your school gave you',
    pl: '8 znaków z plakatu lub wiadomości od szkoły',
  },
  join: { en: 'Join', pl: 'Dołącz' },
  scan: { en: 'Scan QR code', pl: 'Zeskanuj kod QR' },
  typeCode: { en: 'Type the code', pl: 'Wpisz kod' },
  rejectedHint: {
    en: 'It may have expired or been used up. Ask your school for a new one.',
    pl: 'Mógł wygasnąć albo zostać wykorzystany. Poproś szkołę o nowy.',
  },
});
