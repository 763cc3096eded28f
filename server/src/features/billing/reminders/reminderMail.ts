import {
  buildTransferQrPayload,
  formatAccountNumber,
  formatAmount,
  formatDate,
  formatChargeTitle,
  sumUnpaidAmounts,
} from '@attendance/contract';
import type { BankTransfer, Charge, Language } from '@attendance/contract';
import QRCode from 'qrcode';
import type { MailMessage } from '../../../core/mail/mailer';

const TEXTS = {
  pl: {
    subject: 'Przypomnienie o płatności',
    introduction: 'Dzień dobry,\n\nprzypominamy o należnościach, których termin już minął:',
    dueDate: 'termin',
    total: 'Razem',
    payInApp: 'Szczegóły i płatność w aplikacji:',
    transfer: 'Dane do przelewu:',
    recipient: 'Odbiorca',
    accountNumber: 'Numer rachunku',
    amount: 'Kwota',
    title: 'Tytuł',
    qrCodeHint: 'Możesz też zeskanować załączony kod QR w aplikacji swojego banku.',
    closing: 'Jeśli wpłata jest już w drodze, zignoruj tę wiadomość.',
    qrCodeFileName: 'przelew.png',
  },
  en: {
    subject: 'Payment reminder',
    introduction: 'Hello,\n\nThese charges are past their due date:',
    dueDate: 'due',
    total: 'Total',
    payInApp: 'Details and payment in the app:',
    transfer: 'Transfer details:',
    recipient: 'Recipient',
    accountNumber: 'Account number',
    amount: 'Amount',
    title: 'Title',
    qrCodeHint: 'You can also scan the attached QR code in your banking app.',
    closing: 'If your payment is already on its way, please ignore this message.',
    qrCodeFileName: 'transfer.png',
  },
} satisfies Record<Language, Record<string, string>>;

export interface Reminder {
  email: string;
  language: Language;
  schoolName: string;
  overdueCharges: Charge[];
  transfer: BankTransfer | null;
  /** Null for a guardian without a login. */
  paymentsUrl: string | null;
}

function formatChargeLine(charge: Charge, language: Language): string {
  const amount = formatAmount(sumUnpaidAmounts([charge]), language);
  const dueDate = `${TEXTS[language].dueDate} ${formatDate(charge.dueDate, 'medium', language)}`;
  return `• ${charge.childName}, ${formatChargeTitle(charge, language)}: ${amount} (${dueDate})`;
}

function formatTransfer(transfer: BankTransfer, amount: number, language: Language): string {
  const texts = TEXTS[language];
  return [
    texts.transfer,
    `${texts.recipient}: ${transfer.recipient}`,
    `${texts.accountNumber}: ${formatAccountNumber(transfer.accountNumber)}`,
    `${texts.amount}: ${formatAmount(amount, language)}`,
    `${texts.title}: ${transfer.title}`,
    texts.qrCodeHint,
  ].join('\n');
}

export async function buildReminderMail(reminder: Reminder): Promise<MailMessage> {
  const { email, language, schoolName, overdueCharges, transfer, paymentsUrl } = reminder;
  const texts = TEXTS[language];
  const amount = sumUnpaidAmounts(overdueCharges);
  const paragraphs = [
    texts.introduction,
    overdueCharges.map((charge) => formatChargeLine(charge, language)).join('\n'),
    `${texts.total}: ${formatAmount(amount, language)}`,
    paymentsUrl && `${texts.payInApp} ${paymentsUrl}`,
    transfer && formatTransfer(transfer, amount, language),
    texts.closing,
    schoolName,
  ];
  const message = {
    to: email,
    subject: `${texts.subject} – ${schoolName}`,
    text: paragraphs.filter(Boolean).join('\n\n'),
  };
  if (!transfer) {
    return message;
  }
  const image = await QRCode.toBuffer(buildTransferQrPayload(transfer, amount), {
    errorCorrectionLevel: 'L',
    scale: 6,
  });
  return {
    ...message,
    attachments: [
      {
        filename: texts.qrCodeFileName,
        contentType: 'image/png',
        content: image.toString('base64'),
        encoding: 'base64',
      },
    ],
  };
}
