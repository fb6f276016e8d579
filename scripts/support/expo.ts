import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';

const EXPO_CLI = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Runs Expo's command line with no prompts and no calls to Expo's servers. */
export function expo(args: string[], cwd = '.') {
  const env = { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  execFileSync(process.execPath, [EXPO_CLI, ...args], { cwd, env, stdio: 'inherit' });
}
