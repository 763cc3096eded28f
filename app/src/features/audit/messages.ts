import type { AuditAction, Role } from '@attendance/contract';
import { defineMessages } from '../../i18n/defineMessages';

export const useAuditMessages = defineMessages('audit', {
  title: { en: 'Audit log', pl: 'Dziennik zmian' },
  kind: { en: 'Kind', pl: 'Rodzaj' },
  money: { en: 'Money', pl: 'Rozliczenia' },
  roles: { en: 'Roles and access', pl: 'Role i dostęp' },
  enrolments: { en: 'Enrolments', pl: 'Zapisy' },
  data: { en: 'Personal data', pl: 'Dane osobowe' },
  automatic: { en: 'Automatic', pl: 'Automatycznie' },
  emptyTitle: { en: 'Nothing recorded yet', pl: 'Nie ma jeszcze wpisów' },
  emptyMessage: {
    en: 'Changes to money, roles and enrolments appear here, along with every preview and export.',
    pl: 'Tu pojawią się zmiany w rozliczeniach, rolach i zapisach oraz każdy podgląd i eksport.',
  },
  charges: {
    en: { one: '{{count}} charge', other: '{{count}} charges' },
    pl: { one: '{{count}} należność', few: '{{count}} należności', many: '{{count}} należności' },
  },
  payments: {
    en: { one: '{{count}} payment', other: '{{count}} payments' },
    pl: { one: '{{count}} wpłata', few: '{{count}} wpłaty', many: '{{count}} wpłat' },
  },
  children: {
    en: { one: '{{count}} child', other: '{{count}} children' },
    pl: { one: '{{count}} dziecko', few: '{{count}} dzieci', many: '{{count}} dzieci' },
  },
  groups: {
    en: { one: '{{count}} group', other: '{{count}} groups' },
    pl: { one: '{{count}} grupa', few: '{{count}} grupy', many: '{{count}} grup' },
  },
  rows: {
    en: { one: '{{count}} row', other: '{{count}} rows' },
    pl: { one: '{{count}} wiersz', few: '{{count}} wiersze', many: '{{count}} wierszy' },
  },
});

/** The form that follows "role" in a sentence. */
export const useRoleName = defineMessages<Role>('auditRoles', {
  guardian: { en: 'guardian', pl: 'opiekuna' },
  teacher: { en: 'teacher', pl: 'nauczyciela' },
  admin: { en: 'admin', pl: 'administratora' },
});

// Names go on their own line, because Polish would otherwise have to inflect them.
export const useActionText = defineMessages<AuditAction>('auditActions', {
  charge_created: { en: 'Added a charge', pl: 'Dodano należność' },
  charge_cancelled: { en: 'Cancelled a charge', pl: 'Anulowano należność' },
  monthly_billing_run: { en: 'Issued monthly fees', pl: 'Naliczono opłaty miesięczne' },
  discount_changed: { en: 'Changed a discount', pl: 'Zmieniono zniżkę' },
  price_changed: { en: 'Set a new monthly price', pl: 'Ustawiono nową cenę miesięczną' },
  payment_recorded: { en: 'Recorded a payment', pl: 'Zaksięgowano wpłatę' },
  payment_voided: { en: 'Voided a payment', pl: 'Unieważniono wpłatę' },
  payment_flag_resolved: { en: 'Resolved a flagged payment', pl: 'Wyjaśniono oznaczoną wpłatę' },
  refund_recorded: { en: 'Recorded a refund', pl: 'Zaksięgowano zwrot' },
  payment_settings_changed: { en: 'Changed the payment settings', pl: 'Zmieniono ustawienia płatności' },
  statement_imported: { en: 'Imported a bank statement', pl: 'Zaimportowano wyciąg bankowy' },
  role_granted: { en: 'Gave the {{role}} role', pl: 'Nadano rolę {{role}}' },
  role_revoked: { en: 'Removed the {{role}} role', pl: 'Odebrano rolę {{role}}' },
  staff_invited: { en: 'Invited a new {{role}}', pl: 'Zaproszono nowego {{role}}' },
  staff_code_issued: { en: 'Issued a join code for the {{role}} role', pl: 'Wydano kod dla {{role}}' },
  guardian_linked: { en: 'Linked a guardian to a child', pl: 'Połączono opiekuna z dzieckiem' },
  guardian_unlinked: { en: 'Unlinked a guardian from a child', pl: 'Odłączono opiekuna od dziecka' },
  guardians_merged: { en: 'Merged two guardian records', pl: 'Scalono dwa wpisy opiekuna' },
  primary_guardian_changed: { en: 'Set the primary guardian', pl: 'Wskazano głównego opiekuna' },
  enrolment_created: { en: 'Enrolled in a group', pl: 'Zapisano do grupy' },
  enrolment_rejected: { en: 'Refused enrolment', pl: 'Odmówiono zapisu' },
  enrolment_waitlisted: { en: 'Moved to the waiting list', pl: 'Przeniesiono na listę rezerwową' },
  enrolment_request_cancelled: { en: 'Cancelled a request', pl: 'Wycofano zgłoszenie' },
  enrolment_withdrawn: { en: 'Withdrew from a group', pl: 'Wypisano z grupy' },
  enrolment_moved: { en: 'Moved to another group', pl: 'Przeniesiono do innej grupy' },
  group_end_changed: { en: 'Changed the last day of a group', pl: 'Zmieniono datę zakończenia grupy' },
  season_copied: { en: 'Created a new season', pl: 'Utworzono nowy sezon' },
  families_imported: { en: 'Imported families', pl: 'Zaimportowano rodziny' },
  guardian_previewed: { en: 'Previewed the app as a guardian', pl: 'Otwarto podgląd jako opiekun' },
  data_exported: { en: 'Exported data', pl: 'Wyeksportowano dane' },
  family_exported: { en: 'Downloaded a family’s data', pl: 'Pobrano dane rodziny' },
  family_anonymised: { en: 'Anonymised a family', pl: 'Zanonimizowano rodzinę' },
  enrolment_request_deleted: { en: 'Deleted a request', pl: 'Usunięto zgłoszenie' },
});
