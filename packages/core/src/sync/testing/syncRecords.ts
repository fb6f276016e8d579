import type { RecordKind, RecordOf } from '../../model/recordSet';

let made = 0;

const maker =
  <Kind extends RecordKind>(kind: Kind, fields: Partial<RecordOf[Kind]>) =>
  (changes: Partial<RecordOf[Kind]> = {}) => {
    const id = `00000000-0000-4000-9000-${String((made += 1)).padStart(12, '0')}`;
    const record = { id, updatedAt: 1, deleted: false, ...fields, ...changes } as RecordOf[Kind];
    return { kind, record };
  };

const recipe = { teaGPerL: 10, sugarGPerL: 40, steepSec: 300 };

export const brandEntry = maker('brands', { name: 'ماركة', country: '', createdAt: 1 });
export const typeEntry = maker('types', { name: 'أحمر', communityTypeId: null, createdAt: 1 });
export const vesselEntry = maker('vessels', { name: 'غوري', ml: 750 });

export const doseEntry = maker('doses', {
  ...recipe,
  milkMlPerL: 0,
  milkLeadSec: 0,
  label: '',
  note: '',
  sourceDoseId: null,
  createdAt: 1,
});

export const brewEntry = maker('brews', {
  ...recipe,
  doseId: null,
  typeId: null,
  brandName: 'ماركة',
  typeName: 'أحمر',
  doseLabel: '',
  waterMl: 750,
  teaG: 7.5,
  sugarG: 30,
  milkMl: 0,
  plannedSteepSec: 300,
  ratings: [],
  very: [],
  forGuests: false,
  awaitsRating: false,
  brewedAt: 1,
});

export function familyEntries() {
  const brand = brandEntry();
  const type = typeEntry({ brandId: brand.record.id });
  return { brand, type, dose: doseEntry({ typeId: type.record.id }) };
}

export const changed = <Entry extends { record: object }>(
  entry: Entry,
  changes: Partial<Entry['record']>,
): Entry => ({ ...entry, record: { ...entry.record, ...changes } });
