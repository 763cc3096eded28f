import type { trialErrors } from '@attendance/contract';
import type { Message } from '../../i18n/defineMessages';

export const trialErrorMessages: Record<keyof typeof trialErrors, Message> = {};
