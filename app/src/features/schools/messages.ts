import { defineMessages } from '../../i18n/defineMessages';

export const useSchoolsMessages = defineMessages('schools', {
  pickerTitle: { en: 'Your schools', pl: 'Twoje szkoły' },
  joinWithCode: { en: 'Join with code', pl: 'Dołącz z kodem' },
  createSchool: { en: 'Create school', pl: 'Załóż szkołę' },
});
