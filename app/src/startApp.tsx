import { registerRootComponent } from 'expo';
import { App } from './App';
import { restorePendingPath } from './navigation/pendingPath';
import { preloadSignedInNavigator } from './navigation/RootNavigator';
import type { Platform } from './platform/platform';
import { restorePreferences } from './preferences';
import { createServices, type Services } from './services';
import { loadFonts } from './ui/theme/fonts';

async function restoreSession(session: Services['session']): Promise<void> {
  await session.restore();
  if (session.store.getState().account) {
    await preloadSignedInNavigator();
  }
}

/** Never rejects: the app starts with defaults if storage or a font is unavailable. */
export async function restoreAppState({ platform, clock, session }: Services): Promise<void> {
  await Promise.allSettled([
    loadFonts(),
    restorePreferences(platform),
    restorePendingPath(platform),
    clock.restore(),
    restoreSession(session),
  ]);
}

export function startApp(platform: Platform): void {
  const services = createServices(platform);
  const restoration = restoreAppState(services);
  registerRootComponent(() => <App services={services} restoration={restoration} />);
}
