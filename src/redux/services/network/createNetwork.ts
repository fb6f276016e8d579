import type { SocketEvent } from '@tea/core/api/events';
import { createQueue } from '../createQueue';
import { syncBook, type SyncOptions } from '../sync/syncBook';
import { createHttp } from './createHttp';
import { createSender } from './createSender';
import { onReconnect } from './onReconnect';
import { SERVER_URL } from './serverUrl';
import { tokenStore } from './tokenStore';
import { watchSocket } from './watchSocket';

export function createNetwork() {
  const http = createHttp(createSender(SERVER_URL), tokenStore);
  const oneAtATime = createQueue();
  return {
    http,
    onReconnect,
    watchSocket: (accountId: string, onEvent: (event: SocketEvent) => void) =>
      SERVER_URL ? watchSocket(SERVER_URL, http, accountId, onEvent) : () => undefined,
    sync: (options: SyncOptions) =>
      oneAtATime(() => syncBook(http.clientOf(options.accountId), options)),
  };
}

export type Network = ReturnType<typeof createNetwork>;
