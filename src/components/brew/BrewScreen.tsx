import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';

import { brewText } from '@tea/core/text/messages/brew';
import { useScreenSelector } from '@/hooks/useScreenSelector';
import { useText } from '@/hooks/useText';
import { selectChosenTea } from '@/redux/bookSlice';
import { TeaSetDrawing } from '../art/TeaSetDrawing';
import { Page } from '../common/Page';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { PotPlanner } from './PotPlanner';

export function BrewScreen() {
  const t = useText();
  const tea = useScreenSelector(selectChosenTea);
  if (tea) return <PotPlanner tea={tea} />;
  return (
    <Page
      tab
      title={t(brewText.title)}
      footer={
        <Button
          large
          icon={Plus}
          label={t(brewText.addFirstTea)}
          testID="add-first-tea"
          onPress={() => router.push('/dose-form')}
        />
      }
    >
      <EmptyState
        art={<TeaSetDrawing size={240} />}
        title={t(brewText.emptyTitle)}
        body={t(brewText.emptyBody)}
      />
    </Page>
  );
}
