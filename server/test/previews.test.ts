import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { PREVIEWS_FOLDER } from '../src/files/previews.ts';
import { download, fileForm, PDF, upload } from './support/files.ts';
import { fixture } from './support/file-fixtures.ts';
import { cameraPhoto, inspect, plainImage } from './support/images.ts';
import { scratchFolder, startProcess } from './support/process.ts';
import { withCompany } from './support/server.ts';

const company = withCompany();

async function previewsOf(content: Buffer) {
  const { url } = await upload(company.store, content, 'image');
  const get = async (size: string) => inspect((await download(company.admin, `${url}?size=${size}`)).content);
  return { thumb: await get('thumb'), view: await get('view') };
}

test('a phone photo has a thumbnail under 26 KB and a screen-size preview, and stays as it was sent', async () => {
  const photo = await cameraPhoto();
  const { url } = await upload(company.store, photo, 'ring.jpg');
  const [thumb, view, original] = await Promise.all(
    ['?size=thumb', '?size=view', ''].map((query) => download(company.admin, url + query)),
  );
  expect(thumb!.headers.get('content-type')).toBe('image/webp');
  expect(thumb!.content.length).toBeLessThanOrEqual(26_000);
  expect(await inspect(thumb!.content)).toMatchObject({ format: 'webp', width: 480, height: 360 });
  expect(view!.content.length).toBeLessThanOrEqual(600_000);
  expect(await inspect(view!.content)).toMatchObject({ width: 2048, height: 1536 });
  expect(original!.content.equals(photo)).toBe(true);
});

// The HEIC fixture is 128 by 96, red on the left and blue on the right.
test.each([
  ['HEIC', async () => fixture('photo.heic'), '#f00'],
  ['AVIF', () => plainImage(128, 96, 'blue').avif().toBuffer(), '#00f'],
  ['GIF', () => plainImage(128, 96).gif().toBuffer(), '#f00'],
  ['CMYK JPEG', () => plainImage(128, 96).toColourspace('cmyk').jpeg().toBuffer(), '#f00'],
  ['16-bit grey PNG', () => plainImage(128, 96, 'black').toColourspace('grey16').png().toBuffer(), '#000'],
  ['PNG with a clear background', () => plainImage(128, 96, '#0000').png().toBuffer(), '#fff'],
])('a small %s is previewed in its own colours, on white, and not enlarged', async (_, make, corner) => {
  const expected = { format: 'webp', width: 128, height: 96, corner };
  expect(await previewsOf(await make())).toMatchObject({ thumb: expected, view: expected });
});

test('a photo taken upright is shown upright, without its metadata', async () => {
  const blueBelow = plainImage(400, 150).extend({ bottom: 150, background: 'blue' });
  const { view } = await previewsOf(await blueBelow.withMetadata({ orientation: 6 }).jpeg().toBuffer());
  expect(view).toMatchObject({ width: 300, height: 400, corner: '#00f', exif: undefined });
});

test('a long screenshot keeps its width, and its thumbnail shows the top', async () => {
  const screenshot = plainImage(900, 100).extend({ bottom: 8900, background: 'blue' });
  expect(await previewsOf(await screenshot.png().toBuffer())).toMatchObject({
    thumb: { width: 240, height: 480, corner: '#f00' },
    view: { width: 900, height: 9000 },
  });
});

test.each([
  ['a JPEG cut short', async () => (await cameraPhoto()).subarray(0, 100_000)],
  ['a PNG with only its header', async () => fixture('picture.png').subarray(0, 60)],
  ['a HEIC cut short', async () => fixture('photo.heic').subarray(0, -60)],
  ['a PDF', async () => PDF],
])('%s is stored, and has no preview', async (_, make) => {
  const content = await make();
  const { url } = await upload(company.store, content);
  for (const size of ['thumb', 'thumb', 'view']) {
    const reply = await company.admin.send('GET', `${url}?size=${size}`);
    expect(reply).toMatchObject({ status: 422, body: { code: 'no_preview' } });
  }
  expect((await download(company.admin, url)).content.equals(content)).toBe(true);
});

test('an image past the pixel limit is refused from its header alone', async () => {
  const jpeg = await plainImage(8, 8).jpeg().toBuffer();
  const frameHeader = jpeg.indexOf('ffc0', 0, 'hex');
  const claiming = (width: number) => {
    jpeg.writeUInt16BE(10_000, frameHeader + 5);
    jpeg.writeUInt16BE(width, frameHeader + 7);
    return company.store.send('POST', '/files', fileForm(jpeg, 'huge.jpg'));
  };
  expect(await claiming(12_001)).toMatchObject({
    status: 413,
    body: { message: 'An image has at most 120 million pixels. This one is 12001 × 10000.' },
  });
  expect((await claiming(12_000)).status).toBe(200);
});

test('a preview is as private as its file, is made once, and opens by signed link too', async () => {
  const { server, admin, store } = company;
  const { url } = await upload(store, fixture('picture.png'));
  const { content } = await download(store, `${url}?size=thumb`);
  const path = join(server.context.filesDir, PREVIEWS_FOLDER, `${url.split('/').at(-1)}.thumb`);
  const { mode, ino } = statSync(path);
  if (process.platform !== 'win32') expect(mode & 0o077).toBe(0);

  expect((await download(await server.addStore(admin), `${url}?size=thumb`)).status).toBe(404);
  expect((await download(server.anonymous, `${url}?size=thumb`)).status).toBe(401);
  const link = await store.get(`${url}/link`);
  expect((await download(server.anonymous, `${link.url}&size=thumb`)).content).toEqual(content);
  expect(statSync(path).ino).toBe(ino);
  expect((await store.send('GET', `${url}?size=huge`)).body.message).toBe('Use size=thumb or size=view');
});

test.runIf(process.platform === 'linux')(
  'the server answers, and stays under 400 MB, while images that decode to more are previewed',
  async ({ annotate }) => {
    const server = await startProcess({ DATA_DIR: scratchFolder() });
    const { store } = await server.foundCompany();
    // An interlaced PNG is decoded whole: 480 MB here.
    const largest = await plainImage(12_000, 10_000).png({ progressive: true }).toBuffer();
    const files = await Promise.all([largest, fixture('photo.heic')].map((image) => upload(store, image)));

    let finished = false;
    const previews = Promise.all(files.map(({ url }) => download(store, `${url}?size=thumb`)));
    void previews.finally(() => (finished = true));
    for (let count = 0; count < 20; count++) await store.get('/partner/quotations');
    expect(finished).toBe(false);
    for (const { content } of await previews) expect((await sharp(content).metadata()).format).toBe('webp');

    const peakMb =
      Number(/VmHWM:\s+(\d+)/.exec(readFileSync(`/proc/${server.pid}/status`, 'utf8'))![1]) / 1024;
    await annotate(`Peak resident memory: ${Math.round(peakMb)} MB`);
    expect(peakMb).toBeLessThan(400);
  },
);
