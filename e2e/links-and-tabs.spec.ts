import type { Page } from '@playwright/test';

import { expectStored } from './support/browser.ts';
import { expect, test } from './support/fixtures.ts';
import { expectQuotations } from './support/lists.ts';
import { button } from './support/review.ts';

async function openRejection(page: Page, id: string) {
  await page.goto(`/app/quotations/${id}`);
  await button(page, 'Reject').tap();
  return page.getByLabel('Reason', { exact: true });
}

test('Back from a screen opened by a link walks up to its list', async ({ app, company }) => {
  const quotation = await company.submit();
  await app.goto(`/app/quotations/${quotation.id}/compare`);

  await button(app, 'Back').tap();
  await expect(app).toHaveURL(`/app/quotations/${quotation.id}`);
  await button(app, 'Back').tap();

  await expect(app).toHaveURL('/app/quotations');
  await expectQuotations(app, [quotation]);
});

test("two tabs keep each other's drafts", async ({ app, company }) => {
  const [one, other] = [await company.submit(), await company.submit()];
  const otherTab = await app.context().newPage();
  const reason = await openRejection(app, one.id);
  const otherReason = await openRejection(otherTab, other.id);

  await reason.fill('Typed in the first tab');
  await otherReason.fill('Typed in the second tab');
  await expectStored(app, 'Typed in the second tab');

  await expect(await openRejection(app, other.id)).toHaveValue('Typed in the second tab');
  await expect(await openRejection(otherTab, one.id)).toHaveValue('Typed in the first tab');
});
