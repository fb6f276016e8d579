import { router, useLocalSearchParams } from 'expo-router';

import type { TypeDetail } from '@tea/core/api/community';
import { isolate } from '@tea/core/text/direction';
import { communityText } from '@tea/core/text/messages/community';
import { useSharedDosesInfiniteQuery, useTeaTypeQuery } from '@/redux/communityApi';
import { Page } from '../common/Page';
import { PagedList } from '../common/PagedList';
import { AwaitedPage } from './AwaitedPage';
import { NothingShared } from './NothingShared';
import { ReportAndBlock } from './ReportAndBlock';
import { SharedDoseCard } from './SharedDoseCard';
import { TypeRating } from './TypeRating';

// Blocking its author may take the type, and its brand, out of sight.
const leave = () => router.dismissTo('/community');

function Doses({ type }: { type: TypeDetail }) {
  const doses = useSharedDosesInfiniteQuery(type.id);
  return (
    <PagedList
      query={doses}
      header={<TypeRating type={type} />}
      empty={<NothingShared title={communityText.noDoses} />}
      renderItem={(dose) => (
        <SharedDoseCard
          type={type}
          dose={dose}
          onBlocked={dose.authorId === type.authorId ? leave : undefined}
        />
      )}
    />
  );
}

export function TypeScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useTeaTypeQuery(id);
  if (!query.isSuccess) return <AwaitedPage query={query} />;

  const type = query.data;
  return (
    <Page
      title={isolate(type.name)}
      actions={
        <ReportAndBlock
          target={{ targetType: 'type', targetId: id }}
          name={type.name}
          authorId={type.authorId}
          onBlocked={leave}
        />
      }
      scrolls={false}
    >
      <Doses type={type} />
    </Page>
  );
}
