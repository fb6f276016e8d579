import CircleCheck from 'lucide-react-native/icons/circle-check';
import { View } from 'react-native';

import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { makeStyles, radius, space } from '../ui/theme';
import { Touchable, type TouchableProps } from '../ui/Touchable';
import { RatingGlass, type MainRating } from './RatingGlass';

type Props = TouchableProps & { rating: MainRating; label: string; selected: boolean };

export function RatingTile({ rating, label, selected, ...props }: Props) {
  const styles = useStyles();
  return (
    <Touchable
      {...props}
      role="checkbox"
      aria-checked={selected}
      style={[styles.tile, selected && styles.selected]}
    >
      <RatingGlass rating={rating} />
      <Text variant="label" color={selected ? 'teaInk' : 'ink'} centered>
        {label}
      </Text>
      {selected && (
        <View style={styles.mark}>
          <Icon glyph={CircleCheck} color="teaInk" size={16} />
        </View>
      )}
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  tile: {
    flexBasis: '30%',
    flexGrow: 1,
    alignItems: 'center',
    paddingTop: space.xs,
    borderRadius: radius.md,
    borderWidth: 1.5,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.teaInk, backgroundColor: colors.teaWash },
  mark: { position: 'absolute', top: space.xs, start: space.xs },
}));
