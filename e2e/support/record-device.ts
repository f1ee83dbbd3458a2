import { chromium, expect } from '@playwright/test';
import type { TokenPair } from '@rqa/domain/schemas/auth';

import { Client } from '../../server/test/support/client.ts';
import { expectStored, goOffline, openLive, plantTokens } from './browser.ts';
import { attach, messageField, send } from './chat.ts';
import { findChromium } from './chromium.ts';
import { button, field, openForReview, openRevision } from './review.ts';

/** Leaves unsent work in the web app, and gives all that the browser then stores but its tokens. */
export async function recordDevice(url: string, tokens: TokenPair) {
  const waiting = await new Client(url, tokens.accessToken).all('/quotations?status=submitted,under_review');
  const [revised, rejected] = waiting.filter(({ type }) => type === 'jewellery');
  const browser = await chromium.launch({ executablePath: findChromium() });
  const context = await browser.newContext({
    baseURL: url,
    hasTouch: true,
    viewport: { width: 390, height: 844 },
  });
  const page = await context.newPage();
  await plantTokens(page, tokens);

  await openRevision(page, revised.id);
  await field(page, 'Unit price, line 1').fill('1,19,');
  await field(page, 'Note').fill('Gold rate has');
  await expectStored(page, 'Gold rate has');

  await openForReview(page, rejected.id);
  await button(page, 'Reject').tap();
  await field(page, 'Reason').fill('Stone is not certif');
  await expectStored(page, 'Stone is not certif');

  await page.goto('/app/settings');
  await page.getByRole('switch').first().tap();
  await expect(page.getByRole('switch').first()).not.toBeChecked();

  await openLive(page, `/app/threads/${revised.threadId}`);
  await goOffline(page);
  await send(page, 'Queued first');
  await attach(page, 'File', {
    name: 'રસીદ 1.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.from('%PDF-1.4\n%%EOF\n'),
  });
  await expectStored(page, 'રસીદ 1.pdf');
  await send(page, 'Queued with a file');
  await messageField(page).fill('Half a mess');
  await expectStored(page, 'Half a mess');

  const [{ localStorage, ...stored }] = (await context.storageState({ indexedDB: true })).origins;
  await browser.close();
  return {
    revisedId: revised.id,
    rejectedId: rejected.id,
    threadId: revised.threadId,
    storage: { ...stored, localStorage: localStorage.filter(({ name }) => name.startsWith('rqa/')) },
  };
}
