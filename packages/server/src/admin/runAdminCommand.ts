import type { Socket } from 'node:net';
import { createInterface } from 'node:readline';

import { callLockHolder } from '../database/folderLock';
import { openDatabase } from '../database/openDatabase';
import { OperatorError } from '../OperatorError';
import type { Settings } from '../settings';
import type { AdminAnswer, AdminCommand, AdminRequest, Say } from './adminCommand';

async function askLockHolder(holder: Socket, request: AdminRequest, say: Say) {
  holder.write(`${JSON.stringify(request)}\n`);
  for await (const line of createInterface({ input: holder })) {
    const answer = JSON.parse(line) as AdminAnswer;
    if ('line' in answer) say(answer.line);
    else return answer;
  }
  return null;
}

/** Runs the command here, or in the server that holds the embedded database. */
export async function runAdminCommand(
  settings: Settings,
  command: AdminCommand,
  argument: string,
  say: Say,
) {
  const holder = settings.DATABASE_URL ? null : await callLockHolder(settings.TEA_DATA_DIR);
  if (!holder) {
    const { db, close } = await openDatabase(settings);
    return command.run(db, argument, say).finally(close);
  }
  const request = { name: command.name, argument };
  const outcome = await askLockHolder(holder, request, say).catch(() => null);
  holder.destroy();
  if (!outcome) {
    throw new OperatorError('The program that holds the data folder did not answer. Try again.');
  }
  if ('failure' in outcome) throw new OperatorError(outcome.failure);
}
