import { router } from 'expo-router';
import Timer from 'lucide-react-native/icons/timer';
import { useState } from 'react';

import type { Pot } from '@tea/core/dosing/pot';
import { brewText } from '@tea/core/text/messages/brew';
import { useAppDispatch, useAppSelector } from '@/hooks/store';
import { useText } from '@/hooks/useText';
import { selectIsSteeping } from '@/redux/steepSlice';
import { startSteep } from '@/redux/steepThunks';
import { Confirm } from '../common/Confirm';
import { Button } from '../ui/Button';

type Props = {
  /** Undefined while the pot cannot be worked out. */
  pot: Pot | undefined;
  label: string;
  /** Whether Timer takes this screen's place. */
  replace?: boolean;
  testID: string;
};

/** Starts a steep and opens Timer. It asks first if another steep is under way. */
export function StartButton({ pot, label, replace, testID }: Props) {
  const t = useText();
  const dispatch = useAppDispatch();
  const isSteeping = useAppSelector(selectIsSteeping);
  const [stage, setStage] = useState<'idle' | 'asking' | 'starting'>('idle');

  async function start() {
    setStage('starting');
    if (pot && (await dispatch(startSteep(pot))))
      router[replace ? 'replace' : 'navigate']('/timer');
    setStage('idle');
  }

  return (
    <>
      <Button
        large
        icon={Timer}
        label={label}
        testID={testID}
        disabled={!pot || stage === 'starting'}
        onPress={() => (isSteeping ? setStage('asking') : start())}
      />
      {stage === 'asking' && (
        <Confirm
          destructive
          title={t(brewText.secondSteepTitle)}
          body={t(brewText.secondSteepBody)}
          confirmLabel={t(brewText.secondSteepConfirm)}
          dismissLabel={t(brewText.secondSteepDismiss)}
          onConfirm={start}
          onDismiss={() => setStage('idle')}
        />
      )}
    </>
  );
}
