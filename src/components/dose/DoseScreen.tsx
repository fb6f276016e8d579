import { Redirect, router, useLocalSearchParams } from 'expo-router';
import Coffee from 'lucide-react-native/icons/coffee';
import Pencil from 'lucide-react-native/icons/pencil';
import Share2 from 'lucide-react-native/icons/share-2';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';

import { dosesOf } from '@tea/core/book/book';
import { sayRecipe } from '@tea/core/book/sayDose';
import { isolate, joinNames } from '@tea/core/text/direction';
import { bookText } from '@tea/core/text/messages/book';
import { commonText } from '@tea/core/text/messages/common';
import { goBack, goToBrew } from '@/hooks/navigation';
import { useAppDispatch, useAppSelector } from '@/hooks/store';
import { useSetting } from '@/hooks/useSetting';
import { useText } from '@/hooks/useText';
import { selectBook, selectTea } from '@/redux/bookSlice';
import { deleteFromBook } from '@/redux/bookThunks';
import { Confirm } from '../common/Confirm';
import { Page } from '../common/Page';
import { ShareWithCommunity } from '../community/ShareWithCommunity';
import { DoseChart } from '../taste/DoseChart';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';

export function DoseScreen() {
  const t = useText();
  const dispatch = useAppDispatch();
  const { doseId } = useLocalSearchParams<{ doseId: string }>();
  const book = useAppSelector(selectBook);
  const tea = useAppSelector((state) => selectTea(state, doseId));
  const [, chooseDose] = useSetting('lastDoseId');
  const [deleting, setDeleting] = useState(false);
  if (!tea) return <Redirect href="/book" />;

  const { brand, type, dose } = tea;
  const open = (pathname: '/dose-form' | '/share') => router.push({ pathname, params: { doseId } });

  return (
    <Page
      title={isolate(type.name)}
      footer={
        <Button
          icon={Coffee}
          label={t(bookText.brewThis)}
          testID="brew-dose"
          onPress={() => chooseDose(doseId).then(goToBrew)}
        />
      }
    >
      <Card>
        <Text variant="heading">{joinNames(brand.name, dose.label)}</Text>
        <Text testID="dose-recipe">{sayRecipe(t, dose)}</Text>
        {dose.note ? <Text color="inkMuted">{isolate(dose.note)}</Text> : null}
      </Card>
      <DoseChart dose={dose} />
      <Card flush>
        <ListRow
          icon={Pencil}
          title={t(commonText.edit)}
          testID="edit-dose"
          onPress={() => open('/dose-form')}
        />
        <ListRow
          icon={Share2}
          title={t(bookText.share)}
          testID="share-dose"
          onPress={() => open('/share')}
        />
        <ShareWithCommunity tea={tea} />
        <ListRow
          icon={Trash}
          title={t(commonText.delete)}
          testID="delete-dose"
          end={null}
          onPress={() => setDeleting(true)}
        />
      </Card>
      {deleting && (
        <Confirm
          destructive
          title={t(bookText.deleteDoseTitle)}
          body={t(
            dosesOf(book, type.id).length === 1
              ? bookText.deleteLastDoseBody
              : bookText.deleteDoseBody,
          )}
          confirmLabel={t(commonText.delete)}
          onConfirm={() => {
            setDeleting(false);
            goBack();
            void dispatch(deleteFromBook(doseId));
          }}
          onDismiss={() => setDeleting(false)}
        />
      )}
    </Page>
  );
}
