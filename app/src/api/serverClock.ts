import { readJson, writeJson } from '../platform/jsonStorage';
import type { KeyValueStorage } from '../platform/platform';

const STORAGE_KEY = 'clockOffset';
const OFFSET_TOLERANCE_MS = 1000;
const MAX_SAMPLE_ROUND_TRIP_MS = 5000;

/** The device's clock, corrected by the last known offset from the server's. */
export interface ServerClock {
  now(): Date;
  restore(): Promise<void>;
  recordSample(serverTimeMs: number, roundTripMs: number): void;
}

export function createServerClock(storage: KeyValueStorage): ServerClock {
  let offsetMs = 0;
  return {
    now: () => new Date(Date.now() + offsetMs),
    async restore(): Promise<void> {
      offsetMs = (await readJson<number>(storage, STORAGE_KEY)) ?? 0;
    },
    recordSample(serverTimeMs, roundTripMs): void {
      const sampleMs = serverTimeMs - Date.now();
      // A response delivered after the app was suspended carries a stale time.
      const isReliable = serverTimeMs > 0 && roundTripMs <= MAX_SAMPLE_ROUND_TRIP_MS;
      if (isReliable && Math.abs(sampleMs - offsetMs) > OFFSET_TOLERANCE_MS + roundTripMs) {
        offsetMs = sampleMs;
        writeJson(storage, STORAGE_KEY, offsetMs).catch(console.warn);
      }
    },
  };
}
