import { sql } from 'kysely';
import { createTable, ID, type Unmigrated } from './frozen/tables.ts';

/** One row, for what holds for the whole company. */
export async function up(db: Unmigrated): Promise<void> {
  await createTable(db, 'company', {
    id: ID,
    timeZone: 'text?',
    zoneFromDevice: 'integer',
    restoredAt: 'integer?',
    backupEndsAt: 'integer?',
    accessUnconfirmed: 'integer',
    tableOid: 'integer?',
  });
  // A company that already has admins must keep the zone that it has been running in.
  await sql`insert into "company" ("id", "zoneFromDevice", "accessUnconfirmed")
    values ('00000000-0000-7000-8000-000000000000', case when exists (select 1 from "admins") then 0 else 1 end, 0)`.execute(
    db,
  );
}
