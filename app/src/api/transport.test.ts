import { afterEach, expect, test, vi } from 'vitest';
import { createMemoryStorage } from '../../../test/support/memoryPlatform';
import type { Platform } from '../platform/platform';
import { createServerClock } from './serverClock';
import { createTransport } from './transport';

function createSender(fetch: Platform['fetch']) {
  return createTransport({ serverUrl: '', fetch }, createServerClock(createMemoryStorage()));
}

afterEach(() => void vi.useRealTimers());

test('a timeout is retried three times with growing delays', async () => {
  vi.useFakeTimers({ now: 0 });
  const attemptTimes: number[] = [];
  const sendRequest = createSender((_url, init) => {
    attemptTimes.push(Date.now());
    return new Promise((_resolve, reject) => init!.signal!.addEventListener('abort', reject));
  });

  const error = sendRequest('listLocations', {}).catch((rejection) => rejection);
  await vi.runAllTimersAsync();

  expect(await error).toMatchObject({ code: 'timeout' });
  expect(attemptTimes).toEqual([0, 15_500, 31_500, 48_500]);
});

test('a network failure is reported as offline without a retry', async () => {
  const fetch = vi.fn().mockRejectedValue(new TypeError('Failed to fetch'));

  await expect(createSender(fetch)('listLocations', {})).rejects.toMatchObject({ code: 'offline' });

  expect(fetch).toHaveBeenCalledTimes(1);
});

test("a captive portal's page is not taken for a successful write", async () => {
  const sendRequest = createSender(async () => new Response('<html>Sign in to Wi-Fi</html>'));

  await expect(sendRequest('archiveRoom', { roomId: 'id' })).rejects.toMatchObject({
    code: 'server_unavailable',
  });
});
