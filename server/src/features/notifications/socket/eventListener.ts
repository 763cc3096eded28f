import pg from 'pg';
import { resolveDatabaseUrl } from '../../../core/db/pool';
import { LIVE_EVENT_CHANNEL } from '../../../core/db/signalBuffer';
import type { Services } from '../../../core/services';
import type { LiveEvent } from '../liveEvents';

const RECONNECT_DELAY_MS = 500;
const HEALTH_CHECK_INTERVAL_MS = 15_000;
const QUERY_TIMEOUT_MS = 10_000;

interface EventHandlers {
  handleEvent(event: LiveEvent): Promise<void>;
  /** Runs after each LISTEN, because events sent while disconnected are lost. */
  recoverMissedEvents(): Promise<void>;
}

/**
 * Listens for live events on a dedicated connection and returns the function that stops it.
 * A failed handler also reconnects, so that `recoverMissedEvents` covers the event it dropped.
 */
export async function startEventListener(
  { settings, logger }: Services,
  handlers: EventHandlers,
): Promise<() => Promise<void>> {
  let activeClient: pg.Client | undefined;
  let healthCheckTimer: NodeJS.Timeout | undefined;
  let reconnectTimer: NodeJS.Timeout | undefined;

  async function closeConnection(): Promise<void> {
    const client = activeClient;
    activeClient = undefined;
    clearInterval(healthCheckTimer);
    clearTimeout(reconnectTimer);
    await client?.end();
  }

  async function openConnection(): Promise<void> {
    const client = new pg.Client({
      connectionString: resolveDatabaseUrl(settings.databaseUrl),
      application_name: LIVE_EVENT_CHANNEL,
      connectionTimeoutMillis: QUERY_TIMEOUT_MS,
      query_timeout: QUERY_TIMEOUT_MS,
    });
    activeClient = client;

    function handleFailure(error: unknown): void {
      if (activeClient === client) {
        logger.warn({ err: error }, 'Live event listener failed; reconnecting');
        void closeConnection();
        reconnectTimer = setTimeout(openConnection, RECONNECT_DELAY_MS);
      }
    }

    client.on('error', handleFailure);
    client.on('notification', async ({ payload = '' }) => {
      try {
        await handlers.handleEvent(JSON.parse(payload) as LiveEvent);
      } catch (error) {
        handleFailure(error);
      }
    });
    healthCheckTimer = setInterval(
      () => client.query('select 1').catch(handleFailure),
      HEALTH_CHECK_INTERVAL_MS,
    );
    try {
      await client.connect();
      await client.query(`listen ${LIVE_EVENT_CHANNEL}`);
      await handlers.recoverMissedEvents();
    } catch (error) {
      handleFailure(error);
    }
  }

  await openConnection();
  return closeConnection;
}
