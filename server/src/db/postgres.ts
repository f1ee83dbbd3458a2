import { PostgresDialect, type Dialect, type PostgresPoolClient } from 'kysely';
import pg from 'pg';

/** PostgreSQL holds about a hundred bytes of plan for each character of a named statement, on each connection. */
const MOST_NAMED_CHARACTERS = 400_000;

/** Times, counts and serials all fit a double, so bigints are read as numbers, as in SQLite. */
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);

export function postgresPool(url: string): pg.Pool {
  const pool = new pg.Pool({ connectionString: url, types, max: 10, connectionTimeoutMillis: 5000 });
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
    if (!names.has(text) && characters < MOST_NAMED_CHARACTERS) {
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
    const query = (text: string, values: unknown[]): Promise<pg.QueryResult> =>
      client.query({ text, values, name: values.length > 0 ? nameOf(text) : undefined });
    // Kysely also types `query` for cursors, which are not used here.
    return { query, release: client.release } as unknown as PostgresPoolClient;
  };
  return new PostgresDialect({ pool: { connect, end: () => pool.end() } });
}
