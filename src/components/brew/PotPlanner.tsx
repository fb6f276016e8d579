import { router } from 'expo-router';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Users from 'lucide-react-native/icons/users';
import { useDeferredValue, useState } from 'react';

import { potOf, type Tea } from '@tea/core/dosing/pot';
import { brewText } from '@tea/core/text/messages/brew';
import { useAppSelector } from '@/hooks/store';
import { useSetting } from '@/hooks/useSetting';
import { useText } from '@/hooks/useText';
import { useWaterField } from '@/hooks/useWaterField';
import { selectSteep } from '@/redux/steepSlice';
import { LockScreenOption } from '../alerts/LockScreenOption';
import { Page } from '../common/Page';
import { TasteCards } from '../taste/TasteCards';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { CheckRow } from '../ui/CheckRow';
import { Column } from '../ui/layout';
import { Quantities } from './Quantities';
import { StartButton } from './StartButton';
import { TeaPickers } from './TeaPickers';
import { WaterAmount } from './WaterAmount';

/** "For guests" holds for one pot: left on, it would quietly stop the dose from learning. */
function useForGuests() {
  const brewId = useAppSelector((state) => selectSteep(state)?.brewId);
  const [seenBrewId, setSeenBrewId] = useState(brewId);
  const [forGuests, setForGuests] = useState(false);
  if (brewId && brewId !== seenBrewId) {
    setSeenBrewId(brewId);
    setForGuests(false);
  }
  return [forGuests, setForGuests] as const;
}

export function PotPlanner({ tea }: { tea: Tea }) {
  const t = useText();
  const water = useWaterField();
  const [guided, setGuided] = useSetting('guided');
  const [forGuests, setForGuests] = useForGuests();
  const pot = water.ml === undefined ? undefined : potOf(tea, water.ml, forGuests);
  // The grams come first. The options, below the fold on a small phone, follow in the next frame.
  const showsOptions = useDeferredValue(true, false);

  const start = guided ? (
    <Button
      large
      icon={ListChecks}
      label={t(brewText.startGuide)}
      testID="start-brew"
      disabled={!pot}
      onPress={() => router.push(forGuests ? '/guide?for=guests' : '/guide')}
    />
  ) : (
    <StartButton label={t(brewText.start)} testID="start-brew" pot={pot} />
  );

  return (
    <Page tab title={t(brewText.title)} footer={start}>
      <Column>
        <TasteCards dose={tea.dose} />
        <TeaPickers tea={tea} />
        <Quantities recipe={tea.dose} waterMl={water.ml} />
        <WaterAmount water={water} />
        {showsOptions && (
          <Card flush>
            <CheckRow
              icon={ListChecks}
              title={t(brewText.guided)}
              testID="guided"
              checked={guided}
              onChange={setGuided}
            />
            <CheckRow
              icon={Users}
              title={t(brewText.forGuests)}
              detail={t(brewText.forGuestsHint)}
              testID="brew-for-guests"
              checked={forGuests}
              onChange={setForGuests}
            />
            <LockScreenOption />
          </Card>
        )}
      </Column>
    </Page>
  );
}
