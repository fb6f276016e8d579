import { readFileSync, writeFileSync } from 'node:fs';
import { relative, sep } from 'node:path';

import { filesUnder } from './filesUnder';

// A worker cannot use the page's preloads, but it does find a prefetched file in the HTTP cache.
const HINTS = [
  { file: /Vazirmatn.*\.ttf$/, attributes: 'rel="preload" as="font" crossorigin' },
  { file: /(worker-\w+\.js|\.wasm)$/, attributes: 'rel="prefetch"' },
];

/** Has the fonts and SQLite download beside the app's code, instead of one by one after it. */
export function addLoadHints(folder: string) {
  const paths = filesUnder(folder).map((file) => relative(folder, file).replaceAll(sep, '/'));
  const links = HINTS.flatMap(({ file, attributes }) =>
    paths.filter((path) => file.test(path)).map((path) => `<link ${attributes} href="/${path}">`),
  );
  const page = `${folder}/index.html`;
  writeFileSync(page, readFileSync(page, 'utf8').replace('</head>', `${links.join('')}</head>`));
}
