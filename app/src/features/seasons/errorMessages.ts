import type { seasonsErrors } from '@attendance/contract';
import type { Message } from '../../i18n/defineMessages';

export const seasonsErrorMessages: Record<keyof typeof seasonsErrors, Message> = {};
