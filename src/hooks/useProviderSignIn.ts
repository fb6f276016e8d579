import { router } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

import type { Provider } from '@tea/core/api/accounts';
import { accountClient, signIn } from '@/redux/accountThunks';
import { useConfigQuery } from '@/redux/api';
import { providerSignIn } from '@/redux/services/providers/providerSignIn';
import { useAppDispatch } from './store';
import { useAttempt } from './useAttempt';

export function useProviderSignIn() {
  const dispatch = useAppDispatch();
  const { data: config } = useConfigQuery();
  const { attempt, ...status } = useAttempt();

  const finishReturn = useEffectEvent(() =>
    attempt(async () => {
      const proof = providerSignIn.takeReturned();
      if (!proof) return;
      // The answer came in the address, where it should not stay.
      await dispatch(signIn(proof)).finally(() => router.setParams({ '#': '' }));
    }),
  );
  useEffect(() => void finishReturn(), []);

  /** Undefined for a provider that the server has no settings for. */
  function starterFor(provider: Provider) {
    const clientId = config && Platform.select(config.providers[provider]);
    if (!clientId) return undefined;
    return () =>
      attempt(async () => {
        const call = await dispatch(accountClient());
        const secrets = await call('POST /auth/nonce', {});
        const proof = await providerSignIn.ask({ provider, clientId, ...secrets });
        if (proof) await dispatch(signIn(proof));
      });
  }

  return { ...status, startApple: starterFor('apple'), startGoogle: starterFor('google') };
}
