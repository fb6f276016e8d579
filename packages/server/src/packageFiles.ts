import { existsSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';

const MIGRATIONS = 'packages/server/migrations';

// This code runs from packages/server/src in a checkout, and from dist/server once bundled.
function findRoot(folder: string): string {
  if (existsSync(join(folder, MIGRATIONS))) return folder;
  if (dirname(folder) === folder) throw new Error(`The package has no ${MIGRATIONS} folder.`);
  return findRoot(dirname(folder));
}

const root = findRoot(dirname(fileURLToPath(import.meta.url)));

export const packageFiles = {
  web: join(root, 'dist/web'),
  migrations: join(root, MIGRATIONS),
  media: join(root, 'packages/server/media'),
};
