import { and, eq, inArray, isNotNull, ne, notExists, or, sql } from 'drizzle-orm';

import type { Db } from '../database/database';
import { deleteContent } from '../moderation/deleteContent';
import { waitForTurn } from '../moderation/inTurn';
import { forgetReportsOf } from '../moderation/reports';
import { places } from '../places/schema';
import { syncRecords } from '../sync/schema';
import { recomputeAverages } from './ratings';
import { brands, sharedDoses, teaTypes, typeRatings } from './schema';

async function deleteUnusedTypes(tx: Db, userId: string) {
  const inOthersBooks = tx
    .select({ id: sql`${syncRecords.record} ->> 'communityTypeId'` })
    .from(syncRecords)
    .where(
      and(
        isNotNull(syncRecords.parentId),
        eq(syncRecords.kind, 'types'),
        ne(syncRecords.userId, userId),
      ),
    );
  const isUnused = and(
    eq(teaTypes.ratingCount, 0),
    sql`cardinality(${teaTypes.mergedIds}) = 0`,
    sql`(${teaTypes.id}::text in ${inOthersBooks}) is not true`,
  );
  await deleteContent(
    tx,
    'type',
    and(
      eq(teaTypes.authorId, userId),
      notExists(tx.select().from(sharedDoses).where(eq(sharedDoses.typeId, teaTypes.id))),
      or(inArray(teaTypes.status, ['pending', 'rejected']), isUnused),
    ),
  );
}

/**
 * Runs in the transaction that deletes an account, before foreign keys remove the rest. Published
 * places, and brands and types that others use, stay without an owner.
 */
export async function forgetMember(tx: Db, userId: string) {
  await waitForTurn(tx);
  const rated = await tx.delete(typeRatings).where(eq(typeRatings.userId, userId)).returning();
  await recomputeAverages(
    tx,
    rated.map(({ typeId }) => typeId),
  );

  await deleteContent(tx, 'dose', eq(sharedDoses.authorId, userId));
  await deleteUnusedTypes(tx, userId);
  const isEmpty = notExists(tx.select().from(teaTypes).where(eq(teaTypes.brandId, brands.id)));
  await deleteContent(tx, 'brand', and(eq(brands.authorId, userId), isEmpty));
  await deleteContent(
    tx,
    'place',
    and(eq(places.authorId, userId), ne(places.status, 'published')),
  );
  await tx.update(places).set({ note: '' }).where(eq(places.authorId, userId));
  await forgetReportsOf(tx, userId);
}
