import type { coreErrors } from '@attendance/contract';
import type { Message } from './defineMessages';

export const coreErrorMessages: Record<
  keyof typeof coreErrors | 'offline' | 'timeout' | 'server_unavailable',
  Message
> = {
  offline: { en: 'You are offline', pl: 'Jesteś offline' },
  timeout: { en: 'The server is not answering. Try again.', pl: 'Serwer nie odpowiada. Spróbuj ponownie.' },
  server_unavailable: {
    en: 'The server is unavailable. Try again in a moment.',
    pl: 'Serwer jest niedostępny. Spróbuj za chwilę.',
  },
  validation_failed: { en: 'Check what you entered', pl: 'Sprawdź wprowadzone dane' },
  malformed_request: {
    en: 'The request was not understood. Update the app.',
    pl: 'Nie udało się odczytać żądania. Zaktualizuj aplikację.',
  },
  unauthenticated: { en: 'Sign in again', pl: 'Zaloguj się ponownie' },
  membership_ended: {
    en: 'You no longer have access to this school',
    pl: 'Nie masz już dostępu do tej szkoły',
  },
  forbidden: { en: 'Your role does not allow this', pl: 'Twoja rola na to nie pozwala' },
  preview_read_only: {
    en: 'Nothing can be changed in a preview',
    pl: 'W podglądzie nie można niczego zmieniać',
  },
  trial_expired: {
    en: 'The trial has ended, so editing is turned off',
    pl: 'Okres próbny minął, więc edycja jest wyłączona',
  },
  not_found: { en: 'This is no longer available', pl: 'Ta pozycja nie jest już dostępna' },
  conflict: {
    en: 'This has just been changed. Check it and try again.',
    pl: 'Te dane właśnie się zmieniły. Sprawdź je i spróbuj ponownie.',
  },
  payload_too_large: { en: 'This is too large to send', pl: 'Rozmiar przekracza dozwolony limit' },
  idempotency_key_reused: {
    en: 'This was not saved. Try again.',
    pl: 'Nie udało się zapisać. Spróbuj ponownie.',
  },
  rate_limited: {
    en: 'Too many attempts. Try again later.',
    pl: 'Zbyt wiele prób. Spróbuj ponownie później.',
  },
  internal_error: { en: 'Something went wrong. Try again.', pl: 'Coś poszło nie tak. Spróbuj ponownie.' },
};
