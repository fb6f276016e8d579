import { StyleSheet } from 'react-native';

import { PLACE_CATEGORIES, type PlaceCategory } from '@tea/core/places/categories';
import { placeText } from '@tea/core/text/messages/places';
import { useText } from '@/hooks/useText';
import { Chip } from '../ui/Chip';
import { Wrap } from '../ui/layout';

type Props = { chosen: PlaceCategory[]; onChange: (chosen: PlaceCategory[]) => void };

export function CategoryFilter({ chosen, onChange }: Props) {
  const t = useText();
  return (
    <Wrap role="group" aria-label={t(placeText.category)}>
      {PLACE_CATEGORIES.map((category) => {
        const selected = chosen.includes(category);
        const others = chosen.filter((other) => other !== category);
        return (
          <Chip
            key={category}
            label={t(placeText[category])}
            selected={selected}
            testID={`filter-${category}`}
            style={styles.chip}
            onPress={() => onChange(selected ? others : [...others, category])}
          />
        );
      })}
    </Wrap>
  );
}

const styles = StyleSheet.create({ chip: { flexGrow: 1, minWidth: '30%' } });
