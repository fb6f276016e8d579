import Leaf from 'lucide-react-native/icons/leaf';

import type { Message } from '@tea/core/text/message';
import { communityText } from '@tea/core/text/messages/community';
import { useText } from '@/hooks/useText';
import { EmptyState } from '../ui/EmptyState';

export function NothingShared({ title }: { title: Message }) {
  const t = useText();
  return (
    <EmptyState
      icon={Leaf}
      title={t(title)}
      body={t(communityText.howToShare)}
      testID="nothing-shared"
    />
  );
}
