import type { importsErrors } from '@attendance/contract';
import type { Message } from '../../i18n/defineMessages';

export const importsErrorMessages: Record<keyof typeof importsErrors, Message> = {};
