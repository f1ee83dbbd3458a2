import { readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { pathOfFile } from '../src/files/disk.ts';
import { addMissingChecksums } from '../src/files/integrity.ts';
import { PREVIEWS_FOLDER } from '../src/files/previews.ts';
import { download, upload } from './support/files.ts';
import { fixture } from './support/file-fixtures.ts';
import { runCommand, scratchFolder, startProcess } from './support/process.ts';
import { withCompany } from './support/server.ts';

const company = withCompany();
const PICTURE = fixture('picture.png');
const ZEROED = Buffer.alloc(PICTURE.length);
const CUT_SHORT = PICTURE.subarray(0, -10);
const ALTERED = Buffer.from(PICTURE).fill(0, 100, 110);

const idOf = (url: string) => url.split('/').at(-1)!;

async function storedPicture({ fromEarlierRelease = false } = {}) {
  const { context } = company.server;
  const { url } = await upload(company.store, PICTURE);
  if (fromEarlierRelease) {
    await context.db.updateTable('files').set({ checksum: null }).where('id', '=', idOf(url)).execute();
  }
  return { url, path: pathOfFile(context, idOf(url)) };
}

async function expectRefused(url: string, code = 'file_damaged') {
  for (const path of [url, `${url}?size=thumb`, (await company.admin.get(`${url}/link`)).url]) {
    expect(await company.admin.send('GET', path)).toMatchObject({
      status: 500,
      body: { code, message: expect.stringContaining('Restore it from a backup') },
    });
  }
}

test('a damaged or missing file is named as such, and works again once it is put back', async () => {
  const { url, path } = await storedPicture();
  for (const content of [ZEROED, CUT_SHORT, ALTERED, Buffer.alloc(0)]) {
    writeFileSync(path, content);
    await expectRefused(url);
  }
  rmSync(path);
  await expectRefused(url, 'file_missing');

  writeFileSync(path, PICTURE);
  expect((await download(company.admin, url)).content).toEqual(PICTURE);
  expect((await download(company.admin, `${url}?size=thumb`)).status).toBe(200);
});

test('a damaged preview is made again', async () => {
  const { url } = await storedPicture();
  const { content } = await download(company.admin, `${url}?size=thumb`);
  const path = join(company.server.context.filesDir, PREVIEWS_FOLDER, `${idOf(url)}.thumb`);
  for (const damaged of [Buffer.alloc(content.length), content.subarray(0, -10)]) {
    writeFileSync(path, damaged);
    expect((await download(company.admin, `${url}?size=thumb`)).content).toEqual(content);
  }
});

test('files from an earlier release get previews and checksums, but damage is never recorded as right', async () => {
  const earlier = () => storedPicture({ fromEarlierRelease: true });
  const [zeroed, cut, whole] = [await earlier(), await earlier(), await earlier()];
  writeFileSync(zeroed.path, ZEROED);
  writeFileSync(cut.path, CUT_SHORT);
  expect((await download(company.admin, `${whole.url}?size=view`)).status).toBe(200);

  await addMissingChecksums(company.server.context);
  writeFileSync(whole.path, ALTERED);
  for (const { url, path } of [zeroed, cut, whole]) {
    await expectRefused(url);
    writeFileSync(path, PICTURE);
    expect((await download(company.admin, url)).content).toEqual(PICTURE);
  }
});

test('a backup names each damaged file, fails, and still holds the others, without previews', async () => {
  const [DATA_DIR, backup] = [scratchFolder(), scratchFolder()];
  const { store } = await (await startProcess({ DATA_DIR })).foundCompany();
  const damaged = [];
  for (const content of [ZEROED, CUT_SHORT, ALTERED]) {
    const path = join(DATA_DIR, 'files', idOf((await upload(store, PICTURE)).url));
    writeFileSync(path, content);
    damaged.push(path);
  }
  const { url } = await upload(store, PICTURE);
  await download(store, `${url}?size=thumb`);

  const { status, output } = await runCommand(['backup', backup], { DATA_DIR });
  expect(status).toBe(1);
  for (const path of damaged) expect(output).toContain(path);
  expect(readdirSync(join(backup, 'files'))).toEqual([idOf(url)]);
  expect(readFileSync(join(backup, 'files', idOf(url)))).toEqual(PICTURE);
});
