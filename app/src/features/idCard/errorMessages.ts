import type { idCardErrors } from '@attendance/contract';
import type { Message } from '../../i18n/defineMessages';

export const idCardErrorMessages: Record<keyof typeof idCardErrors, Message> = {};
