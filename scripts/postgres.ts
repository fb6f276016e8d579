// Runs a command with TEST_DATABASE_URL set to a throwaway PostgreSQL:
//   npx tsx scripts/postgres.ts npx vitest run packages/server
import { spawnSync } from 'node:child_process';

import { startPostgres } from './support/startPostgres';

async function runWithPostgres([command, ...options]: string[]) {
  if (!command) throw new Error('Name the command to run, such as: npx vitest run packages/server');
  const { url, stop } = await startPostgres();
  const env = { ...process.env, TEST_DATABASE_URL: url };
  const { status, error } = spawnSync(command, options, { env, stdio: 'inherit' });
  stop();
  if (error) throw error;
  process.exitCode = status ?? 1;
}

runWithPostgres(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
