import Lock from 'lucide-react-native/icons/lock';

import { apiErrorText } from '@tea/core/text/messages/apiErrors';
import { submissionText } from '@tea/core/text/messages/submissions';
import { useAccount } from '@/hooks/useAccount';
import { useText } from '@/hooks/useText';
import { MemberPage } from '../community/MemberPage';
import { EmptyState } from '../ui/EmptyState';
import { Queues } from './Queues';

export function ModerationScreen() {
  const t = useText();
  const account = useAccount();
  return (
    <MemberPage title={submissionText.moderation}>
      {account?.isModerator ? (
        <Queues />
      ) : (
        <EmptyState icon={Lock} title={t(apiErrorText.forbidden)} testID="moderators-only" />
      )}
    </MemberPage>
  );
}
