import Camera from 'lucide-react-native/icons/camera';
import Ghost from 'lucide-react-native/icons/ghost';

import { shareText } from '@tea/core/text/messages/share';
import { useText } from '@/hooks/useText';
import { shareSticker, shareToInstagram } from '@/redux/services/sharing/stories';
import { ShareButton } from './ShareButton';
import type { StickerActionsProps } from './types';

export function StickerActions({ design, capture }: StickerActionsProps) {
  const t = useText();
  return (
    <>
      <ShareButton
        icon={Camera}
        label={t(shareText.instagram)}
        testID="to-instagram"
        share={async () => shareToInstagram(await capture(), design.wall, design.panel)}
        noticeFor={(installed) => (installed ? undefined : shareText.noInstagram)}
      />
      <ShareButton
        icon={Ghost}
        label={t(shareText.snapchat)}
        testID="to-snapchat"
        share={async () => shareSticker(await capture())}
      />
    </>
  );
}
