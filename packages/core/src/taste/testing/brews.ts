export const red = { teaGPerL: 10, sugarGPerL: 40, steepSec: 300 };

export const brew = (ratings, recipe = {}, very = []) => ({ ...red, ...recipe, ratings, very });

export const goodBrews = (count, recipe = {}) =>
  Array.from({ length: count }, () => brew(['justRight'], recipe));
