import { tabText } from '@tea/core/text/messages/tabs';
import { useText } from '@/hooks/useText';
import { Page } from '../common/Page';
import { QueryState, type Query } from '../common/QueryState';

/** A brand's or a type's page while it loads, or when it cannot be had. */
export function AwaitedPage({ query }: { query: Query }) {
  const t = useText();
  return (
    <Page title={t(tabText.community)}>
      <QueryState query={query} />
    </Page>
  );
}
