import { createHash } from 'node:crypto';
import { existsSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';

import { addCompileHints } from './support/addCompileHints';
import { addLoadHints } from './support/addLoadHints';
import { expo } from './support/expo';
import { filesUnder } from './support/filesUnder';
import { precompress } from './support/precompress';
import { writeServiceWorker } from './support/writeServiceWorker';

const INPUTS = [
  'src',
  'packages/core/src',
  'assets',
  'public',
  'web',
  'config',
  'scripts/buildWeb.ts',
  'scripts/support',
  'index.ts',
  'app.config.ts',
  'babel.config.js',
  'metro.config.js',
  'package-lock.json',
];
const TEST_FILE = /\.test\.|[\\/]testing[\\/]/;
const OUTPUT = 'dist/web';
const STAGING = 'dist/web-next';
const STAMP = 'dist/web.stamp';

function fingerprint() {
  const hash = createHash('sha256');
  for (const file of INPUTS.flatMap(filesUnder)) {
    if (!TEST_FILE.test(file)) hash.update(file).update(readFileSync(file));
  }
  return hash.digest('hex');
}

const sources = fingerprint();
const isFresh = existsSync(OUTPUT) && existsSync(STAMP) && readFileSync(STAMP, 'utf8') === sources;

if (!isFresh) {
  console.log('Building the web app. The first build takes a minute or two…');
  expo(['export', '--platform', 'web', '--output-dir', STAGING]);
  addLoadHints(STAGING);
  addCompileHints(STAGING);
  await writeServiceWorker(STAGING);
  await precompress(STAGING);
  rmSync(OUTPUT, { recursive: true, force: true });
  renameSync(STAGING, OUTPUT);
  writeFileSync(STAMP, sources);
}
