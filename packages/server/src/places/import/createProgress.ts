import { setImmediate } from 'node:timers/promises';

import type { Say } from '../../admin/adminCommand';

const BATCH_SIZE = 250;
const REPORT_EVERY_MS = 1000;

export type InBatches = <Item>(doing: string, items: Item[]) => AsyncGenerator<Item[]>;

/** Hands out long work in batches, and says once a second how far it has come. */
export function createProgress(say: Say): InBatches {
  let reportedAt = Date.now();
  return async function* inBatches(doing, items) {
    for (let done = 0; done < items.length; done += BATCH_SIZE) {
      if (Date.now() - reportedAt >= REPORT_EVERY_MS) {
        say(`${doing}: ${done} of ${items.length}`);
        reportedAt = Date.now();
      }
      // An import may run inside a live server, which has other requests to answer.
      await setImmediate();
      yield items.slice(done, done + BATCH_SIZE);
    }
  };
}
