import type { Page } from '@playwright/test';

/** Headless Chromium has no prompt and shows no alert, so this stands in. The prompt is answered with Allow. */
export async function standInForAlerts(page: Page, permission: NotificationPermission) {
  await page.addInitScript((atFirst) => {
    const raised: object[] = [];
    class StandIn {
      static permission = atFirst;
      static requestPermission = async () => (StandIn.permission = 'granted');
      constructor(readonly title: string) {
        raised.push(this);
      }
      close() {}
    }
    Object.assign(window, { Notification: StandIn, raised });
  }, permission);
  return {
    titles: () => page.evaluate(() => (window as any).raised.map(({ title }: Notification) => title)),
    tapLast: () => page.evaluate(() => (window as any).raised.at(-1).onclick()),
  };
}
