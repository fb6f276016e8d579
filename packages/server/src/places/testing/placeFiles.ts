import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import type { AdminCommand } from '../../admin/adminCommand';
import type { TestApp } from '../../testing/createTestApp';

/** A row of a GeoNames country file. */
export function geoNameRow(id: number, name: string, otherNames = '', feature = 'P.PPLX') {
  const described = [id, name, name, otherNames, 25.2, 55.3, ...feature.split('.'), 'AE', '', '03'];
  return [...described, '', '', '', 0, '', 5, 'Asia/Dubai', '2022-01-01'].join('\t');
}

/** Runs an import on a file with this content, and gives what it printed. */
export async function runImport(server: TestApp, run: AdminCommand['run'], file: string | Buffer) {
  const path = join(server.dataDir, randomUUID());
  await writeFile(path, file);
  const said: string[] = [];
  await run(server.db, path, (line) => said.push(line));
  return said.join('\n');
}
