import type { Tea } from '../dosing/pot';
import type { Brand, Dose, TeaType } from '../model/records';
import { searchFor } from '../text/searchKey';
import { sortByName } from '../text/sortByName';
import type { Book } from './book';

export type ShelfType = { type: TeaType; doses: Dose[] };
export type ShelfBrand = { brand: Brand; types: ShelfType[] };

function groupBy<Row>(rows: Row[], parentOf: (row: Row) => string) {
  const groups = new Map<string, Row[]>();
  for (const row of rows) {
    const group = groups.get(parentOf(row));
    if (group) group.push(row);
    else groups.set(parentOf(row), [row]);
  }
  return (parentId: string) => groups.get(parentId) ?? [];
}

/** The book as a tree: names in Arabic order, doses oldest first. */
export function shelfOf(book: Book): ShelfBrand[] {
  const typesOf = groupBy(book.types, (type) => type.brandId);
  const oldestFirst = [...book.doses].sort((first, second) => first.createdAt - second.createdAt);
  const dosesOf = groupBy(oldestFirst, (dose) => dose.typeId);
  return sortByName(book.brands).map((brand) => ({
    brand,
    types: sortByName(typesOf(brand.id)).map((type) => ({ type, doses: dosesOf(type.id) })),
  }));
}

export const teasOn = (shelf: ShelfBrand[]): Tea[] =>
  shelf.flatMap(({ brand, types }) =>
    types.flatMap(({ type, doses }) => doses.map((dose) => ({ brand, type, dose }))),
  );

export function searchShelf(shelf: ShelfBrand[], query: string): ShelfBrand[] {
  const matches = searchFor(query);
  return shelf.flatMap((entry) => {
    if (matches(entry.brand.name)) return [entry];
    const types = entry.types.filter(({ type, doses }) =>
      matches([entry.brand.name, type.name, ...doses.map((dose) => dose.label)].join(' ')),
    );
    return types.length > 0 ? [{ brand: entry.brand, types }] : [];
  });
}
