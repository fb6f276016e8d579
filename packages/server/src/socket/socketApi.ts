import type { WebSocket } from '@fastify/websocket';
import type { FastifyInstance } from 'fastify';
import { EventEmitter, once } from 'node:events';
import { z } from 'zod';

import {
  SOCKET_PATH,
  SOCKET_UNAUTHORIZED,
  type SocketEvent,
  type SocketGreeting,
} from '@tea/core/api/events';
import type { Database } from '../database/database';
import { NOTICE_CHANNEL, type Notice } from './notices';

const GREETING_TIMEOUT_MS = 10_000;
const HEARTBEAT_MS = 30_000;

const greeting: z.ZodType<SocketGreeting> = z.object({ accessToken: z.string() });

const send = (socket: WebSocket, event: SocketEvent) => socket.send(JSON.stringify(event));

async function readToken(socket: WebSocket) {
  const signal = AbortSignal.timeout(GREETING_TIMEOUT_MS);
  const [message] = await once(socket, 'message', { signal });
  return greeting.parse(JSON.parse(String(message))).accessToken;
}

/** Pings also keep proxies from closing a quiet connection. */
function dropWhenSilent(socket: WebSocket) {
  let hasAnswered = true;
  const heartbeat = setInterval(() => {
    if (!hasAnswered) return socket.terminate();
    hasAnswered = false;
    socket.ping();
  }, HEARTBEAT_MS);
  socket.on('pong', () => (hasAnswered = true)).on('close', () => clearInterval(heartbeat));
}

export async function socketApi(app: FastifyInstance, { listen }: Pick<Database, 'listen'>) {
  // Clients come back by themselves, and catch up when they do.
  const dropAll = () => app.websocketServer.clients.forEach((socket) => socket.terminate());
  app.addHook('preClose', async () => dropAll());

  const byUser = new EventEmitter<Record<string, [Notice]>>().setMaxListeners(0);
  const stopListening = await listen(NOTICE_CHANNEL, {
    onMessage(payload) {
      const notice = JSON.parse(payload) as Notice;
      byUser.emit(notice.userId, notice);
    },
    onGap: dropAll,
  });
  app.addHook('onClose', () => stopListening());

  const summary = 'A WebSocket of events. Its first message must be {"accessToken": "…"}';
  app.get(SOCKET_PATH, { websocket: true, schema: { summary } }, async (socket) => {
    const turnAway = () => socket.close(SOCKET_UNAUTHORIZED);
    const token = await readToken(socket).catch(() => null);
    const user = token && (await app.authenticate(token));
    if (!user || socket.readyState !== socket.OPEN) return turnAway();

    const onNotice = (notice: Notice) => {
      if ('event' in notice) send(socket, notice.event);
      else if (!notice.endedSessionId || notice.endedSessionId === user.sessionId) turnAway();
    };
    const expiry = setTimeout(turnAway, user.tokenExpiresAt - Date.now());
    byUser.on(user.id, onNotice);
    socket.on('close', () => {
      clearTimeout(expiry);
      byUser.off(user.id, onNotice);
    });
    dropWhenSilent(socket);
    send(socket, { type: 'ready' });
  });
}
