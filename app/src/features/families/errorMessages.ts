import type { familiesErrors } from '@attendance/contract';
import type { Message } from '../../i18n/defineMessages';

export const familiesErrorMessages: Record<keyof typeof familiesErrors, Message> = {};
