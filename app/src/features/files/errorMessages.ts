import type { filesErrors } from '@attendance/contract';
import type { Message } from '../../i18n/defineMessages';

export const filesErrorMessages: Record<keyof typeof filesErrors, Message> = {};
