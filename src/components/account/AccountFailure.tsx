import { accountErrorText } from '@tea/core/text/messages/accountErrors';
import { sayApiError } from '@tea/core/text/sayApiError';
import { useText } from '@/hooks/useText';
import type { Failure } from '@/redux/services/network/ApiError';
import { Banner } from '../ui/Banner';

export function AccountFailure({ failure }: { failure?: Failure }) {
  const t = useText();
  if (!failure) return null;
  return (
    <Banner
      tone="error"
      testID={`failure-${failure.code}`}
      text={sayApiError(t, failure, accountErrorText)}
    />
  );
}
