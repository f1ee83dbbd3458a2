import { ADMIN_ROLE_LABELS } from '@rqa/domain/roles';
import type { Page } from '@rqa/domain/schemas/common';
import type { InviteBody, InvitedMember, StaffMember, StaffPatchBody } from '@rqa/domain/schemas/directory';
import { audit } from '../audit/audit-log.ts';
import { endAllSignIns, endSignInsOnReactivation } from '../auth/sign-ins.ts';
import type { AdminCaller } from '../core/caller.ts';
import type { Call, Context } from '../core/context.ts';
import { announceEntry, describeEdit, refusingDuplicate } from '../core/directory.ts';
import { forbidden, refuseIf } from '../core/errors.ts';
import { newId } from '../core/ids.ts';
import { lockRecord, saveRecord } from '../core/records.ts';
import { write, type Writing } from '../core/write.ts';
import { toFlag } from '../db/columns.ts';
import { lockRows } from '../db/expressions.ts';
import type { AdminRow } from '../db/tables/people.ts';
import { refuseIfCancelled } from '../idempotency/keys.ts';
import { mapPage, NEWEST_FIRST, readPage, type PageRequest } from '../lists/paging.ts';
import { cutSockets, ROOMS } from '../realtime/hub.ts';
import { invitation } from './invitation.ts';

const toMember = (row: AdminRow): StaffMember => ({ ...row, active: row.active === 1 });

const subjectOf = ({ id, email }: AdminRow) =>
  ({ subjectType: 'admin', subjectId: id, subjectRef: email }) as const;

export async function readMember({ db }: Context, id: string): Promise<StaffMember> {
  return toMember(await db.selectFrom('admins').selectAll().where('id', '=', id).executeTakeFirstOrThrow());
}

export async function listStaff({ db }: Context, page: PageRequest): Promise<Page<StaffMember>> {
  return mapPage(await readPage(db.selectFrom('admins').selectAll(), NEWEST_FIRST, page), toMember);
}

export async function inviteAdmin(call: Call<AdminCaller>, body: InviteBody): Promise<InvitedMember> {
  if (call.idempotency) await refuseIfCancelled(call, call.idempotency);
  // The e-mail goes first: if the mail server refuses it, nothing is stored and the form can be sent again.
  const known = await call.db
    .selectFrom('admins')
    .select('id')
    .where('email', '=', body.email)
    .executeTakeFirst();
  const delivery = known ? undefined : await call.mailer(invitation(call, body));

  return write(call, async (tx) => {
    const row: AdminRow = { ...body, id: newId(), active: 1, createdAt: tx.now(), updatedAt: tx.now() };
    await refusingDuplicate(tx.db.insertInto('admins').values(row).execute(), {
      email: 'An admin with this e-mail already exists',
    });
    await audit(tx, { ...subjectOf(row), action: 'staff.invite', note: ADMIN_ROLE_LABELS[row.role] });
    announceEntry(tx, { directory: 'staff', id: row.id, added: true });
    return { ...toMember(row), delivery };
  });
}

/** Locks every super admin, in a fixed order, so that two cannot remove each other at once. */
async function lockSuperAdmins({ db }: Writing<Context>): Promise<string[]> {
  const rows = await db
    .selectFrom('admins')
    .select('id')
    .where('role', '=', 'super_admin')
    .where('active', '=', 1)
    .orderBy('id')
    .$call(lockRows(db))
    .execute();
  return rows.map((row) => row.id);
}

export function editAdmin(call: Call<AdminCaller>, id: string, body: StaffPatchBody): Promise<StaffMember> {
  return write(call, async (tx) => {
    const { updatedAt, active, ...changes } = body;
    const superAdmins = await lockSuperAdmins(tx);
    if (!superAdmins.includes(tx.caller.id)) throw forbidden('Only a super admin can do this');

    const before = await lockRecord(tx, 'admins', id, { updatedAt });
    const after = await saveRecord(tx, 'admins', before, {
      ...changes,
      active: active === undefined ? undefined : toFlag(active),
    });
    if (after.role !== before.role || after.active !== before.active) {
      if (superAdmins.every((superAdmin) => superAdmin === id)) {
        refuseIf('The last active super admin can be neither demoted nor deactivated');
      }
      tx.afterCommit(() => cutSockets(tx.hub, ROOMS.caller(id)));
    }
    await endSignInsOnReactivation(tx, before, after);
    await audit(tx, { ...subjectOf(after), action: 'staff.update', ...describeEdit(before, after) });
    announceEntry(tx, { directory: 'staff', id, added: false });
    return toMember(after);
  });
}

export function signOutEverywhere(
  call: Call<AdminCaller>,
  id: string,
  exceptSignInId?: string,
): Promise<StaffMember> {
  return write(call, async (tx) => {
    const admin = await lockRecord(tx, 'admins', id);
    await endAllSignIns(tx, id, exceptSignInId);
    await audit(tx, { ...subjectOf(admin), action: 'staff.sign_out' });
    return toMember(admin);
  });
}
