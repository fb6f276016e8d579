import { clamp } from '../model/ranges';

// The candidates for someone's ideal amount. A distance is the natural logarithm of a ratio, so
// 0.07 is about 7%. The grid runs from a third of the last cup to three times it.

const CELL_WIDTH = 0.02;
const MIDDLE_CELL = 55;
const CELLS = 2 * MIDDLE_CELL + 1;

export const sum = (weights: number[]) => weights.reduce((total, weight) => total + weight, 0);

export const cellOf = (ratio: number) => MIDDLE_CELL + Math.round(Math.log(ratio) / CELL_WIDTH);

/** The ratio to the last cup that has half of the weight on each side. */
export function medianRatio(weights: number[]) {
  let remaining = sum(weights) / 2;
  let cell = -0.5;
  for (const weight of weights) {
    cell += Math.min(1, remaining / weight);
    remaining -= weight;
    if (remaining <= 0) break;
  }
  return Math.exp((cell - MIDDLE_CELL) * CELL_WIDTH);
}

/** A function of the distance from a cup up to the ideal, laid over the grid from that cup's cell. */
export type Curve = (cupCell: number) => number[];

/** Works the values out once: phones run this in an interpreter, between a tap and the next frame. */
export function curveOf(valueAt: (shortfall: number) => number): Curve {
  const values = Array.from({ length: 2 * CELLS }, (_, index) =>
    valueAt((index - CELLS) * CELL_WIDTH),
  );
  return (cupCell) => {
    const from = CELLS - clamp(cupCell, { min: 0, max: CELLS });
    return values.slice(from, from + CELLS);
  };
}
