import { execFileSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { fixture } from '../support/file-fixtures.ts';
import { download, upload } from '../support/files.ts';
import { scratchFolder, startProcess } from '../support/process.ts';
import { submitted } from '../support/quotations.ts';

const ROOT = join(import.meta.dirname, '../../..');
// An operator's shell has none of the settings that npm gives to this project's scripts.
const env = Object.fromEntries(
  Object.entries(process.env).filter(([name]) => !/^(npm_|NODE_ENV$)/.test(name)),
);
const npm = (cwd: string, ...args: string[]) => execFileSync('npm', args, { cwd, env, stdio: 'pipe' });

function packed(): string {
  const folder = scratchFolder();
  npm(ROOT, 'pack', '--pack-destination', folder);
  return join(folder, readdirSync(folder)[0]!);
}

test(
  'the installed command serves the API and the app outside the checkout',
  { timeout: 1_200_000 },
  async () => {
    const home = scratchFolder();
    npm(home, 'init', '--yes');
    npm(home, 'pkg', 'set', '--json', 'allowScripts.better-sqlite3=true');
    npm(home, 'install', process.env.INSTALL_FROM === 'git' ? `git+file://${ROOT}` : packed());
    const command = join(home, 'node_modules/.bin/retail-quotation-admin');
    expect(execFileSync(command, ['--help'], { encoding: 'utf8' })).toMatch(
      /start[^]*demo[^]*backup[^]*restore[^]*after-restore[^]*move-to-postgres[^]*restore-access/,
    );

    const server = await startProcess({}, [command, 'start'], home);
    const { admin, store } = await server.foundCompany();
    const { ref } = await submitted({ store });
    expect(await admin.all('/quotations')).toMatchObject([{ ref }]);
    const [, script] = /<script src="([^"]+)"/.exec(await server.anonymous.get('/app/quotations'))!;
    expect((await server.anonymous.send('GET', script!)).headers.get('content-type')).toContain('javascript');
    const { url } = await upload(store, fixture('photo.heic'));
    expect((await download(admin, `${url}?size=thumb`)).headers.get('content-type')).toBe('image/webp');

    const demo = await startProcess({}, [command, 'demo'], home);
    expect((await (await demo.signIn()).all('/quotations')).length).toBeGreaterThan(10);
  },
);
