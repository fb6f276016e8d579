import { API_BASE } from '@tea/core/api/contract';
import {
  SOCKET_PATH,
  SOCKET_UNAUTHORIZED,
  type SocketEvent,
  type SocketGreeting,
} from '@tea/core/api/events';
import { backoffMs } from './backoffMs';
import type { Http } from './createHttp';
import type { Session } from './types';

/** Keeps the account's socket open, until the function that it gives is called. */
export function watchSocket(
  serverUrl: string,
  http: Http,
  accountId: string,
  onEvent: (event: SocketEvent) => void,
) {
  let socket: WebSocket | undefined;
  let retry: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;
  let stopped = false;

  function open(session: Session) {
    if (stopped) return;
    const greeting: SocketGreeting = { accessToken: session.accessToken };
    socket = new WebSocket(`${serverUrl.replace(/^http/, 'ws')}${API_BASE}${SOCKET_PATH}`);
    socket.onopen = () => socket?.send(JSON.stringify(greeting));
    socket.onmessage = ({ data }) => {
      failures = 0;
      onEvent(JSON.parse(data));
    };
    socket.onclose = ({ code }) => connectLater(code === SOCKET_UNAUTHORIZED ? session : undefined);
  }

  function connect(stale?: Session) {
    const session = stale ? http.renew(stale) : http.sessionOf(accountId);
    session.then(open).catch(() => connectLater(stale));
  }

  function connectLater(stale?: Session) {
    if (!stopped) retry = setTimeout(() => connect(stale), backoffMs(failures++));
  }

  connect();
  return () => {
    stopped = true;
    clearTimeout(retry);
    socket?.close();
  };
}
