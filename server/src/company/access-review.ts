import type { AccessReview } from '@rqa/domain/schemas/company';
import { counted } from '@rqa/domain/text';
import { sql } from 'kysely';
import type { AdminCaller } from '../core/caller.ts';
import type { Call, Context } from '../core/context.ts';
import { staleWrite } from '../core/errors.ts';
import { write } from '../core/write.ts';
import { changeCompany, lockCompany, readCompany } from './company.ts';

/** All who can get in. A restore brings back the keys and admins that were shut out after its backup. */
export async function readAccessReview({ db }: Context): Promise<AccessReview> {
  const { restoredAt, backupEndsAt, accessUnconfirmed } = await readCompany(db);
  const admins = await db.selectFrom('admins').selectAll().where('active', '=', 1).orderBy('name').execute();
  const keys = await db
    .selectFrom('partnerKeys')
    .leftJoin('stores', 'stores.id', 'partyId')
    .leftJoin('units', 'units.id', 'partyId')
    .select(['partnerKeys.id', 'partnerKeys.createdAt', 'label', 'partyKind', 'partyId'])
    .select(sql<string>`coalesce("stores"."name", "units"."name")`.as('partyName'))
    .where('revokedAt', 'is', null)
    .orderBy('partyName')
    .orderBy('partnerKeys.createdAt')
    .execute();
  return {
    restoredAt,
    backupEndsAt,
    accessUnconfirmed: accessUnconfirmed === 1,
    admins: admins.map((admin) => ({ ...admin, active: true })),
    keys,
  };
}

/** `restoredAt` names the restore that the super admin looked at. Confirming twice changes nothing. */
export function confirmAccess(call: Call<AdminCaller>, restoredAt: number | null): Promise<AccessReview> {
  return write(call, async (tx) => {
    if ((await lockCompany(tx)).restoredAt !== restoredAt) throw staleWrite();
    const review = await readAccessReview(tx);
    if (review.accessUnconfirmed) {
      const note = `${counted(review.keys.length, 'key')} and ${counted(review.admins.length, 'admin')}`;
      await changeCompany(tx, { accessUnconfirmed: 0 }, { action: 'company.confirm_access', note });
    }
    return { ...review, accessUnconfirmed: false };
  });
}
