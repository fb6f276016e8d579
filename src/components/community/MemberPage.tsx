import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';

import type { Message } from '@tea/core/text/message';
import { accountText } from '@tea/core/text/messages/account';
import { useAccount } from '@/hooks/useAccount';
import { useText } from '@/hooks/useText';
import { Page } from '../common/Page';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

/** A page whose list needs an account. A link can bring a guest here. */
export function MemberPage({ title, children }: { title: Message; children: ReactNode }) {
  const t = useText();
  const account = useAccount();
  return (
    <Page title={t(title)} scrolls={!account}>
      {account ? (
        children
      ) : (
        <EmptyState icon={Lock} title={t(accountText.needed)}>
          <Button label={t(accountText.signIn)} onPress={() => router.push('/account')} />
        </EmptyState>
      )}
    </Page>
  );
}
