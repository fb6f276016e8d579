import { router } from 'expo-router';
import Coffee from 'lucide-react-native/icons/coffee';
import { StyleSheet } from 'react-native';

import type { Brew } from '@tea/core/model/records';
import { joinNames } from '@tea/core/text/direction';
import { tasteText } from '@tea/core/text/messages/taste';
import { useAppDispatch } from '@/hooks/store';
import { useText } from '@/hooks/useText';
import { declineRating } from '@/redux/ratingThunks';
import { ListRow } from '../ui/ListRow';
import { space } from '../ui/theme';
import { ClosableCard } from './ClosableCard';

export function AwaitingCard({ brew }: { brew: Brew }) {
  const t = useText();
  const dispatch = useAppDispatch();
  return (
    <ClosableCard
      testID="awaiting-rating"
      closeLabel={t(tasteText.noRating)}
      onClose={() => dispatch(declineRating(brew.id))}
    >
      <ListRow
        icon={Coffee}
        title={t(tasteText.howWasIt)}
        detail={joinNames(brew.brandName, brew.typeName)}
        end={null}
        testID="how-was-it"
        style={styles.row}
        onPress={() => router.navigate({ pathname: '/rate', params: { brewId: brew.id } })}
      />
    </ClosableCard>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, paddingHorizontal: 0, paddingVertical: space.xs },
});
