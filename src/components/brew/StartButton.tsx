import { useNavigation, type NativeStackNavigationProp } from 'expo-router';
import Timer from 'lucide-react-native/icons/timer';
import { useState } from 'react';

import type { Pot } from '@tea/core/dosing/pot';
import { useAppDispatch, useAppSelector } from '@/hooks/store';
import { selectIsSteeping } from '@/redux/steepSlice';
import { startSteep } from '@/redux/steepThunks';
import { Button } from '../ui/Button';
import { SecondSteepConfirm } from './SecondSteepConfirm';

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
  const dispatch = useAppDispatch();
  const navigation = useNavigation<NativeStackNavigationProp<{ timer: undefined }>>();
  const isSteeping = useAppSelector(selectIsSteeping);
  const [stage, setStage] = useState<'idle' | 'asking' | 'starting'>('idle');

  async function start() {
    setStage('starting');
    const openTimer = () => (replace ? navigation.replace('timer') : navigation.navigate('timer'));
    if (pot) await dispatch(startSteep(pot, openTimer));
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
        <SecondSteepConfirm onConfirm={start} onDismiss={() => setStage('idle')} />
      )}
    </>
  );
}
