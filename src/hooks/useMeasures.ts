import { SUGAR_MEASURE } from '@tea/core/dosing/measures';
import { sayMeasure } from '@tea/core/dosing/sayMeasure';
import { unitText } from '@tea/core/text/messages/units';
import { selectSettings } from '@/redux/settingsSlice';
import { useScreenSelector } from './useScreenSelector';
import { useText } from './useText';

/** Grams as the user's own spoons, bags and cubes: a line for each measure. */
export function useMeasures() {
  const t = useText();
  const settings = useScreenSelector(selectSettings);
  const { sugarUnit } = settings;
  return {
    tea: (grams: number) => [
      sayMeasure(t, grams, 'teaspoons', settings.teaSpoonG),
      t(unitText.or, { other: sayMeasure(t, grams, 'bags', settings.teaBagG) }),
    ],
    sugar: (grams: number) =>
      sugarUnit === 'grams' || grams === 0
        ? []
        : [sayMeasure(t, grams, sugarUnit, settings[SUGAR_MEASURE[sugarUnit]])],
  };
}
