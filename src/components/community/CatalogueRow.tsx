import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import type { CommunityBrand } from '@tea/core/api/community';
import { isolate } from '@tea/core/text/direction';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { space } from '../ui/theme';
import { StatusBadge } from './StatusBadge';

type Props = { kind: 'brand' | 'type'; entry: CommunityBrand; detail?: string };

export function CatalogueRow({ kind, entry: { id, name, status }, detail }: Props) {
  return (
    <Card flush testID={`community-${kind}`}>
      <ListRow
        title={isolate(name)}
        detail={detail}
        onPress={() => router.push({ pathname: `/community-${kind}`, params: { id } })}
      />
      {status === 'pending' && (
        <View style={styles.badge}>
          <StatusBadge status={status} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: space.lg, paddingBottom: space.md },
});
