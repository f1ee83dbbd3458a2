import { sql } from 'kysely';
import { isPostgres, type Unmigrated } from './frozen/tables.ts';

/** Socket.IO's PostgreSQL adapter passes large events through this table. */
export async function up(db: Unmigrated): Promise<void> {
  if (!isPostgres(db)) return;
  await sql`create unlogged table socket_io_attachments (
    id bigserial primary key, created_at timestamptz not null default now(), payload bytea not null
  )`.execute(db);
}
