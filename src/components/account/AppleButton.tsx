import { ProviderButton, type ProviderButtonProps } from './ProviderButton';

export function AppleButton(props: ProviderButtonProps) {
  return <ProviderButton {...props} provider="Apple" />;
}
