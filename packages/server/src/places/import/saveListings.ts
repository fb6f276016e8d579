import { sql } from 'drizzle-orm';

import { awaitsConsent } from '@tea/core/places/categories';
import type { Listing } from '@tea/core/places/placeInput';
import { searchKey } from '@tea/core/text/searchKey';
import type { Db } from '../../database/database';
import { places } from '../schema';

// About ten metres.
const PIN_DECIMALS = 4;

/** Rows with the same name, pin and start are the same place. */
export const importKeyOf = ({ name, lat, lon, startsAt }: Listing) =>
  [searchKey(name), lat.toFixed(PIN_DECIMALS), lon.toFixed(PIN_DECIMALS), startsAt].join(' ');

const fromFile = {
  name: sql`excluded.name`,
  category: sql`excluded.category`,
  address: sql`excluded.address`,
  hours: sql`excluded.hours`,
  phone: sql`excluded.phone`,
  instagram: sql`excluded.instagram`,
  consented: sql`excluded.consented`,
  endsAt: sql`excluded.ends_at`,
};
const stored = Object.keys(fromFile).map((field) => places[field as keyof typeof fromFile]);

// An import never brings back what moderators removed or reports hid.
const status = sql`case
  when ${places.status} = 'rejected' then 'rejected'
  when ${places.status} = 'hidden' and excluded.status = 'published' then 'hidden'
  else excluded.status end`;

/** Adds the places that are new, and updates those whose details changed. */
export async function saveListings(db: Db, listings: Listing[]) {
  const rows = listings.map((listing) => ({
    ...listing,
    importKey: importKeyOf(listing),
    status: awaitsConsent(listing) ? ('pending' as const) : ('published' as const),
  }));
  const written = await db
    .insert(places)
    .values(rows)
    .onConflictDoUpdate({
      target: places.importKey,
      set: { ...fromFile, status },
      setWhere: sql`${stored} is distinct from ${Object.values(fromFile)}`,
    })
    // PostgreSQL leaves xmax at zero on a row that was inserted rather than updated.
    .returning({ isNew: sql<boolean>`xmax = 0` });
  const added = written.filter(({ isNew }) => isNew).length;
  return { added, updated: written.length - added };
}
