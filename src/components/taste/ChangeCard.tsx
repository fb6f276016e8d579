import { StyleSheet } from 'react-native';

import type { Dose } from '@tea/core/model/records';
import { changedAxes } from '@tea/core/taste/axes';
import { sayValues } from '@tea/core/taste/sayValues';
import { commonText } from '@tea/core/text/messages/common';
import { tasteText } from '@tea/core/text/messages/taste';
import { useAppDispatch } from '@/hooks/store';
import { useLastChange } from '@/hooks/useLastChange';
import { useText } from '@/hooks/useText';
import { markLastChangeSeen } from '@/redux/ratingThunks';
import { Button } from '../ui/Button';
import { Wrap } from '../ui/layout';
import { Text } from '../ui/Text';
import { space } from '../ui/theme';
import { ClosableCard } from './ClosableCard';

export function ChangeCard({ dose }: { dose: Dose }) {
  const t = useText();
  const dispatch = useAppDispatch();
  const change = useLastChange(dose);
  if (!change || change.seen) return null;

  const close = () => dispatch(markLastChangeSeen(dose.id));
  return (
    <ClosableCard testID="last-change" closeLabel={t(commonText.close)} onClose={close}>
      <Wrap grow gap="xs">
        <Text variant="caption" role="status" style={styles.words}>
          {t(tasteText.changed, { values: sayValues(t, dose, changedAxes(change.before, dose)) })}
        </Text>
        <Button kind="quiet" label={t(tasteText.undo)} testID="undo-change" onPress={change.undo} />
      </Wrap>
    </ClosableCard>
  );
}

const styles = StyleSheet.create({
  words: { flexGrow: 1, flexBasis: 140, paddingVertical: space.xs },
});
