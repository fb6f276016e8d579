import { execFile } from 'node:child_process';
import {
  cpSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  symlinkSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';
import { XML } from 'expo/config-plugins';

import { expo } from '../../scripts/support/expo';

const SOURCES = [
  'app.config.ts',
  'package.json',
  'config',
  'assets',
  'modules',
  'src/components/ui/palette.ts',
];

/** Writes both native projects as text, which needs no SDK. It works on a copy, as it edits package.json. */
export function prebuild(settings: Record<string, string>) {
  const root = mkdtempSync(join(tmpdir(), 'tea-prebuild-'));
  for (const source of SOURCES) cpSync(source, join(root, source), { recursive: true });
  symlinkSync(resolve('node_modules'), join(root, 'node_modules'), 'junction');
  const lines = Object.entries(settings).map(([name, value]) => `${name}=${value}\n`);
  writeFileSync(join(root, '.env'), lines.join(''));
  expo(['prebuild', '--no-install', '--clean'], root);

  const files = ['ios', 'android'].flatMap((platform) =>
    readdirSync(join(root, platform), { recursive: true }).map((file) =>
      `${platform}/${file}`.replaceAll('\\', '/'),
    ),
  );
  const read = (file: string) => readFileSync(join(root, file), 'utf8');
  return {
    files,
    read,
    readXml: (file: string) => XML.parseXMLAsync(read(file)),
    remove: () => rmSync(root, { recursive: true }),
  };
}

async function autolinking(command: string, platform: string) {
  const args = ['node_modules/expo/bin/autolinking', command, '--platform', platform, '--json'];
  return JSON.parse((await promisify(execFile)(process.execPath, args)).stdout);
}

/** The names of the packages that a native build would link. */
export async function linkedPackages(platform: 'ios' | 'android') {
  const { modules } = await autolinking('resolve', platform === 'ios' ? 'apple' : platform);
  const { dependencies } = await autolinking('react-native-config', platform);
  return [...modules.map(({ packageName }) => packageName), ...Object.keys(dependencies)];
}
