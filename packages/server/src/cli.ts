import { Command } from 'commander';
import { resolve } from 'node:path';

import { adminCommands } from './admin/adminCommands';
import { runAdminCommand } from './admin/runAdminCommand';
import { OperatorError } from './OperatorError';
import { serve } from './serve';
import { readSettings } from './settings';

const SETTINGS_HELP = `
Settings, from the environment (docs/server.md has them all):
  PORT          port to listen on (8080)
  HOST          address to listen on (127.0.0.1)
  TEA_DATA_DIR  folder of the embedded database and the outbox (.data)
  DATABASE_URL  PostgreSQL to use instead of the embedded database
  SMTP_URL      mail server to use instead of the outbox
  PUBLIC_URL    address at which people reach the server`;

const program = new Command('tea-companion')
  .description('With no command, serves the Tea Brewing Companion app and its API.')
  .addHelpText('after', SETTINGS_HELP)
  .showHelpAfterError();

// `npm run` moves to the package's folder, and leaves in INIT_CWD the one it was called from.
const typedIn = process.env.npm_lifecycle_event === 'admin' ? (process.env.INIT_CWD ?? '') : '';

for (const command of adminCommands) {
  const { name, description, isFile } = command.argument;
  program
    .command(command.name)
    .description(command.description)
    .argument(`<${name}>`, description)
    .action((typed: string) => {
      const argument = isFile ? resolve(typedIn, typed) : typed;
      return runAdminCommand(readSettings(process.env), command, argument, console.log);
    });
}

try {
  const hasArguments = process.argv.length > 2;
  await (hasArguments ? program.parseAsync() : serve(readSettings(process.env)));
} catch (error) {
  console.error(error instanceof OperatorError ? error.message : error);
  process.exit(1);
}
