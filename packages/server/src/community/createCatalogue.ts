import { and, eq, gt, sql, type SQL } from 'drizzle-orm';

import { searchWords } from '@tea/core/text/searchKey';
import { users } from '../accounts/schema';
import type { Db } from '../database/database';
import { nameKeyAt, newestFirst, PAGE_LIMIT, pageByName, pageByTime } from '../database/paging';
import { isNotBlocked, isPublishedOrOwn } from '../moderation/visibility';
import { gramsOfWords } from './grams';
import { brands, sharedDoses, teaTypes, typeRatings } from './schema';

type Viewer = { id: string } | null;
type Named = typeof brands | typeof teaTypes;
type NameQuery = { q?: string; cursor?: string };

const viewerId = sql.placeholder('viewerId');
const wantedId = sql.placeholder('id');

// A blocked member's brand or type stays while it holds others' entries, which would go with it.
const isDoseVisible = and(
  isPublishedOrOwn(sharedDoses, viewerId),
  isNotBlocked(sharedDoses, viewerId),
);
const isTypeVisible = sql`${isPublishedOrOwn(teaTypes, viewerId)} and (
  ${isNotBlocked(teaTypes, viewerId)} or (
    select true from ${sharedDoses}
    where ${sharedDoses.typeId} = ${teaTypes.id} and ${isDoseVisible} limit 1))`;
const isBrandVisible = sql`${isPublishedOrOwn(brands, viewerId)} and (
  ${isNotBlocked(brands, viewerId)} or (
    select true from ${teaTypes}
    where ${teaTypes.brandId} = ${brands.id} and ${isTypeVisible} limit 1))`;

const namedFields = ({ id, status, authorId, name, nameKey }: Named) => ({
  id,
  status,
  authorId,
  name,
  nameKey,
});

const typeFields = {
  ...namedFields(teaTypes),
  avgRating: teaTypes.avgRating,
  ratingCount: teaTypes.ratingCount,
};

const isAfterCursor = ({ nameKey }: Named) => gt(nameKey, sql.placeholder('afterKey'));

const holdsWords = ({ searchText }: Named) =>
  sql`${searchText} like all((select ${sql.placeholder('patterns')}::text[])::text[])`;

function queryValues({ q = '', cursor }: NameQuery) {
  const words = searchWords(q).filter(Boolean);
  return {
    afterKey: nameKeyAt(cursor),
    grams: gramsOfWords(words),
    patterns: words.map((word) => `%${word.replace(/[\\%_]/g, '\\$&')}%`),
  };
}

/** Brands, types and doses as one viewer may see them. Each answer is one prepared query. */
export function createCatalogue(db: Db) {
  const brandsThat = (match: SQL) =>
    db
      .select(namedFields(brands))
      .from(brands)
      .where(and(match, isBrandVisible))
      .orderBy(brands.nameKey)
      .limit(PAGE_LIMIT);
  const brandList = brandsThat(isAfterCursor(brands)).prepare('community_brands');
  // Subqueries hide the values from the planner, which then keeps one plan instead of planning each
  // search. Without `is true`, that plan would also read the whole index of names.
  const brandSearch = brandsThat(
    sql`${brands.grams} @> (select ${sql.placeholder('grams')}::text[]) and ${holdsWords(brands)}
      and (${brands.nameKey} > (select ${sql.placeholder('afterKey')}::text)) is true`,
  ).prepare('community_brand_search');

  const oneBrand = db
    .select(namedFields(brands))
    .from(brands)
    .where(and(eq(brands.id, wantedId), isBrandVisible))
    .prepare('community_brand');

  const underVisibleBrand = and(eq(brands.id, teaTypes.brandId), isBrandVisible);

  const typeList = db
    .select(typeFields)
    .from(teaTypes)
    .innerJoin(brands, underVisibleBrand)
    .where(
      and(
        eq(teaTypes.brandId, wantedId),
        holdsWords(teaTypes),
        isAfterCursor(teaTypes),
        isTypeVisible,
      ),
    )
    .orderBy(teaTypes.nameKey)
    .limit(PAGE_LIMIT)
    .prepare('community_types');

  const oneType = db
    .select({ ...typeFields, brandName: brands.name, myStars: typeRatings.stars })
    .from(teaTypes)
    .innerJoin(brands, underVisibleBrand)
    .leftJoin(
      typeRatings,
      and(eq(typeRatings.typeId, teaTypes.id), eq(typeRatings.userId, viewerId)),
    )
    .where(and(eq(teaTypes.id, wantedId), isTypeVisible))
    .prepare('community_type');

  const { id, status, authorId, recipe, createdAt } = sharedDoses;
  const doseList = db
    .select({ id, status, authorId, recipe, createdAt, authorName: users.displayName })
    .from(sharedDoses)
    .innerJoin(teaTypes, and(eq(teaTypes.id, sharedDoses.typeId), isTypeVisible))
    .innerJoin(brands, underVisibleBrand)
    .leftJoin(users, eq(users.id, authorId))
    .where(
      and(eq(sharedDoses.typeId, wantedId), newestFirst.isAfterCursor(sharedDoses), isDoseVisible),
    )
    .orderBy(...newestFirst.order(sharedDoses))
    .limit(PAGE_LIMIT)
    .prepare('community_doses');

  const seenBy = (viewer: Viewer) => ({ viewerId: viewer?.id ?? null });

  return {
    async brands(viewer: Viewer, query: NameQuery) {
      const values = { ...seenBy(viewer), ...queryValues(query) };
      return pageByName(await (values.grams.length > 0 ? brandSearch : brandList).execute(values));
    },
    brand: (viewer: Viewer, id: string) => oneBrand.execute({ ...seenBy(viewer), id }),
    types: async (viewer: Viewer, id: string, query: NameQuery) =>
      pageByName(await typeList.execute({ ...seenBy(viewer), ...queryValues(query), id })),
    type: (viewer: Viewer, id: string) => oneType.execute({ ...seenBy(viewer), id }),
    doses: async (viewer: Viewer, id: string, cursor?: string) =>
      pageByTime(await doseList.execute({ ...seenBy(viewer), ...newestFirst.at(cursor), id })),
  };
}
