import type { ContentKind } from '@tea/core/model/review';
import { brands, sharedDoses, teaTypes } from '../community/schema';
import { places } from '../places/schema';

export const contentTables = {
  brand: brands,
  type: teaTypes,
  dose: sharedDoses,
  place: places,
} satisfies Record<ContentKind, unknown>;
