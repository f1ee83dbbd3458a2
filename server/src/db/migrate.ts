import { Migrator, sql } from 'kysely';
import { isPostgres, type Db } from './connection.ts';
import { migrations } from './migrations/index.ts';

export const migratorOf = (db: Db): Migrator =>
  new Migrator({ db, provider: { getMigrations: async () => migrations } });

async function requireUtf8(db: Db): Promise<void> {
  const { rows } = await sql<{ server_encoding: string }>`show server_encoding`.execute(db);
  const encoding = rows[0]?.server_encoding;
  if (encoding === 'UTF8') return;
  throw new Error(
    `The PostgreSQL database's encoding is ${encoding}, which cannot hold every name. ` +
      'Use one made with: createdb --encoding=UTF8 --locale=C.UTF-8 --template=template0',
  );
}

/** Brings the database up to date in one transaction, under a lock that other servers wait for. */
export async function migrate(db: Db): Promise<void> {
  if (isPostgres(db)) await requireUtf8(db);
  const { error } = await migratorOf(db).migrateToLatest();
  if (!error) return;

  if (error instanceof Error && /previously executed migration .+ is missing/.test(error.message)) {
    throw new Error('This database was made by a newer version of the program. Install that version.', {
      cause: error,
    });
  }
  throw error;
}
