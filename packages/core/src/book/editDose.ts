import type { Tea } from '../dosing/pot';
import type { Brand } from '../model/records';
import { edited, type RecordSet } from '../model/recordSet';
import { doseFieldsOf, type DoseDraft } from './addDose';
import { findNamed, findType, newBrand, typesOf, type Book, type Stamps } from './book';

/** Another brand name moves this type alone; the brand is renamed only if it holds nothing else. */
function brandFor(book: Book, current: Brand, name: string, stamps: Stamps): Brand {
  if (name === current.name) return current;
  const known = findNamed(book.brands, name);
  if (known && known.id !== current.id) return known;
  const rename = known !== undefined || typesOf(book, current.id).length === 1;
  return rename ? edited(current, { name }, stamps.now) : newBrand(name, stamps);
}

/** Null when the new names belong to another type. */
export function editDose(book: Book, tea: Tea, draft: DoseDraft, stamps: Stamps): RecordSet | null {
  const brand = brandFor(book, tea.brand, draft.brandName, stamps);
  const typeChanged = brand.id !== tea.brand.id || draft.typeName !== tea.type.name;
  const namesake = findType(book, draft.brandName, draft.typeName);
  if (typeChanged && namesake && namesake.id !== tea.type.id) return null;

  const type = edited(tea.type, { brandId: brand.id, name: draft.typeName }, stamps.now);
  return {
    brands: book.brands.includes(brand) ? [] : [brand],
    types: typeChanged ? [type] : [],
    doses: [edited(tea.dose, doseFieldsOf(draft), stamps.now)],
  };
}
