import { defineMessages } from '../../i18n/defineMessages';

export const useFamiliesMessages = defineMessages('families', {
  addChild: { en: 'Add child', pl: 'Dodaj dziecko' },
  childName: { en: 'Child’s name', pl: 'Imię i nazwisko dziecka' },
  birthDate: { en: 'Birth date', pl: 'Data urodzenia' },
  safetyNote: { en: 'Safety note', pl: 'Ważne informacje' },
  safetyNoteHint: {
    en: 'Allergies, medicines or who collects the child. Teachers see this.',
    pl: 'Alergie, leki lub kto odbiera dziecko. Zobaczą to nauczyciele.',
  },
  searchPeople: { en: 'Search by name or phone', pl: 'Szukaj: nazwisko lub telefon' },
  noChildren: { en: 'No children', pl: 'Brak dzieci' },
});
