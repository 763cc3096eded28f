import type { paymentsErrors } from '@attendance/contract';
import type { Message } from '../../i18n/defineMessages';

export const paymentsErrorMessages: Record<keyof typeof paymentsErrors, Message> = {};
