import type { Role } from '@attendance/contract';
import { defineMessages } from '../../i18n/defineMessages';

export const useRoleDescription = defineMessages<Role>('roleDescriptions', {
  guardian: { en: 'Sees only their own children and fees.', pl: 'Widzi tylko swoje dzieci i opłaty.' },
  teacher: {
    en: 'Takes attendance in their groups. Sees no payments.',
    pl: 'Sprawdza obecność w swoich grupach. Nie widzi płatności.',
  },
  admin: {
    en: 'Sees and changes everything, money included.',
    pl: 'Widzi i zmienia wszystko, także rozliczenia.',
  },
});

export const useMembersMessages = defineMessages('members', {
  search: { en: 'Name, e-mail or phone', pl: 'Nazwisko, e-mail lub telefon' },
  roles: { en: 'Roles', pl: 'Role' },
  invitations: { en: 'Invitations', pl: 'Zaproszenia' },
  withAccess: { en: 'People with access', pl: 'Osoby z dostępem' },
  ownName: { en: '{{name}} (you)', pl: '{{name}} (Ty)' },
  emptyMessage: {
    en: 'This list has only people who can sign in. Guardians without an account are under Families.',
    pl: 'Tu są tylko osoby, które mogą się zalogować. Opiekunów bez konta znajdziesz w Rodzinach.',
  },
  openFamily: { en: 'Children and payments', pl: 'Dzieci i płatności' },
  grantAdminTitle: { en: 'Make {{name}} an admin?', pl: 'Nadać rolę administratora: {{name}}?' },
  grant: { en: 'Give role', pl: 'Nadaj rolę' },
  revokeTitle: { en: 'Remove the role “{{role}}”?', pl: 'Odebrać rolę „{{role}}”?' },
  revoke: { en: 'Remove role', pl: 'Odbierz rolę' },
  removeTitle: { en: 'Remove access for {{name}}?', pl: 'Odebrać dostęp: {{name}}?' },
  remove: { en: 'Remove access', pl: 'Odbierz dostęp' },
  guardianRevocation: {
    en: 'The children, their enrolments and payments stay. This person stops seeing them and gets no more e-mail about them, payment reminders included, until you invite them again.',
    pl: 'Dzieci, ich zapisy i płatności zostają. Ta osoba przestanie je widzieć i nie dostanie o nich e-maili ani przypomnień o płatnościach, dopóki nie zaprosisz jej ponownie.',
  },
  teacherRevocation: {
    en: 'Their groups will have no teacher, and their covers are removed. Saved attendance stays.',
    pl: 'Grupy tej osoby zostaną bez nauczyciela, a jej zastępstwa znikną. Zapisane obecności zostają.',
  },
  adminRevocation: {
    en: 'Access to the admin panel ends at once. Also revoke any staff codes and invitations that this person could pass on.',
    pl: 'Dostęp do panelu administratora wygaśnie od razu. Unieważnij też kody i zaproszenia dla zespołu, które ta osoba może znać.',
  },
});
