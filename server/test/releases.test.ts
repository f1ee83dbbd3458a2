import { cpSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { everythingSeenBy } from './support/company-data.ts';
import { scratchFolder, startProcess } from './support/process.ts';

const RELEASES = join(import.meta.dirname, 'releases');

test.each(readdirSync(RELEASES).filter((name) => /^\d/.test(name)))(
  'data stored by release %s opens whole',
  async (release) => {
    const DATA_DIR = scratchFolder();
    cpSync(join(RELEASES, release), DATA_DIR, { recursive: true });
    const { email, answers } = JSON.parse(readFileSync(join(DATA_DIR, 'answers.json'), 'utf8'));
    const admin = await (await startProcess({ DATA_DIR })).signIn(email);
    expect(await everythingSeenBy(admin)).toMatchObject(answers);
  },
);
