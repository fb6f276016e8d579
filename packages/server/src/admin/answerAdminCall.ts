import type { Socket } from 'node:net';
import { createInterface } from 'node:readline';

import type { Db } from '../database/database';
import type { AdminAnswer, AdminRequest } from './adminCommand';
import { adminCommands } from './adminCommands';

/** Runs a command for another process, which cannot open the embedded database while we have it. */
export async function answerAdminCall(socket: Socket, db: Db) {
  const answer = (message: AdminAnswer) => socket.write(`${JSON.stringify(message)}\n`);

  for await (const request of createInterface({ input: socket })) {
    try {
      const { name, argument } = JSON.parse(request) as AdminRequest;
      const command = adminCommands.find((known) => known.name === name);
      if (!command) throw new Error(`The running server does not know ${name}. Restart it.`);
      await command.run(db, argument, (line) => answer({ line }));
      answer({ done: true });
    } catch (error) {
      answer({ failure: (error as Error).message });
    }
  }
}
