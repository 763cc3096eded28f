import type { makeupsErrors } from '@attendance/contract';
import type { Message } from '../../i18n/defineMessages';

export const makeupsErrorMessages: Record<keyof typeof makeupsErrors, Message> = {};
