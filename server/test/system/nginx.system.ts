import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { chmodSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { io } from 'socket.io-client';
import { expect, onTestFinished, test, vi } from 'vitest';
import { PATIENTLY, scratchFolder, startProcess } from '../support/process.ts';
import { freePort } from './ports.ts';

const guide = readFileSync(new URL('../../../docs/operations.md', import.meta.url), 'utf8');
const example = /```nginx\n(.*?)```/s.exec(guide)![1]!;

/** Runs the guide's example with nothing changed but its addresses and paths. */
async function startNginx(upstream: string) {
  const [folder, port] = [scratchFolder(), await freePort()];
  // Started as root, its workers run as nobody.
  chmodSync(folder, 0o755);
  const certificate = join(folder, 'quotes.pem');
  const selfSigned = 'req -x509 -newkey rsa:2048 -nodes -subj /CN=test -addext subjectAltName=IP:127.0.0.1';
  execFileSync('openssl', [...selfSigned.split(' '), '-keyout', 'quotes.key', '-out', certificate], {
    cwd: folder,
    stdio: 'pipe',
  });

  const site = example
    .replace('listen 443', `listen 127.0.0.1:${port}`)
    .replace('http://127.0.0.1:4000', upstream)
    .replaceAll(/\/etc\/ssl|\/var\/log\/nginx/g, folder);
  const temporary = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi'].map(
    (kind) => `${kind}_temp_path ${kind};`,
  );
  writeFileSync(
    join(folder, 'nginx.conf'),
    `daemon off; pid nginx.pid; error_log error.log; events {}
     http { access_log access.log; ${temporary.join(' ')}\n${site} }`,
  );
  const nginx = spawn('/usr/sbin/nginx', ['-p', folder, '-c', 'nginx.conf', '-e', 'error.log'], {
    stdio: 'inherit',
  });
  const ended = once(nginx, 'exit');
  onTestFinished(async () => void (nginx.kill() && (await ended)));

  const url = `https://127.0.0.1:${port}`;
  /** Gives the HTTP version, the status and the body. */
  const curl = (path: string, ...args: string[]) => {
    const report = ['--write-out', '%{http_version} %{http_code}', '--output', 'body'];
    const line = execFileSync(
      'curl',
      ['-sS', '--noproxy', '*', '--cacert', certificate, ...report, ...args, url + path],
      { cwd: folder, stdio: 'pipe' },
    );
    return { answer: String(line), body: readFileSync(join(folder, 'body')) };
  };
  await vi.waitFor(() => curl('/health'), PATIENTLY);
  const logs = () =>
    readdirSync(folder)
      .filter((name) => name.endsWith('.log'))
      .map((name) => readFileSync(join(folder, name), 'utf8'))
      .join('');
  return { url, folder, certificate, curl, logs };
}

test('the nginx example speaks HTTP/2, passes sockets and the largest file, and logs no signed link', async () => {
  const server = await startProcess({ DATA_DIR: scratchFolder(), TRUST_PROXY: 'loopback' });
  const { admin } = await server.foundCompany();
  const { url, folder, certificate, curl, logs } = await startNginx(server.url);

  const socket = io(url, {
    transports: ['websocket'],
    auth: { token: admin.token },
    ca: readFileSync(certificate, 'utf8'),
  });
  onTestFinished(() => void socket.close());
  await vi.waitUntil(() => socket.connected, PATIENTLY);

  const largest = Buffer.alloc(15 << 20, '%PDF-1.4\n');
  writeFileSync(join(folder, 'largest.pdf'), largest);
  const uploaded = curl('/files', '--oauth2-bearer', admin.token!, '--form', 'file=@largest.pdf');
  expect(uploaded.answer).toBe('2 200');
  const fileUrl = JSON.parse(String(uploaded.body)).url;
  const link = (await admin.get(`${fileUrl}/link`)).url;
  expect(curl(link).body.equals(largest)).toBe(true);

  await server.end('SIGKILL');
  expect(curl(link).answer).toBe('2 502');
  await expect.poll(logs, PATIENTLY).toMatch(/GET \/files\/\S+ 502/);
  expect(logs()).not.toContain(link.slice(-20));
});
