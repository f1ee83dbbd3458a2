import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { onTestFinished } from 'vitest';
import { Client } from './client.ts';
import { Program, type Environment } from './program.ts';

export const OWNER = 'owner@example.com';
export const FROM_SOURCE = [
  process.execPath,
  '--import',
  'tsx',
  fileURLToPath(new URL('../../src/main.ts', import.meta.url)),
];
export const PATIENTLY = { timeout: 50_000, interval: 25 };

export function scratchFolder(): string {
  const folder = mkdtempSync(join(tmpdir(), 'rqa-test-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

/** Runs the command-line program as an operator does, until the test ends. */
function launch(commandLine: string[], settings: Environment, cwd?: string) {
  const program = new Program(
    commandLine,
    { RATE_LIMIT: '1000000', ADMIN_EMAIL: OWNER, ...settings },
    { cwd },
  );
  onTestFinished(async () => void (await program.end('SIGKILL')));
  return program;
}

export const runCommand = (args: string[], settings: Environment) =>
  launch([...FROM_SOURCE, ...args], settings).ended;

/** A server in a process of its own, which can be killed. */
export async function startProcess(
  settings: Environment,
  commandLine = [...FROM_SOURCE, 'start'],
  cwd?: string,
) {
  const program = launch(commandLine, settings, cwd);
  const url = await program.address();
  const signIn = async (email = OWNER) => new Client(url, (await program.signIn(email)).accessToken);

  /** The super admin and a new store's key. */
  async function foundCompany() {
    const admin = await signIn();
    const { id } = await admin.post('/stores', { code: 'S01', name: 'Zaveri Bazaar', city: 'Mumbai' });
    const { key } = await admin.post(`/stores/${id}/keys`, { label: 'Counter' });
    return { admin, store: new Client(url, key) };
  }

  return {
    pid: program.child.pid!,
    end: (signal: NodeJS.Signals) => program.end(signal),
    program,
    url,
    anonymous: new Client(url),
    signIn,
    foundCompany,
    as: (caller: Client) => new Client(url, caller.token),
  };
}
