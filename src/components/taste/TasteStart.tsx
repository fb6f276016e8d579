import type { Recipe } from '@tea/core/model/recipe';
import { changedAxes } from '@tea/core/taste/axes';
import { sayValues } from '@tea/core/taste/sayValues';
import { shifted } from '@tea/core/taste/tasteShift';
import { journeyText } from '@tea/core/text/messages/journey';
import { useTasteShift } from '@/hooks/useTasteShift';
import { useText } from '@/hooks/useText';
import { Banner } from '../ui/Banner';
import { Chip } from '../ui/Chip';

type Props = { recipe: Recipe; onTake: (recipe: Recipe) => void };

/** Offers a starting recipe moved by what the other teas have taught. */
export function TasteStart({ recipe, onTake }: Props) {
  const t = useText();
  const shift = useTasteShift();
  const start = shift ? shifted(recipe, shift) : recipe;
  const moved = changedAxes(recipe, start);
  if (moved.length === 0) return null;

  return (
    <Banner
      testID="taste-start"
      text={t(journeyText.startOffer, { values: sayValues(t, start, moved) })}
    >
      <Chip
        label={t(journeyText.takeStart)}
        testID="take-taste-start"
        onPress={() => onTake(start)}
      />
    </Banner>
  );
}
