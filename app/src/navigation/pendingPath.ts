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

export async function restorePendingPath({ linkPrefixes }: Platform): Promise<void> {
  const url = (await Linking.getInitialURL()) ?? '';
  const prefix = linkPrefixes.find((candidate) => url.startsWith(candidate));
  setPendingPath(prefix ? url.slice(prefix.length) : null);
}
