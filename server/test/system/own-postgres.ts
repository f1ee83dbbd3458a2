import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { chownSync } from 'node:fs';
import { join } from 'node:path';
import { onTestFinished, vi } from 'vitest';
import { PATIENTLY, scratchFolder } from '../support/process.ts';
import { freePort } from './ports.ts';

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

  const port = await freePort();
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

  function createDatabase(name: string, options = ''): string {
    output(program('psql'), url, '-c', `create database ${name} ${options}`);
    return url.replace(/postgres$/, name);
  }
  return { url, createDatabase, start, stop: () => stop() };
}
