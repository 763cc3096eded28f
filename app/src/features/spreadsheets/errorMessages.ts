import type { spreadsheetsErrors } from '@attendance/contract';
import type { Message } from '../../i18n/defineMessages';

export const spreadsheetsErrorMessages: Record<keyof typeof spreadsheetsErrors, Message> = {};
