import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';

import { bookText } from '@tea/core/text/messages/book';
import { logText } from '@tea/core/text/messages/log';
import { openPaywall } from '@/hooks/navigation';
import { useAppSelector } from '@/hooks/store';
import { useText } from '@/hooks/useText';
import { selectIsPremium } from '@/redux/entitlementSlice';
import { Page } from '../common/Page';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { BrewList } from './BrewList';
import { TypeFilter } from './TypeFilter';

export function LogScreen() {
  const t = useText();
  const premium = useAppSelector(selectIsPremium);
  const [typeId, setTypeId] = useState<string>();
  return (
    <Page title={t(bookText.log)} scrolls={!premium}>
      {premium ? (
        <>
          <TypeFilter typeId={typeId} onChange={setTypeId} />
          <BrewList key={typeId} typeId={typeId} />
        </>
      ) : (
        <EmptyState icon={Lock} title={t(logText.lockedTitle)} body={t(logText.lockedBody)}>
          <Button
            label={t(logText.unlock)}
            testID="unlock-log"
            onPress={() => openPaywall('log')}
          />
        </EmptyState>
      )}
    </Page>
  );
}
