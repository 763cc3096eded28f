import { toValidationIssue, type ValidationCode } from '@attendance/contract';
import { defineMessages } from './defineMessages';
import { useFormatters } from './useFormatters';

const useValidationMessages = defineMessages<ValidationCode>('validation', {
  required: { en: 'This field is required', pl: 'To pole jest wymagane' },
  invalid: { en: 'Check this value', pl: 'Sprawdź tę wartość' },
  tooShort: { en: 'Use at least {{min}} characters', pl: 'Wpisz co najmniej {{min}} znaków' },
  tooLong: { en: 'Use at most {{max}} characters', pl: 'Za długi tekst (limit znaków: {{max}})' },
  email: {
    en: 'Enter an e-mail address such as anna@example.com',
    pl: 'Wpisz adres e-mail, np. anna@example.com',
  },
  phone: { en: 'Enter a phone number of 9–15 digits', pl: 'Wpisz numer telefonu (9–15 cyfr)' },
  date: { en: 'Enter a date such as 11.05.2018', pl: 'Wpisz datę, np. 11.05.2018' },
  time: { en: 'Enter a time such as 17:00', pl: 'Wpisz godzinę, np. 17:00' },
  integerRange: {
    en: 'Enter a whole number from {{min}} to {{max}}',
    pl: 'Wpisz liczbę całkowitą od {{min}} do {{max}}',
  },
  amountRange: { en: 'Enter an amount from {{min}} to {{max}}', pl: 'Wpisz kwotę od {{min}} do {{max}}' },
  listSize: {
    en: 'There must be from {{min}} to {{max}} items',
    pl: 'Liczba pozycji musi wynosić od {{min}} do {{max}}',
  },
  endAfterStart: { en: 'The end must be after the start', pl: 'Koniec musi być później niż początek' },
  dateRangeTooLong: { en: 'Choose a period of at most {{max}} days', pl: 'Wybierz okres do {{max}} dni' },
  futureDate: { en: 'This date cannot be in the future', pl: 'Ta data nie może być w przyszłości' },
  pastDate: { en: 'This date has already passed', pl: 'Ta data już minęła' },
  consent: { en: 'Your consent is needed to continue', pl: 'Aby kontynuować, potrzebna jest Twoja zgoda' },
  accountNumber: {
    en: 'Enter a valid account number of 26 digits',
    pl: 'Wpisz poprawny numer rachunku (26 cyfr)',
  },
  taxId: { en: 'Enter a valid NIP of 10 digits', pl: 'Wpisz poprawny NIP (10 cyfr)' },
  duplicate: { en: 'This is already in use', pl: 'Ta wartość jest już używana' },
  commonPassword: {
    en: 'This password is too easy to guess. Choose another.',
    pl: 'To hasło zbyt łatwo odgadnąć. Wybierz inne.',
  },
});

/** Returns a function that translates the message of a failed yup rule. */
export function useValidationText(): (message: unknown) => string {
  const t = useValidationMessages();
  const { formatAmount } = useFormatters();
  return (message) => {
    const { code, min = 0, max = 0 } = toValidationIssue(message);
    return t(
      code,
      code === 'amountRange' ? { min: formatAmount(min), max: formatAmount(max) } : { min, max },
    );
  };
}
