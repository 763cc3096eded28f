import { defineMessages } from '../../i18n/defineMessages';

export const useLocationsMessages = defineMessages('locations', {
  title: { en: 'Locations and rooms', pl: 'Lokalizacje i sale' },
  emptyTitle: { en: 'No locations yet', pl: 'Nie ma jeszcze lokalizacji' },
  emptyMessage: {
    en: 'Add the places where classes are held. Families see their addresses.',
    pl: 'Dodaj miejsca, w których odbywają się zajęcia. Rodzice zobaczą ich adresy.',
  },
  addLocation: { en: 'Add location', pl: 'Dodaj lokalizację' },
  editLocation: { en: 'Edit location', pl: 'Edytuj lokalizację' },
  addRoom: { en: 'Add room', pl: 'Dodaj salę' },
  editRoom: { en: 'Edit room', pl: 'Edytuj salę' },
  address: { en: 'Address', pl: 'Adres' },
  roomCapacity: {
    en: { one: '{{count}} place', other: '{{count}} places' },
    pl: { one: '{{count}} miejsce', few: '{{count}} miejsca', many: '{{count}} miejsc' },
  },
  deleteMessage: {
    en: 'Past classes will still show it.',
    pl: 'Nazwa pozostanie widoczna przy minionych zajęciach.',
  },
});
