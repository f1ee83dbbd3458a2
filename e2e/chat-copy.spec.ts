import { EXACT_BODIES } from '../domain/test/exact-bodies.ts';
import { expectAccessible, goOffline, openLive } from './support/browser.ts';
import { bubble, clipboardText, expectCopied, longPress, newChat, send } from './support/chat.ts';
import { expect, test } from './support/fixtures.ts';
import { button, sheet, shown } from './support/review.ts';

const withoutTimes = (transcript: string) => transcript.replace(/^\[\d+ \w+ \d{4}, \d\d:\d\d\]/gm, '[time]');

test('acceptance check 9: a long press and Copy put the exact text on the clipboard', async ({
  app,
  company,
}) => {
  const chat = await newChat(company);
  await openLive(app, chat.path);

  for (const body of EXACT_BODIES) {
    await chat.say(body);
    const text = app.getByTestId('message-body');
    await expect.poll(() => text.allTextContents()).toContain(body);
    await longPress(text.nth((await text.allTextContents()).indexOf(body)));
    await expect(sheet(app).getByRole('button').nth(1)).toHaveAccessibleName('Copy');
    await button(app, 'Copy').tap();
    await expectCopied(app, body);
  }
});

test('the target holds while messages arrive, on a closed quotation too', async ({ app, company }) => {
  const chat = await newChat(company);
  await chat.say('Rate is 6,200 a gram');
  await company.decide(chat.quotation.id, 'reject');
  await openLive(app, chat.path);

  await longPress(bubble(app, 'Rate is 6,200 a gram').getByText('Store desk'), () => chat.sayNumbered(1, 25));
  await expect(bubble(app, 'Note 25')).toBeAttached();
  await expectAccessible(app);
  await button(app, 'Copy').tap();
  await expectCopied(app, 'Rate is 6,200 a gram');
});

test('offline, a stored and a queued message both copy', async ({ app, company }) => {
  const chat = await newChat(company);
  await chat.say('Is 18K fine?');
  await openLive(app, chat.path);
  await expect(bubble(app, 'Is 18K fine?')).toBeVisible();
  await goOffline(app);
  await send(app, ' Yes,  18K ');

  for (const text of ['Is 18K fine?', ' Yes,  18K ']) {
    await longPress(bubble(app, text));
    await button(app, 'Copy').tap();
    await expectCopied(app, text);
  }
});

test('a right click, and the keyboard alone, reach Copy', async ({ app, company }) => {
  const chat = await newChat(company);
  await chat.say('By mouse');
  await openLive(app, chat.path);
  await bubble(app, 'By mouse').click({ button: 'right' });
  await button(app, 'Copy').click();
  await expectCopied(app, 'By mouse');

  await chat.say('By keyboard', { by: company.admin });
  await expect(bubble(app, 'By keyboard')).toBeVisible();
  await button(app, 'Attach').focus();
  for (const key of ['Shift+Tab', 'Enter']) await app.keyboard.press(key);
  await expect(button(app, 'Close')).toBeFocused();
  for (const key of ['Tab', 'Tab']) await app.keyboard.press(key);
  await expect(button(app, 'Copy')).toBeFocused();
  await app.keyboard.press('Enter');
  await expectCopied(app, 'By keyboard');
});

test('only the number in "AWB 4471 sent" can be selected and copied', async ({ app, company }) => {
  const chat = await newChat(company);
  await chat.say('AWB 4471 sent');
  await openLive(app, chat.path);
  await longPress(bubble(app, 'AWB 4471 sent'));
  await button(app, 'Select text').tap();
  await app.getByTestId('selectable-text').dblclick({ position: { x: 70, y: 24 } });
  await app.keyboard.press('ControlOrMeta+c');
  expect(await clipboardText(app)).toBe('4471');
});

test('several messages copy as a transcript, in time order whatever the order of choosing', async ({
  app,
  company,
}) => {
  const chat = await newChat(company);
  await chat.say('Can you do 1,20,000?');
  await chat.say('Checking', { by: company.admin });
  await chat.say('Yes.\nFinal price.', { by: company.admin });
  await openLive(app, chat.path);

  await longPress(bubble(app, 'Yes. Final price.'));
  await button(app, 'Select messages').tap();
  await app.getByRole('checkbox', { name: /Can you do/ }).tap();
  await expect(shown(app, '2 selected')).toBeVisible();
  await expectAccessible(app);
  await button(app, 'Copy').tap();

  await expect(shown(app, '2 messages')).toBeVisible();
  expect(withoutTimes(await clipboardText(app)).split('\n\n')).toEqual([
    expect.stringMatching(`^${chat.quotation.ref}, chat with Zaveri Bazaar \\(times in Asia/`),
    '[time] Store desk (Store):\nCan you do 1,20,000?',
    '[time] owner (Admin):\nYes.\nFinal price.',
  ]);
});

test('the whole thread copies with the pages never loaded, and not at all while they are out of reach', async ({
  app,
  company,
}) => {
  const chat = await newChat(company);
  await chat.sayNumbered(1, 250);
  await openLive(app, chat.path);
  await goOffline(app);
  await longPress(bubble(app, 'Note 250'));
  await button(app, 'Whole thread').tap();
  await expect(shown(app, 'Nothing was copied')).toBeVisible();

  await app.context().setOffline(false);
  await button(app, 'Retry').tap();
  await expect(shown(app, '250 messages')).toBeVisible();
  expect((await clipboardText(app)).match(/^Note \d+$/gm)).toEqual(
    Array.from({ length: 250 }, (_, index) => `Note ${index + 1}`),
  );
});

test('offline, the whole thread is refused even if the device held all of it before', async ({
  app,
  company,
}) => {
  const chat = await newChat(company);
  await chat.say('First');
  await openLive(app, chat.path);
  await goOffline(app);
  await chat.say('Unfetched');
  await longPress(bubble(app, 'First'));
  await button(app, 'Whole thread').tap();
  await expect(sheet(app)).toContainText(/Nothing was copied.*Offline/);
});

test('with no clipboard API, as over plain HTTP, Copy still works; when the browser refuses, it says so', async ({
  app,
  company,
}) => {
  const chat = await newChat(company);
  await chat.say('  two\n\nlines ');
  await openLive(app, chat.path);
  await app.evaluate(
    () => void (navigator.clipboard.writeText = () => Promise.reject(new Error('Not allowed'))),
  );
  await longPress(bubble(app, 'two lines'));
  await button(app, 'Copy').tap();
  await expectCopied(app, '  two\n\nlines ');

  await app.evaluate(() => void (document.execCommand = () => false));
  await longPress(bubble(app, 'two lines'));
  await button(app, 'Copy').tap();
  await expect(shown(app, 'Could not copy')).toBeVisible();
  await expect(app.getByText('Copied', { exact: true })).toBeHidden();
});
