import { eq, isNotNull, or, sql, type SQLWrapper } from 'drizzle-orm';
import { QueryBuilder } from 'drizzle-orm/pg-core';

import type { ReviewItem } from '@tea/core/api/reviewItem';
import { users } from '../accounts/schema';
import { brands, sharedDoses, teaTypes } from '../community/schema';
import { DRIZZLE_OPTIONS } from '../database/database';
import { places } from '../places/schema';
import type { reviewColumns } from './reviewColumns';

type Source = Record<keyof ReturnType<typeof reviewColumns>, SQLWrapper> & { recipe?: SQLWrapper };

const selectItems = (kind: ReviewItem['kind'], source: Source, ...names: SQLWrapper[]) =>
  new QueryBuilder(DRIZZLE_OPTIONS).select({
    kind: sql<ReviewItem['kind']>`${kind}::text`.as('item_kind'),
    id: sql<string>`${source.id}`.as('item_id'),
    status: sql<ReviewItem['status']>`${source.status}`.as('item_status'),
    names: sql<string[]>`array_remove(array[${sql.join(names, sql`, `)}], null)`.as('item_names'),
    recipe: sql<ReviewItem['recipe']>`${source.recipe ?? sql`null::jsonb`}`.as('item_recipe'),
    authorId: sql<string | null>`${source.authorId}`.as('item_author_id'),
    rejectionReason: sql<string | null>`${source.rejectionReason}`.as('item_rejection_reason'),
    createdAt: sql`${source.createdAt}`.mapWith(users.createdAt).as('item_created_at'),
  });

const user: Source = {
  id: users.id,
  authorId: users.id,
  status: sql`'published'::text`,
  rejectionReason: sql`null::text`,
  createdAt: users.createdAt,
};

const displayName: Source = {
  ...user,
  status: sql`case when ${users.pendingDisplayName} is null then 'rejected' else 'pending' end`,
  rejectionReason: users.displayNameRejection,
  createdAt: sql`coalesce(${users.displayNameSubmittedAt}, ${users.createdAt})`,
};

const isItsBrand = eq(brands.id, teaTypes.brandId);

/** Everything that can be submitted or reported, in one shape. Filters reach each table's indexes. */
export const reviewItems = selectItems('brand', brands, brands.name)
  .from(brands)
  .unionAll(
    selectItems('type', teaTypes, brands.name, teaTypes.name)
      .from(teaTypes)
      .innerJoin(brands, isItsBrand),
  )
  .unionAll(
    selectItems('dose', sharedDoses, brands.name, teaTypes.name)
      .from(sharedDoses)
      .innerJoin(teaTypes, eq(teaTypes.id, sharedDoses.typeId))
      .innerJoin(brands, isItsBrand),
  )
  .unionAll(selectItems('place', places, places.name).from(places))
  .unionAll(selectItems('user', user, users.displayName).from(users))
  .unionAll(
    selectItems('name', displayName, users.pendingDisplayName)
      .from(users)
      .where(or(isNotNull(users.pendingDisplayName), isNotNull(users.displayNameRejection))),
  )
  .as('items');
