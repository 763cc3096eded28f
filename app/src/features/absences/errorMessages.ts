import type { absencesErrors } from '@attendance/contract';
import type { Message } from '../../i18n/defineMessages';

export const absencesErrorMessages: Record<keyof typeof absencesErrors, Message> = {};
