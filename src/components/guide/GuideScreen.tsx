import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { guideStepsFor } from '@tea/core/dosing/guideSteps';
import { potOf } from '@tea/core/dosing/pot';
import { commonText } from '@tea/core/text/messages/common';
import { guideText } from '@tea/core/text/messages/guide';
import { goBack } from '@/hooks/navigation';
import { useAppSelector } from '@/hooks/store';
import { useSetting } from '@/hooks/useSetting';
import { useText } from '@/hooks/useText';
import { selectChosenTea } from '@/redux/bookSlice';
import { StartButton } from '../brew/StartButton';
import { Page } from '../common/Page';
import { Button } from '../ui/Button';
import { StepCard } from './StepCard';

export function GuideScreen() {
  const t = useText();
  const params = useLocalSearchParams<{ for?: 'guests' }>();
  const tea = useAppSelector(selectChosenTea);
  const [waterMl] = useSetting('waterMl');
  const [index, setIndex] = useState(0);
  if (!tea) return <Redirect href="/" />;

  const pot = potOf(tea, waterMl, params.for === 'guests');
  const steps = guideStepsFor(pot);

  return (
    <Page
      title={t(guideText.progress, { step: index + 1, total: steps.length })}
      footer={
        <>
          {index < steps.length - 1 ? (
            <Button
              large
              label={t(commonText.next)}
              testID="guide-next"
              onPress={() => setIndex(index + 1)}
            />
          ) : (
            <StartButton replace label={t(guideText.startTimer)} testID="guide-start" pot={pot} />
          )}
          <Button
            kind="quiet"
            label={t(guideText.previous)}
            testID="guide-back"
            onPress={() => (index === 0 ? goBack() : setIndex(index - 1))}
          />
        </>
      }
    >
      <StepCard step={steps[index] ?? 'pour'} pot={pot} />
    </Page>
  );
}
