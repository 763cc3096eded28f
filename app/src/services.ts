import { createContext, use } from 'react';
import { createApiClient, type CallApi } from './api/apiClient';
import { createServerClock, type ServerClock } from './api/serverClock';
import { createTransport } from './api/transport';
import type { Platform } from './platform/platform';
import { Session } from './session/session';

export interface Services {
  platform: Platform;
  clock: ServerClock;
  session: Session;
  callApi: CallApi;
}

export function createServices(platform: Platform): Services {
  const clock = createServerClock(platform.storage);
  const sendRequest = createTransport(platform, clock);
  const session = new Session(platform, sendRequest);
  return { platform, clock, session, callApi: createApiClient(sendRequest, session) };
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) {
    throw new Error('useServices requires a ServicesContext provider');
  }
  return services;
}
