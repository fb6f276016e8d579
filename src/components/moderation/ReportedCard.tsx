import { router } from 'expo-router';
import { useState } from 'react';

import type { ReportedItem } from '@tea/core/api/reviewItem';
import type { ReportOutcome } from '@tea/core/model/review';
import { isolate } from '@tea/core/text/direction';
import { moderationText } from '@tea/core/text/messages/moderation';
import { useText } from '@/hooks/useText';
import { useResolveReportsMutation } from '@/redux/moderationApi';
import { ItemCard } from '../community/ItemCard';
import { ReasonDialog } from '../community/ReasonDialog';
import { StatusBadge } from '../community/StatusBadge';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Columns } from '../ui/layout';
import { sayOrigin } from './sayOrigin';

export function ReportedCard({ item }: { item: ReportedItem }) {
  const t = useText();
  const [resolve] = useResolveReportsMutation();
  const [outcome, setOutcome] = useState<ReportOutcome>();
  const { kind, id } = item;
  const removal = kind === 'user' ? moderationText.removesUser : moderationText.removesContent;

  return (
    <ItemCard item={item} detail={sayOrigin(t, item)}>
      {item.status === 'hidden' && <StatusBadge status={item.status} />}
      {item.reasons.map((reason, index) => (
        <Banner key={index} text={isolate(reason)} />
      ))}
      {kind === 'place' && (
        <Button
          kind="quiet"
          label={t(moderationText.correctPlace)}
          onPress={() => router.push({ pathname: '/review-place', params: { id } })}
        />
      )}
      <Columns>
        <Button
          kind="danger"
          label={t(moderationText.actioned)}
          testID="approve"
          onPress={() => setOutcome('actioned')}
        />
        <Button
          kind="secondary"
          label={t(moderationText.dismissed)}
          testID="reject"
          onPress={() => setOutcome('dismissed')}
        />
      </Columns>
      {outcome && (
        <ReasonDialog
          destructive={outcome === 'actioned'}
          title={t(moderationText[outcome])}
          body={t(outcome === 'actioned' ? removal : moderationText.keepsContent)}
          confirmLabel={t(moderationText[outcome])}
          send={(reason) =>
            resolve({ body: { targetType: kind, targetId: id, status: outcome, reason } })
          }
          onClose={() => setOutcome(undefined)}
        />
      )}
    </ItemCard>
  );
}
