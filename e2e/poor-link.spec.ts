import type { Page } from '@playwright/test';
import fc from 'fast-check';

import { expectStored, plantTokens } from './support/browser.ts';
import { expect, test } from './support/fixtures.ts';
import { FAULTS, Relay } from './support/relay.ts';
import { button, sheet, shown } from './support/review.ts';
import { OWNER_EMAIL } from './support/server.ts';
import { WRITE_KINDS, type WriteKind } from './support/write-kinds.ts';

// Every kind of write meets one fault and one thing that the admin does next. RELAY_SEED deals them anew.
const SEED = Number(process.env.RELAY_SEED ?? 1);
const NEXT_STEPS = ['waiting', 'Back', 'Discard', 'more edits', 'a restart'] as const;
const pairs = FAULTS.flatMap((fault) => NEXT_STEPS.map((next) => ({ fault, next })));
const [DEALT] = fc.sample(fc.shuffledSubarray(pairs, { minLength: pairs.length }), {
  seed: SEED,
  numRuns: 1,
});

const input = (page: Page, label: string) =>
  page.getByLabel(label, { exact: true }).and(page.locator('input, textarea')).filter({ visible: true });
const claim = (page: Page, text: string) => page.getByText(text, { exact: true }).filter({ visible: true });

async function openForm(page: Page, { open }: WriteKind): Promise<void> {
  if (typeof open === 'string') await button(page, open).tap();
  else await open?.(page);
}

for (const [index, kind] of WRITE_KINDS.entries()) {
  const { fault, next } = DEALT![index % pairs.length]!;

  const testKind = test.extend({ serverSettings: kind.serverSettings ?? {} });

  testKind(
    `${kind.action}: the link ${fault}, followed by ${next} (seed ${SEED})`,
    async ({ page: app, company }) => {
      const [path, cached] = await kind.prepare(company);
      // Signed in only now, since a restore ends every sign-in.
      await plantTokens(app, await company.tokensFor(OWNER_EMAIL));
      const events = async () =>
        (await company.admin.all('/audit')).filter(({ action }) => action === kind.action);
      const before = (await events()).length;
      const timesSaved = async () => (await events()).length - before;
      const typed = { ...kind.typed };
      const relay = await Relay.on(app);
      await app.goto(path);
      await expectStored(app, cached);
      const start = app.url();

      await openForm(app, kind);
      for (const [label, text] of Object.entries(typed)) await input(app, label).fill(text);
      await kind.choose?.(app);
      await Promise.all([relay.breakAtNextWrite(fault), button(app, kind.confirm).tap()]);
      await expect(claim(app, 'Not confirmed yet').first()).toBeVisible();
      if (fault === 'stalls' && index % 2 === 0) await relay.deliverLate();

      const edited = next === 'more edits' && Object.keys(typed).findLast((label) => !/date|due/.test(label));
      if (edited) await input(app, edited).fill((typed[edited] += ' too'));
      if (next === 'Discard') {
        await expect(button(app, /^(Discard|Clear them)/).and(app.locator(':enabled'))).toHaveCount(0);
      }
      if (next === 'Back' || next === 'Discard') {
        if (await sheet(app).isVisible()) await button(sheet(app), 'Close').tap();
        else if (app.url() !== start) await button(app, 'Back').tap();
      }
      if (next === 'a restart') await app.reload();
      await expect(claim(app, 'Not confirmed yet').first()).toBeVisible();
      await expect(shown(app, /Not sent|not saved|unsent edits|Confirm once|Discard your/)).toHaveCount(0);

      await relay.mend();
      await expect(claim(app, 'Not confirmed yet')).toHaveCount(0, { timeout: 40_000 });
      expect(relay.writes).toHaveLength(1);

      if ((await timesSaved()) === 0) {
        await expect(claim(app, 'Not sent').first()).toBeVisible();
        expect(await relay.deliverLate()).toBe(422);
        expect(await timesSaved()).toBe(0);
        if (!(await button(app, kind.confirm).isVisible())) await openForm(app, kind);
        for (const [label, text] of Object.entries(typed)) await expect(input(app, label)).toHaveValue(text);
        await button(app, kind.confirm).tap();
      } else if (edited) {
        await expectStored(app, typed[edited]!);
      }
      await expect(sheet(app)).toBeHidden();
      await expect(shown(app, kind.shows).first()).toBeVisible();
      await expect(app.getByTestId('pending-write')).toHaveCount(0);
      await expect(shown(app, 'Changed by someone else')).toHaveCount(0);
      expect(await timesSaved()).toBe(1);
      const drafts = () =>
        app.evaluate(() => Object.keys(localStorage).filter((key) => key.includes('/drafts/')));
      if (!edited) await expect.poll(drafts).toEqual([]);
    },
  );
}
