import { expect, test } from 'vitest';

import { distanceKm, sortByDistance } from './distance';

test('a degree of latitude is 111.2 km, and one of longitude half that at 60° north', () => {
  expect(distanceKm({ lat: 24, lon: 54 }, { lat: 25, lon: 54 })).toBeCloseTo(111.2, 1);
  expect(distanceKm({ lat: 60, lon: 54 }, { lat: 60, lon: 55 })).toBeCloseTo(55.6, 1);
  expect(distanceKm({ lat: 24, lon: 54 }, { lat: 24, lon: 54 })).toBe(0);
});

test('the nearest comes first', () => {
  const north = { lat: 26, lon: 55 };
  const east = { lat: 25, lon: 56.05 };
  expect(sortByDistance([north, east], { lat: 25, lon: 55 })).toEqual([east, north]);
});
