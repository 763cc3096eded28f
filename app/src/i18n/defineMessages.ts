import { LANGUAGES, type Language } from '@attendance/contract';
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

/** Registers `messages` under a unique `namespace` and returns the hook that translates them. */
export function defineMessages<Key extends string>(
  namespace: string,
  messages: Record<Key, Message>,
): () => Translate<Key> {
  const translators = {} as Record<Language, Translate<Key>>;
  for (const language of LANGUAGES) {
    i18n.addResourceBundle(language, namespace, toResources(messages, language), true, true);
    translators[language] = (key, values) => {
      return i18n.t(key as string, {
        lng: language,
        ns: namespace,
        count: values?.count as number | undefined,
        replace: values,
      });
    };
  }
  return function useMessages(): Translate<Key> {
    return translators[useLanguage()];
  };
}
