import getPort from 'get-port';
import { createTemporaryDatabase } from '../../dev/database';
import { startStandIns } from '../../dev/stand-ins/startStandIns';

/** Creates a database and stand-ins for one server, with the variables that configure it. */
export async function createTestEnvironment(overrides: Record<string, string> = {}) {
  const database = await createTemporaryDatabase(process.env.TEMPLATE_DATABASE_NAME);
  // Ports below the ephemeral range cannot be taken by an outgoing connection before the server listens.
  const port = await getPort({ port: 10_000 + Math.floor(Math.random() * 20_000) });
  const url = `http://127.0.0.1:${port}`;
  const standIns = await startStandIns(url);
  return {
    url,
    standIns,
    variables: {
      ...standIns.environment,
      DATABASE_URL: database.url,
      HOST: '127.0.0.1',
      PORT: String(port),
      LOG_LEVEL: 'error',
      ...overrides,
    },
    async close() {
      await standIns.close();
      await database.drop();
    },
  };
}
