import type { TimeZone } from '@attendance/contract';
import { defineMessages } from '../../i18n/defineMessages';

export const useSchoolsMessages = defineMessages('schools', {
  pickerTitle: { en: 'Your schools', pl: 'Twoje szkoły' },
  firstSchoolTitle: { en: 'Join your school', pl: 'Dołącz do swojej szkoły' },
  invitationTitle: { en: 'Invited by e-mail?', pl: 'Masz zaproszenie w e-mailu?' },
  invitationMessage: {
    en: 'Open the link in that message. You need no code.',
    pl: 'Otwórz link z tej wiadomości. Kod nie będzie potrzebny.',
  },
  createSchool: { en: 'Create school', pl: 'Załóż szkołę' },
  name: { en: 'School name', pl: 'Nazwa szkoły' },
  currency: { en: 'Currency', pl: 'Waluta' },
  currencyName: { en: 'Polish złoty (PLN)', pl: 'Złoty polski (PLN)' },
  languageHint: {
    en: 'For invitations, and e-mails to families without an account.',
    pl: 'W tym języku wyślemy zaproszenia i e-maile do rodzin bez konta.',
  },
  timeZone: { en: 'Time zone', pl: 'Strefa czasowa' },
  timeZoneHint: {
    en: 'This device is set to another zone. Class times always follow the school’s.',
    pl: 'To urządzenie ma ustawioną inną strefę. Godziny zajęć zawsze podajemy w strefie szkoły.',
  },
  timeZoneLocked: {
    en: 'It cannot change once classes are planned.',
    pl: 'Po zaplanowaniu zajęć nie można jej zmienić.',
  },
  editSchool: { en: 'Edit school', pl: 'Edytuj dane szkoły' },
  moneySection: { en: 'Money', pl: 'Finanse' },
  billing: { en: 'Billing', pl: 'Rozliczenia' },
  billingHint: { en: 'Due day, bank account, monthly charges', pl: 'Termin płatności, rachunek, naliczanie' },
  operators: { en: 'Online payments', pl: 'Płatności online' },
  operatorsHint: { en: 'PayU and Autopay', pl: 'PayU i Autopay' },
  classesSection: { en: 'Classes and enrolment', pl: 'Zajęcia i zapisy' },
  enrolmentLink: { en: 'Enrolment link', pl: 'Link do zapisów' },
  enrolmentLinkHint: { en: 'The public form and its QR code', pl: 'Publiczny formularz i jego kod QR' },
  makeups: { en: 'Make-ups', pl: 'Odrabianie zajęć' },
  makeupsHint: { en: 'Which places guests can book', pl: 'Które miejsca można rezerwować' },
  daysOff: { en: 'Days off', pl: 'Dni wolne' },
  daysOffHint: { en: 'Holidays and breaks', pl: 'Święta, ferie i przerwy' },
  newSeason: { en: 'New season', pl: 'Nowy sezon' },
  newSeasonHint: { en: 'Copy groups to the next season', pl: 'Skopiuj grupy na kolejny sezon' },
  schoolSection: { en: 'School', pl: 'Szkoła' },
  preview: { en: 'Guardian preview', pl: 'Podgląd opiekuna' },
  previewHint: { en: 'See the app as a guardian does', pl: 'Zobacz aplikację oczami opiekuna' },
  auditLog: { en: 'Audit log', pl: 'Dziennik zmian' },
  auditLogHint: {
    en: 'Who changed money, roles and enrolments',
    pl: 'Kto zmieniał rozliczenia, role i zapisy',
  },
});

export const useTimeZoneName = defineMessages<TimeZone>('timeZones', {
  'Europe/Warsaw': { en: 'Poland and Central Europe', pl: 'Polska i Europa Środkowa' },
  'Europe/London': { en: 'London, Dublin, Lisbon', pl: 'Londyn, Dublin, Lizbona' },
  'Europe/Vilnius': { en: 'Vilnius, Helsinki, Athens', pl: 'Wilno, Helsinki, Ateny' },
  'Atlantic/Reykjavik': { en: 'Reykjavík', pl: 'Reykjavík' },
  'America/New_York': { en: 'New York, Toronto', pl: 'Nowy Jork, Toronto' },
  'America/Chicago': { en: 'Chicago', pl: 'Chicago' },
  'America/Denver': { en: 'Denver', pl: 'Denver' },
  'America/Los_Angeles': { en: 'Los Angeles', pl: 'Los Angeles' },
  'America/Sao_Paulo': { en: 'São Paulo, Curitiba', pl: 'São Paulo, Kurytyba' },
  'Asia/Dubai': { en: 'Dubai', pl: 'Dubaj' },
  'Australia/Sydney': { en: 'Sydney, Melbourne', pl: 'Sydney, Melbourne' },
  'Pacific/Auckland': { en: 'Auckland', pl: 'Auckland' },
});
