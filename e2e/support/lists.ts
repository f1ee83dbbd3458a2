import { expect, type Locator, type Page } from '@playwright/test';

export function quotationRows(page: Page): Locator {
  return page.getByTestId('quotation-row');
}

export function quotationRow(page: Page, { ref }: { ref: string }): Locator {
  return quotationRows(page).filter({ hasText: ref });
}

/** The list recycles its views, so the order on screen is not the order in the document. */
export function refsTopDown(rows: Locator): Promise<(string | undefined)[]> {
  return rows.evaluateAll((elements) =>
    elements
      .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
      .map((element) => /[QO]-\d{4}-\d{5}/.exec(element.textContent)?.[0]),
  );
}

export async function expectQuotations(page: Page, expected: { ref: string }[]): Promise<void> {
  await expect.poll(() => refsTopDown(quotationRows(page))).toEqual(expected.map(({ ref }) => ref));
}
