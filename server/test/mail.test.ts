import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';
import { provisionAdmin } from '../src/auth/admins.ts';
import { startTestServer } from './support/server.ts';

const email = 'meera@example.com';

async function startMailServer(port = 0) {
  const letters: { to: string[]; raw: string }[] = [];
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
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

  await server.anonymous.post('/auth/request-code', { email });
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
