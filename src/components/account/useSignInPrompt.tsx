import { router } from 'expo-router';
import { useState } from 'react';

import { accountText } from '@tea/core/text/messages/account';
import { useAccount } from '@/hooks/useAccount';
import { useText } from '@/hooks/useText';
import { Confirm } from '../common/Confirm';
import { Text } from '../ui/Text';

/** `asMember` wraps an action, so that a guest gets `signInPrompt` instead. */
export function useSignInPrompt() {
  const t = useText();
  const account = useAccount();
  const [isAsking, setAsking] = useState(false);

  const asMember = (action: () => unknown) => () => (account ? action() : setAsking(true));

  const signInPrompt = isAsking && (
    <Confirm
      title={t(accountText.needed)}
      confirmLabel={t(accountText.signIn)}
      dismissLabel={t(accountText.notNow)}
      onConfirm={() => {
        setAsking(false);
        router.push('/account');
      }}
      onDismiss={() => setAsking(false)}
    >
      <Text color="inkMuted" testID="sign-in-prompt">
        {t(accountText.purpose)}
      </Text>
    </Confirm>
  );

  return { asMember, signInPrompt };
}
