import { isDeepStrictEqual } from 'node:util';

import { awaitsConsent } from '@tea/core/places/categories';
import type { Listing } from '@tea/core/places/placeInput';
import type { Say } from '../../admin/adminCommand';
import type { Db } from '../../database/database';
import { inTurn } from '../../moderation/inTurn';
import { createProgress, type InBatches } from './createProgress';
import { readListing } from './readListing';
import { readPlacesTable } from './readPlacesTable';
import { readRows, RowFault, type Row } from './readRows';
import { readTextFile } from './readTextFile';
import { importKeyOf, saveListings } from './saveListings';
import { dateOrderOf } from './spreadsheetDates';

async function distinctListings(columns: string[], rows: Row[], inBatches: InBatches) {
  const order = dateOrderOf(
    rows.flatMap(({ cells }) =>
      cells.filter((_, at) => /^(starts|ends)_at$/.test(columns[at] ?? '')),
    ),
  );
  const seen = new Map<string, { line: number; listing: Listing }>();

  function readIfNew({ line, cells }: Row) {
    const listing = readListing(columns, cells, order);
    const key = importKeyOf(listing);
    const earlier = seen.get(key);
    if (earlier && !isDeepStrictEqual(earlier.listing, listing)) {
      throw new RowFault(`it is the same place as line ${earlier.line}, with other details`);
    }
    seen.set(key, { line, listing });
    return earlier ? [] : [listing];
  }
  return (await readRows(rows, readIfNew, inBatches)).flat();
}

export async function importPlaces(db: Db, path: string, say: Say) {
  const inBatches = createProgress(say);
  const { columns, rows, ignored } = readPlacesTable(await readTextFile(path));
  const listings = await distinctListings(columns, rows, inBatches);

  let added = 0;
  let updated = 0;
  await inTurn(db, async (tx) => {
    for await (const batch of inBatches('Saving places', listings)) {
      const saved = await saveListings(tx, batch);
      added += saved.added;
      updated += saved.updated;
    }
  });

  const unchanged = listings.length - added - updated;
  const held = listings.filter(awaitsConsent).length;
  say(`Places: ${added} added, ${updated} updated, ${unchanged} unchanged.`);
  if (held > 0) say(`Home businesses left unpublished for lack of consent: ${held}.`);
  if (ignored.length > 0) say(`Columns that were ignored: ${ignored.join(', ')}.`);
}
