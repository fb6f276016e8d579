import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { Linking } from 'react-native';

import { shopText } from '@tea/core/text/messages/shops';
import type { Obstacle } from '@/hooks/usePosition';
import { useText } from '@/hooks/useText';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';

/** Says why the list is in order of name, and offers the way to nearest first. */
export function SortBanner({ obstacle, onAsk }: { obstacle: Obstacle; onAsk: () => unknown }) {
  const t = useText();
  const blocked = obstacle === 'blocked';
  return (
    <Banner testID="sorted-by-name" text={t(shopText[blocked ? 'refused' : obstacle])}>
      <Button
        kind="quiet"
        icon={LocateFixed}
        label={t(blocked ? shopText.openSettings : shopText.nearestFirst)}
        testID="use-location"
        onPress={blocked ? () => Linking.openSettings() : onAsk}
      />
    </Banner>
  );
}
