import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { describe, expect, onTestFinished, test } from 'vitest';
import { migrate } from '../src/db/migrate.ts';
import { restoreAccess } from '../src/operations/restore-access.ts';
import { readSettings } from '../src/settings.ts';
import { databaseAt } from './support/database.ts';
import { submitted } from './support/quotations.ts';
import { startTestServer, withCompany, type TestAdmin } from './support/server.ts';

const company = withCompany();

async function editMember(id: string, changes: object) {
  const { updatedAt } = (await company.admin.all('/staff')).find((member) => member.id === id);
  return company.admin.patch(`/staff/${id}`, { updatedAt, ...changes });
}

/** The statuses that the device's access token and refresh token get. */
async function tokenStatuses(device: TestAdmin) {
  const refresh = await device.send('POST', '/auth/refresh', { refreshToken: device.refreshToken });
  return [(await device.send('GET', '/me')).status, refresh.status];
}

describe('ending sign-ins', () => {
  test.each([
    ['a super admin', ({ id }) => editMember(id, { active: true })],
    ['restore-access', ({ email }) => restoreAccess(company.server.context, email)],
  ])('reactivation by %s brings back neither a sign-in nor a code', async (_, reactivate) => {
    const { server } = company;
    const phone = await server.addAdmin();
    const { id, email } = phone;
    await server.anonymous.post('/auth/request-code', { email });
    await editMember(id, { active: false });
    expect(await tokenStatuses(phone)).toEqual([403, 403]);

    await reactivate(phone);
    expect(await tokenStatuses(phone)).toEqual([401, 401]);
    const reply = await server.anonymous.send('POST', '/auth/verify', {
      email,
      code: server.lastCode(email),
    });
    expect(reply.status).toBe(422);
    expect(await tokenStatuses(await server.signIn(email))).toEqual([200, 200]);
  });

  test("an admin ends her other devices' sign-ins, and a super admin all of them", async () => {
    const lost = await company.server.addAdmin();
    const laptop = await company.server.signIn(lost.email);
    const { socket } = await lost.connect();
    await laptop.post('/me/sign-out-elsewhere');
    await expect.poll(() => socket.connected).toBe(false);
    expect([await tokenStatuses(lost), await tokenStatuses(laptop)].flat()).toEqual([401, 401, 200, 200]);

    await company.admin.post(`/staff/${lost.id}/sign-out`);
    expect(await tokenStatuses(laptop)).toEqual([401, 401]);
    expect(await company.admin.all(`/audit?subjectId=${lost.id}`)).toMatchObject([
      { action: 'staff.sign_out', actorId: company.admin.id },
      { action: 'staff.sign_out', actorId: lost.id },
    ]);
  });

  test('the upgrade ends those that version 0.1.0 revived, and no other', async () => {
    const db = await databaseAt('007-quick-reads');
    await sql`insert into "admins" ("id", "email", "name", "role", "active", "createdAt", "updatedAt") values
      ('revived', 'a@example.com', 'A', 'admin', 1, 1, 1), ('steady', 'b@example.com', 'B', 'admin', 1, 1, 1)`.execute(
      db,
    );
    await sql`insert into "signIns" ("id", "adminId", "expiresAt") values ('1', 'revived', 9), ('2', 'steady', 9)`.execute(
      db,
    );
    for (const [id, from] of Object.entries({ revived: 'inactive', steady: 'active' })) {
      await sql`insert into "auditEvents"
        ("id", "actorId", "actorName", "actorRole", "action", "subjectType", "subjectId", "subjectRef", "from", "to", "at")
        values (${id}, 'x', 'X', 'admin', 'staff.update', 'admin', ${id}, '', ${from}, 'active', 1)`.execute(
        db,
      );
    }
    await migrate(db);
    expect(await db.selectFrom('signIns').select('adminId').execute()).toEqual([{ adminId: 'steady' }]);
  });
});

describe("the server's address", () => {
  test.each([
    [undefined, null, /only on the server's own computer/],
    [' HTTPS://Quotes.Example.com/ ', 'https://quotes.example.com', /give it https:\/\/quotes.example.com/],
  ])(
    'with PUBLIC_URL=%s, is in invitations whatever the headers say',
    async (PUBLIC_URL, publicUrl, advice) => {
      const server = await startTestServer({ PUBLIC_URL, TRUST_PROXY: 'loopback' });
      onTestFinished(server.stop);
      const admin = await server.addAdmin('super_admin');
      let text = '';
      server.context.mailer = async (letter) => {
        text = letter.text;
        return 'sent';
      };
      const forged = {
        host: 'forged.example',
        'x-forwarded-host': 'forged.example',
        origin: 'https://forged.example',
      };
      await server.app.inject({
        method: 'POST',
        url: '/staff',
        headers: { ...forged, authorization: `Bearer ${admin.token}` },
        payload: { email: 'uma@example.com', name: 'Uma' },
      });
      expect(text).toContain(`${publicUrl ?? server.url}/app/`);
      expect(text).toMatch(advice);
      expect(text).not.toContain('forged');
      const { id } = await server.addStore(admin);
      expect(await admin.post(`/stores/${id}/keys`, { label: 'Till' })).toMatchObject({ publicUrl });
    },
  );

  test.each(['quotes.example.com', 'https://example.com/quotes', 'https://me:secret@example.com'])(
    'cannot be %s',
    (PUBLIC_URL) => expect(() => readSettings({ PUBLIC_URL })).toThrow(/^PUBLIC_URL: must look like/),
  );
});

test('admins, and no partner, hear of a new or edited store, unit or admin', async () => {
  const { server, admin, store } = company;
  const colleague = await server.addAdmin();
  const [listener, partner] = [await colleague.connect(), await store.connect()];
  const [newStore, unit] = [await server.addStore(admin), await server.addUnit(admin)];
  await editMember(colleague.id, { name: 'Ravi Shah' });
  await expect
    .poll(() => listener.received('directory:changed'))
    .toEqual([
      { directory: 'stores', id: newStore.id, added: true },
      { directory: 'units', id: unit.id, added: true },
      { directory: 'staff', id: colleague.id, added: false },
    ]);
  const { threadId } = await submitted(company);
  await partner.socket.emitWithAck('thread:join', { threadId });
  expect(partner.received('directory:changed')).toEqual([]);
  // Her socket was open before the renaming.
  const message = { threadId, body: 'Hello', clientId: randomUUID() };
  expect(await listener.socket.emitWithAck('message:send', message)).toMatchObject({
    authorName: 'Ravi Shah',
  });
});
