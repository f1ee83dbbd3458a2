import { randomUUID } from 'node:crypto';

import { expect, type Locator, type Page } from '@playwright/test';
import type { Message } from '@rqa/domain/schemas/chat';

import type { Client } from '../../server/test/support/client.ts';
import type { Company } from './company.ts';
import { button, field } from './review.ts';

/** A new quotation's thread, as its store and the super admin see it through the API. */
export async function newChat(company: Company) {
  const quotation = await company.submit();
  const { threadId } = quotation;
  const store = (await company.store()).api;
  const messagesPath = `/threads/${threadId}/messages`;
  const say = (body: string, { by = store, attachmentUrl }: { by?: Client; attachmentUrl?: string } = {}) =>
    by.post(messagesPath, { body, attachmentUrl, clientId: randomUUID() });
  const stored = async (): Promise<Message[]> =>
    (await company.admin.get(`${messagesPath}?afterSeq=0&limit=100`)).items;
  return {
    quotation,
    threadId,
    store,
    path: `/app/threads/${threadId}`,
    say,
    /** The store writes "Note 1", "Note 2" and so on. */
    async sayNumbered(from: number, to: number) {
      for (let number = from; number <= to; number++) await say(`Note ${number}`);
    },
    stored,
    bodies: async () => (await stored()).map(({ body }) => body),
  };
}

export function messageField(page: Page): Locator {
  return field(page, 'Message');
}

export function bubble(page: Page, text: string): Locator {
  return page.getByTestId('bubble').filter({ has: page.getByText(text, { exact: true }) });
}

/** The bodies that are drawn, from top to bottom. A recycling list keeps no order in the DOM. */
export function drawnBodies(page: Page): Promise<string[]> {
  return page
    .getByTestId('message-body')
    .evaluateAll((bodies) =>
      bodies
        .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
        .map((body) => (body as HTMLElement).innerText),
    );
}

export async function send(page: Page, text: string): Promise<void> {
  await messageField(page).fill(text);
  await button(page, 'Send').tap();
  await expect(messageField(page)).toHaveValue('');
}

/** Puts a finger on the target until the sheet opens, by the browser's own touch input. */
export async function longPress(target: Locator, whileHeld?: () => Promise<unknown>): Promise<Locator> {
  const page = target.page();
  await target.tap({ trial: true });
  const { x, y, width, height } = (await target.boundingBox())!;
  const input = await page.context().newCDPSession(page);
  const touchPoints = [{ x: x + width / 2, y: y + height / 2 }];
  await input.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints });
  const sheet = page.getByRole('dialog');
  await expect(sheet).toBeVisible();
  await whileHeld?.();
  await input.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await input.detach();
  return sheet;
}

/** Drags a finger over the bubbles; a positive distance shows older messages. */
export async function swipe(page: Page, distance: number): Promise<void> {
  const input = await page.context().newCDPSession(page);
  const start = distance > 0 ? 160 : 700;
  const touch = (type: 'touchStart' | 'touchMove', y: number) =>
    input.send('Input.dispatchTouchEvent', { type, touchPoints: [{ x: 60, y }] });
  await touch('touchStart', start);
  for (let step = 1; step <= 10; step++) await touch('touchMove', start + (distance * step) / 10);
  // Held still before it lifts, so that the list does not fling on.
  await page.waitForTimeout(150);
  await input.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await input.detach();
}

export function clipboardText(page: Page): Promise<string> {
  return page.evaluate(() => navigator.clipboard.readText());
}

export async function expectCopied(page: Page, text: string): Promise<void> {
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect.poll(() => clipboardText(page)).toBe(text);
  await expect(page.getByText('Copied', { exact: true })).toBeVisible();
}

export async function attach(
  page: Page,
  source: 'Photo' | 'File',
  file: { name: string; mimeType: string; buffer: Buffer },
): Promise<void> {
  await button(page, 'Attach').tap();
  const chooser = page.waitForEvent('filechooser');
  await button(page, source).tap();
  await (await chooser).setFiles(file);
}
