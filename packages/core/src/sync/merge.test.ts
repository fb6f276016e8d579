import fc from 'fast-check';
import { expect, test } from 'vitest';

import { isSameVersion, merge } from './merge';
import { vesselEntry } from './testing/syncRecords';

const { record: vessel } = vesselEntry();

const version = fc
  .record({ updatedAt: fc.nat(2), deleted: fc.boolean(), ml: fc.constantFrom(50, 500) })
  .map((changes) => ({ ...vessel, ...changes }));

test('the later version wins, and a delete wins a tie', () => {
  const deleted = { ...vessel, deleted: true };
  const later = { ...vessel, updatedAt: 2 };
  expect(merge(deleted, later)).toBe(later);
  expect(merge(vessel, deleted)).toBe(deleted);
});

test('neither order nor repeats change the outcome', () => {
  fc.assert(
    fc.property(version, version, version, (a, b, c) => {
      expect(merge(a, b)).toEqual(merge(b, a));
      expect(merge(merge(a, b), c)).toEqual(merge(a, merge(b, c)));
      expect(merge(a, { ...a })).toBe(a);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('the order of fields makes no difference', () => {
  const { id, ...rest } = vessel;
  expect(isSameVersion(vessel, { ...rest, id })).toBe(true);
});
