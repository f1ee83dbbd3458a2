import { EventEmitter, once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';
import { provisionAdmin } from '../src/auth/admins.ts';
import { callAs } from '../src/core/context.ts';
import { inviteAdmin } from '../src/staff/staff.ts';
import { startTestServer } from './support/server.ts';

const email = 'meera@example.com';

async function startMailServer(port = 0, greeting: Promise<unknown> = Promise.resolve()) {
  const letters: { to: string[]; raw: string }[] = [];
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onConnect: (_session, done) => void greeting.then(() => done(), done),
    onData: (stream, { envelope }, done) =>
      void text(stream).then((raw) => {
        letters.push({ to: envelope.rcptTo.map(({ address }) => address), raw });
        done();
      }),
  });
  await new Promise<void>((resolve) => smtp.listen(port, '127.0.0.1', resolve));
  const stop = () => new Promise<void>((resolve) => smtp.close(resolve));
  return { letters, port: (smtp.server.address() as AddressInfo).port, stop };
}

async function startMailingServer(port: number) {
  const server = await startTestServer({
    SMTP_URL: `smtp://127.0.0.1:${port}`,
    MAIL_FROM: 'Office <office@example.com>',
  });
  onTestFinished(server.stop);
  await provisionAdmin(server.context, { email, role: 'admin' });
  return server;
}

const codeIn = (letter: { raw: string }) => /Admin is (\d{6})/.exec(letter.raw)![1]!;

test('the code goes by SMTP, signs in, and is not printed', async () => {
  const mail = await startMailServer();
  onTestFinished(mail.stop);
  const server = await startMailingServer(mail.port);

  expect(await server.anonymous.post('/auth/request-code', { email })).toEqual({ delivery: 'sent' });
  expect(mail.letters).toEqual([
    { to: [email], raw: expect.stringContaining('From: Office <office@example.com>') },
  ]);
  const tokens = await server.anonymous.post('/auth/verify', { email, code: codeIn(mail.letters[0]!) });
  expect(await server.client(tokens.accessToken).get('/me')).toMatchObject({ email });
  expect(server.output).toEqual([]);
});

test('a mail server that is down gives a clear error, costs nothing, and is used again once back', async () => {
  const mail = await startMailServer();
  const server = await startMailingServer(mail.port);
  await server.anonymous.post('/auth/request-code', { email });
  await mail.stop();

  for (let attempt = 0; attempt < 11; attempt++) {
    const reply = await server.anonymous.send('POST', '/auth/request-code', { email });
    expect(reply).toMatchObject({ status: 503, body: { code: 'mail_failed' } });
  }
  expect(server.output.join()).toContain('ECONNREFUSED');
  await server.anonymous.post('/auth/verify', { email, code: codeIn(mail.letters[0]!) });

  const restarted = await startMailServer(mail.port);
  onTestFinished(restarted.stop);
  await server.anonymous.post('/auth/request-code', { email });
  expect(restarted.letters).toHaveLength(1);
});

/** A mail server that greets nobody until `wake` is called, or refuses them if that is given an error. */
async function startSlowMailServer() {
  const alarm = new EventEmitter();
  const mail = await startMailServer(0, once(alarm, 'wake'));
  onTestFinished(mail.stop);
  return { ...mail, wake: (error?: Error) => alarm.emit(error ? 'error' : 'wake', error) };
}

test('with a slow mail server the code works, and a repeated invitation is one mail', async () => {
  const mail = await startSlowMailServer();
  const server = await startMailingServer(mail.port);
  const owner = await provisionAdmin(server.context, { email: 'owner@example.com', role: 'super_admin' });
  const invite = () =>
    inviteAdmin(callAs(server.context, owner), { email: 'uma@example.com', name: 'Uma', role: 'admin' });

  const [receipt, invitations] = await Promise.all([
    server.anonymous.post('/auth/request-code', { email }),
    Promise.allSettled([invite(), invite()]),
  ]);
  expect(receipt).toEqual({ delivery: 'slow' });
  expect(invitations.filter(({ status }) => status === 'fulfilled')).toMatchObject([
    { value: { delivery: 'slow' } },
  ]);

  mail.wake();
  await expect.poll(() => mail.letters.length, { timeout: 10_000 }).toBeGreaterThan(1);
  await mail.stop();
  expect(mail.letters.flatMap(({ to }) => to).sort()).toEqual([email, 'uma@example.com']);
  const code = codeIn(mail.letters.find(({ to }) => to[0] === email)!);
  expect(await server.anonymous.post('/auth/verify', { email, code })).toHaveProperty('accessToken');
});

test('a refusal that comes after the answer is printed, without the code', async () => {
  const mail = await startSlowMailServer();
  const server = await startMailingServer(mail.port);
  await server.anonymous.post('/auth/request-code', { email });
  mail.wake(new Error('Too busy'));
  await expect
    .poll(() => server.output.join(), { timeout: 10_000 })
    .toMatch(/to meera@example.com failed: .*Too busy/);
  expect(server.output.join()).not.toMatch(/\d{6}/);
});
