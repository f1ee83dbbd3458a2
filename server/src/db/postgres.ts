import { PostgresDialect, type Dialect } from 'kysely';
import pg from 'pg';
import { pipeliningDriver } from './postgres-driver.ts';

/** Times, counts and serials all fit a double, so bigints are read as numbers, as in SQLite. */
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);

export function postgresPool(url: string): pg.Pool {
  const pool = new pg.Pool({
    connectionString: url,
    types,
    pipeline: true,
    max: 10,
    connectionTimeoutMillis: 5000,
  });
  // A dropped connection fails the query that uses it; unheard, its error event would also end the process.
  const ignore = (): void => {};
  pool.on('error', ignore);
  pool.on('connect', (client) => client.on('error', ignore));
  return pool;
}

export function postgresDialect(pool: pg.Pool): Dialect {
  return Object.assign(new PostgresDialect({ pool }), { createDriver: () => pipeliningDriver(pool) });
}
