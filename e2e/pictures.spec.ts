import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { Locator, Page, Request } from '@playwright/test';

import { upload } from '../server/test/support/files.ts';
import { cameraPhoto, plainImage } from '../server/test/support/images.ts';
import { blockServer, expectAccessible, expectStored, offlineBanner, openLive } from './support/browser.ts';
import { attach, newChat } from './support/chat.ts';
import type { Company } from './support/company.ts';
import { expect, test } from './support/fixtures.ts';
import { button, sheet, shown } from './support/review.ts';

const fixture = (name: string) => readFileSync(join(__dirname, '../server/test/fixtures/files', name));

async function chatWith(company: Company, images: Record<string, Buffer>) {
  const chat = await newChat(company);
  for (const [name, content] of Object.entries(images)) {
    await chat.say(name, { attachmentUrl: (await upload(chat.store, content, name)).url });
  }
  return chat;
}

const tenOf = (photo: Buffer) =>
  Object.fromEntries(Array.from({ length: 10 }, (_, index) => [`${index + 1}.jpg`, photo]));

const pixelWidth = (within: Locator) => () =>
  within.locator('img').evaluateAll((images: HTMLImageElement[]) => images.at(-1)?.naturalWidth);

const expectPicture = (page: Page, name: string) =>
  expect.poll(pixelWidth(button(page, `Open ${name}`))).toBeGreaterThan(0);

async function seeAllTen(page: Page) {
  for (let number = 10; number >= 1; number--) {
    await button(page, `Open ${number}.jpg`).scrollIntoViewIfNeeded();
    await expectPicture(page, `${number}.jpg`);
  }
}

const cachedPictures = (page: Page) =>
  page.evaluate(
    () =>
      new Promise((resolve) => {
        const opening = indexedDB.open('rqa-pictures');
        opening.onsuccess = () => {
          const counting = opening.result.transaction('pictures').objectStore('pictures').count();
          counting.onsuccess = () => resolve(counting.result);
        };
      }),
  );

test('ten phone photos cost under 300 KB, then nothing, even offline, until sign-out erases them', async ({
  app,
  company,
}) => {
  const photo = await cameraPhoto();
  const chat = await chatWith(company, tenOf(photo));
  const downloads: Promise<number>[] = [];
  app.on('requestfinished', (request) => {
    if (!request.url().includes('/files/')) return;
    downloads.push(request.sizes().then((sizes) => sizes.responseHeadersSize + sizes.responseBodySize));
  });
  await openLive(app, chat.path);
  await seeAllTen(app);
  const bytes = (await Promise.all(downloads)).reduce((sum, size) => sum + size);
  test.info().annotations.push({ type: 'bytes', description: `${bytes} for ten photos of ${photo.length}` });
  expect(downloads).toHaveLength(10);
  expect(bytes).toBeLessThan(300_000);

  await expectStored(app, '"body":"10.jpg"');
  const unblock = await blockServer(app);
  await app.reload();
  await seeAllTen(app);
  unblock();
  await app.reload();
  await seeAllTen(app);
  expect(downloads).toHaveLength(10);
  expect(await cachedPictures(app)).toBe(10);

  await app.goto('/app/settings');
  await button(app, 'Sign out').tap();
  await expect(button(app, 'Send code')).toBeVisible();
  await expect.poll(() => cachedPictures(app)).toBe(0);
});

test('pictures that hang take two connections, end on leaving, and keep no decision waiting', async ({
  app,
  company,
}) => {
  const chat = await chatWith(company, tenOf(fixture('photo.jpg')));
  const { url: fileUrl } = await upload(chat.store, fixture('photo.jpg'), 'design.jpg');
  await chat.store.post(`/partner/quotations/${chat.quotation.id}/documents`, {
    kind: 'design_sheet',
    fileUrl,
  });
  const hanging = new Set<Request>();
  const hangingUrls = () => [...hanging].map((request) => new URL(request.url()).pathname);
  await app.route(/size=thumb/, (route) => void hanging.add(route.request()));
  app.on('requestfailed', (request) => hanging.delete(request));
  await app.goto(`/app/quotations/${chat.quotation.id}`);
  await expect.poll(hangingUrls).toEqual([fileUrl]);
  await button(app, /^Chat/).tap();
  const picture = button(app, 'Open 10.jpg');
  await expect(picture).toBeVisible();
  // The quotation's screen is covered, not closed.
  await expect.poll(hangingUrls).not.toContain(fileUrl);
  await expect.poll(hangingUrls).toHaveLength(2);
  const { height } = (await picture.boundingBox())!;

  await button(app, 'Back').tap();
  await expect.poll(hangingUrls).toEqual([fileUrl]);
  await button(app, 'Approve').tap();
  await button(app, 'Confirm approval').tap();
  await expect
    .poll(async () => (await company.admin.get(`/quotations/${chat.quotation.id}`)).status)
    .toBe('approved');
  await expect(offlineBanner(app)).toBeHidden();

  await app.unrouteAll({ behavior: 'ignoreErrors' });
  await app.goto(chat.path);
  await expectPicture(app, '10.jpg');
  expect((await picture.boundingBox())!.height).toBe(height);
});

test('a long screenshot opens at full width from its top, and the original is a tap further', async ({
  app,
  company,
}) => {
  const chat = await chatWith(company, { 'long.png': await plainImage(900, 9000).png().toBuffer() });
  await openLive(app, chat.path);
  await button(app, 'Open long.png').tap();
  await expect.poll(pixelWidth(sheet(app))).toBe(900);
  const image = sheet(app).getByRole('img', { name: 'long.png' });
  await expect.poll(() => image.boundingBox()).toMatchObject({ width: 390, height: 3900 });
  expect((await image.boundingBox())!.y).toBeGreaterThan(0);

  const opened = app.context().waitForEvent('response', (response) => response.url().includes('signature='));
  await button(app, /^Open original/).tap();
  expect((await opened).headers()['content-type']).toBe('image/png');
});

test('a HEIC is shown, and a damaged image gets a plain tile that says why', async ({ app, company }) => {
  const chat = await chatWith(company, {
    'IMG_1.heic': fixture('photo.heic'),
    'broken.png': fixture('picture.png').subarray(0, 60),
  });
  await openLive(app, chat.path);
  await expectPicture(app, 'IMG_1.heic');
  await expect(button(app, 'Open broken.png')).toContainText('No preview');
  await expectAccessible(app);
  await button(app, 'Open broken.png').tap();
  await expect(shown(app, 'This image is damaged, or too large to preview')).toBeVisible();
  await expect(button(app, /^Open original/)).toBeVisible();
});

test('a picked photo is shown before it is sent; a screenshot keeps its width, and a HEIC goes as it is', async ({
  app,
  company,
}) => {
  const chat = await newChat(company);
  await openLive(app, chat.path);
  const buffer = await plainImage(900, 9000).png().toBuffer();
  await attach(app, 'Photo', { name: 'long.png', mimeType: 'image/png', buffer });
  await expect.poll(pixelWidth(button(app, 'Open long.jpg'))).toBe(900);
  expect(await chat.stored()).toEqual([]);
  await button(app, 'Send').tap();

  await attach(app, 'Photo', { name: 'IMG_2.heic', mimeType: 'image/heic', buffer: fixture('photo.heic') });
  await button(app, 'Send').tap();
  await expect
    .poll(chat.stored)
    .toMatchObject([{ attachment: { mime: 'image/jpeg' } }, { attachment: { mime: 'image/heic' } }]);
  await expectPicture(app, 'IMG_2.heic');
});
