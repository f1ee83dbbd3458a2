import pg from 'pg';

const MOST_PREPARED = 400;

/** Times, counts and serials all fit a double, so bigints are read as numbers, as in SQLite. */
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);

/** Names each query, so that PostgreSQL parses it once per connection, and plans it once where that is safe. */
function prepareStatements(client: pg.PoolClient): void {
  const names = new Map<string, string>();
  const query = client.query.bind(client) as (...args: unknown[]) => unknown;
  client.query = ((text: unknown, values: unknown, ...rest: unknown[]) => {
    if (typeof text !== 'string' || !Array.isArray(values) || values.length === 0)
      return query(text, values, ...rest);
    if (!names.has(text) && names.size < MOST_PREPARED) names.set(text, `s${names.size}`);
    return query({ text, name: names.get(text) }, values, ...rest);
  }) as typeof client.query;
}

export function postgresPool(url: string): pg.Pool {
  const pool = new pg.Pool({ connectionString: url, types, max: 10, connectionTimeoutMillis: 5000 });
  // A dropped connection fails the query that uses it; unheard, its error event would also end the process.
  const ignore = (): void => {};
  pool.on('error', ignore);
  pool.on('connect', (client) => client.on('error', ignore));
  pool.on('connect', prepareStatements);
  return pool;
}
