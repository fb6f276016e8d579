import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { placesFile } from '../bench/places/generateFiles';
import { on, onboard, tap } from './support/app';
import { startServer } from './support/server';
import { test as base, expect } from './support/test';

const PLACES = 130;

const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
  async baseURL({}, provide) {
    const server = await startServer();
    const file = join(server.dataDir, 'places.csv');
    await writeFile(file, placesFile(PLACES));
    await server.admin('import-places', file);
    await provide(server.url);
    await server.stop();
  },
});

test('a long list draws only the rows near the view, reaches every row and keeps its place', async ({
  page,
}) => {
  await onboard(page);
  await tap(page, 'tab-shops');
  const [list, rows] = [on(page, 'place-list'), on(page, 'place-row')];
  await rows.first().waitFor();
  // Time enough for a list that has lost its window to draw every row.
  await page.waitForTimeout(1500);
  expect(await rows.count()).toBeLessThanOrEqual(50);

  const seen = new Set<string>();
  const scrollOn = async () => {
    for (const text of await rows.allTextContents()) seen.add(text);
    await list.evaluate((element) => void (element.scrollTop += 400));
    return seen.size;
  };
  await expect.poll(scrollOn, { intervals: [200], timeout: 60_000 }).toBe(PLACES);

  await rows.last().click();
  await tap(page, 'back');
  await expect(rows.last()).toBeInViewport();
});
