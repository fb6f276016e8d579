import type { Recipe } from '../model/recipe';

const STEPS = ['boil', 'tea', 'sugar', 'steep', 'pour'] as const;

export type GuideStep = (typeof STEPS)[number];

export const guideStepsFor = ({ sugarGPerL }: Recipe): GuideStep[] =>
  STEPS.filter((step) => step !== 'sugar' || sugarGPerL > 0);
