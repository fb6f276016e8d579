import fc from 'fast-check';
import { expect, test } from 'vitest';

import { clusterPins } from './clusterPins';
import { COUNTRY_BOUNDS } from './countries';

const anywhere = fc.record({
  lat: fc.double({ ...COUNTRY_BOUNDS.lat, noNaN: true }),
  lon: fc.double({ ...COUNTRY_BOUNDS.lon, noNaN: true }),
});

test('every place in view is under exactly one pin, and pins keep apart', () => {
  fc.assert(
    fc.property(fc.array(anywhere, { maxLength: 200, size: 'max' }), (places) => {
      const pins = clusterPins(places, COUNTRY_BOUNDS);
      const pinned = pins.flatMap((pin) => pin.places);
      expect(pinned).toHaveLength(places.length);
      expect(new Set(pinned).size).toBe(places.length);
      const gaps = pins.flatMap((pin, at) =>
        pins.slice(at + 1).map((other) => Math.hypot(pin.lat - other.lat, pin.lon - other.lon)),
      );
      expect(Math.min(...gaps)).toBeGreaterThan(0.79);
    }),
    { seed: 7, numRuns: 30 },
  );
});

test('5,000 places make a few dozen pins', () => {
  const places = fc.sample(anywhere, { seed: 7, numRuns: 5000 });
  expect(clusterPins(places, COUNTRY_BOUNDS).length).toBeLessThan(50);
});

test('zooming in parts neighbours and drops what is far out of view', () => {
  const places = [
    { lat: 25.27, lon: 55.3 },
    { lat: 25.2, lon: 55.25 },
    { lat: 24.45, lon: 54.4 },
  ];
  const dubai = { lat: { min: 25.1, max: 25.4 }, lon: { min: 55.2, max: 55.4 } };
  expect(clusterPins(places, COUNTRY_BOUNDS).map((pin) => pin.places.length)).toEqual([2, 1]);
  expect(clusterPins(places, dubai).map((pin) => pin.places)).toEqual([[places[0]], [places[1]]]);
});
