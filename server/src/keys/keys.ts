import type { Page } from '@rqa/domain/schemas/common';
import type { IssuedKey, PartnerKey } from '@rqa/domain/schemas/directory';
import type { PartnerProfile } from '@rqa/domain/schemas/partner-profile';
import { audit, type AuditEntry } from '../audit/audit-log.ts';
import { KEY_PREFIX } from '../auth/identify.ts';
import type { AdminCaller, PartnerCaller } from '../core/caller.ts';
import type { Call, Context } from '../core/context.ts';
import { notFound } from '../core/errors.ts';
import { newId, randomToken, sha256 } from '../core/ids.ts';
import { write } from '../core/write.ts';
import { lockRows } from '../db/expressions.ts';
import type { PartyKind } from '../db/tables/people.ts';
import { NEWEST_FIRST, readPage, type PageRequest } from '../lists/paging.ts';
import { cutSockets, ROOMS } from '../realtime/hub.ts';

export interface Party {
  kind: PartyKind;
  id: string;
}

const SHOWN_COLUMNS = ['id', 'label', 'createdAt', 'revokedAt'] as const;

/** The store or unit as the subject of an audit event. */
async function findParty({ db }: Context, { kind, id }: Party): Promise<Omit<AuditEntry, 'action'>> {
  const party = await db.selectFrom(`${kind}s`).select('code').where('id', '=', id).executeTakeFirst();
  if (!party) throw notFound(kind);
  return { subjectType: kind, subjectId: id, subjectRef: party.code };
}

export async function listKeys(context: Context, party: Party, page: PageRequest): Promise<Page<PartnerKey>> {
  await findParty(context, party);
  const keys = context.db.selectFrom('partnerKeys').select(SHOWN_COLUMNS).where('partyId', '=', party.id);
  return readPage(keys, NEWEST_FIRST, page);
}

export function readKey({ db }: Context, id: string): Promise<PartnerKey> {
  return db.selectFrom('partnerKeys').select(SHOWN_COLUMNS).where('id', '=', id).executeTakeFirstOrThrow();
}

export async function readPartnerProfile({
  db,
  caller,
  timeZone,
}: Call<PartnerCaller>): Promise<PartnerProfile> {
  const party = await db
    .selectFrom(`${caller.kind}s`)
    .select(['name', 'active'])
    .where('id', '=', caller.partyId)
    .executeTakeFirstOrThrow();
  return { ...caller, partyName: party.name, active: party.active === 1, timeZone };
}

export function issueKey(call: Call<AdminCaller>, party: Party, label: string): Promise<IssuedKey> {
  // The answer holds the key itself, which a repeat could not read back.
  return write({ ...call, idempotency: null }, async (tx) => {
    const subject = await findParty(tx, party);
    const key = KEY_PREFIX + randomToken();
    const shown = { id: newId(), label, createdAt: tx.now(), revokedAt: null };
    await tx.db
      .insertInto('partnerKeys')
      .values({ ...shown, partyKind: party.kind, partyId: party.id, hash: sha256(key) })
      .execute();
    await audit(tx, { ...subject, action: 'key.issue', note: label });
    return { ...shown, key, publicUrl: tx.publicUrl };
  });
}

export function revokeKey(call: Call<AdminCaller>, id: string): Promise<PartnerKey> {
  return write(call, async (tx) => {
    const found = await tx.db
      .selectFrom('partnerKeys')
      .select([...SHOWN_COLUMNS, 'partyKind', 'partyId'])
      .where('id', '=', id)
      .$call(lockRows(tx.db))
      .executeTakeFirst();
    if (!found) throw notFound('key');
    const { partyKind, partyId, ...key } = found;
    if (key.revokedAt !== null) return key;

    await tx.db.updateTable('partnerKeys').set({ revokedAt: tx.now() }).where('id', '=', id).execute();
    const subject = await findParty(tx, { kind: partyKind, id: partyId });
    await audit(tx, { ...subject, action: 'key.revoke', note: key.label });
    tx.afterCommit(() => cutSockets(tx.hub, ROOMS.caller(id)));
    return { ...key, revokedAt: tx.now() };
  });
}
