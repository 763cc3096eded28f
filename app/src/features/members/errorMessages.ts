import type { membersErrors } from '@attendance/contract';
import type { Message } from '../../i18n/defineMessages';

export const membersErrorMessages: Record<keyof typeof membersErrors, Message> = {};
