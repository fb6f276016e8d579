import { router } from 'expo-router';
import BookCheck from 'lucide-react-native/icons/book-check';
import BookPlus from 'lucide-react-native/icons/book-plus';

import type { SharedDose, TypeDetail } from '@tea/core/api/community';
import { sayRecipe } from '@tea/core/book/sayDose';
import { isolate } from '@tea/core/text/direction';
import { communityText } from '@tea/core/text/messages/community';
import { reportText } from '@tea/core/text/messages/reports';
import { openPaywall } from '@/hooks/navigation';
import { useAppDispatch, useAppSelector } from '@/hooks/store';
import { useAttempt } from '@/hooks/useAttempt';
import { useText } from '@/hooks/useText';
import { selectBook } from '@/redux/bookSlice';
import { saveDose } from '@/redux/bookThunks';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/layout';
import { Text } from '../ui/Text';
import { ReportAndBlock } from './ReportAndBlock';
import { StatusBadge } from './StatusBadge';

type Props = { type: TypeDetail; dose: SharedDose; onBlocked?: () => void };

export function SharedDoseCard({ type, dose, onBlocked }: Props) {
  const t = useText();
  const dispatch = useAppDispatch();
  const { attempt, busy } = useAttempt();
  const saved = useAppSelector(selectBook).doses.find((own) => own.sourceDoseId === dose.id);
  const author = dose.authorName ?? t(reportText.unnamed);

  async function save() {
    const outcome = await dispatch(
      saveDose({
        ...dose.recipe,
        brandName: type.brandName,
        typeName: type.name,
        doseLabel: '',
        communityTypeId: type.id,
        sourceDoseId: dose.id,
      }),
    );
    if ('saved' in outcome) return;
    if (outcome.refused === 'types' || outcome.refused === 'doses') openPaywall(outcome.refused);
  }

  return (
    <Card testID="shared-dose">
      <Row>
        <Column grow gap="xs">
          <Text variant="strong">{isolate(author)}</Text>
          <Text>{sayRecipe(t, dose.recipe)}</Text>
          {dose.status === 'pending' && <StatusBadge status={dose.status} />}
        </Column>
        <ReportAndBlock
          target={{ targetType: 'dose', targetId: dose.id }}
          name={author}
          authorId={dose.authorId}
          onBlocked={onBlocked}
        />
      </Row>
      {saved ? (
        <Button
          kind="quiet"
          icon={BookCheck}
          label={t(communityText.inMyBook)}
          testID="in-my-book"
          onPress={() => router.push({ pathname: '/dose', params: { doseId: saved.id } })}
        />
      ) : (
        <Button
          icon={BookPlus}
          label={t(communityText.saveToBook)}
          busy={busy}
          testID="save-to-book"
          onPress={() => attempt(save)}
        />
      )}
    </Card>
  );
}
