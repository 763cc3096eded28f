import type { timetableErrors } from '@attendance/contract';
import type { Message } from '../../i18n/defineMessages';

export const timetableErrorMessages: Record<keyof typeof timetableErrors, Message> = {};
