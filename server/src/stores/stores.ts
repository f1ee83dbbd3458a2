import type { Page } from '@rqa/domain/schemas/common';
import {
  DEFAULT_REQUIRED_DOCUMENTS,
  type NewStoreBody,
  type Store,
  type StorePatchBody,
} from '@rqa/domain/schemas/directory';
import { audit } from '../audit/audit-log.ts';
import type { AdminCaller } from '../core/caller.ts';
import type { Call, Context } from '../core/context.ts';
import { announceEntry, describeEdit, refusingDuplicate } from '../core/directory.ts';
import { newId } from '../core/ids.ts';
import { lockRecord, saveRecord } from '../core/records.ts';
import { write, type Writing } from '../core/write.ts';
import { toFlag } from '../db/columns.ts';
import { lockRows } from '../db/expressions.ts';
import type { StoreRow } from '../db/tables/people.ts';
import { mapPage, NEWEST_FIRST, readPage, type PageRequest } from '../lists/paging.ts';

const CODE_TAKEN = { code: 'Another store has this code' };

export function requiredDocumentsOf(row: Pick<StoreRow, 'requiredDocuments'>): Store['requiredDocuments'] {
  return JSON.parse(row.requiredDocuments) as Store['requiredDocuments'];
}

function toStore(row: StoreRow): Store {
  return { ...row, active: row.active === 1, requiredDocuments: requiredDocumentsOf(row) };
}

/** Reads a store that cannot then be edited or deactivated until the commit. Call it before locking its records. */
export function lockStoreShared({ db }: Writing<Context>, id: string): Promise<StoreRow> {
  return db
    .selectFrom('stores')
    .selectAll()
    .where('id', '=', id)
    .$call(lockRows(db, 'share'))
    .executeTakeFirstOrThrow();
}

export async function readStore({ db }: Context, id: string): Promise<Store> {
  return toStore(await db.selectFrom('stores').selectAll().where('id', '=', id).executeTakeFirstOrThrow());
}

export async function listStores({ db }: Context, page: PageRequest): Promise<Page<Store>> {
  return mapPage(await readPage(db.selectFrom('stores').selectAll(), NEWEST_FIRST, page), toStore);
}

export function addStore(call: Call<AdminCaller>, body: NewStoreBody): Promise<Store> {
  return write(call, async (tx) => {
    const row: StoreRow = {
      id: newId(),
      code: body.code,
      name: body.name,
      city: body.city,
      active: toFlag(body.active ?? true),
      requiredDocuments: JSON.stringify(body.requiredDocuments ?? DEFAULT_REQUIRED_DOCUMENTS),
      createdAt: tx.now(),
      updatedAt: tx.now(),
    };
    await refusingDuplicate(tx.db.insertInto('stores').values(row).execute(), CODE_TAKEN);
    await audit(tx, {
      action: 'store.create',
      subjectType: 'store',
      subjectId: row.id,
      subjectRef: row.code,
    });
    announceEntry(tx, { directory: 'stores', id: row.id, added: true });
    return toStore(row);
  });
}

export function editStore(call: Call<AdminCaller>, id: string, body: StorePatchBody): Promise<Store> {
  const editing = write(call, async (tx) => {
    const before = await lockRecord(tx, 'stores', id, { updatedAt: body.updatedAt });
    const after = await saveRecord(tx, 'stores', before, {
      code: body.code,
      name: body.name,
      city: body.city,
      active: body.active === undefined ? undefined : toFlag(body.active),
      requiredDocuments: body.requiredDocuments && JSON.stringify(body.requiredDocuments),
    });
    await audit(tx, {
      action: 'store.update',
      subjectType: 'store',
      subjectId: id,
      subjectRef: after.code,
      ...describeEdit(before, after),
    });
    announceEntry(tx, { directory: 'stores', id, added: false });
    return toStore(after);
  });
  return refusingDuplicate(editing, CODE_TAKEN);
}
