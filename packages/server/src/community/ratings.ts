import { and, eq, inArray, sql } from 'drizzle-orm';

import { communityErrorText } from '@tea/core/text/messages/communityErrors';
import type { Db } from '../database/database';
import { foundRow } from '../http/foundRow';
import { Refusal } from '../http/Refusal';
import { hasBrewed } from '../sync/hasBrewed';
import { teaTypes, typeRatings } from './schema';

export async function recomputeAverages(tx: Db, typeIds: string[]) {
  const ofType = sql`${typeRatings} where ${typeRatings.typeId} = ${teaTypes.id}`;
  await tx
    .update(teaTypes)
    .set({
      avgRating: sql`(select round(avg(${typeRatings.stars}), 1) from ${ofType})`,
      ratingCount: sql`(select count(*) from ${ofType})`,
    })
    .where(inArray(teaTypes.id, typeIds));
}

async function hasBrewedAny(tx: Db, userId: string, typeIds: string[]) {
  for (const typeId of typeIds) if (await hasBrewed(tx, userId, typeId)) return true;
  return false;
}

/** A member has one rating of a type: a later one replaces it. */
export async function rateType(tx: Db, userId: string, typeId: string, stars: number) {
  const isWanted = and(eq(teaTypes.id, typeId), eq(teaTypes.status, 'published'));
  const { mergedIds } = foundRow(await tx.select().from(teaTypes).where(isWanted));
  if (!(await hasBrewedAny(tx, userId, [typeId, ...mergedIds]))) {
    throw new Refusal(422, communityErrorText.notBrewed);
  }
  await tx
    .insert(typeRatings)
    .values({ typeId, userId, stars })
    .onConflictDoUpdate({ target: [typeRatings.typeId, typeRatings.userId], set: { stars } });
  await recomputeAverages(tx, [typeId]);
}
