import { expect, type BrowserContext, type Locator } from '@playwright/test';

import { SAME_SPOT_RADIUS, SECOND_TAP_MS } from '../../mobile/components/ui/secondTap.ts';

/**
 * The app ignores a quick second tap on the same spot, and a test is quicker than any admin. So each tap leaves a
 * clear cover on its spot for that long, and Playwright, which never taps a covered element, waits for it to go.
 */
export async function paceTaps(context: BrowserContext): Promise<void> {
  await context.addInitScript(
    ({ radius, duration }) => {
      const coverSpot = ({ target, detail, clientX, clientY }: MouseEvent): void => {
        if (detail === 0 || !(target as Element).closest('[tabindex="0"], [aria-hidden]')) return;
        const cover = document.body.appendChild(document.createElement('div'));
        cover.style.cssText = `position: fixed; z-index: 99999; left: ${clientX - radius}px; top: ${clientY - radius}px;
          width: ${2 * radius}px; height: ${2 * radius}px`;
        // A tap by coordinates does not wait, and must reach the app.
        cover.onpointerdown = () => cover.remove();
        // Unlike a timer, an animation also ends while a test has paused the page's clock.
        cover.animate([], duration).onfinish = () => cover.remove();
      };
      addEventListener('click', coverSpot, true);
    },
    { radius: SAME_SPOT_RADIUS + 2, duration: SECOND_TAP_MS + 50 },
  );
}

/**
 * Taps a control and, once `appears` is on screen, the same spot again. The second tap is dated 150 ms after the
 * first, however busy the machine. The result says what it landed on.
 */
export async function doubleTap(control: Locator, appears: Locator): Promise<string | null> {
  const page = control.page();
  await control.tap({ trial: true });
  const box = (await control.boundingBox())!;
  const spot = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  const devtools = await page.context().newCDPSession(page);
  const tapAt = async (timestamp: number): Promise<void> => {
    await devtools.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [spot], timestamp });
    await devtools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [], timestamp });
  };

  const start = Date.now() / 1000;
  await tapAt(start);
  await expect(appears).toBeVisible();
  await page.evaluate(() =>
    Promise.allSettled(
      document
        .getAnimations()
        .filter(({ effect }) => effect?.getTiming().iterations === 1)
        .map(({ finished }) => finished),
    ),
  );
  const landing = await page.evaluateHandle(() => ({
    name: new Promise<string | null>((resolve) =>
      addEventListener(
        'click',
        ({ target }) => resolve((target as Element).closest('[aria-label]')?.ariaLabel ?? null),
        true,
      ),
    ),
  }));
  await tapAt(start + 0.15);
  return landing.evaluate(({ name }) => name);
}
