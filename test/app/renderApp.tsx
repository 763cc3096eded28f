import { act, render, screen, waitFor } from '@testing-library/react-native';
import fetch from 'node-fetch';
import { randomUUID } from 'node:crypto';
import { beforeAll, expect } from '@jest/globals';
import { DeviceEventEmitter } from 'react-native';
import { App } from '../../app/src/App';
import { setPendingPath } from '../../app/src/navigation/pendingPath';
// Loaded ahead of its lazy import, so that transforming it does not count against a test's timeout.
import '../../app/src/navigation/SignedInNavigator';
import { DISABLED_MONITOR } from '../../app/src/platform/monitor';
import type { Platform } from '../../app/src/platform/platform';
import { createServices } from '../../app/src/services';
import type { Audience } from '../../app/src/session/useSession';
import { restoreAppState } from '../../app/src/startApp';
import { createMemoryStorage, createMemoryTokenStore } from '../support/memoryPlatform';

export const backend = JSON.parse(process.env.TEST_BACKEND!);

export const DEMO_PASSWORD = 'demo-password';

// Responses, socket messages and timers update the app at any time, so they cannot be wrapped in act().
beforeAll(() => void (globalThis.IS_REACT_ACT_ENVIRONMENT = false));

const doNothing = () => undefined;
const resolveNothing = async () => undefined;

function createTestPlatform(overrides: Partial<Platform>): Platform {
  return {
    serverUrl: backend.url,
    webUrl: backend.url,
    linkPrefixes: [backend.url],
    deviceName: 'Test phone',
    locale: { languageTags: ['en'], timeZone: 'Europe/London' },
    storage: createMemoryStorage(),
    refreshTokens: createMemoryTokenStore(),
    notifier: {
      canRequestPermission: async () => true,
      requestPermission: resolveNothing,
      notify: async () => true,
      subscribeToTaps: () => doNothing,
    },
    monitor: DISABLED_MONITOR,
    externalPages: {
      paymentReturnTarget: 'app',
      openPaymentPage: resolveNothing,
      openDocument: resolveNothing,
    },
    files: {
      pickDocument: async () => null,
      pickImage: async () => null,
      saveFile: resolveNothing,
      printHtml: resolveNothing,
    },
    fetch,
    generateId: randomUUID,
    restartApp: doNothing,
    prepareQrDecoder: resolveNothing,
    playSelectionFeedback: doNothing,
    applyAppearance: doNothing,
    runExclusively: (_lockName, action) => action(),
    subscribeToNetwork: () => doNothing,
    ...overrides,
  };
}

/** Renders the whole app against the real server, signed in as the demo's `audience`, at `path`. */
export async function renderApp(audience: Audience, path: string, language = 'en') {
  const crashes: unknown[] = [];
  let navigation;
  let pendingRequestCount = 0;
  const services = createServices(
    createTestPlatform({
      locale: { languageTags: [language], timeZone: 'Europe/London' },
      monitor: {
        reportError: (error) => crashes.push(error),
        trackNavigation: (container) => (navigation = container),
      },
      fetch: (url, init) => {
        pendingRequestCount++;
        return fetch(url, init).finally(() => pendingRequestCount--);
      },
    }),
  );
  await restoreAppState(services);
  if (audience !== 'visitor') {
    await services.session.signIn({ email: backend.emails[audience], password: DEMO_PASSWORD });
  }
  setPendingPath(path);

  function waitUntilIdle() {
    return waitFor(() => {
      expect(crashes.length > 0 || navigation).toBeTruthy();
      expect(pendingRequestCount).toBe(0);
      expect(screen.queryAllByLabelText(/^(Loading|Wczytywanie)$/).length).toBe(0);
    });
  }

  render(<App services={services} restoration={Promise.resolve()} />);
  await waitUntilIdle();
  return {
    services,
    crashes,
    waitUntilIdle,
    getScreenName: () => navigation?.current?.getCurrentRoute()?.name,
  };
}

/** Delivers `url` as the operating system does to a running app. */
export function receiveLink(url: string) {
  return act(async () => DeviceEventEmitter.emit('url', { url }));
}
