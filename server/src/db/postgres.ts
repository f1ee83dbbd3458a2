import { PostgresDialect, type Dialect, type PostgresPoolClient } from 'kysely';
import pg from 'pg';
import type { Waits } from './connection.ts';
import { isConnectionLost } from './faults.ts';

/** PostgreSQL holds about a hundred bytes of plan for each character of a named statement, on each connection. */
const MOST_NAMED_CHARACTERS = 400_000;

/** Times, counts and serials all fit a double, so bigints are read as numbers, as in SQLite. */
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);

/** The database gives up first, with a clear error. The client's own limit is for a connection that has gone silent. */
const SESSION_LIMITS = `set lock_timeout = '4s'; set statement_timeout = '10s';
  set idle_in_transaction_session_timeout = '15s'`;
const SILENCE_LIMIT_MS = 12_000;

export const POOL_SIZE = 12;

export function postgresPool(url: string, waits: Waits): pg.Pool {
  const pool = new pg.Pool({
    connectionString: url,
    types,
    max: POOL_SIZE,
    connectionTimeoutMillis: 5000,
    keepAlive: true,
    ...(waits === 'limited' && {
      query_timeout: SILENCE_LIMIT_MS,
      onConnect: (client) => client.query(SESSION_LIMITS),
    }),
  });
  // A dropped connection fails the query that uses it. Without a listener its error event would also end the process.
  const ignore = (): void => {};
  pool.on('error', ignore);
  pool.on('connect', (client) => client.on('error', ignore));
  return pool;
}

/** Gives each statement with parameters a name, so that a connection parses and plans it once. */
function statementNamer(): (text: string) => string | undefined {
  const names = new Map<string, string>();
  let characters = 0;
  return (text) => {
    // A search is planned each time: a common word suits a scan, and a rare one the trigram index.
    if (!names.has(text) && !text.includes(' like ') && characters < MOST_NAMED_CHARACTERS) {
      names.set(text, `s${names.size}`);
      characters += text.length;
    }
    return names.get(text);
  };
}

export function postgresDialect(pool: pg.Pool): Dialect {
  const namers = new WeakMap<pg.PoolClient, ReturnType<typeof statementNamer>>();
  const connect = async (): Promise<PostgresPoolClient> => {
    const client = await pool.connect();
    const nameOf = namers.get(client) ?? statementNamer();
    namers.set(client, nameOf);
    // After a time-out the connection still waits for its answer, so it is used no more, even to roll back.
    let lost: Error | undefined;
    const query = async (text: string, values: unknown[]): Promise<pg.QueryResult> => {
      if (lost) throw lost;
      return client
        .query({ text, values, name: values.length > 0 ? nameOf(text) : undefined })
        .catch((error: Error) => {
          if (isConnectionLost(error)) lost = error;
          throw error;
        });
    };
    const release = (discard?: boolean): void => client.release(lost ?? discard);
    // Kysely also types `query` for cursors, which are not used here.
    return { query, release } as unknown as PostgresPoolClient;
  };
  return new PostgresDialect({ pool: { connect, end: () => pool.end() } });
}
