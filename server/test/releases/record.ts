// Stores the sample company as this release writes it, with what the API answers for it. Run once per release.
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { copyData } from '../../src/operations/copy-data.ts';
import { everythingSeenBy, fillWithSamples } from '../support/company-data.ts';
import { startTestServer } from '../support/server.ts';

const { version } = JSON.parse(readFileSync(new URL('../../../package.json', import.meta.url), 'utf8'));
const release = join(import.meta.dirname, version);
const DATA_DIR = mkdtempSync(join(tmpdir(), 'rqa-release-'));

const email = await fillWithSamples(DATA_DIR);
await copyData(DATA_DIR, release, () => {});
const server = await startTestServer({ DATA_DIR });
const answers = await everythingSeenBy(await server.signIn(email));
writeFileSync(join(release, 'answers.json'), JSON.stringify({ email, answers }));
await server.stop();
rmSync(DATA_DIR, { recursive: true });
