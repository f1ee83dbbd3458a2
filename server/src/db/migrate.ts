import { Migrator } from 'kysely';
import type { Db } from './connection.ts';
import { migrations } from './migrations/index.ts';

export const migratorOf = (db: Db): Migrator =>
  new Migrator({ db, provider: { getMigrations: async () => migrations } });

/** Brings the database up to date in one transaction, under a lock that other servers wait for. */
export async function migrate(db: Db): Promise<void> {
  const { error } = await migratorOf(db).migrateToLatest();
  if (!error) return;

  if (error instanceof Error && /previously executed migration .+ is missing/.test(error.message)) {
    throw new Error('This database was made by a newer version of the program. Install that version.', {
      cause: error,
    });
  }
  throw error;
}
