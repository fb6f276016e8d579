import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useId } from 'react';
import { StyleSheet } from 'react-native';

import { sayVessel } from '@tea/core/dosing/vessels';
import { isolate } from '@tea/core/text/direction';
import { brewText } from '@tea/core/text/messages/brew';
import { vesselText } from '@tea/core/text/messages/vessels';
import { sayProblem } from '@tea/core/text/sayProblem';
import { useAppSelector } from '@/hooks/store';
import { useText } from '@/hooks/useText';
import { WATER_STEP_ML, type WaterField } from '@/hooks/useWaterField';
import { selectVessels } from '@/redux/bookSlice';
import { Chip } from '../ui/Chip';
import { IconButton } from '../ui/IconButton';
import { Input } from '../ui/Input';
import { Column, Row, Wrap } from '../ui/layout';
import { Text, typeStyle } from '../ui/Text';
import { radius } from '../ui/theme';

export function WaterAmount({ water }: { water: WaterField }) {
  const t = useText();
  const problemId = useId();
  const vessels = useAppSelector(selectVessels);
  const step = { amount: WATER_STEP_ML };
  return (
    <Column gap="sm">
      <Wrap>
        <Text variant="strong">{t(brewText.water)}</Text>
        <Row style={styles.stepper}>
          <IconButton
            filled
            icon={Minus}
            label={t(brewText.lessWater, step)}
            testID="less-water"
            onPress={() => water.step(-1)}
          />
          <Input
            label={t(brewText.water)}
            inputMode="numeric"
            selectTextOnFocus
            testID="water-input"
            invalid={water.problem !== undefined}
            aria-describedby={water.problem && problemId}
            style={styles.input}
            value={water.text}
            onChangeText={water.type}
          />
          <IconButton
            filled
            icon={Plus}
            label={t(brewText.moreWater, step)}
            testID="more-water"
            onPress={() => water.step(1)}
          />
        </Row>
      </Wrap>
      {water.problem && (
        <Text id={problemId} role="alert" variant="caption" color="danger">
          {sayProblem(t, water.problem)}
        </Text>
      )}
      <Wrap role="radiogroup" aria-label={t(vesselText.title)}>
        {vessels.map((vessel) => (
          <Chip
            key={vessel.id}
            role="radio"
            label={isolate(sayVessel(t, vessel))}
            selected={vessel.ml === water.ml}
            style={styles.vessel}
            onPress={() => water.choose(vessel.ml)}
          />
        ))}
      </Wrap>
    </Column>
  );
}

const styles = StyleSheet.create({
  stepper: { flexGrow: 1, flexBasis: 200 },
  input: { ...typeStyle(22, 30, 'bold'), flex: 1, textAlign: 'center', borderRadius: radius.md },
  vessel: { flexGrow: 1 },
});
