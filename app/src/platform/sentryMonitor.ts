import { scrubMonitoringEvent } from '@attendance/contract';
import { captureException, init, reactNavigationIntegration } from '@sentry/react-native';
import type { Monitor } from './monitor';

const SLOW_SCREEN_SECONDS = 1;

export function startSentryMonitor(dsn: string): Monitor {
  const navigationIntegration = reactNavigationIntegration();
  init({
    dsn,
    sendDefaultPii: false,
    // Native crash reports bypass beforeSend, and breadcrumbs hold URLs and tapped labels.
    maxBreadcrumbs: 0,
    enableAutoSessionTracking: false,
    tracesSampleRate: 1,
    tracePropagationTargets: [],
    integrations: [navigationIntegration],
    beforeSend: scrubMonitoringEvent,
    beforeSendTransaction: (event) => {
      const durationSeconds = (event.timestamp ?? 0) - (event.start_timestamp ?? 0);
      return durationSeconds >= SLOW_SCREEN_SECONDS ? scrubMonitoringEvent(event) : null;
    },
  });
  return {
    reportError: (error) => void captureException(error),
    trackNavigation: (container) => navigationIntegration.registerNavigationContainer(container),
  };
}
