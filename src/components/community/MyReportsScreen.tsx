import Flag from 'lucide-react-native/icons/flag';

import { sayDate } from '@tea/core/text/dates';
import { reportText } from '@tea/core/text/messages/reports';
import { submissionText } from '@tea/core/text/messages/submissions';
import { useText } from '@/hooks/useText';
import { useMyReportsInfiniteQuery } from '@/redux/moderationApi';
import { PagedList } from '../common/PagedList';
import { Badge } from '../ui/Badge';
import { EmptyState } from '../ui/EmptyState';
import { Row } from '../ui/layout';
import { Text } from '../ui/Text';
import { ItemCard } from './ItemCard';
import { MemberPage } from './MemberPage';

function Reports() {
  const t = useText();
  const reports = useMyReportsInfiniteQuery();
  return (
    <PagedList
      query={reports}
      empty={<EmptyState icon={Flag} title={t(reportText.none)} body={t(reportText.whereToFind)} />}
      renderItem={({ targetType, reason, status, answer, createdAt }) => (
        <ItemCard
          item={{ kind: targetType, names: [reason], recipe: null }}
          detail={sayDate(t, createdAt)}
        >
          <Row testID={`report-${status}`}>
            <Badge label={t(reportText[status])} />
          </Row>
          {answer ? <Text>{t(submissionText.moderatorSaid, { reason: answer })}</Text> : null}
        </ItemCard>
      )}
    />
  );
}

export function MyReportsScreen() {
  return (
    <MemberPage title={reportText.mine}>
      <Reports />
    </MemberPage>
  );
}
