import { eq } from 'drizzle-orm';

import { awaitsConsent } from '@tea/core/places/categories';
import { placeErrorText } from '@tea/core/text/messages/placeErrors';
import type { Db } from '../database/database';
import { Refusal } from '../http/Refusal';
import { places } from './schema';

/** Refuses, with the reason, a place that may not go on the map as it stands. */
export async function assertPublishable(tx: Db, id: string) {
  const [place] = await tx.select().from(places).where(eq(places.id, id));
  if (!place) return;
  if (place.lat === null || place.lon === null) throw new Refusal(422, placeErrorText.needsPin);
  if (awaitsConsent(place)) throw new Refusal(422, placeErrorText.needsConsent);
}
