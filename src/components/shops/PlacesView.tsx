import Store from 'lucide-react-native/icons/store';
import { useDeferredValue, useMemo, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import type { Place } from '@tea/core/api/places';
import type { PlaceCategory } from '@tea/core/places/categories';
import { sortByDistance } from '@tea/core/places/distance';
import { shopText } from '@tea/core/text/messages/shops';
import { usePosition } from '@/hooks/usePosition';
import { useText } from '@/hooks/useText';
import { List } from '../common/List';
import { Banner } from '../ui/Banner';
import { EmptyState } from '../ui/EmptyState';
import { Column } from '../ui/layout';
import { space } from '../ui/theme';
import { CategoryFilter } from './CategoryFilter';
import { PlaceRow } from './PlaceRow';
import { PlacesMap } from './PlacesMap';
import { SortBanner } from './SortBanner';

export function PlacesView({ byName, asMap }: { byName: Place[]; asMap: boolean }) {
  const t = useText();
  const { position, obstacle, ask } = usePosition();
  const [categories, setCategories] = useState<PlaceCategory[]>([]);

  // A chip answers its tap at once, and the rows or pins follow.
  const applied = useDeferredValue(categories);
  const nearest = useMemo(() => position && sortByDistance(byName, position), [byName, position]);
  const ordered = asMap ? byName : (nearest ?? byName);
  const matching = useMemo(
    () => ordered.filter(({ category }) => applied.length === 0 || applied.includes(category)),
    [ordered, applied],
  );

  const hasPlaces = byName.length > 0;
  const filter = <CategoryFilter chosen={categories} onChange={setCategories} />;
  const nothing = t(hasPlaces ? shopText.noneOfKind : shopText.emptyTitle);

  if (asMap) {
    return (
      <ScrollView contentContainerStyle={styles.mapPage}>
        {filter}
        {matching.length === 0 && <Banner text={nothing} />}
        <PlacesMap places={matching} position={position} />
      </ScrollView>
    );
  }
  return (
    <List
      testID="place-list"
      data={matching}
      renderItem={({ item }) => <PlaceRow place={item} position={position} />}
      ListHeaderComponent={
        <Column gap="sm">
          {hasPlaces && filter}
          {obstacle && <SortBanner obstacle={obstacle} onAsk={ask} />}
        </Column>
      }
      ListEmptyComponent={
        <EmptyState icon={Store} title={nothing} body={t(shopText.emptyBody)} testID="no-places" />
      }
    />
  );
}

const styles = StyleSheet.create({
  mapPage: { flexGrow: 1, gap: space.sm, paddingHorizontal: space.lg, paddingTop: space.xs },
});
