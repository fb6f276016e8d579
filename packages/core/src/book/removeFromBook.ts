import { tombstoned, type RecordSet } from '../model/recordSet';
import { dosesOf, type Book } from './book';

/** Tombstones a brand, type or dose, with everything under it. A type goes with its last dose. */
export function removeFromBook(book: Book, id: string, now: number): RecordSet {
  const typeId = book.doses.find((dose) => dose.id === id)?.typeId;
  const target = typeId && dosesOf(book, typeId).length === 1 ? typeId : id;

  const brands = book.brands.filter((brand) => brand.id === target);
  const types = book.types.filter((type) => type.id === target || type.brandId === target);
  const typeIds = new Set(types.map((type) => type.id));
  const doses = book.doses.filter((dose) => dose.id === target || typeIds.has(dose.typeId));
  return {
    brands: brands.map((brand) => tombstoned(brand, now)),
    types: types.map((type) => tombstoned(type, now)),
    doses: doses.map((dose) => tombstoned(dose, now)),
  };
}
