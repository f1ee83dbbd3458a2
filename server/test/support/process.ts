import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { onTestFinished, vi } from 'vitest';
import { Client } from './client.ts';

type Environment = Record<string, string | undefined>;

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

/** Runs the command-line program as an operator does, with these settings and none of the developer's. */
export function launch(commandLine: string[], settings: Environment, cwd?: string) {
  const env = { PATH: process.env.PATH, PORT: '0', RATE_LIMIT: '1000000', ADMIN_EMAIL: OWNER, ...settings };
  const child = spawn(commandLine[0]!, commandLine.slice(1), { env, cwd, stdio: ['ignore', 'pipe', 'pipe'] });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));
  const ended = once(child, 'close').then(([status]) => ({ status, output }));
  const end = (signal: NodeJS.Signals) => {
    child.kill(signal);
    return ended;
  };
  onTestFinished(async () => void (await end('SIGKILL')));

  const printed = (pattern: RegExp) =>
    vi.waitFor(() => {
      const [, found] = pattern.exec(output) ?? [];
      if (!found) throw new Error(`The program never printed ${pattern}, only:\n${output}`);
      return found;
    }, PATIENTLY);
  return { pid: child.pid!, ended, end, printed };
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
  const url = await program.printed(/is at (\S+)\n/);
  const anonymous = new Client(url);

  async function signIn(email = OWNER) {
    await anonymous.post('/auth/request-code', { email });
    const code = await program.printed(new RegExp(`Sign-in code for ${email}: (\\d{6})`));
    return new Client(url, (await anonymous.post('/auth/verify', { email, code })).accessToken);
  }

  /** The super admin and a new store's key. */
  async function foundCompany() {
    const admin = await signIn();
    const { id } = await admin.post('/stores', { code: 'S01', name: 'Zaveri Bazaar', city: 'Mumbai' });
    const { key } = await admin.post(`/stores/${id}/keys`, { label: 'Counter' });
    return { admin, store: new Client(url, key) };
  }

  return {
    ...program,
    url,
    anonymous,
    signIn,
    foundCompany,
    as: (caller: Client) => new Client(url, caller.token),
  };
}
