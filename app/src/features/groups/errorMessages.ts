import type { groupsErrors } from '@attendance/contract';
import type { Message } from '../../i18n/defineMessages';

export const groupsErrorMessages: Record<keyof typeof groupsErrors, Message> = {};
