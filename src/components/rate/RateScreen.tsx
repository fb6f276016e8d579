import Coffee from 'lucide-react-native/icons/coffee';
import { useState } from 'react';

import { commonText } from '@tea/core/text/messages/common';
import { rateText } from '@tea/core/text/messages/rate';
import { tasteText } from '@tea/core/text/messages/taste';
import { goToBrew } from '@/hooks/navigation';
import { useBrewToRate } from '@/hooks/useBrewToRate';
import { useText } from '@/hooks/useText';
import { Loading } from '../common/Loading';
import { Page } from '../common/Page';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { RateForm } from './RateForm';

export function RateScreen() {
  const t = useText();
  const found = useBrewToRate();
  // A form that has opened stays while the screen slides away after Save.
  const [openedId, setOpenedId] = useState<string>();
  if (found?.brew.ratings.length === 0 && found.brew.id !== openedId) setOpenedId(found.brew.id);
  if (found && found.brew.id === openedId) return <RateForm key={openedId} {...found} />;

  return (
    <Page title={t(tasteText.howWasIt)}>
      {found === undefined ? (
        <Loading />
      ) : (
        <EmptyState
          icon={Coffee}
          title={t(rateText.nothingTitle)}
          body={t(rateText.nothingBody)}
          testID="nothing-to-rate"
        >
          <Button label={t(commonText.toBrew)} onPress={goToBrew} />
        </EmptyState>
      )}
    </Page>
  );
}
