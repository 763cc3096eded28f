import { Linking } from 'react-native';
import type { Platform } from '../platform/platform';

// Signing in or switching roles replaces the navigator. The new one opens this path if it can.
let pendingPath: string | null = null;

export function getPendingPath(): string | null {
  return pendingPath;
}

export function setPendingPath(path: string | null): void {
  pendingPath = path;
}

function extractPath({ linkPrefixes }: Platform, url: string): string | null {
  const prefix = linkPrefixes.find((candidate) => url.startsWith(candidate));
  return prefix ? url.slice(prefix.length) : null;
}

export async function restorePendingPath(platform: Platform): Promise<void> {
  setPendingPath(extractPath(platform, (await Linking.getInitialURL()) ?? ''));
}

/** Keeps a link that the running app receives but cannot open yet. Returns the function that unsubscribes. */
export function deferUnknownLinks(platform: Platform, isPathKnown: (path: string) => boolean): () => void {
  const subscription = Linking.addEventListener('url', ({ url }) => {
    const path = extractPath(platform, url);
    if (path && !isPathKnown(path)) {
      setPendingPath(path);
    }
  });
  return () => subscription.remove();
}
