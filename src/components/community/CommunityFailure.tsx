import { communityErrorText } from '@tea/core/text/messages/communityErrors';
import { sayApiError } from '@tea/core/text/sayApiError';
import { useText } from '@/hooks/useText';
import { Banner } from '../ui/Banner';

export function CommunityFailure({ error }: { error?: { code?: string } }) {
  const t = useText();
  return (
    error && (
      <Banner
        tone="error"
        testID={`failure-${error.code}`}
        text={sayApiError(t, error, communityErrorText)}
      />
    )
  );
}
