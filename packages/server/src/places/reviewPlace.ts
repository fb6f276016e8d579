import { eq } from 'drizzle-orm';

import { awaitsConsent } from '@tea/core/places/categories';
import type { Listing } from '@tea/core/places/placeInput';
import type { Db } from '../database/database';
import { foundRow } from '../http/foundRow';
import { approve } from '../moderation/approve';
import { inTurn } from '../moderation/inTurn';
import { places } from './schema';

export const readPlace = async (db: Db, id: string) =>
  foundRow(await db.select().from(places).where(eq(places.id, id)));

/** Saves a moderator's corrections, and approves the place if it was pending. */
export const reviewPlace = (db: Db, id: string, corrected: Listing) =>
  inTurn(db, async (tx) => {
    const { status } = await readPlace(tx, id);
    const backInQueue = awaitsConsent(corrected) && status !== 'rejected';
    await tx
      .update(places)
      .set({ ...corrected, status: backInQueue ? 'pending' : status })
      .where(eq(places.id, id));
    if (status === 'pending') await approve(tx, { kind: 'place', id });
  });
