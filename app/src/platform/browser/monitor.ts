import { DISABLED_MONITOR, type Monitor } from '../monitor';

async function loadMonitor(serverUrl: string): Promise<Monitor> {
  const response = await fetch(`${serverUrl}/api/monitoring`);
  const { sentryDsn } = (await response.json()) as { sentryDsn: string | null };
  return sentryDsn ? (await import('../sentryMonitor')).startSentryMonitor(sentryDsn) : DISABLED_MONITOR;
}

/** Takes the DSN from the server and downloads Sentry, which is large, only if there is one. */
export function createBrowserMonitor(serverUrl: string): Monitor {
  const loadedMonitor = loadMonitor(serverUrl).catch(() => DISABLED_MONITOR);
  return {
    reportError: (error) => void loadedMonitor.then((monitor) => monitor.reportError(error)),
    trackNavigation: (container) => void loadedMonitor.then((monitor) => monitor.trackNavigation(container)),
  };
}
