import { systemClock } from '../../../server/src/core/clock';
import { closeServices, createServices } from '../../../server/src/core/services';
import { readSettings } from '../../../server/src/core/settings/settings';
import { createTestEnvironment } from '../../support/testEnvironment';
import { startServerProcess } from './serverProcess';

/** Starts a production server on its own database. `services` reach that database from this process. */
export async function startBackend(variableOverrides: Record<string, string> = {}) {
  const environment = await createTestEnvironment(variableOverrides);
  const serverProcess = await startServerProcess(environment.variables);
  const services = createServices(readSettings(environment.variables), systemClock);
  return {
    url: environment.url,
    standIns: environment.standIns,
    services,
    async close() {
      await closeServices(services);
      await serverProcess.stop();
      await environment.close();
    },
  };
}

export type Backend = Awaited<ReturnType<typeof startBackend>>;
