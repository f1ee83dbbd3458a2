import { email } from '@rqa/domain/schemas/common';
import { openCompany } from '../operations/installation.ts';
import { restoreAccess } from '../operations/restore-access.ts';
import { readSettings } from '../settings.ts';

export async function runRestoreAccess(typed: string): Promise<void> {
  const address = email.safeParse(typed);
  if (!address.success) throw new Error(address.error.issues[0]?.message);
  const context = await openCompany(readSettings(process.env));
  await restoreAccess(context, address.data);
  await context.db.destroy();
  console.log(`${address.data} is an active super admin, and can ask for a sign-in code.`);
}
