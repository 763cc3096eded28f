import type { attendanceErrors } from '@attendance/contract';
import type { Message } from '../../i18n/defineMessages';

export const attendanceErrorMessages: Record<keyof typeof attendanceErrors, Message> = {};
