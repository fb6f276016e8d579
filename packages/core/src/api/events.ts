import type { CommunityEvent } from './communityEvents';

export const SOCKET_PATH = '/socket';

/** The client's first message. A token in the address would end up in proxies' logs. */
export type SocketGreeting = { accessToken: string };

/** The close code for a token that is wrong or has expired, or whose session has ended. */
export const SOCKET_UNAUTHORIZED = 4401;

export type SocketEvent = { type: 'ready' } | { type: 'sync' } | { type: 'role' } | CommunityEvent;
