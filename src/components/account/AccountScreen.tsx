import { useState } from 'react';

import { accountText } from '@tea/core/text/messages/account';
import { useAppSelector } from '@/hooks/store';
import { useText } from '@/hooks/useText';
import { selectMembership } from '@/redux/accountSlice';
import { SERVER_URL } from '@/redux/services/network/serverUrl';
import { Page } from '../common/Page';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { AccountDetails } from './AccountDetails';
import { AccountFailure } from './AccountFailure';
import { AccountQuestion, type Question } from './AccountQuestion';
import { EmailSignIn } from './EmailSignIn';
import { ProviderButtons } from './ProviderButtons';
import { SyncLine } from './SyncLine';

function SignInWays() {
  const t = useText();
  if (!SERVER_URL) return <AccountFailure failure={{ code: 'noServer' }} />;
  return (
    <>
      <Text color="inkMuted">{t(accountText.purpose)}</Text>
      <ProviderButtons />
      <EmailSignIn />
    </>
  );
}

export function AccountScreen() {
  const t = useText();
  const membership = useAppSelector(selectMembership);
  const [asked, setAsked] = useState<Question>();
  const isSignedIn = membership?.hasLapsed === false;
  const question = isSignedIn && membership.guestBook === 'toOffer' ? 'upload' : asked;

  const askButton = (about: Question) => (
    <Button
      kind={about === 'delete' ? 'danger' : 'secondary'}
      label={t(accountText[about])}
      testID={`account-${about}`}
      onPress={() => setAsked(about)}
    />
  );

  return (
    <Page title={t(isSignedIn ? accountText.title : accountText.signIn)}>
      <SyncLine />
      {isSignedIn ? <AccountDetails account={membership.account} /> : <SignInWays />}
      {isSignedIn && membership.guestBook !== 'empty' && askButton('upload')}
      {membership && askButton('signOut')}
      {isSignedIn && askButton('delete')}
      {membership && question && (
        <AccountQuestion
          question={question}
          accountId={membership.account.id}
          onClose={() => setAsked(undefined)}
        />
      )}
    </Page>
  );
}
