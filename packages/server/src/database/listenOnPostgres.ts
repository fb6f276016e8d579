import pg from 'pg';

import type { Listener } from './database';

const RECONNECT_MS = 1000;

/** Listens on a connection of its own, which comes back after the database restarts. */
export async function listenOnPostgres(
  config: pg.ClientConfig,
  channel: string,
  { onMessage, onGap }: Listener,
) {
  let client: pg.Client;
  let retry: NodeJS.Timeout | undefined;
  let stopped = false;

  async function connect() {
    const attempt = new pg.Client(config);
    client = attempt;
    attempt.on('notification', ({ payload }) => onMessage(payload ?? ''));
    attempt.on('error', () => void attempt.end());
    attempt.once('end', reconnectSoon);
    await attempt.connect();
    await attempt.query(`listen ${pg.escapeIdentifier(channel)}`);
  }

  function reconnectSoon() {
    clearTimeout(retry);
    if (!stopped) retry = setTimeout(() => connect().then(onGap, reconnectSoon), RECONNECT_MS);
  }

  await connect();
  return async () => {
    stopped = true;
    clearTimeout(retry);
    await client.end();
  };
}
