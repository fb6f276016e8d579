import { useProviderSignIn } from '@/hooks/useProviderSignIn';
import { AccountFailure } from './AccountFailure';
import { AppleButton } from './AppleButton';
import { ProviderButton } from './ProviderButton';

export function ProviderButtons() {
  const { startApple, startGoogle, busy, failure } = useProviderSignIn();
  return (
    <>
      {startApple && <AppleButton busy={busy} onPress={startApple} />}
      {startGoogle && <ProviderButton provider="Google" busy={busy} onPress={startGoogle} />}
      <AccountFailure failure={failure} />
    </>
  );
}
