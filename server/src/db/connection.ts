import { Kysely, PostgresIntrospector } from 'kysely';
import type { Pool } from 'pg';
import { postgresDialect, postgresPool } from './postgres.ts';
import { sqliteDialect } from './sqlite.ts';
import type { Tables } from './tables/index.ts';

/** The connection, or a transaction's handle. Inside a transaction use only its handle. */
export type Db = Kysely<Tables>;

export type DatabaseLocation = { postgresUrl: string } | { sqlitePath: string };

export const IN_MEMORY: DatabaseLocation = { sqlitePath: ':memory:' };

export interface Connection {
  db: Db;
  /** Set on PostgreSQL, where several servers share their socket events through it. */
  pool: Pool | null;
}

/** A server limits its waits for the database. Migrations and moves take as long as they need. */
export type Waits = 'limited' | 'unlimited';

export function connect(location: DatabaseLocation, waits: Waits = 'unlimited'): Connection {
  if ('sqlitePath' in location) {
    return { db: new Kysely({ dialect: sqliteDialect(location.sqlitePath, waits) }), pool: null };
  }
  const pool = postgresPool(location.postgresUrl, waits);
  return { db: new Kysely({ dialect: postgresDialect(pool) }), pool };
}

export function isPostgres(db: Pick<Db, 'introspection'>): boolean {
  return db.introspection instanceof PostgresIntrospector;
}
