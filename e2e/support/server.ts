import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { Program } from '../../server/test/support/program.ts';

export const OWNER_EMAIL = 'owner@example.com';
export const COMPANY_TIME_ZONE = 'Asia/Kolkata';

/** The built server, as `npm start` runs it, on a data folder and a port of its own. */
export class TestServer {
  url = '';
  program!: Program;

  private constructor(readonly dataDir: string) {}

  static async launch(): Promise<TestServer> {
    const server = new TestServer(await mkdtemp(join(tmpdir(), 'rqa-e2e-')));
    await server.start();
    return server;
  }

  /** After the first time, on the same port. */
  async start(): Promise<void> {
    this.program = new Program([process.execPath, 'dist/server/main.js', 'start'], {
      PORT: this.url ? new URL(this.url).port : '0',
      DATA_DIR: this.dataDir,
      ADMIN_EMAIL: OWNER_EMAIL,
      TIME_ZONE: COMPANY_TIME_ZONE,
      RATE_LIMIT: '100000',
    });
    this.url = await this.program.address();
  }

  async stop(signal: NodeJS.Signals = 'SIGKILL'): Promise<void> {
    await this.program.end(signal);
  }

  async restart(): Promise<void> {
    await this.stop('SIGTERM');
    await this.start();
  }

  async dispose(): Promise<void> {
    await this.stop();
    await rm(this.dataDir, { recursive: true, force: true });
  }
}
