import MirroredUndo from 'lucide-react-native/icons/redo-2';
import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Dose } from '@tea/core/model/records';
import { AXES } from '@tea/core/taste/axes';
import { cupOf, REMEMBERED_BREWS } from '@tea/core/taste/cups';
import { isSettled } from '@tea/core/taste/isSettled';
import { sayAxis } from '@tea/core/taste/sayValues';
import { journeyText } from '@tea/core/text/messages/journey';
import { tasteText } from '@tea/core/text/messages/taste';
import { useBrewQuery } from '@/hooks/useBrewQuery';
import { useLastChange } from '@/hooks/useLastChange';
import { useText } from '@/hooks/useText';
import { readLatestRated } from '@/redux/services/database/tasteQueries';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Wrap } from '../ui/layout';
import { Text } from '../ui/Text';
import { BeforeAfter } from './BeforeAfter';
import { Sparkline } from './Sparkline';

/** How a dose has moved over its latest rated brews, and whether it has settled. */
export function DoseChart({ dose }: { dose: Dose }) {
  const t = useText();
  const change = useLastChange(dose);
  const history = useBrewQuery(
    useCallback((sql) => readLatestRated(sql, dose.id, REMEMBERED_BREWS), [dose.id]),
  );
  if (!history) return null;

  const [first] = history;
  return (
    <Card testID="dose-chart">
      <Wrap style={styles.apart}>
        <Text variant="strong" role="heading" aria-level={2} style={styles.title}>
          {t(journeyText.title)}
        </Text>
        {first && (
          <Badge label={t(journeyText[isSettled(history, dose) ? 'settled' : 'learning'])} />
        )}
      </Wrap>
      {first &&
        AXES.map((axis) => (
          <View key={axis}>
            <Wrap style={styles.apart}>
              <Text variant="label">{sayAxis(t, axis)}</Text>
              <BeforeAfter
                axis={axis}
                before={first[axis]}
                after={dose[axis]}
                testID={`moved-${axis}`}
              />
            </Wrap>
            <Sparkline cups={history.map((brew) => cupOf(brew, axis))} now={dose[axis]} />
          </View>
        ))}
      <Text variant="caption" color="inkMuted">
        {t(first ? journeyText.legend : journeyText.empty)}
      </Text>
      {change && (
        <Button
          kind="secondary"
          icon={MirroredUndo}
          label={t(tasteText.undoLastChange)}
          testID="undo-change"
          onPress={change.undo}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  apart: { justifyContent: 'space-between' },
  title: { flexShrink: 1 },
});
