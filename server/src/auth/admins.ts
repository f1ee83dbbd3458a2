import { placeholderName } from '@rqa/domain/roles';
import type { AdminCaller } from '../core/caller.ts';
import { callAs, type Call, type Context } from '../core/context.ts';
import { newId } from '../core/ids.ts';
import type { AdminRow } from '../db/tables/people.ts';

export async function hasAdmins({ db }: Context): Promise<boolean> {
  return (await db.selectFrom('admins').select('id').limit(1).executeTakeFirst()) !== undefined;
}

/** For what is done from the command line, so that the audit trail names an actor. */
export function asOperator(context: Context): Call<AdminCaller> {
  const operator = { id: 'operator', name: 'Server operator', email: '', signInId: '' };
  return callAs(context, { kind: 'admin', role: 'super_admin', ...operator });
}

/** Adds an admin without an invitation. An existing admin with this e-mail is left unchanged. */
export async function provisionAdmin(
  { db, now }: Context,
  admin: Pick<AdminRow, 'email' | 'role'> & Partial<Pick<AdminRow, 'name' | 'active'>>,
): Promise<AdminCaller> {
  const { email, role, name = placeholderName(email), active = 1 } = admin;
  await db
    .insertInto('admins')
    .values({ id: newId(), email, name, role, active, createdAt: now(), updatedAt: now() })
    .onConflict((conflict) => conflict.column('email').doNothing())
    .execute();
  const stored = await db
    .selectFrom('admins')
    .select(['id', 'name', 'email', 'role'])
    .where('email', '=', email)
    .executeTakeFirstOrThrow();
  // A caller with no sign-in, so that the demo can call use cases directly.
  return { kind: 'admin', ...stored, signInId: '' };
}
