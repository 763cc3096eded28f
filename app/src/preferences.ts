import type { Language } from '@attendance/contract';
import { create } from 'zustand';
import { readJson, writeJson } from './platform/jsonStorage';
import type { Platform } from './platform/platform';

const STORAGE_KEY = 'preferences';

interface Preferences {
  language: Language;
  theme: 'system' | 'light' | 'dark';
}

/** Settings of this device. `usePreferences.setState` changes and stores them. */
export const usePreferences = create<Preferences>(() => ({ language: 'pl', theme: 'system' }));

export async function restorePreferences({ storage, locale }: Platform): Promise<void> {
  const supportedTag = locale.languageTags.find((tag) => /^(pl|en)\b/.test(tag));
  usePreferences.setState({ language: supportedTag?.startsWith('pl') ? 'pl' : 'en' });
  usePreferences.setState({ ...(await readJson<Preferences>(storage, STORAGE_KEY)) });
  usePreferences.subscribe((preferences) => {
    writeJson(storage, STORAGE_KEY, preferences).catch(console.warn);
  });
}
