import Lock from 'lucide-react-native/icons/lock';
import { useRef, useState } from 'react';
import { View } from 'react-native';

import type { NamedRecipe } from '@tea/core/dosing/pot';
import { captionsOf } from '@tea/core/stickers/captionsOf';
import { STICKER_DESIGNS, type StickerDesign } from '@tea/core/stickers/designs';
import { joinNames } from '@tea/core/text/direction';
import { premiumText } from '@tea/core/text/messages/premium';
import { shareText, stickerText } from '@tea/core/text/messages/share';
import { openPaywall } from '@/hooks/navigation';
import { useAppSelector } from '@/hooks/store';
import { useText } from '@/hooks/useText';
import { selectIsPremium } from '@/redux/entitlementSlice';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { Wrap } from '../ui/layout';
import { Section } from '../ui/Section';
import { makeStyles, radius, space } from '../ui/theme';
import { Sticker } from './Sticker';
import { StickerActions } from './StickerActions';
import type { StickerHandle } from './types';

export function StickerPicker({ recipe }: { recipe: NamedRecipe }) {
  const t = useText();
  const styles = useStyles();
  const premium = useAppSelector(selectIsPremium);
  const [design, setDesign] = useState<StickerDesign>(STICKER_DESIGNS[0]);
  const sticker = useRef<StickerHandle>(null);
  const captions = captionsOf(t, recipe);
  const isLocked = (each: StickerDesign) => each.premium && !premium;

  async function capture() {
    if (!sticker.current) throw new Error('The sticker is not on screen');
    return sticker.current.capture();
  }

  return (
    <Section title={t(shareText.stickers)}>
      <Wrap role="radiogroup" aria-label={t(shareText.stickers)}>
        {STICKER_DESIGNS.map((each) => (
          <Chip
            key={each.id}
            role="radio"
            label={t(stickerText[each.id])}
            aria-label={joinNames(
              t(stickerText[each.id]),
              isLocked(each) ? t(premiumText.badge) : '',
            )}
            icon={isLocked(each) ? Lock : undefined}
            testID={`sticker-${each.id}`}
            selected={each === design}
            style={styles.choice}
            onPress={() => setDesign(each)}
          />
        ))}
      </Wrap>
      <View
        accessible
        role="img"
        aria-label={captions.map(({ text }) => text).join(' ')}
        testID="sticker"
        style={styles.stage}
      >
        <Sticker ref={sticker} art={design.art} captions={captions} />
      </View>
      {isLocked(design) ? (
        <Button
          kind="secondary"
          icon={Lock}
          label={t(shareText.unlock)}
          testID="unlock-sticker"
          onPress={() => openPaywall('stickers')}
        />
      ) : (
        <StickerActions design={design} capture={capture} />
      )}
    </Section>
  );
}

const useStyles = makeStyles((colors) => ({
  choice: { flexGrow: 1, minWidth: '30%' },
  stage: {
    alignItems: 'center',
    paddingVertical: space.md,
    borderRadius: radius.lg,
    backgroundColor: colors.line,
  },
}));
