import type { Cup } from './cups';
import { cellOf, curveOf, medianRatio, sum, type Curve } from './grid';
import { palateOf, type Palate } from './palate';

/** The chance that a taste changes between two cups. */
const CHANGE_CHANCE = 0.01;

/** A Cauchy curve: its long tails leave room for a taste far from the cup. */
const spreadBy = (width: number) => curveOf((distance) => 1 / (1 + (distance / width) ** 2));

/**
 * Until someone says "very", their dose is probably close, and they may never use the word.
 * Once they have, the dose began as a rough guess.
 */
const OUTLOOKS = {
  mild: { prior: spreadBy(0.05), palates: [0.3, Infinity].map(palateOf) },
  emphatic: { prior: spreadBy(0.7), palates: [0.15, 0.25, 0.35, 0.5].map(palateOf) },
};

/** Left unnormalised, so that its total says how well this palate explains the cups. */
function beliefAfter(cups: Cup[], last: Cup, prior: Curve, palate: Palate) {
  let belief: number[] = [];
  for (const cup of cups) {
    const cupCell = cellOf(cup.value / last.value);
    const fresh = prior(cupCell);
    const freshShare = (belief.length === 0 ? 1 : CHANGE_CHANCE * sum(belief)) / sum(fresh);
    belief = palate(cup)(cupCell).map(
      (chance, cell) => chance * ((belief[cell] ?? 0) + freshShare * (fresh[cell] ?? 0)),
    );
  }
  return belief;
}

/** The posterior median of the amount that this person wants. */
export function estimateIdeal(cups: Cup[], last: Cup, hasSaidVery: boolean) {
  const { prior, palates } = hasSaidVery ? OUTLOOKS.emphatic : OUTLOOKS.mild;
  const belief = palates
    .map((palate) => beliefAfter(cups, last, prior, palate))
    .reduce((total, each) => total.map((weight, cell) => weight + (each[cell] ?? 0)));
  return last.value * medianRatio(belief);
}
