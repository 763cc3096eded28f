import { afterEach, expect, jest } from '@jest/globals';
import { configure } from '@testing-library/react-native';
import { timeoutManager } from '@tanstack/react-query';
import { createRequire } from 'node:module';
import { DeviceEventEmitter, Linking, TextInput } from 'react-native';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

jest.mock('expo-camera', () => ({ useCameraPermissions: () => [{ granted: false }] }));

// The preset's Linking drops its listeners.
Linking.addEventListener = (eventName, listener) => DeviceEventEmitter.addListener(eventName, listener);

// The preset's TextInput has no position, so inputs keep the order in which they mount.
TextInput.prototype.compareDocumentPosition = () => 0;

// React Native's WebSocket is a native module. Node's resolver selects the Node build of ws.
globalThis.WebSocket = class extends createRequire(__filename)('ws') {
  constructor(url: string) {
    super(url);
    // Unlike a phone's socket, ws throws an error that has no listener.
    this.on('error', () => undefined);
  }
};

// Cache timers last for weeks and must not keep the process alive.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearTimeout,
  clearInterval,
});

configure({ asyncUtilTimeout: 60_000 });

// React reports a duplicate key or a misused prop only on the console.
const consoleError = jest.spyOn(console, 'error');
afterEach(() => expect(consoleError.mock.calls.splice(0)).toEqual([]));
