import { cpSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { dataFolder } from '../../src/data-folder.ts';
import { connect } from '../../src/db/connection.ts';
import { migratorOf } from '../../src/db/migrate.ts';
import { copyTables } from '../../src/db/sqlite-to-postgres.ts';

const RELEASES_FOLDER = join(import.meta.dirname, '../releases');
export const RELEASES = readdirSync(RELEASES_FOLDER).filter((name) => /^\d/.test(name));

/** Lays out a release's recorded company as that release left it: on PostgreSQL, in the schema of its last migration. */
export async function installRelease(release: string, settings: { DATA_DIR: string; DATABASE_URL?: string }) {
  const { DATA_DIR, DATABASE_URL } = settings;
  cpSync(join(RELEASES_FOLDER, release), DATA_DIR, { recursive: true });
  if (DATABASE_URL) {
    const source = new Sqlite(dataFolder(DATA_DIR).database);
    const { db } = connect({ postgresUrl: DATABASE_URL });
    const { error } = await migratorOf(db).migrateTo(
      source.prepare('select max(name) from kysely_migration').pluck().get() as string,
    );
    if (error) throw error;
    await copyTables(source, db, () => {});
    await db.destroy();
    rmSync(source.close().name);
  }
  return JSON.parse(readFileSync(join(DATA_DIR, 'answers.json'), 'utf8'));
}
