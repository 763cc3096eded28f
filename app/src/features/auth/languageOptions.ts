import { LANGUAGES, type Language } from '@attendance/contract';
import type { Option } from '../../ui/controls/option';

/** Each language is named in itself, so that its speakers recognise it in any interface language. */
export const LANGUAGE_NAMES: Record<Language, string> = { pl: 'Polski', en: 'English' };

export const LANGUAGE_OPTIONS: Option<Language>[] = LANGUAGES.map((value) => ({
  value,
  label: LANGUAGE_NAMES[value],
}));
