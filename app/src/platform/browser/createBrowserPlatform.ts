import { del, get, keys, set } from 'idb-keyval';
import type { KeyValueStorage, Platform, SystemAppearance } from '../platform';
import { EmbeddedDocument } from './EmbeddedDocument';
import { browserFiles } from './files';
import { createBrowserKeyboardFocus } from './keyboard';
import { createBrowserMonitor } from './monitor';
import { createBrowserNotifier } from './notifier';
import { createSessionChannel } from './sessionChannel';

const indexedDbStorage: KeyValueStorage = {
  getItem: async (key) => (await get<string>(key)) ?? null,
  setItem: (key, value) => set(key, value),
  removeItem: (key) => del(key),
  getAllKeys: () => keys<string>(),
};

function getDeviceName(): string {
  const findInUserAgent = (names: string[]): string | undefined =>
    names.find((name) => navigator.userAgent.includes(name));
  const browser = findInUserAgent(['Firefox', 'Edg', 'Chrome', 'Safari'])?.replace('Edg', 'Edge');
  const system = findInUserAgent(['Android', 'iPhone', 'iPad', 'Windows', 'Mac', 'Linux']);
  return [browser, system].filter(Boolean).join(', ');
}

function applyAppearance({ language, isDark, backgroundColor, focusColor }: SystemAppearance): void {
  const root = document.documentElement;
  root.lang = language;
  root.style.colorScheme = isDark ? 'dark' : 'light';
  root.style.backgroundColor = backgroundColor;
  root.style.setProperty('--focus-color', focusColor);
  document.querySelector('meta[name="theme-color"]')?.setAttribute('content', backgroundColor);
}

function subscribeToNetwork(listener: (isConnected: boolean) => void): () => void {
  const controller = new AbortController();
  window.addEventListener('online', () => listener(true), { signal: controller.signal });
  window.addEventListener('offline', () => listener(false), { signal: controller.signal });
  listener(navigator.onLine);
  return () => controller.abort();
}

export function createBrowserPlatform(serverUrl: string): Platform {
  return {
    serverUrl,
    webUrl: window.location.origin,
    linkPrefixes: [window.location.origin],
    deviceName: getDeviceName(),
    locale: {
      languageTags: navigator.languages,
      // A getter, because creating the first DateTimeFormat would delay every start.
      get timeZone(): string {
        return Intl.DateTimeFormat().resolvedOptions().timeZone;
      },
    },
    storage: indexedDbStorage,
    requestPersistentStorage: async () => navigator.storage.persist(),
    sessionChannel: createSessionChannel(),
    refreshTokens: { transport: 'cookie', read: () => Promise.resolve(null), write: () => Promise.resolve() },
    notifier: createBrowserNotifier(),
    monitor: createBrowserMonitor(serverUrl),
    externalPages: {
      paymentReturnTarget: 'web',
      openPaymentPage: async (url) => window.location.assign(url),
      openDocument: async (url) => void window.open(url, '_blank', 'noopener'),
    },
    files: browserFiles,
    keyboardFocus: createBrowserKeyboardFocus(),
    EmbeddedDocument: navigator.pdfViewerEnabled ? EmbeddedDocument : undefined,
    fetch: (url, init) => fetch(url, { ...init, credentials: 'include' }),
    generateId: () => crypto.randomUUID(),
    restartApp: () => window.location.assign('/'),
    prepareQrDecoder: async () => (await import('./qrDecoder')).configureBundledQrDecoder(),
    playSelectionFeedback: () => undefined,
    applyAppearance,
    runExclusively: async (lockName, action) => navigator.locks.request(lockName, action),
    subscribeToNetwork,
  };
}
