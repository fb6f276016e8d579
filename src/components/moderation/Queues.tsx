import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';

import { QUEUES, type Queue } from '@tea/core/model/review';
import { moderationText } from '@tea/core/text/messages/moderation';
import { useText } from '@/hooks/useText';
import { useQueueInfiniteQuery, useQueueLengthsQuery } from '@/redux/moderationApi';
import { PagedList } from '../common/PagedList';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Choices } from '../ui/Choices';
import { EmptyState } from '../ui/EmptyState';
import { PendingCard } from './PendingCard';
import { ReportedCard } from './ReportedCard';

export function Queues() {
  const t = useText();
  const [queue, setQueue] = useState<Queue>('brands');
  const lengths = useQueueLengthsQuery();
  const items = useQueueInfiniteQuery(queue);

  function open(chosen: Queue) {
    setQueue(chosen);
    void lengths.refetch();
    if (chosen === queue) void items.refetch();
  }

  const options = QUEUES.map((value) => ({
    value,
    label: t(moderationText[value], { length: lengths.data?.[value] ?? 0 }),
    testID: `queue-${value}`,
  }));

  return (
    <PagedList
      query={{ ...items, data: items.currentData }}
      header={
        <>
          <Choices
            label={t(moderationText.queues)}
            options={options}
            value={queue}
            onChange={open}
          />
          {(queue === 'types' || queue === 'doses') && (
            <Banner text={t(moderationText.approvesParents)} />
          )}
        </>
      }
      empty={
        <EmptyState icon={ShieldCheck} title={t(moderationText.empty)} testID="queue-empty">
          <Button kind="secondary" label={t(moderationText.refresh)} onPress={() => open(queue)} />
        </EmptyState>
      }
      renderItem={(item) =>
        'reasons' in item ? <ReportedCard item={item} /> : <PendingCard item={item} />
      }
    />
  );
}
