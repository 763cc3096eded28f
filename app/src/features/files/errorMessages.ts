import type { filesErrors } from '@attendance/contract';
import type { Message } from '../../i18n/defineMessages';

export const filesErrorMessages: Record<keyof typeof filesErrors, Message> = {
  unsupported_document_type: {
    en: 'Choose a PDF, or a JPG, PNG or WebP picture',
    pl: 'Wybierz plik PDF albo obraz JPG, PNG lub WebP',
  },
  unsupported_image_type: {
    en: 'Choose a JPG, PNG or WebP picture',
    pl: 'Wybierz zdjęcie JPG, PNG lub WebP',
  },
};
