import { defineMessages } from '../../../i18n/defineMessages';

export const useSetupMessages = defineMessages('setup', {
  progress: { en: 'Step {{step}} of {{stepCount}}', pl: 'Krok {{step}} z {{stepCount}}' },
  previous: { en: 'Previous', pl: 'Poprzedni' },
  skip: { en: 'Skip for now', pl: 'Pomiń na razie' },
  finish: { en: 'Finish', pl: 'Zakończ' },

  schoolTitle: { en: 'Your school', pl: 'Twoja szkoła' },
  schoolDescription: {
    en: 'You get the full panel for 30 days, with no card. Each step is saved, so you can stop and come back.',
    pl: 'Przez 30 dni korzystasz ze wszystkiego bez karty. Każdy krok się zapisuje, więc możesz przerwać i wrócić.',
  },

  locationsTitle: { en: 'Locations and rooms', pl: 'Lokalizacje i sale' },
  locationsDescription: {
    en: 'Where are your classes held? Families see the address and the room beside each class.',
    pl: 'Gdzie odbywają się zajęcia? Rodzice zobaczą adres i salę przy każdym terminie.',
  },
  locationName: { en: 'Location name', pl: 'Nazwa lokalizacji' },
  locationExample: { en: 'e.g. City centre', pl: 'np. Centrum' },
  defaultRoomName: { en: 'Main hall', pl: 'Sala główna' },

  groupsTitle: { en: 'Groups', pl: 'Grupy' },
  groupsDescription: {
    en: 'Each group has a number of places and a monthly price. One is enough to start.',
    pl: 'Każda grupa ma limit miejsc i cenę za miesiąc. Na początek wystarczy jedna.',
  },
  addGroup: { en: 'Add group', pl: 'Dodaj grupę' },
  monthlyPrice: { en: '{{price}} a month', pl: '{{price}} za miesiąc' },

  scheduleTitle: { en: 'Class schedule', pl: 'Plan zajęć' },
  scheduleDescription: {
    en: 'Choose the days and times of each group. We will fill in every week for you.',
    pl: 'Wybierz dni i godziny każdej grupy. Kolejne tygodnie uzupełnimy za Ciebie.',
  },
  addClasses: { en: 'Add classes', pl: 'Dodaj zajęcia' },
  scheduleBlockedTitle: { en: 'A class needs a room and a group', pl: 'Zajęcia wymagają sali i grupy' },
  scheduleBlockedMessage: {
    en: 'Add them in the previous steps, or plan classes later in the Timetable.',
    pl: 'Dodaj je w poprzednich krokach albo zaplanuj zajęcia później w Grafiku.',
  },

  peopleTitle: { en: 'Teachers and join codes', pl: 'Nauczyciele i kody' },
  peopleDescription: {
    en: 'Invite teachers by e-mail, and generate a code with which families join.',
    pl: 'Zaproś nauczycieli e-mailem i wygeneruj kod, z którym dołączą rodzice.',
  },
  teachers: { en: 'Teachers', pl: 'Nauczyciele' },
  inviteTeacher: { en: 'Invite a teacher', pl: 'Zaproś nauczyciela' },
  teachToo: { en: 'I teach too', pl: 'Ja też prowadzę zajęcia' },
  ownGroups: { en: 'Your groups', pl: 'Twoje grupy' },
  teachTooHint: {
    en: 'To take attendance, switch to the teacher role in the header.',
    pl: 'Aby sprawdzić obecność, przełącz się w nagłówku na rolę nauczyciela.',
  },
  joinCodes: { en: 'Join codes', pl: 'Kody dołączenia' },
  guardianCodeAction: { en: 'Generate a code for guardians', pl: 'Wygeneruj kod dla opiekunów' },
  teacherCodeAction: { en: 'Generate a code for a teacher', pl: 'Wygeneruj kod dla nauczyciela' },
});
