import type { Milk, Recipe } from '../model/recipe';

const noMilk = { milkMlPerL: 0, milkLeadSec: 0 };

/** Starting points inside the range of published home recipes. None is a brand's own advice. */
export const STARTERS = {
  gulfRed: { teaGPerL: 12, sugarGPerL: 50, steepSec: 360, ...noMilk },
  karak: { teaGPerL: 25, sugarGPerL: 55, steepSec: 480, milkMlPerL: 250, milkLeadSec: 300 },
  sulaimani: { teaGPerL: 5, sugarGPerL: 30, steepSec: 240, ...noMilk },
  mint: { teaGPerL: 8, sugarGPerL: 45, steepSec: 300, ...noMilk },
  green: { teaGPerL: 10, sugarGPerL: 0, steepSec: 150, ...noMilk },
} satisfies Record<string, Recipe & Milk>;

export type StarterId = keyof typeof STARTERS;
