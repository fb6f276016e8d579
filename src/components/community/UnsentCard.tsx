import { commonText } from '@tea/core/text/messages/common';
import { useAppDispatch } from '@/hooks/store';
import { useAttempt } from '@/hooks/useAttempt';
import { useText } from '@/hooks/useText';
import { dropUnsent, sendUnsent } from '@/redux/submissionThunks';
import type { Unsent } from '@/redux/unsentSlice';
import { Button } from '../ui/Button';
import { CommunityFailure } from './CommunityFailure';
import { ItemCard } from './ItemCard';
import { StatusBadge } from './StatusBadge';
import { WithdrawButton } from './WithdrawButton';

export function UnsentCard({ unsent }: { unsent: Unsent }) {
  const t = useText();
  const dispatch = useAppDispatch();
  const { attempt, busy } = useAttempt();
  const { brandName, typeName, recipe } = unsent.submission;
  return (
    <ItemCard item={{ kind: 'dose', names: [brandName, typeName], recipe }}>
      <StatusBadge status="unsent" />
      <CommunityFailure error={unsent.failure} />
      <Button
        kind="secondary"
        label={t(commonText.retry)}
        busy={busy}
        testID="send-again"
        onPress={() => attempt(() => dispatch(sendUnsent(unsent)))}
      />
      <WithdrawButton send={() => dispatch(dropUnsent(unsent.id)).then(() => ({}))} />
    </ItemCard>
  );
}
