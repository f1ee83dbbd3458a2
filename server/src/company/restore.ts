import { asOperator } from '../auth/admins.ts';
import type { Context } from '../core/context.ts';
import { MINUTE } from '../core/durations.ts';
import { skipReferences } from '../core/references.ts';
import { write } from '../core/write.ts';
import { takeBackupMark } from '../db/backup-mark.ts';
import { changeCompany } from './company.ts';

/**
 * References given out after the backup are lost from the database, but customers hold them. So this many are
 * skipped, and one more for each minute since the backup, which also clears an earlier restore of the same backup.
 */
const REFERENCES_SKIPPED = 1000;

/**
 * Makes a database that came from a backup safe to carry on with. It does so if the database is marked as one, or if
 * the operator says so, and resolves to whether it did. Ending every sign-in also makes each device drop its cache.
 */
export function recoverFromRestore(context: Context, { declared }: { declared: boolean }): Promise<boolean> {
  return write(asOperator(context), async (tx) => {
    const { db, now } = tx;
    if (!(await takeBackupMark(db)) && !declared) return false;

    const last = await db
      .selectFrom('auditEvents')
      .select('at')
      .orderBy('serial', 'desc')
      .limit(1)
      .executeTakeFirst();
    const backupEndsAt = last?.at ?? null;
    const skipped = REFERENCES_SKIPPED + Math.max(0, Math.ceil((now() - (backupEndsAt ?? now())) / MINUTE));
    await skipReferences(tx, skipped);
    for (const table of ['refreshTokens', 'signIns', 'signInCodes'] as const)
      await db.deleteFrom(table).execute();

    const ending = backupEndsAt ? `the backup ends at ${new Date(backupEndsAt).toISOString()}; ` : '';
    await changeCompany(
      tx,
      { restoredAt: now(), backupEndsAt, accessUnconfirmed: 1 },
      { action: 'company.restore', note: `${ending}${skipped} references skipped; all sign-ins ended` },
    );
    return true;
  });
}
