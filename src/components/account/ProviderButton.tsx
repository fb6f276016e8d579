import { accountText } from '@tea/core/text/messages/account';
import { useText } from '@/hooks/useText';
import { Button } from '../ui/Button';

export type ProviderButtonProps = { busy: boolean; onPress: () => unknown };

export function ProviderButton({
  provider,
  ...button
}: ProviderButtonProps & { provider: string }) {
  const t = useText();
  return (
    <Button
      {...button}
      kind="secondary"
      label={t(accountText.withProvider, { provider })}
      testID={`sign-in-${provider.toLowerCase()}`}
    />
  );
}
