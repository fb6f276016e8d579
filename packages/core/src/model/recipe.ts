export type Recipe = { teaGPerL: number; sugarGPerL: number; steepSec: number };

/** `milkLeadSec` is how long before the end the milk goes in. */
export type Milk = { milkMlPerL: number; milkLeadSec: number };

export const MAIN_RATINGS = ['heavy', 'balanced', 'light', 'sweet', 'justRight', 'bitter'] as const;
export const SECONDARY_RATINGS = ['moreSugar', 'steepLonger'] as const;
export const RATINGS = [...MAIN_RATINGS, ...SECONDARY_RATINGS] as const;

export type Rating = (typeof RATINGS)[number];

/** `very` holds those of `ratings` that were marked "very". */
export type RatedBrew = Recipe & { ratings: Rating[]; very: Rating[] };
