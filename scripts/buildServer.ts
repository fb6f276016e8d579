import { build } from 'esbuild';

// One file, so that the installed package needs none of the app's libraries.
await build({
  entryPoints: ['packages/server/src/cli.ts'],
  outfile: 'dist/server/cli.mjs',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  // PGlite loads WebAssembly from its own folder.
  external: ['@electric-sql/pglite', 'pg-native'],
  banner: {
    js: [
      '#!/usr/bin/env node',
      "import { createRequire as requireFrom } from 'node:module';",
      'const require = requireFrom(import.meta.url);',
    ].join('\n'),
  },
});
