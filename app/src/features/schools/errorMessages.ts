import type { schoolsErrors } from '@attendance/contract';
import type { Message } from '../../i18n/defineMessages';

export const schoolsErrorMessages: Record<keyof typeof schoolsErrors, Message> = {};
