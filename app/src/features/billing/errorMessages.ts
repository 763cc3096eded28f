import type { billingErrors } from '@attendance/contract';
import type { Message } from '../../i18n/defineMessages';

export const billingErrorMessages: Record<keyof typeof billingErrors, Message> = {};
