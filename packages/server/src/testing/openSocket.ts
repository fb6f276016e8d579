import { once } from 'node:events';
import { WebSocket } from 'ws';

import type { SocketEvent } from '@tea/core/api/events';

/** Connects and greets, and waits for the server to say ready or to hang up. */
export async function openSocket(serverUrl: string, accessToken: unknown) {
  const socket = new WebSocket(`${serverUrl}/api/socket`);
  const events: SocketEvent[] = [];
  socket.on('message', (message) => events.push(JSON.parse(String(message))));
  const closeCode = new Promise<number>((resolve) => socket.on('close', resolve));
  await once(socket, 'open');
  socket.send(JSON.stringify({ accessToken }));
  await Promise.race([once(socket, 'message'), closeCode]);
  return { events, closeCode };
}
