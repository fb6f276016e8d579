import Copy from 'lucide-react-native/icons/copy';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Share2 from 'lucide-react-native/icons/share-2';
import { View } from 'react-native';

import { sayRecipe } from '@tea/core/book/sayDose';
import type { NamedRecipe } from '@tea/core/dosing/pot';
import { sayInvitation } from '@tea/core/link/sayInvitation';
import { writeLink } from '@tea/core/link/writeLink';
import { joinNames } from '@tea/core/text/direction';
import { shareText } from '@tea/core/text/messages/share';
import { useText } from '@/hooks/useText';
import { messaging } from '@/redux/services/sharing/messaging';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { ShareButton } from './ShareButton';

const ICONS = { whatsApp: MessageCircle, sheet: Share2 };

export function SendLink({ recipe }: { recipe: NamedRecipe }) {
  const t = useText();
  const invitation = sayInvitation(t, recipe, writeLink(messaging.origin, recipe));
  return (
    <Card>
      <View>
        <Text variant="heading">
          {joinNames(recipe.brandName, recipe.typeName, recipe.doseLabel)}
        </Text>
        <Text color="inkMuted">{sayRecipe(t, recipe)}</Text>
      </View>
      {messaging.channels.map(({ id, send }, index) => (
        <ShareButton
          key={id}
          kind={index === 0 ? 'primary' : 'secondary'}
          icon={ICONS[id]}
          label={t(shareText[id])}
          testID={`send-${id}`}
          share={() => send(invitation)}
        />
      ))}
      <ShareButton
        icon={Copy}
        label={t(shareText.copy)}
        testID="copy-link"
        share={() => messaging.copy(invitation)}
        noticeFor={() => shareText.copied}
      />
    </Card>
  );
}
