import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { cp } from 'node:fs/promises';
import { join } from 'node:path';

import { Client } from '../server/test/support/client.ts';
import { plantTokens } from './support/browser.ts';
import { messageField } from './support/chat.ts';
import { expect, test } from './support/fixtures.ts';
import { button, field, openForReview, openRevision } from './support/review.ts';

const RELEASES = 'server/test/releases';

for (const release of readdirSync(RELEASES).filter((name) =>
  existsSync(join(RELEASES, name, 'device.json')),
)) {
  test(`a device's drafts, outbox and switches from ${release} open whole`, async ({
    page,
    context,
    server,
  }) => {
    const recorded = (name: string) => JSON.parse(readFileSync(join(RELEASES, release, name), 'utf8'));
    const [device, { email }] = [recorded('device.json'), recorded('answers.json')];
    await server.replaceData((dataDir) => cp(join(RELEASES, release), dataDir, { recursive: true }));
    const tokens = await server.program.signIn(email);
    await context.setStorageState({ cookies: [], origins: [{ ...device.storage, origin: server.url }] });
    await plantTokens(page, tokens);

    await page.goto(`/app/threads/${device.threadId}`);
    await expect(messageField(page)).toHaveValue('Half a mess');
    const admin = new Client(server.url, tokens.accessToken);
    await expect
      .poll(async () => (await admin.all(`/threads/${device.threadId}/messages`)).slice(0, 2))
      .toMatchObject([
        { body: 'Queued with a file', attachment: { name: 'રસીદ 1.pdf', sizeBytes: 15 } },
        { body: 'Queued first' },
      ]);

    await openForReview(page, device.rejectedId);
    await button(page, 'Reject').tap();
    await expect(field(page, 'Reason')).toHaveValue('Stone is not certif');

    await openRevision(page, device.revisedId);
    await expect(field(page, 'Unit price, line 1')).toHaveValue('1,19,');
    await expect(field(page, 'Note')).toHaveValue('Gold rate has');

    await page.goto('/app/settings');
    await expect(page.getByRole('switch').first()).not.toBeChecked();
  });
}
