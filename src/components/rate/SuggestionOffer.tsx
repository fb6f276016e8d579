import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { Fragment } from 'react';
import { View } from 'react-native';

import type { RatedBrew, Recipe } from '@tea/core/model/recipe';
import { askOf, AXES, isSameRecipe } from '@tea/core/taste/axes';
import { sayReason } from '@tea/core/taste/sayReason';
import { sayValues } from '@tea/core/taste/sayValues';
import { suggest } from '@tea/core/taste/suggest';
import { rateText } from '@tea/core/text/messages/rate';
import { useText } from '@/hooks/useText';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { makeStyles, radius, space } from '../ui/theme';
import { Touchable } from '../ui/Touchable';

type Props = { history: RatedBrew[]; rated: RatedBrew; onTake: (recipe: Recipe) => unknown };

/** A better step than Save's, when there is one. One tap saves the rating with it. */
export function SuggestionOffer({ history, rated, onTake }: Props) {
  const t = useText();
  const styles = useStyles();
  const suggestion = suggest([...history, rated]);
  if (!suggestion) return null;

  const { recipe, reasons } = suggestion;
  const isKept = isSameRecipe(rated, recipe);
  return (
    <Touchable testID="take-suggestion" style={styles.offer} onPress={() => onTake(recipe)}>
      <Icon glyph={Lightbulb} color="brassInk" />
      <View style={styles.words}>
        {isKept && <Text variant="strong">{t(rateText.keepIt)}</Text>}
        {AXES.filter((axis) => askOf(rated.ratings, axis) !== 0).map((axis) => {
          const reason = reasons.find((each) => each.axis === axis);
          const step = recipe[axis] === rated[axis] ? rateText.keepValue : rateText.tryValue;
          return (
            <Fragment key={axis}>
              {!isKept && (
                <Text variant="strong">{t(step, { value: sayValues(t, recipe, [axis]) })}</Text>
              )}
              {reason && (
                <Text variant="caption" color="inkMuted">
                  {sayReason(t, reason)}
                </Text>
              )}
            </Fragment>
          );
        })}
      </View>
      <Icon glyph={ChevronLeft} color="brassInk" />
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  offer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.sm,
    borderRadius: radius.md,
    borderWidth: 1.5,
    borderColor: colors.brass,
    backgroundColor: colors.brassWash,
  },
  words: { flex: 1 },
}));
