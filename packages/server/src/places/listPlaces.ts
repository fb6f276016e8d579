import { and, eq, getTableColumns, gt, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

import type { PageOf } from '@tea/core/api/paging';
import type { Place } from '@tea/core/api/places';
import type { Country } from '@tea/core/places/countries';
import { DAY_LENGTH, localTimeAt } from '@tea/core/places/localTime';
import type { Db } from '../database/database';
import { isNotBlocked, type Viewer } from '../moderation/visibility';
import { places } from './schema';

// Large, because the device needs every place before it can sort them by distance.
export const PLACES_A_PAGE = 1000;

const withConsent = (contact: PgColumn) =>
  sql<string | null>`case when ${places.consented} then ${contact} end`;

/** An event with no end lasts its first day. An end with no time of day lasts through that day. */
function isNotOver() {
  const end = sql`coalesce(${places.endsAt},
    case when ${places.category} = 'event' then left(${places.startsAt}, ${DAY_LENGTH}) end)`;
  return sql`(${end} < left(${localTimeAt(Date.now())}, length(${end}))) is not true`;
}

export async function listPlaces(
  db: Db,
  viewer: Viewer,
  { country, cursor }: { country: Country; cursor?: string },
): Promise<PageOf<Place>> {
  const items = await db
    .select({
      ...getTableColumns(places),
      // The table's check gives every published place a pin.
      lat: sql<number>`${places.lat}`,
      lon: sql<number>`${places.lon}`,
      phone: withConsent(places.phone),
      instagram: withConsent(places.instagram),
    })
    .from(places)
    .where(
      and(
        eq(places.status, 'published'),
        eq(places.countryCode, country),
        isNotOver(),
        isNotBlocked(places, viewer),
        cursor ? gt(places.id, cursor) : undefined,
      ),
    )
    .orderBy(places.id)
    .limit(PLACES_A_PAGE);
  return { items, next: items[PLACES_A_PAGE - 1]?.id ?? null };
}
