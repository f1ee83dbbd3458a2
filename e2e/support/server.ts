import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { Program, type Environment } from '../../server/test/support/program.ts';

export const OWNER_EMAIL = 'owner@example.com';
export const COMPANY_TIME_ZONE = 'Asia/Kolkata';
const COMMAND = [process.execPath, 'dist/server/main.js'];

/** The built server, as `npm start` runs it, on a data folder and a port of its own. */
export class TestServer {
  url = '';
  program!: Program;

  private constructor(
    private readonly folder: string,
    private readonly settings: Environment,
  ) {}

  static async launch(settings: Environment = {}): Promise<TestServer> {
    const server = new TestServer(await mkdtemp(join(tmpdir(), 'rqa-e2e-')), settings);
    await server.start();
    return server;
  }

  get dataDir(): string {
    return join(this.folder, 'data');
  }

  /** After the first time, on the same port. */
  async start(): Promise<void> {
    this.program = new Program([...COMMAND, 'start'], {
      PORT: this.url ? new URL(this.url).port : '0',
      DATA_DIR: this.dataDir,
      ADMIN_EMAIL: OWNER_EMAIL,
      TIME_ZONE: COMPANY_TIME_ZONE,
      RATE_LIMIT: '100000',
      ...this.settings,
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

  /** Stops the server, has `fill` make its data folder anew, and starts it again. */
  async replaceData(fill: (dataDir: string) => Promise<void>): Promise<void> {
    await this.stop();
    await rm(this.dataDir, { recursive: true });
    await fill(this.dataDir);
    await this.start();
  }

  async backUp(): Promise<string> {
    const backup = await mkdtemp(join(this.folder, 'backup-'));
    await this.run('backup', backup);
    return backup;
  }

  restore(backup: string): Promise<void> {
    return this.replaceData(() => this.run('restore', backup));
  }

  private async run(...args: string[]): Promise<void> {
    const { status, output } = await new Program([...COMMAND, ...args], { DATA_DIR: this.dataDir }).ended;
    if (status !== 0) throw new Error(output);
  }

  async dispose(): Promise<void> {
    await this.stop();
    await rm(this.folder, { recursive: true, force: true });
  }
}
