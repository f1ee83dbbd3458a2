import { sql } from 'kysely';
import { createIndex, type Unmigrated } from './frozen/tables.ts';

/** Existing files get their checksums from the running server, so that the upgrade does not wait for them. */
export async function up(db: Unmigrated): Promise<void> {
  await db.schema.alterTable('files').addColumn('checksum', 'text').execute();
  await createIndex(db, 'files', ['id'], { where: sql`"checksum" is null` });
}
