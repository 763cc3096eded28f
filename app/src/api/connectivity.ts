import { focusManager, onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import type { Platform } from '../platform/platform';

const HEALTH_CHECK_INTERVAL_MS = 3000;

/** Being online means that the server answers. While it does not, a health check detects recovery. */
export function monitorConnectivity(platform: Platform): () => void {
  async function checkHealth(): Promise<void> {
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), HEALTH_CHECK_INTERVAL_MS);
    const response = await platform
      .fetch(`${platform.serverUrl}/health`, { signal: controller.signal })
      .catch(() => null);
    clearTimeout(timer);
    if (response?.ok) {
      onlineManager.setOnline(true);
    }
  }

  const unsubscribeFromNetwork = platform.subscribeToNetwork((isConnected) =>
    onlineManager.setOnline(isConnected),
  );
  const appStateSubscription = AppState.addEventListener('change', (state) =>
    focusManager.setFocused(state === 'active'),
  );
  const timer = setInterval(() => {
    if (!onlineManager.isOnline()) {
      void checkHealth();
    }
  }, HEALTH_CHECK_INTERVAL_MS);

  return () => {
    unsubscribeFromNetwork();
    appStateSubscription.remove();
    clearInterval(timer);
  };
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}
