import BookOpen from 'lucide-react-native/icons/book-open';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Palette from 'lucide-react-native/icons/palette';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Sticker from 'lucide-react-native/icons/sticker';
import Timer from 'lucide-react-native/icons/timer';
import { Platform } from 'react-native';

import { paywallText } from '@tea/core/text/messages/paywall';
import { useText } from '@/hooks/useText';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/layout';
import { SaduBand } from '../ui/SaduBand';
import { Text } from '../ui/Text';

const BENEFITS = [
  { icon: BookOpen, message: paywallText.book },
  { icon: ScrollText, message: paywallText.log },
  { icon: Sticker, message: paywallText.stickers },
  { icon: Timer, message: paywallText.lockTimer, needsPhone: true },
  { icon: LayoutGrid, message: paywallText.widgets, needsPhone: true },
  { icon: Palette, message: paywallText.icons, needsPhone: true },
];

export function Benefits() {
  const t = useText();
  return (
    <Card>
      <SaduBand />
      <Column gap="sm" role="list">
        {BENEFITS.map(({ icon, message, needsPhone }) => (
          <Row key={message.key} gap="md" role="listitem">
            <Icon glyph={icon} color="brassInk" />
            <Column grow>
              <Text variant="caption">
                {needsPhone && Platform.OS === 'web'
                  ? t(paywallText.onPhones, { benefit: t(message) })
                  : t(message)}
              </Text>
            </Column>
          </Row>
        ))}
      </Column>
    </Card>
  );
}
