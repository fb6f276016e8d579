import { isWithin, type Range } from '../model/ranges';
import type { Point } from './distance';

export type Bounds = { lat: Range; lon: Range };

/** One place on the map, or several that are too close to tap apart. */
export type Pin<Item> = Point & { places: [Item, ...Item[]] };

const PINS_ACROSS = 7;
const NEIGHBOURS = [0, -1, 1].flatMap((row) => [0, -1, 1].map((column) => ({ row, column })));
const COLUMNS_IN_KEY = 2 ** 26;

/** Half a view more on each side, so that pins are already there as the map is dragged. */
const widened = ({ min, max }: Range) => ({
  min: min - (max - min) / 2,
  max: max + (max - min) / 2,
});

/**
 * The pins of a view. A pin stands on its first place and takes in those around it, so no two pins
 * overlap, and their number depends on the screen and not on the number of places.
 */
export function clusterPins<Item extends Point>(places: readonly Item[], view: Bounds) {
  const reach = (view.lon.max - view.lon.min) / PINS_ACROSS;
  const drawn = { lat: widened(view.lat), lon: widened(view.lon) };
  const pins = new Map<number, Pin<Item>>();
  const cellOf = ({ lat, lon }: Point) =>
    Math.floor(lat / reach) * COLUMNS_IN_KEY + Math.floor(lon / reach);

  function pinNear(place: Point) {
    for (const { row, column } of NEIGHBOURS) {
      const pin = pins.get(cellOf(place) + row * COLUMNS_IN_KEY + column);
      if (pin && Math.max(Math.abs(pin.lat - place.lat), Math.abs(pin.lon - place.lon)) <= reach) {
        return pin;
      }
    }
    return pins.get(cellOf(place));
  }

  for (const place of places) {
    const { lat, lon } = place;
    if (!isWithin(lat, drawn.lat) || !isWithin(lon, drawn.lon)) continue;
    const pin = pinNear(place);
    if (pin) pin.places.push(place);
    else pins.set(cellOf(place), { lat, lon, places: [place] });
  }
  return [...pins.values()];
}
