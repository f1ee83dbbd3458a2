import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';

export const OWNER_EMAIL = 'owner@example.com';
export const COMPANY_TIME_ZONE = 'Asia/Kolkata';

const PATIENCE_MS = 45_000;

async function freePort(): Promise<number> {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

/** The built server, as `npm start` runs it, on a data folder and a port of its own. */
export class TestServer {
  readonly url: string;
  private child: ChildProcess | null = null;
  private output = '';
  private readonly codesTaken = new Map<string, number>();

  private constructor(
    private readonly port: number,
    readonly dataDir: string,
  ) {
    this.url = `http://127.0.0.1:${port}`;
  }

  static async launch(): Promise<TestServer> {
    const server = new TestServer(await freePort(), await mkdtemp(join(tmpdir(), 'rqa-e2e-')));
    await server.start();
    return server;
  }

  async start(): Promise<void> {
    // The developer's own settings are not passed on: they could name a real database or mail server.
    const env = {
      PATH: process.env.PATH,
      PORT: String(this.port),
      DATA_DIR: this.dataDir,
      ADMIN_EMAIL: OWNER_EMAIL,
      TIME_ZONE: COMPANY_TIME_ZONE,
      RATE_LIMIT: '100000',
    };
    const child = spawn(process.execPath, ['dist/server/main.js', 'start'], {
      env,
      stdio: ['ignore', 'pipe', 'pipe'],
    });
    for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (this.output += text));
    this.child = child;
    await this.waitFor('an answer', () =>
      fetch(`${this.url}/health`).then(
        ({ ok }) => ok,
        () => false,
      ),
    );
  }

  async stop(signal: NodeJS.Signals = 'SIGKILL'): Promise<void> {
    const { child } = this;
    this.child = null;
    if (child?.exitCode === null && child.kill(signal)) await once(child, 'exit');
  }

  async restart(): Promise<void> {
    await this.stop('SIGTERM');
    await this.start();
  }

  async dispose(): Promise<void> {
    await this.stop();
    await rm(this.dataDir, { recursive: true, force: true });
  }

  /** The newest code printed for this address, waiting for one that has not been handed out yet. */
  async nextCode(email: string): Promise<string> {
    const printed = () => this.output.split(`Sign-in code for ${email}: `).slice(1);
    await this.waitFor(
      `a code for ${email}`,
      async () => printed().length > (this.codesTaken.get(email) ?? 0),
    );
    this.codesTaken.set(email, printed().length);
    return printed().at(-1)!.slice(0, 6);
  }

  private async waitFor(what: string, isReady: () => Promise<boolean>): Promise<void> {
    const deadline = Date.now() + PATIENCE_MS;
    while (!(await isReady())) {
      if (this.child?.exitCode !== null || Date.now() > deadline) {
        throw new Error(`The server never gave ${what}. It printed:\n${this.output}`);
      }
      await pause(25);
    }
  }
}
