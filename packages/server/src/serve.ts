import { outboxOf } from './mail/createMailer';
import type { Settings } from './settings';
import { startServer } from './startServer';

/** Serves until the process is told to end, and says where. */
export async function serve(settings: Settings) {
  const server = await startServer(settings);

  // Under npm, Ctrl+C arrives twice: from the terminal, and passed on by npm.
  let stopping: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => (stopping ??= server.stop()));
  }

  console.log(`Tea Brewing Companion is at ${server.url}`);
  if (!settings.SMTP_URL) {
    const outbox = outboxOf(settings.TEA_DATA_DIR);
    console.log(`SMTP_URL is not set, so sign-in codes are written to ${outbox}`);
  }
  return server;
}
