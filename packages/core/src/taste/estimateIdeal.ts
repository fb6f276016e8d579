import type { Cup } from './cups';
import { likelihood } from './likelihood';

/** Candidates for the ideal, as log distances from the last cup: a third of it to three times it. */
const GRID_STEP = 0.02;
const GRID_RADIUS = 55;
const GRID = Array.from(
  { length: 2 * GRID_RADIUS + 1 },
  (_, cell) => (cell - GRID_RADIUS) * GRID_STEP,
);

/** The chance that a taste changes between two cups. */
const CHANGE_CHANCE = 0.01;

/**
 * `spread` is how far the ideal is expected to lie from the first cup, and `veryEdges` are the
 * distances at which this person may say "very". One "very" shows that the dose began as a rough
 * guess and that they use the word; until then they may be someone who never does.
 */
const OUTLOOKS = {
  mild: { spread: 0.05, veryEdges: [0.2, 0.3, 0.45, Infinity] },
  emphatic: { spread: 0.7, veryEdges: [0.15, 0.25, 0.35, 0.5] },
};

const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);

/** A Cauchy curve: its long tails leave room for a taste far from the start. */
function beliefAround(centre: number, spread: number) {
  const weights = GRID.map((ideal) => 1 / (1 + ((ideal - centre) / spread) ** 2));
  const total = sum(weights);
  return weights.map((weight) => weight / total);
}

function medianOf(weights: number[]) {
  let remaining = sum(weights) / 2;
  let median = -(GRID_RADIUS + 0.5) * GRID_STEP;
  for (const weight of weights) {
    median += GRID_STEP * Math.min(1, remaining / weight);
    remaining -= weight;
    if (remaining <= 0) break;
  }
  return median;
}

/** The posterior median of the amount that this person wants. */
export function estimateIdeal(cups: Cup[], last: Cup, hasSaidVery: boolean) {
  const { spread, veryEdges } = hasSaidVery ? OUTLOOKS.emphatic : OUTLOOKS.mild;
  const palates = veryEdges.map((veryEdge) => ({ veryEdge, belief: GRID.map(() => 1) }));

  cups.forEach((cup, index) => {
    const position = Math.log(cup.value / last.value);
    const fresh = beliefAround(position, spread);
    const changeChance = index === 0 ? 1 : CHANGE_CHANCE;
    for (const palate of palates) {
      const changed = changeChance * sum(palate.belief);
      palate.belief = GRID.map((ideal, cell) => {
        const prior =
          (1 - changeChance) * (palate.belief[cell] ?? 0) + changed * (fresh[cell] ?? 0);
        return prior * likelihood(cup, ideal - position, palate.veryEdge);
      });
    }
  });

  const belief = GRID.map((_, cell) => sum(palates.map((palate) => palate.belief[cell] ?? 0)));
  return last.value * Math.exp(medianOf(belief));
}
