import type { RatedBrew } from '../model/recipe';
import { rateText } from '../text/messages/rate';
import type { Translator } from '../text/translator';
import { adjust, hindranceOf } from './adjust';
import { AXES, COMPLAINTS } from './axes';
import { sayRating } from './sayRating';
import { sayValues } from './sayValues';

/** One sentence for each cancelled pair, and for each value that is held at its limit. */
export const sayHindrances = (t: Translator, brew: RatedBrew) =>
  AXES.flatMap((axis) => {
    const hindrance = hindranceOf(brew, brew.ratings, axis);
    if (hindrance === null) return [];
    if (hindrance !== 'cancelled') {
      return t(rateText[hindrance], { value: sayValues(t, adjust(brew, brew.ratings), [axis]) });
    }
    const { less, more } = COMPLAINTS[axis];
    return t(rateText.cancelled, { first: sayRating(t, less), second: sayRating(t, more) });
  });
