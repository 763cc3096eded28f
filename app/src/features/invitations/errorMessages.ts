import type { invitationsErrors } from '@attendance/contract';
import type { Message } from '../../i18n/defineMessages';

export const invitationsErrorMessages: Record<keyof typeof invitationsErrors, Message> = {};
