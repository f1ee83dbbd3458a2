import { asOperator, provisionAdmin } from '../auth/admins.ts';
import { endSignInsOnReactivation } from '../auth/sign-ins.ts';
import { audit } from '../audit/audit-log.ts';
import type { Context } from '../core/context.ts';
import { describeEdit } from '../core/directory.ts';
import { lockRecord, saveRecord } from '../core/records.ts';
import { write } from '../core/write.ts';

/** Makes this e-mail an active super admin, new or not, and lifts its sign-in limits. */
export function restoreAccess(context: Context, email: string): Promise<void> {
  return write(asOperator(context), async (tx) => {
    const admin = await provisionAdmin(tx, { email, role: 'super_admin' });
    const before = await lockRecord(tx, 'admins', admin.id);
    const after = await saveRecord(tx, 'admins', before, { role: 'super_admin', active: 1 });
    await endSignInsOnReactivation(tx, before, after);
    const { note, ...states } = describeEdit(before, after);
    for (const table of ['signInCodes', 'wrongGuesses'] as const) {
      await tx.db.deleteFrom(table).where('adminId', '=', admin.id).execute();
    }
    await audit(tx, {
      action: 'staff.update',
      subjectType: 'admin',
      subjectId: admin.id,
      subjectRef: email,
      ...states,
      note: ['super admin access restored from the command line', note].filter(Boolean).join('; '),
    });
  });
}
