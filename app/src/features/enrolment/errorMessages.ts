import type { enrolmentErrors } from '@attendance/contract';
import type { Message } from '../../i18n/defineMessages';

export const enrolmentErrorMessages: Record<keyof typeof enrolmentErrors, Message> = {};
