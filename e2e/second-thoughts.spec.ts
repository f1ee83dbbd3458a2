import { expectAccessible } from './support/browser';
import { expect, test } from './support/fixtures';
import { button, CONFLICT, field, openForReview, sheet, shown } from './support/review';

const outcome = (page) => page.getByTestId('outcome').filter({ visible: true });
const overview = (page) => page.getByTestId('overview').filter({ visible: true });

test('a typo in a sent revision is amended, and the store’s answer is set against the amendment', async ({
  app,
  company,
}) => {
  const { id, lines } = await company.submit();
  await company.decide(id, 'revise', { lines: [{ ...lines[0], unitPrice: '1300000' }] });
  await app.goto(`/app/quotations/${id}`);
  await button(app, 'Amend').tap();
  await field(app, 'Unit price, line 1').fill('1250000');
  await button(app, 'Send revision').tap();
  await expect(outcome(app)).toContainText(/Revision amended by .*Revision 3 · Waiting for the store/);
  await expect(overview(app)).toContainText(/Revision requested.*₹12,50,000\.00/);

  await company.resubmit(id);
  await expect(app.getByTestId('resubmission')).toContainText('The store took your numbers');
  await button(app, 'Compare with their previous offer').tap();
  await expect(shown(app, 'From 1 to 4')).toBeVisible();
});

test('a dead deal is closed, found under Closed, and reopened', async ({ app, company }) => {
  const { id, ref } = await company.submit();
  await company.decide(id, 'approve');
  await app.goto(`/app/quotations/${id}`);
  await button(app, 'Close quotation').tap();
  await button(app, 'Confirm closing').tap();
  await expect(shown(app, 'Reason required')).toBeVisible();
  await button(app, 'Customer withdrew').tap();
  await expectAccessible(app);
  await button(app, 'Confirm closing').tap();
  await expect(outcome(app)).toContainText(/Closed by .*Was Approved.*Customer withdrew/);
  await expect(button(app, 'Validate documents')).toBeHidden();
  await expectAccessible(app);

  await button(app, 'Back').tap();
  await expect(app.getByRole('radio', { name: 'All, 1' })).toBeVisible();
  await app.getByRole('radio', { name: 'Approved, 0' }).tap();
  await expect(shown(app, 'No quotations match.')).toBeVisible();
  await app.getByRole('radio', { name: 'Closed, 1' }).tap();
  await shown(app, ref).tap();
  await button(app, 'Reopen').tap();
  await button(app, 'Confirm reopening').tap();
  await expect(outcome(app)).toContainText('Approved by');
  await expect(button(app, 'Validate documents')).toBeVisible();
});

test('a closing is refused once the store has answered, and its reason is kept', async ({ app, company }) => {
  const { id } = await company.submit();
  await company.decide(id, 'revise');
  await app.goto(`/app/quotations/${id}`);
  await button(app, 'Close quotation').tap();
  await field(app, 'Reason').fill('Silent for a month');
  await company.resubmit(id);
  await expect(sheet(app)).toContainText(CONFLICT);
  await expect(button(app, 'Confirm closing')).toBeDisabled();
  await expect(field(app, 'Reason')).toHaveValue('Silent for a month');
});

test('a rejection by mistake is started again, and the two lead to each other', async ({ app, company }) => {
  const { id, ref } = await company.submit();
  await company.decide(id, 'reject');
  await app.goto(`/app/quotations/${id}`);
  await button(app, 'Start again').tap();
  await button(app, 'Decided by mistake').tap();
  await button(app, 'Make the new quotation').tap();
  await expect(overview(app)).toContainText(/00002.*Under review/);

  await shown(app, `Started again from ${ref}`).first().tap();
  await expect(overview(app)).toContainText(new RegExp(`${ref}.*Rejected`));
  await expect(shown(app, /^Started again as .*00002/)).toBeVisible();
  await expect(button(app, 'Start again')).toBeHidden();
});

test('an office note notifies the colleague it names, and opening it clears the bell', async ({
  app,
  company,
  colleague,
}) => {
  const { id } = await company.submit();
  await colleague.page.goto('/app/');
  await expect(button(colleague.page, 'Notifications, 1 unread')).toBeVisible();
  await openForReview(app, id);
  await button(app, 'Add note').tap();
  await field(app, 'Note').fill('Is this rate right?');
  await button(app, '@Ravi Shah').tap();
  await expect(sheet(app)).toContainText('Notifies Ravi Shah');
  await expectAccessible(app);
  await button(app, 'Save note').tap();
  await expect(app.getByTestId('office-notes')).toContainText(/Is this rate right\?.*Notified Ravi Shah/);
  await expect(button(app, 'Approve')).toBeEnabled();
  await expectAccessible(app);

  await expect(button(colleague.page, 'Notifications, 2 unread')).toBeVisible();
  await button(colleague.page, 'Start review').tap();
  await expect(colleague.page.getByTestId('office-notes')).toContainText('Is this rate right?');
  await button(colleague.page, 'Back').tap();
  await expect(button(colleague.page, 'Notifications')).toBeVisible();
});
