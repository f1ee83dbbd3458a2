import { email } from '@rqa/domain/schemas/common';
import { hasAdmins } from '../auth/admins.ts';
import { restoreAccess } from '../operations/restore-access.ts';
import { openContext } from '../server.ts';
import { readSettings } from '../settings.ts';

export async function runRestoreAccess(typed: string): Promise<void> {
  const address = email.safeParse(typed);
  if (!address.success) throw new Error(address.error.issues[0]?.message);
  const context = await openContext(readSettings(process.env));
  if (!(await hasAdmins(context)))
    throw new Error('There is no company here. Use the DATA_DIR and DATABASE_URL of the server.');
  await restoreAccess(context, address.data);
  await context.db.destroy();
  console.log(`${address.data} is an active super admin, and can ask for a sign-in code.`);
}
