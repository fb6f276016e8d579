import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { GuideStep } from '@tea/core/dosing/guideSteps';
import { quantitiesOf, type Pot } from '@tea/core/dosing/pot';
import { istikanasIn } from '@tea/core/dosing/vessels';
import { brewText } from '@tea/core/text/messages/brew';
import { guideText } from '@tea/core/text/messages/guide';
import { unitText } from '@tea/core/text/messages/units';
import { sayDuration } from '@tea/core/text/sayDuration';
import { useAppSelector } from '@/hooks/store';
import { useMeasures } from '@/hooks/useMeasures';
import { useText } from '@/hooks/useText';
import { selectVessels } from '@/redux/bookSlice';
import { StepDrawing } from '../art/StepDrawing';
import { Card } from '../ui/Card';
import { Text, typeStyle } from '../ui/Text';
import { space } from '../ui/theme';

function useStepWords(pot: Pot): Record<GuideStep, { amount: string; detail: string }> {
  const t = useText();
  const measures = useMeasures();
  const vessels = useAppSelector(selectVessels);
  const { teaG, sugarG, milkMl } = quantitiesOf(pot, pot.waterMl);
  return {
    boil: {
      amount: t(unitText.millilitres, { amount: pot.waterMl }),
      detail: t(guideText.boilHint),
    },
    tea: { amount: t(unitText.grams, { amount: teaG }), detail: measures.tea(teaG).join(' ') },
    sugar: {
      amount: t(unitText.grams, { amount: sugarG }),
      detail: measures.sugar(sugarG).join(' '),
    },
    steep: {
      amount: sayDuration(t, pot.steepSec),
      detail: milkMl > 0 ? t(guideText.milkHint, { amount: milkMl }) : t(guideText.steepHint),
    },
    pour: {
      amount: t(brewText.serves, { count: istikanasIn(pot.waterMl + milkMl, vessels) }),
      detail: t(guideText.pourHint),
    },
  };
}

export function StepCard({ step, pot }: { step: GuideStep; pot: Pot }) {
  const t = useText();
  const { height } = useWindowDimensions();
  const { amount, detail } = useStepWords(pot)[step];
  return (
    <Card aria-live="polite" testID={`step-${step}`} style={styles.card}>
      <View style={styles.drawing}>
        <StepDrawing step={step} size={Math.min(250, height / 3)} />
      </View>
      <Text variant="title" centered role="heading" aria-level={2}>
        {t(guideText[step])}
      </Text>
      <Text color="teaInk" centered style={styles.amount}>
        {amount}
      </Text>
      <Text color="inkMuted" centered>
        {detail}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'center', gap: space.xs },
  drawing: { alignItems: 'center' },
  amount: typeStyle(32, 50, 'bold'),
});
