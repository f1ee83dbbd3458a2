import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { chownSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { join } from 'node:path';
import { onTestFinished, vi } from 'vitest';
import { PATIENTLY, scratchFolder } from '../support/process.ts';

const output = (program: string, ...args: string[]) =>
  execFileSync(program, args, { encoding: 'utf8' }).trim();

/** A PostgreSQL server for one test, which may stop and start it. */
export async function ownPostgres() {
  const program = (name: string) => join(output('pg_config', '--bindir'), name);
  const folder = scratchFolder();
  // PostgreSQL refuses to run as root.
  const uid = process.getuid!() || Number(output('id', '-u', 'postgres'));
  chownSync(folder, uid, -1);
  execFileSync(
    program('initdb'),
    ['-NA', 'trust', '-U', 'postgres', '-E', 'UTF8', '--locale=C.UTF-8', folder],
    { uid, cwd: folder },
  );

  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const port = String((probe.address() as AddressInfo).port);
  await once(probe.close(), 'close');

  const url = `postgres://postgres@127.0.0.1:${port}/postgres`;
  let stop = async () => {};
  async function start() {
    const child = spawn(program('postgres'), ['-D', folder, '-h', '127.0.0.1', '-p', port, '-k', folder], {
      uid,
      cwd: folder,
      stdio: 'ignore',
    });
    const ended = once(child, 'exit');
    stop = async () => {
      child.kill('SIGINT');
      await ended;
    };
    await vi.waitFor(() => output(program('pg_isready'), '-d', url), PATIENTLY);
  }
  await start();
  onTestFinished(() => stop());
  return { url, start, stop: () => stop() };
}
