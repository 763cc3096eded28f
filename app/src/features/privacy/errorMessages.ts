import type { privacyErrors } from '@attendance/contract';
import type { Message } from '../../i18n/defineMessages';

export const privacyErrorMessages: Record<keyof typeof privacyErrors, Message> = {};
