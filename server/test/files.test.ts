import { readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import contentDisposition from 'content-disposition';
import { describe, expect, test } from 'vitest';
import { DAY, MINUTE } from '../src/core/durations.ts';
import { forgetPartialUploads, INCOMING_FOLDER } from '../src/files/disk.ts';
import { draft, say } from './support/chat.ts';
import { download, fileForm, PDF, upload } from './support/files.ts';
import { fixture } from './support/file-fixtures.ts';
import { submitted, underReview } from './support/quotations.ts';
import { withCompany } from './support/server.ts';

const company = withCompany();
const onDisk = () =>
  readdirSync(company.server.context.filesDir, { recursive: true }).filter(
    (name) => name !== INCOMING_FOLDER,
  );

describe('uploading', () => {
  test.each([
    ['cairo.pdf', 'application/pdf'],
    ['chromium.pdf', 'application/pdf'],
    ['ghostscript.pdf', 'application/pdf'],
    ['linearised.pdf', 'application/pdf'],
    ['photo.jpg', 'image/jpeg'],
    ['progressive.jpg', 'image/jpeg'],
    ['picture.png', 'image/png'],
    ['picture.gif', 'image/gif'],
    ['lossy.webp', 'image/webp'],
    ['lossless.webp', 'image/webp'],
    ['photo.heic', 'image/heic'],
  ])('%s comes back unchanged as %s', async (file, mime) => {
    const [content, name] = [fixture(file), file.toUpperCase()];
    const stored = await upload(company.store, content, name);
    expect(stored).toEqual({ url: expect.any(String), name, mime, sizeBytes: content.length });
    const back = await download(company.admin, stored.url);
    expect(back.content).toEqual(content);
    expect(back.headers.get('content-type')).toBe(mime);
    expect(back.headers.get('content-disposition')).toBe(`inline; filename="${name}"`);
  });

  test('a PDF may start with a byte order mark and a blank line', async () => {
    const content = Buffer.concat([Buffer.from('\ufeff\r\n'), PDF]);
    expect((await upload(company.store, content)).mime).toBe('application/pdf');
  });

  test("a PDF's header may start anywhere in its first 1,024 bytes", async () => {
    const after = (length: number) => fileForm(Buffer.concat([Buffer.alloc(length, 'Scanner log\n'), PDF]));
    for (const length of [1, 300, 1023]) {
      expect((await company.store.post('/files', after(length))).mime).toBe('application/pdf');
    }
    expect((await company.store.send('POST', '/files', after(1024))).status).toBe(415);
  });

  test.each(['રસીદ 1.pdf', 'ரசீது.pdf', 'فاتورة.pdf', '收据 💍.pdf', 'Reçu; "final".pdf', '18% GST.pdf'])(
    'the name %s is kept, as a browser and as React Native send it',
    async (name) => {
      for (const sent of [name, encodeURIComponent(name)]) {
        const stored = await upload(company.store, PDF, sent);
        const { headers } = await download(company.store, stored.url);
        expect(stored.name).toBe(name);
        expect(contentDisposition.parse(headers.get('content-disposition')!).parameters.filename).toBe(name);
      }
    },
  );

  test('the content decides the type, and the extension that it is saved under', async () => {
    const stored = await company.admin.post(
      '/files',
      fileForm(fixture('picture.png'), 'page.html', 'text/html'),
    );
    const { headers } = await download(company.admin, stored.url);
    expect(headers.get('content-type')).toBe('image/png');
    expect(headers.get('content-disposition')).toBe('inline; filename="page.html.png"');
  });

  test.each([
    ['is MP4', '\0\0\0\x18ftypmp42\0\0\0\0mp42isom'],
    ['is EXE', 'MZ\x90\0\x03\0\0\0'],
    ['is of another type', '<html><script>alert(1)</script>%PDF-1.4'],
    ['is of another type', '<svg xmlns="http://www.w3.org/2000/svg"/>'],
    ['is empty', ''],
  ])('a receipt.jpg that %s is refused, and nothing is kept', async (cause, content) => {
    const before = onDisk();
    const reply = await company.admin.send(
      'POST',
      '/files',
      fileForm(Buffer.from(content, 'latin1'), 'receipt.jpg', 'image/jpeg'),
    );
    expect(reply).toMatchObject({ status: 415, body: { message: expect.stringContaining(cause) } });
    expect(onDisk()).toEqual(before);
  });

  test('a body with no file says how to send one', async () => {
    const misnamed = new FormData();
    misnamed.append('photo', new Blob([new Uint8Array(PDF)]), 'receipt.pdf');
    for (const [body, status] of [
      [misnamed, 422],
      [new FormData(), 422],
      [{ file: 'x' }, 415],
    ] as const) {
      const reply = await company.admin.send('POST', '/files', body);
      expect(reply).toMatchObject({ status, body: { message: expect.stringContaining('field "file"') } });
    }
  });

  test('a retry with the same Idempotency-Key keeps one file; another file under that key is stored', async () => {
    const send = (content: Buffer) =>
      company.admin.post('/files', fileForm(content), { 'idempotency-key': 'one' });
    const first = await send(PDF);
    const before = onDisk();
    expect(await send(PDF)).toEqual(first);
    expect(onDisk()).toEqual(before);
    expect((await send(fixture('cairo.pdf'))).url).not.toBe(first.url);
  });

  test('a half-written upload is cleared after a day', async () => {
    const { context } = company.server;
    await upload(company.admin);
    const before = onDisk();
    writeFileSync(join(context.filesDir, INCOMING_FOLDER, 'partial'), PDF);
    await forgetPartialUploads(context);
    expect(onDisk()).toHaveLength(before.length + 1);
    await forgetPartialUploads({ ...context, now: () => Date.now() + DAY + MINUTE });
    expect(onDisk()).toEqual(before);
  });
});

describe('privacy', () => {
  test("a store opens an admin's file only once it has been sent it", async () => {
    const { server, admin, store } = company;
    const other = await server.addStore(admin);
    const { url, ...facts } = await upload(admin);
    const statuses = () =>
      Promise.all([store, other].map(async (client) => (await download(client, url)).status));
    expect(await statuses()).toEqual([404, 404]);

    const message = await say(admin, (await submitted(company)).threadId, 'See this', { attachmentUrl: url });
    expect(message).toMatchObject({ attachmentUrl: url, attachment: facts });
    expect(await store.all(`/threads/${message.threadId}/messages`)).toEqual([message]);
    expect(await statuses()).toEqual([200, 404]);
  });

  test("naming another store's file in a message or document gains nothing", async () => {
    const { server, admin, store } = company;
    const { url } = await upload(await server.addStore(admin));
    const { id, threadId } = await submitted(company);
    const replies = [
      await store.send('POST', `/threads/${threadId}/messages`, draft('Mine', { attachmentUrl: url })),
      await store.send('POST', `/partner/quotations/${id}/documents`, { kind: 'other', fileUrl: url }),
      await store.send('GET', url),
    ];
    expect(replies).toMatchObject(Array(3).fill({ status: 404, body: { message: 'No such file' } }));
  });

  test('a signed link opens one file, with no token, for five minutes', async () => {
    const { server, store } = company;
    const [file, other] = [await upload(store), await upload(store)];
    const { url, expiresAt } = await store.get(`${file.url}/link`);
    const { content, headers } = await download(server.anonymous, url);
    expect(content).toEqual(PDF);
    expect(Object.fromEntries(headers)).toMatchObject({
      'cache-control': 'no-store',
      'content-security-policy': expect.stringContaining("default-src 'none'"),
      'referrer-policy': 'no-referrer',
      'x-content-type-options': 'nosniff',
    });

    const altered = [
      url.replace(file.url, other.url),
      url.replace(expiresAt, expiresAt + 1),
      url.slice(0, -1),
      url.split('?')[0],
    ];
    for (const path of altered) expect((await server.anonymous.send('GET', path)).body.code).toBe('bad_link');
    server.advanceClock(5 * MINUTE);
    expect((await server.anonymous.send('GET', url)).body.code).toBe('link_expired');
  });
});

describe("a store's documents", () => {
  test('show on the detail, audited and announced, without making a loaded copy stale', async () => {
    const { admin, store } = company;
    const { id, updatedAt } = await underReview(company);
    const { received } = await admin.connect();
    const { url: fileUrl, ...facts } = await upload(store);
    const document = await store.post(`/partner/quotations/${id}/documents`, {
      kind: 'sales_receipt',
      fileUrl,
    });
    expect(document).toMatchObject({ ...facts, fileUrl, kind: 'sales_receipt', state: 'pending' });

    const detail = await admin.post(`/quotations/${id}/approve`, { updatedAt });
    expect(detail.documents).toEqual([document]);
    expect(detail.timeline.at(-2)).toMatchObject({ action: 'document.upload', actorId: store.keyId });
    await expect
      .poll(() => received('record:changed'))
      .toMatchObject([{ subjectId: id, action: 'document.upload' }]);
  });

  test('are refused once the quotation is rejected', async () => {
    const { admin, store } = company;
    const { id, updatedAt } = await underReview(company);
    await admin.post(`/quotations/${id}/reject`, { updatedAt, reason: 'Too low' });
    const reply = await store.send('POST', `/partner/quotations/${id}/documents`, {
      kind: 'other',
      fileUrl: (await upload(store)).url,
    });
    expect(reply).toMatchObject({ status: 422, body: { message: expect.stringContaining('Rejected') } });
  });
});
