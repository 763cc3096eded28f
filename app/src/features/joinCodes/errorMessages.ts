import type { joinCodesErrors } from '@attendance/contract';
import type { Message } from '../../i18n/defineMessages';

export const joinCodesErrorMessages: Record<keyof typeof joinCodesErrors, Message> = {
  code_not_recognised: { en: 'Code not recognised', pl: 'Nie rozpoznano kodu' },
};
