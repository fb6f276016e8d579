import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import Plus from 'lucide-react-native/icons/plus';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useState } from 'react';

import { FREE_LIMITS } from '@tea/core/book/freeLimits';
import { searchShelf } from '@tea/core/book/shelf';
import { bookText } from '@tea/core/text/messages/book';
import { commonText } from '@tea/core/text/messages/common';
import { useAppDispatch, useAppSelector } from '@/hooks/store';
import { useScreenSelector } from '@/hooks/useScreenSelector';
import { useText } from '@/hooks/useText';
import { selectBook, selectShelf } from '@/redux/bookSlice';
import { addBrand } from '@/redux/bookThunks';
import { selectIsPremium } from '@/redux/entitlementSlice';
import { SyncLine } from '../account/SyncLine';
import { List } from '../common/List';
import { Page } from '../common/Page';
import { SearchField } from '../common/SearchField';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { IconButton } from '../ui/IconButton';
import { Column } from '../ui/layout';
import { Text } from '../ui/Text';
import { BrandCard } from './BrandCard';
import { NameDialog } from './NameDialog';

const MOST_TYPES_SHOWN_OPEN = 8;

export function BookScreen() {
  const t = useText();
  const dispatch = useAppDispatch();
  const { brands, types } = useScreenSelector(selectBook);
  const shelf = useScreenSelector(selectShelf);
  const premium = useAppSelector(selectIsPremium);
  const [query, setQuery] = useState('');
  const [addingBrand, setAddingBrand] = useState(false);
  const startOpen = query !== '' || types.length <= MOST_TYPES_SHOWN_OPEN;

  return (
    <Page
      tab
      scrolls={false}
      title={t(bookText.title)}
      actions={
        <>
          <IconButton
            icon={FolderPlus}
            label={t(bookText.addBrand)}
            testID="add-brand"
            onPress={() => setAddingBrand(true)}
          />
          <IconButton
            icon={ScrollText}
            label={t(bookText.log)}
            testID="open-log"
            onPress={() => router.push('/log')}
          />
        </>
      }
      footer={
        <Button
          icon={Plus}
          label={t(bookText.addType)}
          testID="add-type"
          onPress={() => router.push('/dose-form')}
        />
      }
    >
      <List
        data={searchShelf(shelf, query)}
        keyExtractor={({ brand }) => brand.id}
        renderItem={({ item }) => <BrandCard {...item} startOpen={startOpen} />}
        ListHeaderComponent={
          <Column gap="sm">
            {shelf.length > 0 && <SearchField value={query} onChange={setQuery} />}
            {!premium && (
              <Text variant="caption" color="inkMuted" testID="type-usage">
                {t(bookText.typeUsage, { used: types.length, count: FREE_LIMITS.types })}
              </Text>
            )}
            <SyncLine />
          </Column>
        }
        ListEmptyComponent={
          shelf.length > 0 ? (
            <EmptyState title={t(commonText.noMatches)} />
          ) : (
            <EmptyState
              icon={BookOpen}
              title={t(bookText.emptyTitle)}
              body={t(bookText.emptyBody)}
            />
          )
        }
      />
      {addingBrand && (
        <NameDialog
          title={t(bookText.addBrand)}
          others={brands}
          onSave={(name) => dispatch(addBrand(name))}
          onClose={() => setAddingBrand(false)}
        />
      )}
    </Page>
  );
}
