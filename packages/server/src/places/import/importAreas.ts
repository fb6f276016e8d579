import { sql } from 'drizzle-orm';

import type { Say } from '../../admin/adminCommand';
import type { Db } from '../../database/database';
import { OperatorError } from '../../OperatorError';
import { areaKeys } from '../schema';
import { createProgress } from './createProgress';
import { readGeoName } from './readGeoName';
import { readRows } from './readRows';
import { readTextFile } from './readTextFile';

// GeoNames quotes nothing, so a CSV parser would misread a name with a quotation mark in it.
const rowsOf = (text: string) =>
  text
    .split('\n')
    .flatMap((row, at) => (row.trim() ? { line: at + 1, cells: row.split('\t') } : []));

export async function importAreas(db: Db, path: string, say: Say) {
  const inBatches = createProgress(say);
  const rows = rowsOf(await readTextFile(path));
  if (rows.length === 0) throw new OperatorError(`${path} is empty.`);
  const read = await readRows(rows, ({ cells }) => readGeoName(cells), inBatches);
  const areas = read.filter((keys) => keys.length > 0);

  await db.transaction(async (tx) => {
    const ids = areas.map(([key]) => key?.area);
    await tx.delete(areaKeys).where(sql`${areaKeys.area} = any(${sql.param(ids)})`);
    for await (const batch of inBatches('Saving areas', areas)) {
      // One JSON parameter is far quicker to build and send than one parameter a cell.
      await tx.execute(sql`insert into ${areaKeys}
        select * from json_populate_recordset(null::${areaKeys}, ${JSON.stringify(batch.flat())})`);
    }
  });
  // The embedded database gathers no statistics by itself, and the search's plan needs them.
  await db.execute(sql`analyze ${areaKeys}`);

  const skipped = rows.length - areas.length;
  say(`Areas: ${areas.length} imported, ${skipped} left out as no address (dunes, wells, wadis).`);
}
