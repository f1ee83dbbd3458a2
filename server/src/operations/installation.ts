import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { hasAdmins } from '../auth/admins.ts';
import { recoverFromRestore } from '../company/restore.ts';
import type { Context } from '../core/context.ts';
import { dataFolder } from '../data-folder.ts';
import { openContext, type OpenOptions } from '../server.ts';
import type { Settings } from '../settings.ts';

type DatabaseKind = 'sqlite' | 'postgres';

const FRESH_START = 'To start a new company, use an empty DATA_DIR.';

/** The kind of database that the folder's company was last served from. Before 0.2.0 this was not noted. */
function notedKind(dataDir: string): string | undefined {
  const { kindNote } = dataFolder(dataDir);
  return existsSync(kindNote) ? readFileSync(kindNote, 'utf8').trim() : undefined;
}

export function noteKind(dataDir: string, kind: DatabaseKind): void {
  if (notedKind(dataDir) !== kind)
    writeFileSync(dataFolder(dataDir).kindNote, `${kind}\n`, { mode: 0o600, flush: true });
}

function hasHeldCompany(dataDir: string): boolean {
  const { files, moved } = dataFolder(dataDir);
  if (notedKind(dataDir) || existsSync(moved)) return true;
  return existsSync(files) && readdirSync(files, { withFileTypes: true }).some((entry) => entry.isFile());
}

/** Checked before the file is opened, since opening would create it, or discard the log of an emptied one. */
export function requireOwnSqlite(dataDir: string): void {
  const { database, moved } = dataFolder(dataDir);
  const size = statSync(database, { throwIfNoEntry: false })?.size;
  if (notedKind(dataDir) === 'postgres' || (size === undefined && existsSync(moved))) {
    throw new Error(
      `The company in ${dataDir} is on PostgreSQL, but DATABASE_URL is not set. ${FRESH_START}`,
    );
  }
  if (size === 0 || (size === undefined && hasHeldCompany(dataDir))) {
    const state = size === 0 ? 'has been emptied' : 'is missing';
    throw new Error(`${database} ${state}. Move the folder aside and restore a backup. ${FRESH_START}`);
  }
}

function notMoved(dataDir: string): Error {
  return new Error(
    `DATABASE_URL is set, but the company is in ${dataFolder(dataDir).database}. Unset it, or run move-to-postgres. ` +
      'If PostgreSQL has this company already, move that file out of the folder.',
  );
}

async function requireOwnCompany(context: Context, dataDir: string): Promise<void> {
  const { database } = dataFolder(dataDir);
  const empty = !(await hasAdmins(context));
  if (context.pool && existsSync(database) && (empty || notedKind(dataDir) === 'sqlite'))
    throw notMoved(dataDir);
  if (!empty || !hasHeldCompany(dataDir)) return;
  const [where, remedy] = context.pool
    ? ['The database at DATABASE_URL', 'Check that setting, or restore a dump into a new database.']
    : [database, 'Move the folder aside and restore a backup.'];
  throw new Error(`${where} is empty, but ${dataDir} belongs to a company. ${remedy} ${FRESH_START}`);
}

/**
 * Opens the database for a command. It refuses one that is not the data folder's own, so that no new company starts
 * over a real one, and finishes a restore if the database is a backup or `restored` says so.
 */
export async function openInstallation(
  settings: Settings,
  { restored = false, ...options }: OpenOptions & { restored?: boolean } = {},
): Promise<Context> {
  const { DATA_DIR, DATABASE_URL } = settings;
  if (!DATABASE_URL) requireOwnSqlite(DATA_DIR);

  const context = await openContext(settings, options);
  try {
    await requireOwnCompany(context, DATA_DIR);
    if (await recoverFromRestore(context, { declared: restored && (await hasAdmins(context)) })) {
      console.log(
        'The database came from a backup. References now jump ahead, and every admin must sign in again.',
      );
      console.log('Keys and admins are as they were at the backup. Super admins are asked to confirm them.');
    }
    return context;
  } catch (error) {
    await context.db.destroy();
    throw error;
  }
}

/** The same, for a command that has nothing to do where there is no company. */
export async function openCompany(...args: Parameters<typeof openInstallation>): Promise<Context> {
  const context = await openInstallation(...args);
  if (await hasAdmins(context)) return context;
  throw new Error('There is no company here. Use the DATA_DIR and DATABASE_URL of the server.');
}
