import Star from 'lucide-react-native/icons/star';
import { useState } from 'react';

import type { TypeDetail } from '@tea/core/api/community';
import { isolate } from '@tea/core/text/direction';
import { communityText } from '@tea/core/text/messages/community';
import { useText } from '@/hooks/useText';
import { useSignInPrompt } from '../account/useSignInPrompt';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Column } from '../ui/layout';
import { Text } from '../ui/Text';
import { sayAverage } from './sayAverage';
import { StarsDialog } from './StarsDialog';
import { StatusBadge } from './StatusBadge';

export function TypeRating({ type }: { type: TypeDetail }) {
  const t = useText();
  const { asMember, signInPrompt } = useSignInPrompt();
  const [isRating, setRating] = useState(false);
  const { myStars } = type;
  return (
    <Card>
      <Column gap="xs">
        <Text variant="heading">{isolate(type.brandName)}</Text>
        <Text color="inkMuted" testID="average">
          {sayAverage(t, type)}
        </Text>
      </Column>
      {type.status === 'published' ? (
        <Button
          kind="secondary"
          icon={Star}
          label={myStars ? t(communityText.myRating, { stars: myStars }) : t(communityText.rate)}
          testID="rate-type"
          onPress={asMember(() => setRating(true))}
        />
      ) : (
        <StatusBadge status={type.status} />
      )}
      {isRating && <StarsDialog type={type} onClose={() => setRating(false)} />}
      {signInPrompt}
    </Card>
  );
}
