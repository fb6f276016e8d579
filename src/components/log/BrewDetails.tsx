import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { sayBrewFacts } from '@tea/core/log/sayBrewFacts';
import type { Brew } from '@tea/core/model/records';
import { sayDateTime } from '@tea/core/text/dates';
import { joinNames } from '@tea/core/text/direction';
import { brewText } from '@tea/core/text/messages/brew';
import { commonText } from '@tea/core/text/messages/common';
import { logText } from '@tea/core/text/messages/log';
import { useText } from '@/hooks/useText';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Dialog } from '../ui/Dialog';
import { Wrap } from '../ui/layout';
import { Text } from '../ui/Text';

export function BrewDetails({ brew, onClose }: { brew: Brew; onClose: () => void }) {
  const t = useText();

  function rate() {
    onClose();
    router.push({ pathname: '/rate', params: { brewId: brew.id } });
  }

  return (
    <Dialog
      title={joinNames(brew.brandName, brew.typeName, brew.doseLabel)}
      testID="brew-details"
      onClose={onClose}
      actions={
        <Button kind="secondary" label={t(commonText.close)} testID="dismiss" onPress={onClose} />
      }
    >
      <Wrap>
        <Text color="inkMuted">{sayDateTime(t, brew.brewedAt)}</Text>
        {brew.forGuests && <Badge label={t(brewText.forGuests)} />}
      </Wrap>
      <Card>
        {sayBrewFacts(t, brew).map(({ label, value }) => (
          <Wrap key={label} style={styles.fact}>
            <Text color="inkMuted">{label}</Text>
            <Text variant="strong" style={styles.value}>
              {value}
            </Text>
          </Wrap>
        ))}
      </Card>
      {brew.ratings.length === 0 && (
        <Button label={t(logText.rate)} testID="rate-brew" onPress={rate} />
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  fact: { justifyContent: 'space-between', rowGap: 0 },
  value: { flexShrink: 1 },
});
