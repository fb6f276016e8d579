import Ban from 'lucide-react-native/icons/ban';

import type { BlockedUser } from '@tea/core/api/moderation';
import { sayDate } from '@tea/core/text/dates';
import { reportText } from '@tea/core/text/messages/reports';
import { useText } from '@/hooks/useText';
import { useBlockedInfiniteQuery, useUnblockMutation } from '@/redux/moderationApi';
import { PagedList } from '../common/PagedList';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { CommunityFailure } from './CommunityFailure';
import { ItemCard } from './ItemCard';
import { MemberPage } from './MemberPage';

function BlockedCard({ user: { id, name, createdAt } }: { user: BlockedUser }) {
  const t = useText();
  const [unblock, { isLoading, error }] = useUnblockMutation();
  return (
    <ItemCard
      item={{ kind: 'user', names: [name ?? t(reportText.unnamed)], recipe: null }}
      detail={t(reportText.blockedOn, { date: sayDate(t, createdAt) })}
    >
      <CommunityFailure error={error} />
      <Button
        kind="secondary"
        label={t(reportText.unblock)}
        busy={isLoading}
        testID="unblock"
        onPress={() => unblock(id)}
      />
    </ItemCard>
  );
}

function BlockedUsers() {
  const t = useText();
  const blocked = useBlockedInfiniteQuery();
  return (
    <PagedList
      query={blocked}
      empty={
        <EmptyState
          icon={Ban}
          title={t(reportText.nobodyBlocked)}
          body={t(reportText.whereToFind)}
          testID="nobody-blocked"
        />
      }
      renderItem={(user) => <BlockedCard user={user} />}
    />
  );
}

export function BlockedScreen() {
  return (
    <MemberPage title={reportText.blockedList}>
      <BlockedUsers />
    </MemberPage>
  );
}
