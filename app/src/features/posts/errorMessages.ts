import type { postsErrors } from '@attendance/contract';
import type { Message } from '../../i18n/defineMessages';

export const postsErrorMessages: Record<keyof typeof postsErrors, Message> = {};
