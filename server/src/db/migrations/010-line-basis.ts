import { createHash } from 'node:crypto';
import { sql } from 'kysely';
import type { Unmigrated } from './frozen/tables.ts';

const ROWS_AT_A_TIME = 1000;

interface ApprovedLine {
  approvedAt: number;
  quotationId: string;
  position: number;
  revision: number;
  currency: string;
  material: string;
}

/** The likeness of a metal or stone, as of this migration. */
function likenessOf({ currency, material }: ApprovedLine): string {
  const folded = material
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f\u200b-\u200f]/g, '')
    .normalize('NFC')
    .replace(/\b(\d\d?)\s*(?:kt?|ct|karats?|carats?)\b/g, '$1k gold');
  const words = [...new Set(folded.match(/[\p{L}\p{M}\p{N}]+/gu))].sort().join(' ');
  return createHash('sha256').update(`${currency} material:${words}`).digest('base64url').slice(0, 22);
}

/** Stored lines stay plain. Approved jewellery, so far filed by description, is filed by its metal or stone too. */
export async function up(db: Unmigrated): Promise<void> {
  await db.schema.alterTable('lineItems').addColumn('basis', 'text').execute();

  const { rows } = await sql<ApprovedLine>`
    select "approvedAt", "quotationId", "position", "revision", "currency",
      coalesce("metal", "stoneType") as "material"
    from "approvedLines"
    join "lineItems" using ("quotationId", "revision", "position")
    join "quotations" on "quotations"."id" = "quotationId"
    where "type" = 'jewellery' and coalesce("metal", "stoneType") is not null`.execute(db);
  for (let from = 0; from < rows.length; from += ROWS_AT_A_TIME) {
    const values = rows
      .slice(from, from + ROWS_AT_A_TIME)
      .map(
        (row) =>
          sql`(${sql.join([likenessOf(row), row.approvedAt, row.quotationId, row.position, row.revision])})`,
      );
    await sql`
      insert into "approvedLines" ("likeness", "approvedAt", "quotationId", "position", "revision")
      values ${sql.join(values)}`.execute(db);
  }
}
