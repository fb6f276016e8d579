import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';

import { startServer, type Server } from './server';

type Fixtures = {
  /** Opens a page in a fresh browser profile: another person, or another device. */
  newProfile: () => Promise<Page>;
};

/** The tests of one worker share a server, so each uses names and addresses of its own. */
export const test = base.extend<Fixtures, { server: Server }>({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
    async ({}, provide) => {
      const server = await startServer();
      await provide(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],
  baseURL: ({ server }, provide) => provide(server.url),
  async page({ page }, provide) {
    const crashes: Error[] = [];
    page.on('pageerror', (error) => crashes.push(error));
    await provide(page);
    expect(crashes).toEqual([]);
  },
  async newProfile({ browser }, provide) {
    const profiles: BrowserContext[] = [];
    await provide(async () => {
      const profile = await browser.newContext();
      profiles.push(profile);
      return profile.newPage();
    });
    await Promise.all(profiles.map((profile) => profile.close()));
  },
});

export { expect };
