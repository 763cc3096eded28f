import { scrubMonitoringEvent } from '@attendance/contract';
import type { NodeClient } from '@sentry/node';
import type { FastifyBaseLogger } from 'fastify';
import { describeError } from './logger';

const FLUSH_TIMEOUT_MS = 2000;

export interface ErrorReporter {
  /** Logs an unexpected error and sends it to Sentry. `source` is a route pattern or a job name. */
  reportError(error: unknown, source: string): void;
  close(): Promise<void>;
}

async function createSentryClient(dsn: string): Promise<NodeClient> {
  const { NodeClient, makeNodeTransport, defaultStackParser } = await import('@sentry/node');
  return new NodeClient({
    dsn,
    transport: makeNodeTransport,
    stackParser: defaultStackParser,
    integrations: [],
    beforeSend: scrubMonitoringEvent,
  });
}

export function createErrorReporter(logger: FastifyBaseLogger, sentryDsn: string | undefined): ErrorReporter {
  const sentryClient = sentryDsn ? createSentryClient(sentryDsn) : undefined;
  return {
    reportError(error, source): void {
      logger.error({ err: error, source }, 'Unexpected error');
      const tags = { source, errorCode: describeError(error).code };
      void sentryClient?.then((client) => client.captureException(error, { captureContext: { tags } }));
    },
    async close(): Promise<void> {
      await (await sentryClient)?.close(FLUSH_TIMEOUT_MS);
    },
  };
}
