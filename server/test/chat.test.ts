import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { postToThread } from '../src/chat/post-message.ts';
import { callAs } from '../src/core/context.ts';
import { write } from '../src/core/write.ts';
import { identify } from '../src/auth/identify.ts';
import { EXACT_BODIES } from '../../domain/test/exact-bodies.ts';
import { draft, say } from './support/chat.ts';
import type { Json } from './support/client.ts';
import { upload } from './support/files.ts';
import { submitted, underReview } from './support/quotations.ts';
import { withCompany } from './support/server.ts';

const company = withCompany();
const newThread = async (): Promise<string> => (await submitted(company)).threadId;
const seqsOf = (messages: Json[]) => messages.map((message) => message.seq);

describe('sending', () => {
  test.each(EXACT_BODIES)('%j is stored and delivered exactly, by HTTP and by socket', async (body) => {
    const { admin, store } = company;
    const threadId = await newThread();
    const { socket, received } = await store.connect();
    await socket.emitWithAck('thread:join', { threadId });
    const sent = [
      await say(admin, threadId, body),
      await socket.emitWithAck('message:send', draft(body, { threadId })),
    ];

    expect(sent).toMatchObject([
      { body, seq: 1, authorRole: 'admin', authorName: admin.name },
      { body, seq: 2, authorRole: 'store', authorName: 'Counter' },
    ]);
    expect(await admin.all(`/threads/${threadId}/messages?afterSeq=0`)).toEqual(sent);
    await expect.poll(() => received('message:new')).toEqual(sent);
  });

  test.each(['', ' \n\t\u00a0', 'a\0b', 'half \ud83d'])('%j is refused', async (body) => {
    const reply = await company.admin.send('POST', `/threads/${await newThread()}/messages`, draft(body));
    expect(reply).toMatchObject({ status: 422, body: { fields: { body: expect.any(String) } } });
  });

  test('a message resent after a lost acknowledgement is stored and delivered once', async () => {
    const { admin } = company;
    const threadId = await newThread();
    const { socket, received } = await admin.connect();
    await socket.emitWithAck('thread:join', { threadId });
    const message = draft('AWB 4471 sent', { threadId });
    const answers = await Promise.all([
      socket.emitWithAck('message:send', message),
      ...Array.from({ length: 5 }, () => admin.post(`/threads/${threadId}/messages`, message)),
    ]);
    const next = await say(admin, threadId, 'Next');

    expect(answers).toEqual(Array(6).fill(answers[0]));
    await expect.poll(() => received('message:new')).toEqual([answers[0], next]);
  });

  test("a store's retry counts under a newer key, but another author's clientId is refused", async () => {
    const { server, admin, store } = company;
    const path = `/threads/${await newThread()}/messages`;
    const message = draft('Once');
    const stored = await store.post(path, message);
    expect(await (await server.addKey(admin, 'store', store.id)).post(path, message)).toEqual(stored);
    expect((await admin.send('POST', path, message)).body.fields).toHaveProperty('clientId');
  });

  test('a reply follows its question, whatever the clocks of the phone and the server say', async () => {
    const { server, admin, store } = company;
    const threadId = await newThread();
    const question = await say(store, threadId, 'Ready by Friday?');
    server.advanceClock(-600_000);
    const reply = await say(admin, threadId, 'Yes', { createdAt: 1, seq: 0 }).finally(() =>
      server.advanceClock(600_000),
    );
    expect(reply).toMatchObject({ seq: 2, createdAt: question.createdAt });
  });

  test('messages emitted back to back keep their order', async () => {
    const threadId = await newThread();
    const { socket } = await company.store.connect();
    const bodies = Array.from({ length: 20 }, (_, index) => `${index + 1}`);
    const sent = await Promise.all(
      bodies.map((body) => socket.emitWithAck('message:send', draft(body, { threadId }))),
    );
    expect(seqsOf(sent).map(String)).toEqual(bodies);
  });

  test('a message leaves updatedAt alone, and can follow a rejection', async () => {
    const { admin, store } = company;
    const { id, threadId, updatedAt } = await underReview(company);
    await say(store, threadId, 'Any news?');
    await admin.post(`/quotations/${id}/reject`, { updatedAt, reason: 'Too low' });
    expect(await say(store, threadId, 'Understood')).toMatchObject({ seq: 2 });
  });

  test('a message in a transaction that fails leaves no gap and is not delivered', async () => {
    const { server, admin } = company;
    const threadId = await newThread();
    const { socket, received } = await admin.connect();
    await socket.emitWithAck('thread:join', { threadId });
    const call = callAs(server.context, await identify(server.context, admin.token!));
    const failing = write(call, async (tx) => {
      await postToThread(tx, threadId, { body: 'Never' });
      throw new Error('Later step');
    });
    await expect(failing).rejects.toThrow('Later step');
    await say(admin, threadId, 'Kept');
    await expect.poll(() => received('message:new')).toMatchObject([{ seq: 1, body: 'Kept' }]);
  });

  test('a message cannot be edited or deleted', async () => {
    const { id, threadId } = await say(company.admin, await newThread(), 'For the record');
    for (const method of ['PATCH', 'PUT', 'DELETE']) {
      expect((await company.admin.send(method, `/threads/${threadId}/messages/${id}`, {})).status).toBe(404);
    }
    const { db } = company.server.context;
    await expect(db.updateTable('messages').set({ body: 'x' }).execute()).rejects.toThrow('append-only');
    await expect(db.deleteFrom('messages').execute()).rejects.toThrow('append-only');
  });
});

