import { build } from 'esbuild';
import { getManifest } from 'workbox-build';

/** Bundles the service worker with the list of this build's files. */
export async function writeServiceWorker(folder: string) {
  const { manifestEntries } = await getManifest({
    globDirectory: folder,
    globPatterns: ['**/*'],
    // The default would leave out the fonts and SQLite, which are exported under node_modules.
    globIgnores: ['metadata.json'],
    dontCacheBustURLsMatching: /^(_expo|assets)\//,
    maximumFileSizeToCacheInBytes: Number.MAX_SAFE_INTEGER,
  });
  await build({
    entryPoints: ['web/serviceWorker.ts'],
    outfile: `${folder}/sw.js`,
    bundle: true,
    minify: true,
    define: { 'self.__WB_MANIFEST': JSON.stringify(manifestEntries) },
  });
}
