export type Point = { lat: number; lon: number };

const EARTH_RADIUS_KM = 6371;

const radians = (degrees: number) => (degrees * Math.PI) / 180;
const haversine = (degrees: number) => Math.sin(radians(degrees) / 2) ** 2;

export function distanceKm(from: Point, to: Point): number {
  const narrowing = Math.cos(radians(from.lat)) * Math.cos(radians(to.lat));
  const central = haversine(to.lat - from.lat) + narrowing * haversine(to.lon - from.lon);
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(central));
}

export const sortByDistance = <Item extends Point>(items: readonly Item[], from: Point): Item[] =>
  items
    .map((item) => ({ item, km: distanceKm(from, item) }))
    .sort((first, second) => first.km - second.km)
    .map(({ item }) => item);
