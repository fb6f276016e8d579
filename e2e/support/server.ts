import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

const FROM_SOURCE = ['--import', 'tsx', 'packages/server/src/cli.ts'];

/** The real server, on a free port with a data folder of its own, serving the production build. */
export async function startServer(settings: Record<string, string> = {}, program = FROM_SOURCE) {
  const dataDir = await mkdtemp(join(tmpdir(), 'tea-e2e-'));
  const env = {
    PATH: process.env.PATH,
    NODE_ENV: 'production' as const,
    PORT: '0',
    TEA_DATA_DIR: dataDir,
    ...settings,
  };
  const child = spawn(process.execPath, program, { env, stdio: ['ignore', 'pipe', 'inherit'] });
  const exited = once(child, 'exit');
  const url = await new Promise<string>((resolve, reject) => {
    child.stdout.on('data', (output) => {
      const address = /http:\/\/[\w.]+:\d+/.exec(String(output));
      if (address) resolve(address[0]);
    });
    void exited.then(() => reject(new Error('The server stopped before it was ready')));
  });
  return {
    url,
    dataDir,
    admin: (...args: string[]) =>
      promisify(execFile)(process.execPath, [...program, ...args], { env }),
    async stop() {
      child.kill();
      await exited;
      await rm(dataDir, { recursive: true, force: true });
    },
  };
}

export type Server = Awaited<ReturnType<typeof startServer>>;
