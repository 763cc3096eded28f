import type { SessionChannel } from '../platform';

export function createSessionChannel(): SessionChannel {
  const channel = new BroadcastChannel('session');
  return {
    publishUserId: (userId) => channel.postMessage(userId),
    subscribeToUserId: (listener) =>
      channel.addEventListener('message', ({ data }: MessageEvent<string | null>) => listener(data)),
  };
}
