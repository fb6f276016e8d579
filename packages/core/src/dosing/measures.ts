export const SUGAR_UNITS = ['grams', 'teaspoons', 'tablespoons', 'cubes'] as const;
export type SugarUnit = (typeof SUGAR_UNITS)[number];

/** Grams in each level kitchen measure, until the user weighs their own. */
export const USUAL_MEASURES = {
  teaSpoonG: 2.5,
  teaBagG: 2,
  sugarTeaspoonG: 4.2,
  sugarTablespoonG: 12.5,
  sugarCubeG: 4,
};

export type Measures = typeof USUAL_MEASURES;

export const SUGAR_MEASURE = {
  teaspoons: 'sugarTeaspoonG',
  tablespoons: 'sugarTablespoonG',
  cubes: 'sugarCubeG',
} as const satisfies Record<Exclude<SugarUnit, 'grams'>, keyof Measures>;
