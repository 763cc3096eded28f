import { defineMessages } from '../../i18n/defineMessages';

export const useExportsMessages = defineMessages('exports', {
  importSection: { en: 'Import', pl: 'Import' },
  familyImport: { en: 'Import families', pl: 'Importuj rodziny' },
  familyImportHint: {
    en: 'Children, guardians, groups and balances from a spreadsheet',
    pl: 'Dzieci, opiekunowie, grupy i salda z arkusza',
  },
  statementImport: { en: 'Import a bank statement', pl: 'Importuj wyciąg bankowy' },
  statementImportHint: { en: 'Transfers are matched to families', pl: 'Dopasujemy przelewy do rodzin' },
  exportSection: { en: 'Export', pl: 'Eksport' },
  exportSectionHint: {
    en: 'To Excel or CSV. Each export is noted in the audit log.',
    pl: 'Do Excela lub CSV. Każdy eksport zapisujemy w dzienniku zmian.',
  },
  exportFamilies: { en: 'Families', pl: 'Rodziny' },
  exportFamiliesHint: {
    en: 'Children, contacts, groups and balances, ready to import',
    pl: 'Dzieci, kontakty, grupy i salda w układzie do importu',
  },
  exportAttendance: { en: 'Attendance', pl: 'Obecności' },
  exportAttendanceHint: { en: 'Each child at each class', pl: 'Każde dziecko na każdych zajęciach' },
  exportCharges: { en: 'Charges', pl: 'Należności' },
  exportChargesHint: {
    en: 'Amounts charged, paid and left to pay',
    pl: 'Kwoty naliczone, zapłacone i pozostałe',
  },
  exportPayments: { en: 'Payments', pl: 'Wpłaty' },
  exportPaymentsHint: {
    en: 'Cash, transfers, online payments and refunds',
    pl: 'Gotówka, przelewy, płatności online i zwroty',
  },
  exportArrears: { en: 'Arrears', pl: 'Zaległości' },
  exportArrearsHint: {
    en: 'Families overdue today, with their contacts',
    pl: 'Rodziny po terminie i ich kontakty, stan na dziś',
  },
  exportTeacherHours: { en: 'Teachers’ hours', pl: 'Godziny nauczycieli' },
  exportTeacherHoursHint: {
    en: 'Classes held and covered in a month',
    pl: 'Zajęcia i zastępstwa w wybranym miesiącu',
  },
  exportSurveyAnswers: { en: 'Survey answers', pl: 'Odpowiedzi z ankiety' },
  exportSurveyAnswersHint: { en: 'Who chose which answer', pl: 'Wybory poszczególnych osób' },
  exportAnswers: { en: 'Export answers', pl: 'Eksportuj odpowiedzi' },
  chooseSurvey: { en: 'Choose a survey', pl: 'Wybierz ankietę' },
  noSurveys: { en: 'No surveys yet', pl: 'Nie ma jeszcze ankiet' },
  noSurveysHint: {
    en: 'Publish a survey, and its answers can be exported here.',
    pl: 'Opublikuj ankietę, a tutaj pobierzesz odpowiedzi.',
  },
  format: { en: 'File format', pl: 'Format pliku' },
  xlsx: { en: 'Excel (.xlsx)', pl: 'Excel (.xlsx)' },
  csv: { en: 'CSV', pl: 'CSV' },
  period: { en: 'Period', pl: 'Okres' },
  currentMonth: { en: 'This month', pl: 'Ten miesiąc' },
  previousMonth: { en: 'Last month', pl: 'Poprzedni miesiąc' },
  schoolYear: { en: 'School year', pl: 'Rok szkolny' },
  firstDate: { en: 'From', pl: 'Od' },
  lastDate: { en: 'To', pl: 'Do' },
  wholeMonthsHint: {
    en: 'Charges are exported by whole months.',
    pl: 'Należności eksportujemy za pełne miesiące.',
  },
  month: { en: 'Month', pl: 'Miesiąc' },
  allGroups: { en: 'All groups', pl: 'Wszystkie grupy' },
  submit: { en: 'Export', pl: 'Eksportuj' },
});
