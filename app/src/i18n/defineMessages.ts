import type { Language } from '@attendance/contract';
import { createInstance } from 'i18next';
import { usePreferences } from '../preferences';

/** A text in both languages. `{{name}}` is a placeholder; the `count` value selects a plural form. */
export type Message =
  | { en: string; pl: string }
  | { en: { one: string; other: string }; pl: { one: string; few: string; many: string } };

export type Translate<Key> = (key: Key, values?: Record<string, string | number | undefined>) => string;

const i18n = createInstance();
// React escapes text, and `skipOnVariables`, on by default, keeps users' text from being interpreted.
void i18n.init({
  resources: {},
  initAsync: false,
  keySeparator: false,
  nsSeparator: false,
  interpolation: { escapeValue: false },
});

/** Polish typography forbids a one-letter word at the end of a line. */
function bindSingleLetterWords(text: string): string {
  return text.replace(/(^|\s)([aiouwz]) /gi, '$1$2\u00a0');
}

function toResources(messages: Record<string, Message>, language: Language): Record<string, string> {
  const formatText = (text: string): string => (language === 'pl' ? bindSingleLetterWords(text) : text);
  const entries = Object.entries(messages).flatMap(([key, message]) => {
    const text = message[language];
    return typeof text === 'string'
      ? [[key, formatText(text)]]
      : Object.entries(text).map(([form, formText]) => [`${key}_${form}`, formatText(formText)]);
  });
  return Object.fromEntries(entries);
}

export function useLanguage(): Language {
  return usePreferences((preferences) => preferences.language);
}

function createTranslator(
  namespace: string,
  messages: Record<string, Message>,
  language: Language,
): Translate<string> {
  const texts = toResources(messages, language);
  i18n.addResourceBundle(language, namespace, texts, true, true);
  return (key, values) => {
    const plainText = values ? undefined : texts[key];
    const count = values?.count as number | undefined;
    return plainText ?? i18n.t(key, { lng: language, ns: namespace, count, replace: values });
  };
}

/** Returns the hook that translates `messages`. `namespace` must be unique. */
export function defineMessages<Key extends string>(
  namespace: string,
  messages: Record<Key, Message>,
): () => Translate<Key> {
  const translators: Partial<Record<Language, Translate<Key>>> = {};
  function getTranslator(language: Language): Translate<Key> {
    return (translators[language] ??= createTranslator(namespace, messages, language));
  }
  return function useMessages(): Translate<Key> {
    return getTranslator(useLanguage());
  };
}
