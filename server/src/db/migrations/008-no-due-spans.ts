import type { Unmigrated } from './frozen/tables.ts';
import { dropTrigger } from './frozen/triggers.ts';

/** The spans were derived from the records, so nothing is lost with them. */
export async function up(db: Unmigrated): Promise<void> {
  for (const spans of ['quotationsDueSpans', 'ordersDueSpans']) {
    await dropTrigger(db, `${spans}_insert`);
    await dropTrigger(db, `${spans}_update`);
    await db.schema.dropTable(spans).execute();
  }
}
