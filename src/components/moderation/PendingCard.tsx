import { router } from 'expo-router';
import { useState } from 'react';

import type { SubmittedItem } from '@tea/core/api/reviewItem';
import { moderationText } from '@tea/core/text/messages/moderation';
import { useText } from '@/hooks/useText';
import { useApproveMutation, useRejectMutation } from '@/redux/moderationApi';
import { CommunityFailure } from '../community/CommunityFailure';
import { ItemCard } from '../community/ItemCard';
import { ReasonDialog } from '../community/ReasonDialog';
import { Button } from '../ui/Button';
import { Columns } from '../ui/layout';
import { sayOrigin } from './sayOrigin';

export function PendingCard({ item }: { item: SubmittedItem }) {
  const t = useText();
  const [approve, approval] = useApproveMutation();
  const [reject] = useRejectMutation();
  const [isRejecting, setRejecting] = useState(false);
  const { kind, id } = item;
  const [name = ''] = item.names;

  return (
    <ItemCard item={item} detail={sayOrigin(t, item)}>
      <CommunityFailure error={approval.error} />
      <Columns>
        <Button
          label={t(kind === 'place' ? moderationText.reviewPlace : moderationText.approve)}
          busy={approval.isLoading}
          testID="approve"
          onPress={() =>
            kind === 'place'
              ? router.push({ pathname: '/review-place', params: { id } })
              : approve({ body: { kind, id, name } })
          }
        />
        <Button
          kind="danger"
          label={t(moderationText.reject)}
          testID="reject"
          onPress={() => setRejecting(true)}
        />
      </Columns>
      {isRejecting && (
        <ReasonDialog
          destructive
          title={t(moderationText.rejectNamed, { name: item.names.at(-1) ?? name })}
          body={t(moderationText.rejectBody)}
          confirmLabel={t(moderationText.reject)}
          send={(reason) => reject({ body: { kind, id, name, reason } })}
          onClose={() => setRejecting(false)}
        />
      )}
    </ItemCard>
  );
}
