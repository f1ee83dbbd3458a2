import { sql } from 'kysely';
import type { Unmigrated } from './frozen/tables.ts';

/** Reactivation used to revive an admin's sign-ins, so those who have been through it sign in again. */
export async function up(db: Unmigrated): Promise<void> {
  await sql`delete from "signIns" where "adminId" in (
    select "id" from "admins" where "active" = 1 and exists (
      select 1 from "auditEvents" where "subjectId" = "admins"."id" and "from" = 'inactive'))`.execute(db);
}
