import type { AddressInfo } from 'node:net';

import { answerAdminCall } from './admin/answerAdminCall';
import { buildApp } from './buildApp';
import { openDatabase } from './database/openDatabase';
import { OperatorError } from './OperatorError';
import type { Settings } from './settings';

const SHUTDOWN_GRACE_MS = 2000;

function hostToOpen(host: string) {
  if (host === '0.0.0.0' || host === '::') return 'localhost';
  return host.includes(':') ? `[${host}]` : host;
}

export async function startServer(settings: Settings) {
  const { HOST: host, PORT: port } = settings;
  const database = await openDatabase(settings, answerAdminCall);
  const app = await buildApp({ settings, database });

  /** Requests under way get a moment to finish; connections that linger are then cut. */
  async function stop() {
    const cutOff = setTimeout(() => app.server.closeAllConnections(), SHUTDOWN_GRACE_MS);
    await app.close();
    clearTimeout(cutOff);
    await database.close();
  }

  await app.listen({ host, port }).catch(async (error: NodeJS.ErrnoException) => {
    await stop();
    throw new OperatorError(
      error.code === 'EADDRINUSE'
        ? `Port ${port} is in use. Stop what is using it, or set PORT to another.`
        : `Cannot listen on HOST ${host} and PORT ${port}: ${error.message}`,
    );
  });

  const url = `http://${hostToOpen(host)}:${(app.server.address() as AddressInfo).port}`;
  return { url, db: database.db, stop };
}
