import { addDose } from '../../book/addDose';
import { brewOf } from '../../steep/brewOf';
import { SAMPLE_POT, SAMPLE_RECIPE } from '../../testing/samples';
import { writeBackup, writeBrewBatch } from '../writeBackup';

export const MADE_AT = Date.UTC(2026, 0, 1);

/** One tea and its brews, newest first. Every three brews share a moment. */
export function sampleBackup(brewCount = 2) {
  let ids = 0;
  const newId = () => `bac00000-0000-4000-8000-${String((ids += 1)).padStart(12, '0')}`;
  const empty = { brands: [], types: [], doses: [] };
  const draft = { ...SAMPLE_RECIPE, note: 'ويا الهيل' };
  const { records, dose } = addDose(empty, draft, true, { now: MADE_AT, newId });
  const pot = { ...SAMPLE_POT, doseId: dose.id, typeId: dose.typeId };
  const brews = Array.from({ length: brewCount }, (_, index) => {
    const endedAt = MADE_AT + Math.floor(index / 3) * 60_000;
    return brewOf({ brewId: newId(), pot, totalSec: 300, endedAt }, MADE_AT);
  }).reverse();
  const vessels = [{ id: newId(), name: 'دلّة أمي', ml: 1200, updatedAt: MADE_AT, deleted: false }];
  return {
    ...records,
    vessels,
    brews,
    exportedAt: MADE_AT,
    settings: { teaSpoonG: 3, teaBagG: 2.2 },
  };
}

export const fileOf = (backup) => writeBackup(backup, [writeBrewBatch(backup.brews)]);
