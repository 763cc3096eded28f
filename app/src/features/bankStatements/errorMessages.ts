import type { bankStatementsErrors } from '@attendance/contract';
import type { Message } from '../../i18n/defineMessages';

export const bankStatementsErrorMessages: Record<keyof typeof bankStatementsErrors, Message> = {};
