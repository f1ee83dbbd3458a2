import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';
import type { StaffMember } from '@rqa/domain/schemas/directory';

import type { Client } from '../../server/test/support/client.ts';
import type { Environment } from '../../server/test/support/program.ts';
import { plantTokens } from './browser.ts';
import { Company } from './company.ts';
import { OWNER_EMAIL, TestServer } from './server.ts';
import { paceTaps } from './taps.ts';

interface Fixtures {
  /** For a test that makes a screen crash, which React logs. */
  expectsCrash: boolean;
  /** In place of the usual ones. */
  serverSettings: Environment;
  server: TestServer;
  company: Company;
  /** `page`, signed in as the super admin. It has opened nothing yet. */
  app: Page;
  /** Opens a page that shares nothing with the others. */
  openDevice: () => Promise<Page>;
  /** A second admin, Ravi Shah, signed in on another device. */
  colleague: StaffMember & { page: Page; api: Client };
}

/** Gives the uncaught errors and content-security refusals of every page in the context. */
function collectErrors(context: BrowserContext): string[] {
  const errors: string[] = [];
  context.on('weberror', (error) => errors.push(String(error.error().stack)));
  context.on('console', (message) => {
    // A refused or failed request is logged by the browser itself, and many tests cause one.
    const fromNetwork = /^(Failed to load resource|WebSocket connection)/.test(message.text());
    if (message.type() === 'error' && !fromNetwork) errors.push(message.text());
  });
  return errors;
}

export const test = base.extend<Fixtures>({
  expectsCrash: [false, { option: true }],
  serverSettings: [{}, { option: true }],
  async server({ serverSettings }, provide) {
    const server = await TestServer.launch(serverSettings);
    await provide(server);
    await server.dispose();
  },
  baseURL: ({ server }, provide) => provide(server.url),
  company: async ({ server }, provide) => provide(await Company.on(server)),
  async context({ context, expectsCrash }, provide) {
    const errors = collectErrors(context);
    await paceTaps(context);
    await provide(context);
    if (expectsCrash) expect(errors).not.toEqual([]);
    else expect(errors).toEqual([]);
  },
  async app({ page, company }, provide) {
    await plantTokens(page, await company.tokensFor(OWNER_EMAIL));
    await provide(page);
  },
  async openDevice({ browser, baseURL }, provide) {
    const devices: { context: BrowserContext; errors: string[] }[] = [];
    await provide(async () => {
      const context = await browser.newContext({ baseURL });
      devices.push({ context, errors: collectErrors(context) });
      await paceTaps(context);
      return context.newPage();
    });
    for (const { context } of devices) await context.close();
    expect(devices.flatMap(({ errors }) => errors)).toEqual([]);
  },
  async colleague({ openDevice, company }, provide) {
    const member = await company.addAdmin();
    const page = await openDevice();
    await plantTokens(page, await company.tokensFor(member.email));
    await provide({ ...member, page, api: await company.apiFor(member.email) });
  },
});

export { expect };
