import type { FastifyBaseLogger } from 'fastify';
import { destination, pino } from 'pino';

interface ErrorFacts {
  type: string;
  code?: string;
  constraint?: string;
  frames?: string[];
}

/** Omits the message: database, mail and parser errors quote the data that caused them. */
export function describeError(error: unknown): ErrorFacts {
  if (!(error instanceof Error)) {
    return { type: typeof error };
  }
  const { code, constraint } = error as Partial<ErrorFacts>;
  const frames = error.stack?.replace(error.message, '').match(/(?<=^ {4}at ).*/gm) ?? [];
  return { type: error.constructor.name, code, constraint, frames };
}

export function createLogger(level: string): FastifyBaseLogger {
  // Fastify's own log lines attach the request, whose URL can hold a token or a search term.
  return pino(
    { level, serializers: { err: describeError, req: () => undefined, res: () => undefined } },
    destination({ sync: false, minLength: 4096, periodicFlush: 100 }),
  );
}
