import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { isolate } from '@tea/core/text/direction';
import { communityText } from '@tea/core/text/messages/community';
import { goBack } from '@/hooks/navigation';
import { useDebounced } from '@/hooks/useDebounced';
import { useText } from '@/hooks/useText';
import { useBrandQuery, useTeaTypesInfiniteQuery } from '@/redux/communityApi';
import { Page } from '../common/Page';
import { PagedList } from '../common/PagedList';
import { SearchField } from '../common/SearchField';
import { AwaitedPage } from './AwaitedPage';
import { CatalogueRow } from './CatalogueRow';
import { NoMatches } from './NoMatches';
import { NothingShared } from './NothingShared';
import { ReportAndBlock } from './ReportAndBlock';
import { sayAverage } from './sayAverage';

function Types({ brandId }: { brandId: string }) {
  const t = useText();
  const [typed, setTyped] = useState('');
  const q = useDebounced(typed.trim());
  const types = useTeaTypesInfiniteQuery({ id: brandId, q });
  return (
    <PagedList
      query={types}
      header={<SearchField value={typed} onChange={setTyped} />}
      empty={q ? <NoMatches /> : <NothingShared title={communityText.noTypes} />}
      renderItem={(type) => <CatalogueRow kind="type" entry={type} detail={sayAverage(t, type)} />}
    />
  );
}

export function BrandScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useBrandQuery(id);
  if (!query.isSuccess) return <AwaitedPage query={query} />;

  const { name, authorId } = query.data;
  const target = { targetType: 'brand', targetId: id } as const;
  return (
    <Page
      title={isolate(name)}
      actions={
        <ReportAndBlock target={target} name={name} authorId={authorId} onBlocked={goBack} />
      }
      scrolls={false}
    >
      <Types brandId={id} />
    </Page>
  );
}
