import type { Vessel } from '../model/records';
import { vesselText } from '../text/messages/vessels';
import type { Translator } from '../text/translator';

// Fixed ids, so that a preset edited on two devices is still one vessel after a sync.
const ISTIKANA = {
  id: '7ea00000-0000-4000-8000-000000000001',
  ml: 100,
  title: vesselText.istikana,
};
const PRESETS = [
  ISTIKANA,
  { id: '7ea00000-0000-4000-8000-000000000002', ml: 250, title: vesselText.cup },
  { id: '7ea00000-0000-4000-8000-000000000003', ml: 750, title: vesselText.pot },
  { id: '7ea00000-0000-4000-8000-000000000004', ml: 1000, title: vesselText.flask },
];

/** The vessels to offer, smallest first. A preset is stored only once it is edited or deleted. */
export function vesselsWith(stored: Vessel[]): Vessel[] {
  const untouched = PRESETS.filter(({ id }) => !stored.some((vessel) => vessel.id === id)).map(
    ({ id, ml }) => ({ id, ml, name: '', updatedAt: 0, deleted: false }),
  );
  return [...untouched, ...stored]
    .filter((vessel) => !vessel.deleted)
    .sort((first, second) => first.ml - second.ml);
}

export function sayVessel(t: Translator, { id, name }: Vessel): string {
  return name || t(PRESETS.find((preset) => preset.id === id)?.title ?? vesselText.unnamed);
}

/** Whole glasses, of the user's own istikana if they changed its size. */
export function istikanasIn(liquidMl: number, vessels: Vessel[]): number {
  const { ml } = vessels.find(({ id }) => id === ISTIKANA.id) ?? ISTIKANA;
  return Math.floor(liquidMl / ml);
}
