export interface Monitor {
  reportError(error: unknown): void;
  /** Times the screens of a navigation container. */
  trackNavigation(container: unknown): void;
}

export const DISABLED_MONITOR: Monitor = { reportError: () => undefined, trackNavigation: () => undefined };
