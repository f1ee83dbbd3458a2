import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { onTestFinished } from 'vitest';
import { connect, IN_MEMORY, type Db } from '../../src/db/connection.ts';
import { migratorOf } from '../../src/db/migrate.ts';

export const onPostgres = Boolean(process.env.TEST_DATABASE_URL);

async function administer(statement: string) {
  const client = new pg.Client(process.env.TEST_DATABASE_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty database on the TEST_DATABASE_URL server. Without that setting `url` is undefined, meaning SQLite. */
export async function freshDatabase(): Promise<{ url: string | undefined; drop: () => Promise<void> }> {
  if (!process.env.TEST_DATABASE_URL) return { url: undefined, drop: async () => {} };
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await administer(`create database ${name}`);
  const url = Object.assign(new URL(process.env.TEST_DATABASE_URL), { pathname: name }).href;
  return { url, drop: () => administer(`drop database ${name} with (force)`) };
}

/** A database for one test, migrated no further than `migration`. */
export async function databaseAt(migration: string): Promise<Db> {
  const { url, drop } = await freshDatabase();
  const { db } = connect(url ? { postgresUrl: url } : IN_MEMORY);
  onTestFinished(() => db.destroy().then(drop));
  const { error } = await migratorOf(db).migrateTo(migration);
  if (error) throw error;
  return db;
}
