import type { NamedRecipe } from '../dosing/pot';
import type { Dose } from '../model/records';
import { edited, type RecordSet } from '../model/recordSet';
import { created, findNamed, findType, newBrand, type Book, type Stamps } from './book';
import { limitInTheWay, type BookLimit } from './freeLimits';

export type DoseDraft = NamedRecipe & {
  note?: string;
  sourceDoseId?: string;
  communityTypeId?: string;
};

export type Addition = { records: RecordSet; dose: Dose } | { limit: BookLimit };

/** The one road into the book. It joins a brand or type of the same name, however it is spelt. */
export function addDose(book: Book, draft: DoseDraft, premium: boolean, stamps: Stamps): Addition {
  const knownBrand = findNamed(book.brands, draft.brandName);
  const knownType = findType(book, draft.brandName, draft.typeName);
  const limit = premium ? null : limitInTheWay(book, knownType?.id);
  if (limit) return { limit };

  const brand = knownBrand ?? newBrand(draft.brandName, stamps);
  const communityTypeId = draft.communityTypeId ?? knownType?.communityTypeId ?? null;
  const type = knownType
    ? edited(knownType, { communityTypeId }, stamps.now)
    : { ...created(stamps), brandId: brand.id, name: draft.typeName, communityTypeId };
  const dose: Dose = {
    ...created(stamps),
    ...doseFieldsOf(draft),
    typeId: type.id,
    sourceDoseId: draft.sourceDoseId ?? null,
  };
  const records = {
    brands: knownBrand ? [] : [brand],
    types: knownType?.communityTypeId === communityTypeId ? [] : [type],
    doses: [dose],
  };
  return { records, dose };
}

export function doseFieldsOf(draft: DoseDraft) {
  const { teaGPerL, sugarGPerL, steepSec, milkMlPerL, milkLeadSec, doseLabel, note = '' } = draft;
  return { teaGPerL, sugarGPerL, steepSec, milkMlPerL, milkLeadSec, label: doseLabel, note };
}
