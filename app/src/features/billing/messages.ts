import { OPENING_BALANCE_TITLES } from '@attendance/contract';
import { defineMessages } from '../../i18n/defineMessages';

export const useBillingMessages = defineMessages('billing', {
  due: { en: 'Due', pl: 'Bieżące' },
  charges: { en: 'Charges', pl: 'Należności' },
  transactions: { en: 'Transactions', pl: 'Transakcje' },

  toPay: { en: 'To pay', pl: 'Do zapłaty' },
  credit: { en: 'Credit', pl: 'Nadpłata' },
  allPaid: { en: 'All paid', pl: 'Wszystko opłacone' },
  balanceAmount: { en: 'Balance {{amount}}', pl: 'Saldo {{amount}}' },
  overdueAmount: { en: '{{amount}} overdue', pl: '{{amount}} po terminie' },
  pendingAmount: { en: '{{amount}} pending', pl: '{{amount}} w toku' },
  dueOn: { en: 'due {{date}}', pl: 'termin {{date}}' },
  creditHint: { en: 'covers the next charges', pl: 'na kolejne należności' },

  noCharges: { en: 'No charges', pl: 'Brak należności' },
  noChargesHint: {
    en: 'New charges from the school will appear here.',
    pl: 'Tu pojawią się nowe należności ze szkoły.',
  },
  noTransactions: { en: 'No transactions yet', pl: 'Nie ma jeszcze transakcji' },
  noTransactionsHint: {
    en: 'Your online payments, transfers and cash will appear here.',
    pl: 'Tu pojawią się Twoje płatności online, przelewy i wpłaty gotówką.',
  },
  openCharges: { en: 'Open charges', pl: 'Nieopłacone należności' },
  chooseChargesHint: {
    en: 'Untick what you want to pay later.',
    pl: 'Odznacz to, co chcesz zapłacić później.',
  },
  unsettledPayments: { en: 'Unfinished payments', pl: 'Niezakończone płatności' },
  payAmount: { en: 'Pay {{amount}}', pl: 'Zapłać {{amount}}' },
  paidAmount: { en: '{{amount}} paid', pl: 'wpłacono {{amount}}' },
  remainingAmount: { en: '{{amount}} left', pl: 'zostało {{amount}}' },

  open: { en: 'Due {{date}}', pl: 'Termin {{date}}' },
  overdue: { en: 'Overdue', pl: 'Po terminie' },
  paid: { en: 'Paid', pl: 'Opłacona' },
  cancelled: { en: 'Cancelled', pl: 'Anulowana' },
  pending: { en: 'Pending', pl: 'W toku' },
  succeeded: { en: 'Succeeded', pl: 'Zaksięgowana' },
  failed: { en: 'Failed', pl: 'Nieudana' },
  voided: { en: 'Voided', pl: 'Unieważniono' },
  sandbox: { en: 'Test payment', pl: 'Testowa' },

  online: { en: 'Online', pl: 'Online' },
  cash: { en: 'Cash', pl: 'Gotówka' },
  transfer: { en: 'Transfer', pl: 'Przelew' },
  opening_balance: OPENING_BALANCE_TITLES,
  refund: { en: 'Refund', pl: 'Zwrot' },

  payByTransfer: { en: 'Pay by transfer', pl: 'Zapłać przelewem' },
  transferHint: {
    en: 'The title tells the school who paid. A transfer covers the oldest charges first.',
    pl: 'Szkoła rozpozna wpłatę po tytule. Przelew pokrywa najpierw najstarsze należności.',
  },
  recipient: { en: 'Recipient', pl: 'Odbiorca' },
  accountNumber: { en: 'Account number', pl: 'Numer rachunku' },
  transferTitle: { en: 'Title', pl: 'Tytuł' },
  transferQrCode: { en: 'Transfer QR code', pl: 'Kod QR przelewu' },
  transferQrHint: { en: 'Scan it in your banking app.', pl: 'Zeskanuj w aplikacji swojego banku.' },
  noAccountNumber: {
    en: 'The school has not given its account number',
    pl: 'Szkoła nie podała numeru rachunku',
  },
  noAccountNumberHint: { en: 'Ask the office how to pay.', pl: 'Zapytaj w biurze, jak zapłacić.' },
});
