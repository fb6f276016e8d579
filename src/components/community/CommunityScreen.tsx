import { router } from 'expo-router';
import Inbox from 'lucide-react-native/icons/inbox';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';

import { accountText } from '@tea/core/text/messages/account';
import { communityText } from '@tea/core/text/messages/community';
import { submissionText } from '@tea/core/text/messages/submissions';
import { tabText } from '@tea/core/text/messages/tabs';
import { useAccount } from '@/hooks/useAccount';
import { useDebounced } from '@/hooks/useDebounced';
import { useText } from '@/hooks/useText';
import { useBrandsInfiniteQuery } from '@/redux/communityApi';
import { useSignInPrompt } from '../account/useSignInPrompt';
import { Page } from '../common/Page';
import { PagedList } from '../common/PagedList';
import { SearchField } from '../common/SearchField';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { IconButton } from '../ui/IconButton';
import { CatalogueRow } from './CatalogueRow';
import { NoMatches } from './NoMatches';

export function CommunityScreen() {
  const t = useText();
  const account = useAccount();
  const { asMember, signInPrompt } = useSignInPrompt();
  const [typed, setTyped] = useState('');
  const search = useDebounced(typed.trim());
  const brands = useBrandsInfiniteQuery(search);
  const addTea = asMember(() => router.push({ pathname: '/dose-form', params: { submit: 'yes' } }));

  const invitation = (
    <EmptyState icon={Users} title={t(communityText.emptyTitle)} body={t(communityText.emptyBody)}>
      <Button label={t(communityText.addTea)} testID="submit-first-tea" onPress={addTea} />
    </EmptyState>
  );

  return (
    <Page
      tab
      title={t(tabText.community)}
      actions={
        <>
          {account && (
            <IconButton
              icon={Inbox}
              label={t(submissionText.mine)}
              testID="open-my-submissions"
              onPress={() => router.push('/my-submissions')}
            />
          )}
          <IconButton
            icon={Plus}
            label={t(communityText.addTea)}
            testID="submit-tea"
            onPress={addTea}
          />
        </>
      }
      scrolls={false}
    >
      <PagedList
        query={brands}
        header={
          <>
            {!account && !brands.error && (
              <Banner text={t(communityText.guestsRead)}>
                <Button
                  kind="quiet"
                  label={t(accountText.signIn)}
                  onPress={() => router.push('/account')}
                />
              </Banner>
            )}
            <SearchField value={typed} onChange={setTyped} />
          </>
        }
        empty={search ? <NoMatches /> : invitation}
        renderItem={(brand) => <CatalogueRow kind="brand" entry={brand} />}
      />
      {signInPrompt}
    </Page>
  );
}
