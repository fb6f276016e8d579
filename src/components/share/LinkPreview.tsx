import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import BookPlus from 'lucide-react-native/icons/book-plus';
import { useState } from 'react';
import { View } from 'react-native';

import type { NamedRecipe } from '@tea/core/dosing/pot';
import { findSameDose } from '@tea/core/link/findSameDose';
import { isolate, joinNames } from '@tea/core/text/direction';
import { brewText } from '@tea/core/text/messages/brew';
import { linkText } from '@tea/core/text/messages/link';
import { openPaywall } from '@/hooks/navigation';
import { useAppDispatch, useAppSelector } from '@/hooks/store';
import { useText } from '@/hooks/useText';
import { useWaterField } from '@/hooks/useWaterField';
import { selectBook } from '@/redux/bookSlice';
import { saveDose } from '@/redux/bookThunks';
import { Quantities } from '../brew/Quantities';
import { StartButton } from '../brew/StartButton';
import { WaterAmount } from '../brew/WaterAmount';
import { Page } from '../common/Page';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';

export function LinkPreview({ recipe }: { recipe: NamedRecipe }) {
  const t = useText();
  const dispatch = useAppDispatch();
  const water = useWaterField();
  const saved = findSameDose(useAppSelector(selectBook), recipe);
  const [saving, setSaving] = useState(false);

  const ids = { doseId: saved?.id ?? null, typeId: saved?.typeId ?? null };
  const pot =
    water.ml === undefined ? undefined : { ...recipe, ...ids, waterMl: water.ml, forGuests: false };

  async function save() {
    setSaving(true);
    const outcome = await dispatch(saveDose(recipe));
    setSaving(false);
    const refused = 'refused' in outcome && outcome.refused;
    if (refused === 'types' || refused === 'doses') openPaywall(refused);
  }

  return (
    <Page
      title={t(linkText.title)}
      footer={
        <>
          <Button
            kind="secondary"
            icon={saved ? BookOpen : BookPlus}
            label={t(saved ? linkText.openBook : linkText.save)}
            testID={saved ? 'open-book' : 'save-link'}
            busy={saving}
            onPress={saved ? () => router.dismissTo('/book') : save}
          />
          <StartButton
            pot={pot}
            label={t(saved ? brewText.start : linkText.brewOnce)}
            testID="brew-once"
          />
        </>
      }
    >
      {saved && <Banner testID="link-saved" text={t(linkText.saved)} />}
      <View testID="link-names">
        <Text variant="heading">{isolate(recipe.typeName)}</Text>
        <Text color="inkMuted">{joinNames(recipe.brandName, recipe.doseLabel)}</Text>
      </View>
      <Quantities recipe={recipe} waterMl={water.ml} />
      <WaterAmount water={water} />
    </Page>
  );
}
