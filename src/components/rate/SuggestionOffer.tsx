import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { View } from 'react-native';

import type { RatedBrew, Recipe } from '@tea/core/model/recipe';
import { changedAxes } from '@tea/core/taste/axes';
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
  const moved = changedAxes(rated, recipe);
  return (
    <Touchable testID="take-suggestion" style={styles.offer} onPress={() => onTake(recipe)}>
      <Icon glyph={Lightbulb} color="brassInk" />
      <View style={styles.words}>
        <Text variant="strong">
          {moved.length > 0
            ? t(rateText.tryValues, { values: sayValues(t, recipe, moved) })
            : t(rateText.keepIt)}
        </Text>
        {reasons.map((reason) => (
          <Text key={reason.axis} variant="caption" color="inkMuted">
            {sayReason(t, reason)}
          </Text>
        ))}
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
