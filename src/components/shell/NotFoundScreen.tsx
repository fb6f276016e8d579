import Compass from 'lucide-react-native/icons/compass';

import { commonText } from '@tea/core/text/messages/common';
import { launchText } from '@tea/core/text/messages/launch';
import { goToBrew } from '@/hooks/navigation';
import { useText } from '@/hooks/useText';
import { Page } from '../common/Page';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

export function NotFoundScreen() {
  const t = useText();
  return (
    <Page title={t(commonText.appName)}>
      <EmptyState icon={Compass} title={t(launchText.notFound)}>
        <Button label={t(commonText.toBrew)} onPress={goToBrew} />
      </EmptyState>
    </Page>
  );
}
