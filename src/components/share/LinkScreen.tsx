import { useLocalSearchParams } from 'expo-router';
import Unlink from 'lucide-react-native/icons/unlink';

import { readLink } from '@tea/core/link/readLink';
import { sayLinkFault } from '@tea/core/link/sayLinkFault';
import { commonText } from '@tea/core/text/messages/common';
import { linkText } from '@tea/core/text/messages/link';
import { goToBrew } from '@/hooks/navigation';
import { useText } from '@/hooks/useText';
import { Page } from '../common/Page';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { LinkPreview } from './LinkPreview';

export function LinkScreen() {
  const t = useText();
  const { '#': fragment = '' } = useLocalSearchParams();
  const read = readLink(String(fragment));
  if (!('fault' in read)) return <LinkPreview recipe={read} />;
  return (
    <Page title={t(linkText.title)}>
      <EmptyState
        icon={Unlink}
        title={t(linkText.unusable)}
        body={sayLinkFault(t, read)}
        testID="link-fault"
      >
        <Button label={t(commonText.toBrew)} onPress={goToBrew} />
      </EmptyState>
    </Page>
  );
}
