import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

import { startServer } from '../e2e/support/server';

// Installs the package outside the checkout, from a tarball and from git, and uses it.

const scratch = mkdtempSync(join(tmpdir(), 'tea-package-'));
const npm = (...args: string[]) =>
  execFileSync('npm', args, { stdio: ['ignore', 'ignore', 'inherit'] });

async function check(source: string) {
  const prefix = mkdtempSync(join(scratch, 'install-'));
  npm('install', '--prefix', prefix, '--loglevel', 'error', source);
  const server = await startServer({}, [join(prefix, 'node_modules/.bin/tea-companion')]);
  try {
    const page = await (await fetch(`${server.url}/book`)).text();
    const script = /src="(\/_expo[^"]+)"/.exec(page)?.[1];
    assert.ok(script, 'A deep link gives the app');
    for (const path of [
      script,
      '/sw.js',
      '/api/health',
      '/api/community/brands',
      '/api/media/link-preview',
    ]) {
      assert.equal((await fetch(server.url + path)).status, 200, path);
    }
    assert.match((await server.admin('--help')).stdout, /import-places/);
    assert.match((await server.admin('grant-moderator', 'owner@example.com')).stdout, /moderator/);
  } finally {
    await server.stop();
  }
  console.log(`tea-companion works when installed from ${source}`);
}

try {
  npm('pack', '--pack-destination', scratch, '--loglevel', 'error');
  for (const tarball of readdirSync(scratch)) await check(join(scratch, tarball));
  await check(`git+${pathToFileURL('.').href}`);
} finally {
  rmSync(scratch, { recursive: true, force: true });
}
