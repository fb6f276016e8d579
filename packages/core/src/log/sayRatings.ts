import type { RatedBrew } from '../model/recipe';
import { sayRating } from '../taste/sayRating';
import type { Translator } from '../text/translator';

/** Empty for a brew that was not rated. */
export const sayRatings = (t: Translator, { ratings, very }: RatedBrew) =>
  ratings.map((rating) => sayRating(t, rating, very.includes(rating))).join('، ');
