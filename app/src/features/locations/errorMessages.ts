import type { locationsErrors } from '@attendance/contract';
import type { Message } from '../../i18n/defineMessages';

export const locationsErrorMessages: Record<keyof typeof locationsErrors, Message> = {
  room_has_upcoming_classes: {
    en: 'Classes are still planned here. Move or cancel them first.',
    pl: 'Są tu zaplanowane zajęcia. Najpierw je przenieś lub odwołaj.',
  },
};
