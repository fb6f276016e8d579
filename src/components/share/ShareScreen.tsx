import { Redirect, useLocalSearchParams } from 'expo-router';

import { namedRecipeOf } from '@tea/core/dosing/pot';
import { shareText } from '@tea/core/text/messages/share';
import { useAppSelector } from '@/hooks/store';
import { useText } from '@/hooks/useText';
import { selectTea } from '@/redux/bookSlice';
import { Page } from '../common/Page';
import { SendLink } from './SendLink';
import { StickerPicker } from './StickerPicker';

export function ShareScreen() {
  const t = useText();
  const { doseId } = useLocalSearchParams<{ doseId: string }>();
  const tea = useAppSelector((state) => selectTea(state, doseId));
  if (!tea) return <Redirect href="/book" />;

  const recipe = namedRecipeOf(tea);
  return (
    <Page title={t(shareText.title)}>
      <SendLink recipe={recipe} />
      <StickerPicker recipe={recipe} />
    </Page>
  );
}
