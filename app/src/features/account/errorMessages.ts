import type { accountErrors } from '@attendance/contract';
import type { Message } from '../../i18n/defineMessages';

export const accountErrorMessages: Record<keyof typeof accountErrors, Message> = {};
