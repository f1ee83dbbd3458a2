import type { Page } from '@rqa/domain/schemas/common';
import type { NewUnitBody, Unit, UnitPatchBody } from '@rqa/domain/schemas/directory';
import { audit } from '../audit/audit-log.ts';
import type { AdminCaller } from '../core/caller.ts';
import type { Call, Context } from '../core/context.ts';
import { announceEntry, describeEdit, refusingDuplicate } from '../core/directory.ts';
import { newId } from '../core/ids.ts';
import { lockRecord, saveRecord } from '../core/records.ts';
import { write } from '../core/write.ts';
import { toFlag } from '../db/columns.ts';
import type { UnitRow } from '../db/tables/people.ts';
import { mapPage, NEWEST_FIRST, readPage, type PageRequest } from '../lists/paging.ts';

const CODE_TAKEN = { code: 'Another unit has this code' };

const subjectOf = ({ id, code }: UnitRow) =>
  ({ subjectType: 'unit', subjectId: id, subjectRef: code }) as const;

export function toUnit(row: UnitRow): Unit {
  const capabilities = JSON.parse(row.capabilities) as Unit['capabilities'];
  return { ...row, active: row.active === 1, capabilities };
}

export async function readUnit({ db }: Context, id: string): Promise<Unit> {
  return toUnit(await db.selectFrom('units').selectAll().where('id', '=', id).executeTakeFirstOrThrow());
}

export async function listUnits({ db }: Context, page: PageRequest): Promise<Page<Unit>> {
  return mapPage(await readPage(db.selectFrom('units').selectAll(), NEWEST_FIRST, page), toUnit);
}

export function addUnit(call: Call<AdminCaller>, body: NewUnitBody): Promise<Unit> {
  return write(call, async (tx) => {
    const { code, name, city = '', active = true, capabilities } = body;
    const row: UnitRow = {
      id: newId(),
      code,
      name,
      city,
      active: toFlag(active),
      capabilities: JSON.stringify(capabilities),
      createdAt: tx.now(),
      updatedAt: tx.now(),
    };
    await refusingDuplicate(tx.db.insertInto('units').values(row).execute(), CODE_TAKEN);
    await audit(tx, { ...subjectOf(row), action: 'unit.create' });
    announceEntry(tx, { directory: 'units', id: row.id, added: true });
    return toUnit(row);
  });
}

/** A unit that is deactivated, or loses a capability, keeps the orders that it holds. */
export function editUnit(call: Call<AdminCaller>, id: string, body: UnitPatchBody): Promise<Unit> {
  const editing = write(call, async (tx) => {
    const { updatedAt, active, capabilities, ...names } = body;
    const before = await lockRecord(tx, 'units', id, { updatedAt });
    const after = await saveRecord(tx, 'units', before, {
      ...names,
      active: active === undefined ? undefined : toFlag(active),
      capabilities: capabilities && JSON.stringify(capabilities),
    });
    await audit(tx, { ...subjectOf(after), action: 'unit.update', ...describeEdit(before, after) });
    announceEntry(tx, { directory: 'units', id, added: false });
    return toUnit(after);
  });
  return refusingDuplicate(editing, CODE_TAKEN);
}
