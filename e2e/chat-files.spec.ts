import type { Page } from '@playwright/test';
import { LIMITS } from '@rqa/domain/limits';

import { banglePicture, samplePdf } from '../server/src/demo/sample-files.ts';
import { upload } from '../server/test/support/files.ts';
import { expectAccessible, goOffline, openLive } from './support/browser.ts';
import { attach, expectCopied, longPress, newChat } from './support/chat.ts';
import { expect, test } from './support/fixtures.ts';
import { button, sheet, shown } from './support/review.ts';

const RECEIPT = samplePdf('Receipt', ['Paid in full']);
const pdfOf = (name: string, size = RECEIPT.length) => ({
  name,
  mimeType: 'application/pdf',
  buffer: Buffer.concat([RECEIPT], size),
});

async function blankImage(page: Page, type: string, width: number, height: number): Promise<Buffer> {
  const url = await page.evaluate(
    ({ type, ...size }) => Object.assign(document.createElement('canvas'), size).toDataURL(type),
    { type, width, height },
  );
  return Buffer.from(url.split(',')[1]!, 'base64');
}

/** As a phone held upright saves it: lying on its side, with an Exif note to turn it by 90 degrees. */
function turnedByExif(jpeg: Buffer): Buffer {
  const exif =
    'ffe10022' + '457869660000' + '4d4d002a00000008' + '0001' + '011200030000000100060000' + '00000000';
  return Buffer.concat([jpeg.subarray(0, 2), Buffer.from(exif, 'hex'), jpeg.subarray(2)]);
}

/** The size and the first pixel's colour of an image on the server. */
function inspect(page: Page, link: string) {
  return page.evaluate(async (url) => {
    const bitmap = await createImageBitmap(await (await fetch(url)).blob());
    const canvas = new OffscreenCanvas(1, 1).getContext('2d')!;
    canvas.drawImage(bitmap, 0, 0);
    return { width: bitmap.width, height: bitmap.height, red: canvas.getImageData(0, 0, 1, 1).data[0] };
  }, link);
}

test('a portrait photo goes up as a smaller upright JPEG, and a small drawing is neither enlarged nor blackened', async ({
  app,
  company,
}) => {
  const chat = await newChat(company);
  await openLive(app, chat.path);
  await attach(app, 'Photo', {
    name: 'IMG_0412.jpg',
    mimeType: 'image/jpeg',
    buffer: turnedByExif(await blankImage(app, 'image/jpeg', 4000, 3000)),
  });
  await button(app, 'Send').tap({ timeout: 60_000 });
  await attach(app, 'File', {
    name: 'sketch.png',
    mimeType: 'image/png',
    buffer: await blankImage(app, 'image/png', 300, 200),
  });
  await button(app, 'Send').tap();

  await expect.poll(chat.stored).toMatchObject([
    { body: 'IMG_0412.jpg', attachment: { mime: 'image/jpeg' } },
    { body: 'sketch.jpg', attachment: { mime: 'image/jpeg' } },
  ]);
  const [photo, drawing] = await Promise.all(
    (await chat.stored()).map(async ({ attachmentUrl }) =>
      inspect(app, (await chat.store.get(`${attachmentUrl}/link`)).url),
    ),
  );
  expect(photo).toMatchObject({ width: 1536, height: 2048 });
  expect(drawing).toEqual({ width: 300, height: 200, red: 255 });
});

test('a PDF keeps its name, shows its progress, and opens by signed link in a new tab', async ({
  app,
  company,
}) => {
  const chat = await newChat(company);
  const name = 'રસીદ 1.pdf';
  await openLive(app, chat.path);
  const network = await app.context().newCDPSession(app);
  await network.send('Network.enable');
  await network.send('Network.emulateNetworkConditions', {
    offline: false,
    latency: 0,
    downloadThroughput: -1,
    uploadThroughput: 150_000,
  });
  await attach(app, 'File', pdfOf(name, 600_000));
  await button(app, 'Send').tap();
  await expect(app.getByRole('progressbar', { name: 'Uploading' })).toHaveAttribute(
    'aria-valuenow',
    /^[1-9]\d$/,
  );
  await expect.poll(chat.stored).toMatchObject([{ body: name, attachment: { name, sizeBytes: 600_000 } }]);

  await network.detach();

  const opened = app.context().waitForEvent('response', (response) => response.url().includes('signature='));
  const tab = app.waitForEvent('popup');
  await button(app, `Open ${name}`).tap();
  expect((await opened).headers()['content-type']).toBe('application/pdf');
  await (await tab).close();

  await goOffline(app);
  await button(app, `Open ${name}`).tap();
  await expect(shown(app, 'Could not open the file')).toBeVisible();
});

test('a file past the limit, or an image that cannot be read, is refused with the cause; 15 MB exactly is sent', async ({
  app,
  company,
}) => {
  const chat = await newChat(company);
  await openLive(app, chat.path);
  await attach(app, 'File', pdfOf('scan.pdf', LIMITS.fileBytes + 1));
  await expect(shown(app, 'scan.pdf is 15.1 MB. The limit is 15 MB.')).toBeVisible();
  await attach(app, 'Photo', {
    name: 'broken.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.from('no picture'),
  });
  await expect(shown(app, 'broken.jpg could not be read as an image')).toBeVisible();
  await expect(button(app, 'Send')).toBeDisabled();

  await attach(app, 'File', pdfOf('scan.pdf', LIMITS.fileBytes));
  await button(app, 'Send').tap();
  await expect.poll(chat.stored).toMatchObject([{ attachment: { sizeBytes: LIMITS.fileBytes } }]);
});

test("a store's image opens full screen and zooms; a long press on it copies instead", async ({
  app,
  company,
}) => {
  const chat = await newChat(company);
  await chat.say('The sketch', {
    attachmentUrl: (await upload(chat.store, banglePicture(), 'bangle.png')).url,
  });
  await openLive(app, chat.path);

  await longPress(button(app, 'Open bangle.png'));
  await button(app, 'Copy').tap();
  await expectCopied(app, 'The sketch');

  await button(app, 'Open bangle.png').click({ delay: 900 });
  await expect(button(app, 'Copy')).toBeVisible();
  await expect(button(app, 'Zoom in')).toBeHidden();
  await app.keyboard.press('Escape');

  await button(app, 'Open bangle.png').tap();
  const image = sheet(app).getByRole('img', { name: 'bangle.png' });
  await expect.poll(() => image.evaluate((img: HTMLImageElement) => img.naturalWidth)).toBeGreaterThan(0);
  await expectAccessible(app);
  await button(app, 'Zoom in').tap();
  await expect.poll(async () => (await image.boundingBox())!.width).toBe(780);
  await app.keyboard.press('Escape');
  await expect(sheet(app)).toBeHidden();
});
