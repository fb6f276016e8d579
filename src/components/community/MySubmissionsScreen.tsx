import type { ReviewItem } from '@tea/core/api/reviewItem';
import { sayDate } from '@tea/core/text/dates';
import { submissionText } from '@tea/core/text/messages/submissions';
import { useAppSelector } from '@/hooks/store';
import { useText } from '@/hooks/useText';
import { useMySubmissionsInfiniteQuery, useWithdrawDoseMutation } from '@/redux/communityApi';
import { selectUnsent } from '@/redux/unsentSlice';
import { PagedList } from '../common/PagedList';
import { Text } from '../ui/Text';
import { ItemCard } from './ItemCard';
import { MemberPage } from './MemberPage';
import { NothingShared } from './NothingShared';
import { StatusBadge } from './StatusBadge';
import { UnsentCard } from './UnsentCard';
import { WithdrawButton } from './WithdrawButton';

function SubmissionCard({ item }: { item: ReviewItem }) {
  const t = useText();
  const [withdraw] = useWithdrawDoseMutation();
  const reason = item.rejectionReason;
  return (
    <ItemCard item={item} detail={sayDate(t, item.createdAt)}>
      <StatusBadge status={item.status} />
      {reason ? <Text>{t(submissionText.moderatorSaid, { reason })}</Text> : null}
      {item.kind === 'dose' && <WithdrawButton send={() => withdraw(item.id)} />}
    </ItemCard>
  );
}

function Submissions() {
  const unsent = useAppSelector(selectUnsent);
  const submissions = useMySubmissionsInfiniteQuery();
  return (
    <PagedList
      query={submissions}
      header={unsent.length > 0 && unsent.map((each) => <UnsentCard key={each.id} unsent={each} />)}
      empty={unsent.length > 0 ? null : <NothingShared title={submissionText.none} />}
      renderItem={(item) => <SubmissionCard item={item} />}
    />
  );
}

export function MySubmissionsScreen() {
  return (
    <MemberPage title={submissionText.mine}>
      <Submissions />
    </MemberPage>
  );
}
