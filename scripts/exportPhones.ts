import { expo } from './support/expo';

// Bundling for both phones catches imports that only the web accepts. Hermes has no Linux Arm compiler.
const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];

expo([
  'export',
  '--platform',
  'ios',
  '--platform',
  'android',
  '--output-dir',
  'dist/phones',
  ...bytecode,
]);
