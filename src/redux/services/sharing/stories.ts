import Constants from 'expo-constants';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Linking, Platform } from 'react-native';
import Share, { Social } from 'react-native-share';

/** Android may put a view's own capture in the external cache, which Instagram is not let into. */
export function cacheSticker(pngBase64: string) {
  const file = new File(Paths.cache, 'sticker.png');
  file.create({ overwrite: true });
  file.write(pngBase64, { encoding: 'base64' });
  return file.uri;
}

// iOS reports a share as done even with no Instagram to take it.
const hasInstagram = async () =>
  Platform.OS === 'ios'
    ? Linking.canOpenURL('instagram-stories://share')
    : (await Share.isPackageInstalled('com.instagram.android')).isInstalled;

export const shareSticker = (uri: string) =>
  shareAsync(uri, { mimeType: 'image/png', UTI: 'public.png' });

/** False when Instagram is missing. A build with no Meta app id goes through the share sheet. */
export async function shareToInstagram(uri: string, top: string, bottom: string) {
  if (!(await hasInstagram())) return false;
  const appId: unknown = Constants.expoConfig?.extra?.metaAppId;
  if (typeof appId === 'string') {
    await Share.shareSingle({
      social: Social.InstagramStories,
      appId,
      stickerImage: uri,
      backgroundTopColor: top,
      backgroundBottomColor: bottom,
    });
  } else {
    await shareSticker(uri);
  }
  return true;
}
