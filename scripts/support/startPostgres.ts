import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';

const DEBIAN_HOME = '/usr/lib/postgresql';

function findPrograms() {
  const versions = existsSync(DEBIAN_HOME) ? readdirSync(DEBIAN_HOME).reverse() : [];
  const folder = [
    ...(process.env.PATH?.split(delimiter) ?? []),
    ...versions.map((version) => join(DEBIAN_HOME, version, 'bin')),
  ].find((candidate) => existsSync(join(candidate, 'initdb')));
  if (!folder)
    throw new Error('PostgreSQL is not installed. On Debian: apt-get install postgresql');
  return folder;
}

/** PostgreSQL refuses to run as root. */
function unprivilegedUser() {
  if (process.getuid?.() !== 0) return undefined;
  const idOf = (flag: string) => Number(execFileSync('id', [flag, 'nobody']));
  return { uid: idOf('-u'), gid: idOf('-g') };
}

async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

/** A throwaway PostgreSQL from the system's packages. It ends with this process at the latest. */
export async function startPostgres() {
  const programs = findPrograms();
  const user = unprivilegedUser();
  const folder = mkdtempSync(join(tmpdir(), 'tea-postgres-'));
  if (user) chownSync(folder, user.uid, user.gid);
  const run = (program: string, ...options: string[]) =>
    execFileSync(join(programs, program), ['-D', 'data', ...options], { ...user, cwd: folder });

  const password = randomUUID();
  const port = await freePort();
  const locale = process.platform === 'darwin' ? 'en_US.UTF-8' : 'C.UTF-8';
  writeFileSync(join(folder, 'password'), password);
  if (user) chownSync(join(folder, 'password'), user.uid, user.gid);
  run(
    'initdb',
    '-U',
    'tea',
    '--pwfile=password',
    '--auth=scram-sha-256',
    `--locale=${locale}`,
    '-N',
  );
  run('pg_ctl', '-l', 'log', '-o', `-h 127.0.0.1 -p ${port} -k ''`, 'start');

  function stop() {
    process.off('exit', stop).off('SIGINT', quit).off('SIGTERM', quit);
    run('pg_ctl', '-m', 'immediate', 'stop');
    rmSync(folder, { recursive: true });
  }
  const quit = () => process.exit(1);
  process.on('exit', stop).on('SIGINT', quit).on('SIGTERM', quit);

  return { url: `postgres://tea:${password}@127.0.0.1:${port}/postgres`, stop };
}
