import { supportsAlternateIcons } from 'expo-alternate-app-icons';
import { Image, StyleSheet } from 'react-native';

import brass from '@assets/icons/brass-preview.png';
import usual from '@assets/icons/default-preview.png';
import mint from '@assets/icons/mint-preview.png';
import night from '@assets/icons/night-preview.png';
import { APP_ICONS, type AppIconId } from '@tea/core/model/appIcons';
import { appIconText } from '@tea/core/text/messages/appIcons';
import { moreSettingsText } from '@tea/core/text/messages/moreSettings';
import { premiumText } from '@tea/core/text/messages/premium';
import { openPaywall } from '@/hooks/navigation';
import { useAppDispatch, useAppSelector } from '@/hooks/store';
import { useSetting } from '@/hooks/useSetting';
import { useText } from '@/hooks/useText';
import { changeAppIcon } from '@/redux/changeAppIcon';
import { selectIsPremium } from '@/redux/entitlementSlice';
import { Page } from '../common/Page';
import { Banner } from '../ui/Banner';
import { Card } from '../ui/Card';
import { Column } from '../ui/layout';
import { CheckRow } from '../ui/CheckRow';
import { radius, space } from '../ui/theme';

const PREVIEWS = { default: usual, brass, night, mint };
const PREVIEW_SIZE = 64;

export function AppIconScreen() {
  const t = useText();
  const dispatch = useAppDispatch();
  const premium = useAppSelector(selectIsPremium);
  const [iconId] = useSetting('iconId');
  const isLocked = (id: AppIconId) => !premium && id !== 'default' && id !== iconId;

  return (
    <Page title={t(moreSettingsText.appIcon)}>
      {!supportsAlternateIcons && <Banner text={t(appIconText.unsupported)} />}
      <Column gap="sm" role="radiogroup" aria-label={t(moreSettingsText.appIcon)}>
        {APP_ICONS.map(({ id }) => (
          <Card key={id} flush style={styles.choice}>
            <Image aria-hidden source={PREVIEWS[id]} style={styles.preview} />
            <CheckRow
              role="radio"
              title={t(appIconText[id])}
              detail={isLocked(id) ? t(premiumText.badge) : undefined}
              testID={`icon-${id}`}
              style={styles.row}
              disabled={!supportsAlternateIcons}
              checked={id === iconId}
              onChange={(isNew) =>
                isLocked(id) ? openPaywall('icons') : isNew && dispatch(changeAppIcon(id))
              }
            />
          </Card>
        ))}
      </Column>
    </Page>
  );
}

// The row lies over the picture, so that a tap on either chooses it.
const styles = StyleSheet.create({
  choice: { justifyContent: 'center' },
  preview: {
    position: 'absolute',
    start: space.md,
    width: PREVIEW_SIZE,
    height: PREVIEW_SIZE,
    borderRadius: radius.md,
  },
  row: { minHeight: PREVIEW_SIZE + 2 * space.md, paddingStart: PREVIEW_SIZE + 2 * space.md },
});
