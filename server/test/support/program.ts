import { spawn, type ChildProcess, type StdioOptions } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as pause } from 'node:timers/promises';
import type { TokenPair } from '@rqa/domain/schemas/auth';
import { Client } from './client.ts';

export type Environment = Record<string, string | undefined>;

interface ProgramOptions {
  cwd?: string;
  ipc?: true;
  /** Signals reach its children too, which npm does not see to. */
  group?: true;
}

const PATIENCE_MS = 50_000;

/** The command-line program in a process of its own, for the tests and the benchmark. */
export class Program {
  readonly child: ChildProcess;
  readonly ended: Promise<{ status: number | null; output: string }>;
  output = '';
  private closed = false;
  private readonly codesTaken = new Map<string, number>();

  /** The developer's own settings are not passed on: they could name a real database or mail server. */
  constructor(
    commandLine: string[],
    settings: Environment,
    private readonly options: ProgramOptions = {},
  ) {
    const { cwd, ipc, group: detached } = options;
    const [command = '', ...args] = commandLine;
    const stdio: StdioOptions = ['ignore', 'pipe', 'pipe', ipc ? 'ipc' : 'ignore'];
    this.child = spawn(command, args, {
      env: { PATH: process.env.PATH, PORT: '0', ...settings },
      cwd,
      stdio,
      detached,
    });
    for (const stream of [this.child.stdout, this.child.stderr])
      stream?.on('data', (text) => (this.output += text));
    this.ended = once(this.child, 'close').then(([status]) => {
      this.closed = true;
      return { status, output: this.output };
    });
  }

  end(signal: NodeJS.Signals): Program['ended'] {
    if (this.options.group && this.child.pid) process.kill(-this.child.pid, signal);
    else this.child.kill(signal);
    return this.ended;
  }

  private async printed(what: string, find: () => string | undefined): Promise<string> {
    for (const deadline = Date.now() + PATIENCE_MS; ; await pause(5)) {
      const found = find();
      if (found) return found;
      if (this.closed || Date.now() > deadline)
        throw new Error(`The program never printed ${what}, only:\n${this.output}`);
    }
  }

  /** Known once the server is listening. */
  address(): Promise<string> {
    return this.printed('its address', () => /is at (\S+)\n/.exec(this.output)?.[1]);
  }

  /** The newest code printed for this address, waiting for one that has not been handed out yet. */
  nextCode(email: string): Promise<string> {
    return this.printed(`a code for ${email}`, () => {
      const codes = this.output.split(`Sign-in code for ${email}: `).slice(1);
      if (codes.length <= (this.codesTaken.get(email) ?? 0)) return undefined;
      this.codesTaken.set(email, codes.length);
      return codes.at(-1)?.slice(0, 6);
    });
  }

  /** An address may do this ten times an hour. */
  async signIn(email: string, timeZone?: string): Promise<TokenPair> {
    const anonymous = new Client(await this.address());
    await anonymous.post('/auth/request-code', { email });
    return anonymous.post('/auth/verify', { email, timeZone, code: await this.nextCode(email) });
  }
}
