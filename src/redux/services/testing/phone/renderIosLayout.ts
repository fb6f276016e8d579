import { execFileSync } from 'node:child_process';
import { resolve } from 'node:path';
import { createContext, runInContext } from 'node:vm';

import { layoutSources } from './expoModules';

const STUBS = './node_modules/expo-widgets/bundle';

/** expo-widgets builds this runtime with Metro and the same stubs. esbuild is much quicker. */
const BUILD = {
  entryPoints: [`${STUBS}/index.ts`],
  bundle: true,
  write: false,
  jsx: 'automatic',
  tsconfigRaw: {},
  logLevel: 'error',
  define: { __DEV__: 'false' },
  external: [
    'react-native',
    'react-native-worklets',
    'react-native-reanimated',
    'react',
    'expo',
    'expo-modules-core',
  ],
};

const MODULES = {
  expo: 'expo-stub',
  'expo-modules-core': 'expo-modules-core-stub',
  react: 'react-stub',
  'react/jsx-runtime': 'jsx-runtime-stub',
  'react-native': 'react-native-stub',
};

let extension;

function startExtension() {
  // esbuild does not run inside Jest's sandbox.
  const script = `process.stdout.write(require('esbuild').buildSync(${JSON.stringify(BUILD)}).outputFiles[0].text)`;
  const context = createContext({
    require: (name) => (name in MODULES ? jest.requireActual(resolve(STUBS, MODULES[name])) : {}),
  });
  runInContext(execFileSync(process.execPath, ['-e', script], { encoding: 'utf8' }), context);
  return context;
}

/** Runs a layout as the widget extension does: from its text, with none of the app in scope. */
export function renderIosLayout(name: string, props: object, environment: object = {}) {
  extension ??= startExtension();
  runInContext(`globalThis.__expoWidgetLayout = (${layoutSources[name]})`, extension);
  return JSON.parse(JSON.stringify(extension.__expoWidgetRender(props, environment)));
}