describe('reading', () => {
  test('pages run back from the newest, or forward from a number', async () => {
    const { admin } = company;
    const threadId = await newThread();
    for (let count = 1; count <= 7; count++) await say(admin, threadId, `Message ${count}`);
    const seqs = async (query: string) =>
      seqsOf(await admin.all(`/threads/${threadId}/messages?limit=2&${query}`));

    expect(await seqs('')).toEqual([7, 6, 5, 4, 3, 2, 1]);
    expect(await seqs('beforeSeq=5')).toEqual([4, 3, 2, 1]);
    expect(await seqs('afterSeq=2')).toEqual([3, 4, 5, 6, 7]);
    expect(await seqs('afterSeq=2&beforeSeq=6')).toEqual([3, 4, 5]);
    expect(await seqs('afterSeq=7')).toEqual([]);
  });

  test.each([
    ['awb  4471', [1]],
    ['४४७१', [1]],
    ['CAFÉ', [2]],
    ['off 3%', [3]],
    ['_', []],
    ['રસીદ', [4]],
    ['se', [1]],
    ['e', []],
  ])('a search for %j finds %j', async (q, expected) => {
    const { admin } = company;
    const threadId = await newThread();
    await say(admin, await newThread(), `Another thread: ${q}`);
    for (const body of ['AWB\n4471 sent', 'cafe\u0301', '3% off']) await say(admin, threadId, body);
    await say(admin, threadId, 'Here', { attachmentUrl: (await upload(admin, undefined, 'રસીદ 1.pdf')).url });
    expect(
      seqsOf(await admin.all(`/threads/${threadId}/messages?limit=2&q=${encodeURIComponent(q)}`)),
    ).toEqual(expected);
  });

  test("unread counts are each admin's own, and a mark moves only forward", async () => {
    const { server, admin, store } = company;
    const colleague = await server.addAdmin();
    const { id, ref, threadId, storeName } = await submitted(company);
    for (const author of [store, admin, store]) await say(author, threadId, 'Hello');
    const mark = (seq: number) => admin.post(`/threads/${threadId}/read`, { seq });

    expect(await admin.get(`/threads/${threadId}`)).toMatchObject({
      ref,
      partyName: storeName,
      lastSeq: 3,
      lastReadSeq: 0,
      unreadCount: 2,
    });
    expect(await mark(2)).toMatchObject({ lastReadSeq: 2, unreadCount: 1 });
    expect(await mark(1)).toMatchObject({ lastReadSeq: 2 });
    expect((await admin.get(`/quotations/${id}`)).unreadCount).toBe(1);
    expect(await mark(99)).toMatchObject({ lastReadSeq: 3, unreadCount: 0 });
    expect((await colleague.get(`/quotations/${id}`)).unreadCount).toBe(3);
  });

  test('a store lists its own threads, newest first', async () => {
    const store = await company.server.addStore(company.admin);
    const quotations = [await submitted({ store }), await submitted({ store })].reverse();
    await newThread();
    expect(await store.all('/partner/threads?limit=1')).toMatchObject(
      quotations.map(({ id, ref, threadId }) => ({ id: threadId, subjectId: id, ref, audience: 'store' })),
    );
  });
});

describe('rooms', () => {
  test('only those who joined get the message; admins and its store hear of it; other stores nothing', async () => {
    const { server, admin, store } = company;
    const outsider = await server.addStore(admin);
    const { id: subjectId, threadId } = await submitted(company);
    const [joined, left, owner, other] = [
      await admin.connect(),
      await admin.connect(),
      await store.connect(),
      await outsider.connect(),
    ];
    expect(await joined.socket.emitWithAck('thread:join', { threadId })).toEqual({ threadId, lastSeq: 0 });
    for (const event of ['thread:join', 'thread:leave']) await left.socket.emitWithAck(event, { threadId });
    expect((await other.socket.emitWithAck('thread:join', { threadId })).error.code).toBe('not_found');

    await say(store, threadId, 'Private');
    // An acknowledgement arrives after anything sent to that socket before it.
    for (const { socket } of [joined, left, owner, other])
      await socket.emitWithAck('thread:leave', { threadId });

    const activity = {
      threadId,
      subjectType: 'quotation',
      subjectId,
      seq: 1,
      authorId: store.keyId,
      authorRole: 'store',
    };
    const forAdmins = { ...activity, row: expect.objectContaining({ id: threadId, lastSeq: 1 }) };
    const heard = [joined, left, owner, other].map(({ received }) => [
      received('message:new').length,
      received('thread:activity'),
    ]);
    expect(heard).toEqual([
      [1, [forAdmins]],
      [0, [forAdmins]],
      [0, [activity]],
      [0, []],
    ]);
  });

  test('an unknown thread is refused', async () => {
    const { socket } = await company.admin.connect();
    const answer = await socket.emitWithAck('message:send', draft('Hello', { threadId: randomUUID() }));
    expect(answer).toEqual({ error: { code: 'not_found', message: 'No such thread' } });
  });
});
