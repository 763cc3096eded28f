import type { PostgresPool, PostgresPoolClient } from 'kysely';
import type { Pool } from 'pg';

// These bound the memory that prepared statements use on each connection.
const MAX_STATEMENT_COUNT = 1000;
const MAX_PARAMETER_COUNT = 60;

/** Wraps `pool` so that parameterized queries run as named prepared statements. */
export function withPreparedStatements(pool: Pool): PostgresPool {
  const statementNames = new Map<string, string>();

  function getStatementName(text: string, parameterCount: number): string | undefined {
    const isEligible = parameterCount > 0 && parameterCount <= MAX_PARAMETER_COUNT;
    if (isEligible && !statementNames.has(text) && statementNames.size < MAX_STATEMENT_COUNT) {
      statementNames.set(text, `statement_${statementNames.size}`);
    }
    return statementNames.get(text);
  }

  return {
    async connect(): Promise<PostgresPoolClient> {
      const client = await pool.connect();
      let isRolledBack = false;
      const query = async (text: string, values: unknown[]): Promise<unknown> => {
        // A statement queued behind the rollback would run without row-level security.
        if (isRolledBack) {
          throw new Error('The connection cannot run a statement after a rollback');
        }
        isRolledBack = text === 'rollback';
        const name = getStatementName(text, values.length);
        const result = await (name ? client.query({ name, text }, values) : client.query(text, values));
        // pg returns one result per statement of a multi-statement message; Kysely expects one.
        return Array.isArray(result) ? result.at(-1) : result;
      };
      const release = (): void => {
        const isInTransaction = client.getTransactionStatus() !== 'I';
        // With `true`, the pool destroys the client instead of reusing it.
        client.release(isInTransaction);
      };
      return { query, release } as unknown as PostgresPoolClient;
    },
    end: () => pool.end(),
  };
}
