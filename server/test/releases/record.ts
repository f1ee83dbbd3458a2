// Stores the sample company as this release writes it, with what the API answers for it and what a device holds.
// Run once per release, after a build.
import { mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { recordDevice } from '../../../e2e/support/record-device.ts';
import { Client } from '../support/client.ts';
import { everythingSeenBy, fillWithSamples } from '../support/company-data.ts';
import { Program } from '../support/program.ts';

const ROOT = join(import.meta.dirname, '../../..');
const { version } = JSON.parse(readFileSync(join(ROOT, 'package.json'), 'utf8'));
const DATA_DIR = join(import.meta.dirname, version);
const save = (name: string, value: object) => writeFileSync(join(DATA_DIR, name), JSON.stringify(value));

mkdirSync(DATA_DIR);
const email = await fillWithSamples(DATA_DIR);
const server = new Program([process.execPath, join(ROOT, 'dist/server/main.js'), 'start'], { DATA_DIR });
try {
  const [url, tokens] = [await server.address(), await server.signIn(email)];
  save('device.json', await recordDevice(url, tokens));
  save('answers.json', { email, answers: await everythingSeenBy(new Client(url, tokens.accessToken)) });
} finally {
  await server.end('SIGTERM');
  rmSync(join(DATA_DIR, 'server.lock'), { force: true });
}
