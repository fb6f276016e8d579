import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { chmod, mkdir, mkdtemp, realpath, rm, stat, symlink } from 'node:fs/promises';
import { connect, createServer, type Socket } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { OperatorError } from '../OperatorError';

// The lock is a listening local socket. It dies with its process, even on `kill -9`, and it
// lets another process of the same user talk to the holder.

const SOCKET_NAME = 'lock.sock';
const MAX_SOCKET_PATH_BYTES = 100;
const CLAIM_ABANDONED_MS = 5000;
const CLAIM_POLL_MS = 50;
const isWindows = process.platform === 'win32';

const codeOf = (error: unknown) => (error as NodeJS.ErrnoException).code;

async function withSocketPath<Result>(folder: string, work: (path: string) => Promise<Result>) {
  if (isWindows) {
    const name = createHash('sha256').update(await realpath(folder));
    return work(`\\\\.\\pipe\\tea-companion-${name.digest('hex')}`);
  }
  const path = join(folder, SOCKET_NAME);
  if (Buffer.byteLength(path) <= MAX_SOCKET_PATH_BYTES) return work(path);

  const shortcut = await mkdtemp(join(tmpdir(), 'tea-'));
  try {
    await symlink(folder, join(shortcut, 'data'));
    return await work(join(shortcut, 'data', SOCKET_NAME));
  } finally {
    await rm(shortcut, { recursive: true });
  }
}

/** Keeps two processes that start together from both replacing a dead holder's socket. */
async function whileClaiming(folder: string, work: () => Promise<void>) {
  const claim = join(folder, 'lock.claim');
  const dropClaim = () => rm(claim, { recursive: true, force: true });
  // A recursive mkdir gives a path only to the caller that made the folder.
  while (!(await mkdir(claim, { recursive: true }))) {
    const rival = await stat(claim).catch(() => null);
    if (rival && Math.abs(Date.now() - rival.mtimeMs) > CLAIM_ABANDONED_MS) await dropClaim();
    await sleep(CLAIM_POLL_MS);
  }
  await work().finally(dropClaim);
}

/** A connection to the process that holds the folder, or null if none does. */
export async function callLockHolder(folder: string): Promise<Socket | null> {
  try {
    return await withSocketPath(folder, async (path) => {
      const socket = connect(path);
      await once(socket, 'connect');
      return socket;
    });
  } catch (error) {
    if (codeOf(error) === 'ENOENT' || codeOf(error) === 'ECONNREFUSED') return null;
    throw error;
  }
}

/** Gives the function that unlocks the folder. */
export async function lockFolder(folder: string, onCaller: (socket: Socket) => void) {
  const socketFile = join(folder, SOCKET_NAME);
  const server = createServer((socket) => onCaller(socket.on('error', () => socket.destroy())));

  await whileClaiming(folder, async () => {
    const holder = await callLockHolder(folder);
    if (holder) {
      holder.destroy();
      throw new OperatorError(
        `The data folder ${folder} is in use by another tea-companion. ` +
          'Stop that one, or set TEA_DATA_DIR to another folder.',
      );
    }
    await rm(socketFile, { force: true });
    await withSocketPath(folder, (path) => once(server.listen(path).unref(), 'listening'));
    if (!isWindows) await chmod(socketFile, 0o600);
  });

  return () => void server.close();
}
