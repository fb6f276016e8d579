import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

/** The code in the newest mail to an address. */
export function mailedCode(dataDir: string, email: string): string {
  const outbox = join(dataDir, 'outbox');
  return readdirSync(outbox)
    .sort()
    .map((name) => JSON.parse(readFileSync(join(outbox, name), 'utf8')))
    .findLast(({ to }) => to === email)
    .text.match(/\d{8}/)[0];
}
