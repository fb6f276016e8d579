import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useState } from 'react';

import { commonText } from '@tea/core/text/messages/common';
import { logText } from '@tea/core/text/messages/log';
import { goToBrew } from '@/hooks/navigation';
import { useBrewLog } from '@/hooks/useBrewLog';
import { useText } from '@/hooks/useText';
import { List } from '../common/List';
import { Loading } from '../common/Loading';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { BrewDetails } from './BrewDetails';
import { BrewRow } from './BrewRow';

export function BrewList({ typeId }: { typeId: string | undefined }) {
  const t = useText();
  const { brews, failed, retry, loadMore } = useBrewLog(typeId);
  const [openId, setOpenId] = useState<string>();
  const opened = brews?.find(({ id }) => id === openId);
  if (!brews && !failed) return <Loading />;

  return (
    <>
      <List
        testID="log-list"
        data={brews}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <BrewRow brew={item} onOpen={setOpenId} />}
        onEndReached={loadMore}
        ListEmptyComponent={
          failed ? null : (
            <EmptyState
              icon={ScrollText}
              title={t(logText.emptyTitle)}
              body={t(logText.emptyBody)}
              testID="log-empty"
            >
              <Button kind="secondary" label={t(commonText.toBrew)} onPress={goToBrew} />
            </EmptyState>
          )
        }
        ListFooterComponent={
          failed ? (
            <Banner tone="error" text={t(commonText.readFailed)}>
              <Button kind="quiet" label={t(commonText.retry)} testID="retry" onPress={retry} />
            </Banner>
          ) : null
        }
      />
      {opened && <BrewDetails brew={opened} onClose={() => setOpenId(undefined)} />}
    </>
  );
}
