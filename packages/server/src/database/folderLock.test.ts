import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { expect, onTestFinished, test } from 'vitest';

import { callLockHolder, lockFolder } from './folderLock';

test.each([
  ['a short', 'data'],
  ['a very long', 'بيانات '.repeat(15)],
])('a folder with %s path has one holder at a time, who can be called', async (_, name) => {
  const parent = mkdtempSync(join(tmpdir(), 'tea-lock-'));
  onTestFinished(() => rmSync(parent, { recursive: true }));
  const folder = join(parent, name);
  mkdirSync(folder);
  const lock = () => lockFolder(folder, (socket) => socket.end('here'));

  const attempts = await Promise.allSettled([lock(), lock(), lock()]);
  const refusals = attempts.filter(({ status }) => status === 'rejected');
  expect(refusals.map(({ reason }) => reason.message.includes('is in use'))).toEqual([true, true]);
  expect(await text(await callLockHolder(folder))).toBe('here');

  attempts.find(({ status }) => status === 'fulfilled').value();
  expect(await callLockHolder(folder)).toBeNull();
  (await lock())();
});
