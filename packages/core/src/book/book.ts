import type { Brand, Dose, TeaType } from '../model/records';
import { searchKey } from '../text/searchKey';

/** The live records of one person's dose book. */
export type Book = { brands: Brand[]; types: TeaType[]; doses: Dose[] };

export type Stamps = { now: number; newId: () => string };

export function findNamed<Row extends { name: string }>(rows: Row[], name: string) {
  const key = searchKey(name);
  return rows.find((row) => searchKey(row.name) === key);
}

export const typesOf = (book: Book, brandId: string) =>
  book.types.filter((type) => type.brandId === brandId);

export const dosesOf = (book: Book, typeId: string) =>
  book.doses.filter((dose) => dose.typeId === typeId);

export function findType(book: Book, brandName: string, typeName: string) {
  const brand = findNamed(book.brands, brandName);
  return brand && findNamed(typesOf(book, brand.id), typeName);
}

export const created = ({ now, newId }: Stamps) => ({
  id: newId(),
  createdAt: now,
  updatedAt: now,
  deleted: false,
});

export const newBrand = (name: string, stamps: Stamps): Brand => ({
  ...created(stamps),
  name,
  country: '',
});
