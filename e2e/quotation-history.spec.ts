import { CHAIN } from '../domain/test/priced-samples.ts';
import { expectAccessible } from './support/browser';
import { expect, test } from './support/fixtures';
import { textPrintedBy } from './support/printing';
import { button, openForReview, someLines } from './support/review';

test('a resubmitted quotation opens on what changed, and any two revisions compare', async ({
  app,
  company,
}) => {
  const { id, ref, lines } = await company.submit({ lines: someLines(2), requestedDate: '2031-03-01' });
  await company.decide(id, 'revise', { lines: [{ ...lines[0], unitPrice: '120' }, lines[1]] });
  await company.resubmit(id, {
    lines: [
      { ...lines[0], unitPrice: '110' },
      { description: 'Clasp', quantity: 2, unitPrice: '5' },
    ],
    requestedDate: '2031-03-08',
    requirements: 'Now in rose gold',
  });
  await openForReview(app, id);
  await expect(app.getByTestId('overview')).toContainText(ref);
  await expect(app.getByText('The store did not take your numbers')).toBeInViewport();
  await expect(app.getByTestId('resubmission')).toContainText('₹120.00→ ₹110.00');
  await expect(app.getByTestId('timeline')).toContainText(
    /submitted.*started reviewing.*requested a revision.*resubmitted.*started reviewing/,
  );
  await expectAccessible(app);

  await button(app, 'Compare with their previous offer').tap();
  const changes = app.getByTestId('changes');
  for (const text of [
    '−₹80.00 (−40.0%)',
    '1 Mar 2031→ 8 Mar 2031',
    '₹100.00→ ₹110.00',
    'AddedClasp',
    'RemovedBangle 2',
    'Now in rose gold',
  ]) {
    await expect(changes).toContainText(text);
  }
  await expectAccessible(app);
  await app.getByRole('radiogroup', { name: 'To revision' }).getByRole('radio', { name: '2 · Admin' }).tap();
  await app.reload();
  await expect(changes).toContainText('+₹20.00 (+10.0%)');
});

test('a store that takes the admin’s numbers is said to', async ({ app, company }) => {
  const { id } = await company.submit();
  await company.decide(id, 'revise', { lines: someLines(1) });
  await company.resubmit(id);
  await openForReview(app, id);
  await expect(app.getByText('The store took your numbers')).toBeInViewport();
});

test('tapping a line shows approved prices of the same stone, per carat', async ({ app, company }) => {
  const stone = (stoneType, unitPrice) =>
    company.submit({
      type: 'raw_stone',
      lines: [{ description: `Lot at ${unitPrice}`, quantity: 1, unitPrice, stoneType, caratWeight: '2.5' }],
    });
  await company.decide((await stone('ruby ', '50000')).id, 'approve');
  await company.decide((await stone('Ruby', '70000')).id, 'reject');
  await company.decide((await stone('Emerald', '80000')).id, 'approve');
  await openForReview(app, (await stone('Ruby', '60000')).id);
  await app.getByTestId('line-1').tap();

  const prices = app.getByTestId('past-prices');
  await expect(prices).toContainText(/₹24,000\.00\/ct.*₹50,000\.00.*₹20,000\.00\/ct.*Zaveri Bazaar/);
  await expect(prices).not.toContainText(/70,000|80,000/);
  await expectAccessible(app);
});

test('the PDF prints rupees and Indic text, and markup stays text', async ({ app, company }) => {
  const markup = '<img src=x onerror=alert(1)> & co';
  const { id, ref } = await company.submit({
    customerLabel: markup,
    requirements: 'रसीद રસીદ',
    lines: [{ description: 'Ring', quantity: 1, unitPrice: '125000.50' }, CHAIN[0]],
  });
  await openForReview(app, id);
  const text = await textPrintedBy(button(app, 'Share as PDF'));
  for (const wanted of [ref, '₹1,25,000.50', '19.37 g × ₹12,800 a gram', markup, 'रसीद', 'રસીદ'])
    expect(text).toContain(wanted);
});
