import { StyleSheet, View } from 'react-native';

import { scale } from '@tea/core/dosing/scale';
import type { RatedBrew, Recipe } from '@tea/core/model/recipe';
import type { Brew } from '@tea/core/model/records';
import { adjust } from '@tea/core/taste/adjust';
import { AXES } from '@tea/core/taste/axes';
import { sayHindrances } from '@tea/core/taste/sayHindrances';
import { sayAxis } from '@tea/core/taste/sayValues';
import { doseAfter } from '@tea/core/taste/verdict';
import { rateText } from '@tea/core/text/messages/rate';
import { sayDuration } from '@tea/core/text/sayDuration';
import { useText } from '@/hooks/useText';
import { BeforeAfter } from '../taste/BeforeAfter';
import { Card } from '../ui/Card';
import { Row, Wrap } from '../ui/layout';
import { Text } from '../ui/Text';
import { space } from '../ui/theme';

type Props = { dose: Recipe; brew: Brew; rated: RatedBrew };

/** What Save would do to the dose, per litre and for the pot just brewed. */
export function DosePreview({ dose, brew: { waterMl, steepSec }, rated }: Props) {
  const t = useText();
  const after = doseAfter(dose, rated, adjust(rated, rated.ratings));
  const notes = sayHindrances(t, rated);
  if (steepSec !== rated.steepSec) {
    notes.push(t(rateText.otherTime, { time: sayDuration(t, steepSec, 'governed') }));
  }

  return (
    <Card flush testID="dose-preview" style={styles.card}>
      <Wrap gap="xs">
        <View style={styles.name} />
        <Row style={styles.cells}>
          {[t(rateText.perLitre), t(rateText.perPot, { amount: waterMl })].map((heading) => (
            <Text key={heading} variant="caption" color="brassInk" style={styles.cell}>
              {heading}
            </Text>
          ))}
        </Row>
      </Wrap>
      {AXES.map((axis) => (
        <Wrap key={axis} gap="xs">
          <Text variant="label" style={styles.name}>
            {sayAxis(t, axis)}
          </Text>
          <Row style={styles.cells}>
            <BeforeAfter
              axis={axis}
              before={dose[axis]}
              after={after[axis]}
              testID={`preview-${axis}`}
              style={styles.cell}
            />
            {axis !== 'steepSec' && (
              <BeforeAfter
                axis={axis}
                before={scale(dose[axis], waterMl)}
                after={scale(after[axis], waterMl)}
                testID={`preview-pot-${axis}`}
                style={styles.cell}
              />
            )}
          </Row>
        </Wrap>
      ))}
      <View role="status" testID="preview-notes">
        {notes.map((note) => (
          <Text key={note} variant="caption" color="inkMuted">
            {note}
          </Text>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: space.md, paddingVertical: space.sm },
  name: { minWidth: 52 },
  // With large text the figures drop to a line of their own.
  cells: { flexGrow: 1, flexBasis: 200 },
  cell: { flex: 1 },
});
