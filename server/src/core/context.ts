import type { Pool } from 'pg';
import type { Db } from '../db/connection.ts';
import type { CompanyRow } from '../db/tables/company.ts';
import type { Idempotency } from '../idempotency/keys.ts';
import type { Mailer } from '../mail/mailer.ts';
import type { Hub } from '../realtime/hub.ts';
import type { Caller } from './caller.ts';

/** All that a use case may touch. */
export interface Context {
  db: Db;
  /** Set on PostgreSQL. */
  pool: Pool | null;
  hub: Hub;
  mailer: Mailer;
  /** The PUBLIC_URL setting. Addresses in mails come from these two, never from a request's headers. */
  publicUrl: string | null;
  listeningUrl: string;
  /** Milliseconds since 1970. Tests and the demo's history bring their own clock. */
  now: () => number;
  /** This server's copy of the company's row. It follows every change. */
  company: CompanyRow;
  /** The zone in force: the setting's if there is one, and otherwise the company's. */
  readonly timeZone: string;
  timeZoneSetting: string | undefined;
  /** Where uploaded files are kept. */
  filesDir: string;
  /** Signs tokens, codes and links. */
  secret: Uint8Array;
}

/** One caller's use of the server. */
export interface Call<Who = Caller> extends Context {
  caller: Who;
  /** Identifies a write that may be repeated, if it came with an Idempotency-Key. */
  idempotency: Idempotency | null;
}

/** For running a use case outside HTTP. */
export function callAs<Who extends Caller>(context: Context, caller: Who): Call<Who> {
  return { ...context, caller, idempotency: null };
}
