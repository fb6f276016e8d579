import { readFile, writeFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';

import { filesUnder } from './filesUnder';

const COMPRESSIBLE = /\.(js|css|json|webmanifest|svg|ttf|wasm|wav)$/;
// The top levels take ten times as long for a few percent.
const BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } };

/** Writes .gz and .br beside each file, so that the server compresses nothing per request. */
export async function precompress(folder: string) {
  const compress = async (file: string) => {
    const bytes = await readFile(file);
    await writeFile(`${file}.gz`, await promisify(gzip)(bytes, { level: 9 }));
    await writeFile(`${file}.br`, await promisify(brotliCompress)(bytes, BROTLI));
  };
  await Promise.all(
    filesUnder(folder)
      .filter((file) => COMPRESSIBLE.test(file))
      .map(compress),
  );
}
