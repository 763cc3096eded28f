import type { tuitionErrors } from '@attendance/contract';
import type { Message } from '../../i18n/defineMessages';

export const tuitionErrorMessages: Record<keyof typeof tuitionErrors, Message> = {};
