import type { Status } from '@tea/core/model/review';
import { submissionText } from '@tea/core/text/messages/submissions';
import { useText } from '@/hooks/useText';
import { Badge } from '../ui/Badge';
import { Row } from '../ui/layout';

export function StatusBadge({ status }: { status: Status | 'unsent' }) {
  const t = useText();
  const isGoingWell = status === 'pending' || status === 'published';
  return (
    <Row testID={`status-${status}`}>
      <Badge label={t(submissionText[status])} tone={isGoingWell ? 'info' : 'error'} />
    </Row>
  );
}
