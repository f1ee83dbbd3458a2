import { describe, expect, test } from 'vitest';
import { Refusal } from '../src/core/errors.ts';
import { withCompany } from './support/server.ts';

async function edit(actor, id: string, changes: object, reader = actor) {
  const { updatedAt } = (await reader.all('/staff')).find((member) => member.id === id);
  return () => actor.send('PATCH', `/staff/${id}`, { updatedAt, ...changes });
}

describe('staff', () => {
  const company = withCompany();

  test('an invited admin is told by mail, once, and can sign in', async () => {
    const { server, admin } = company;
    const invite = (headers?) =>
      admin.send('POST', '/staff', { email: ' Ravi@Example.com ', name: 'Ravi' }, headers);
    const { body } = await invite({ 'idempotency-key': 'k' });
    expect(body).toMatchObject({
      email: 'ravi@example.com',
      role: 'admin',
      active: true,
      delivery: 'printed',
    });
    expect((await invite({ 'idempotency-key': 'k' })).body).toEqual({ ...body, delivery: undefined });
    expect((await invite()).body.fields).toEqual({ email: 'An admin with this e-mail already exists' });
    expect(server.output.filter((line) => line.startsWith('Invited ravi@'))).toHaveLength(1);
    expect((await server.signIn('ravi@example.com')).name).toBe('Ravi');
  });

  test('an invitation that cannot be mailed stores nothing', async () => {
    const { context } = company.server;
    const { mailer } = context;
    context.mailer = () => Promise.reject(new Refusal(503, 'mail_failed', 'Not taken'));
    const invite = () => company.admin.send('POST', '/staff', { email: 'uma@example.com', name: 'Uma' });
    expect((await invite()).status).toBe(503);
    context.mailer = mailer;
    expect((await invite()).status).toBe(200);
  });

  test('a plain admin can neither see nor change staff', async () => {
    const plain = await company.server.addAdmin();
    const promote = await edit(plain, plain.id, { role: 'super_admin' }, company.admin);
    const replies = [
      await plain.send('GET', '/staff'),
      await plain.send('POST', '/staff', { email: 'x@example.com', name: 'X' }),
      await promote(),
    ];
    expect(replies.map(({ status }) => status)).toEqual([403, 403, 403]);
  });

  test.each([{ active: false }, { role: 'admin' }])(
    '%o closes sockets and holds from the next call',
    async (changes) => {
      const other = await company.server.addAdmin('super_admin');
      const { socket } = await other.connect();
      expect((await (await edit(company.admin, other.id, changes))()).body).toMatchObject(changes);
      await expect.poll(() => socket.connected).toBe(false);
      expect((await other.send('GET', '/staff')).status).toBe(403);

      await (
        await edit(company.admin, other.id, { active: true, role: 'super_admin' })
      )();
      expect((await other.send('GET', '/staff')).status).toBe('active' in changes ? 401 : 200);
      await (
        await edit(company.admin, other.id, changes)
      )();
      expect(await company.admin.all(`/audit?subjectId=${other.id}`)).toHaveLength(3);
    },
  );
});

describe('the last active super admin', () => {
  const company = withCompany();

  test('can be renamed, but neither demoted nor deactivated', async () => {
    const statusOf = async (changes: object) =>
      (await (await edit(company.admin, company.admin.id, changes))()).status;
    expect([
      await statusOf({ role: 'admin' }),
      await statusOf({ active: false }),
      await statusOf({ name: 'Meera', active: true }),
    ]).toEqual([422, 422, 200]);
  });

  test.each(['each other', 'themselves'])('remains when two demote %s at once', async (whom) => {
    for (let round = 0; round < 4; round++) {
      const pair = [company.admin, await company.server.addAdmin('super_admin')];
      const targets = whom === 'themselves' ? pair : pair.toReversed();
      const attempts = await Promise.all(
        pair.map((actor, index) => edit(actor, targets[index].id, { role: 'admin' })),
      );
      const replies = await Promise.all(attempts.map((attempt) => attempt()));
      expect(replies.filter(({ status }) => status === 200)).toHaveLength(1);
      company.admin = targets[replies.findIndex(({ status }) => status !== 200)];
      expect((await company.admin.get('/me')).role).toBe('super_admin');
    }
  });
});
