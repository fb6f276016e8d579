import ImageDown from 'lucide-react-native/icons/image-down';

import { shareText } from '@tea/core/text/messages/share';
import { useText } from '@/hooks/useText';
import { download } from '@/redux/services/files/download';
import { ShareButton } from './ShareButton';
import type { StickerActionsProps } from './types';

export function StickerActions({ design, capture }: StickerActionsProps) {
  const t = useText();

  async function save() {
    const png = await fetch(await capture());
    download(`tea-sticker-${design.id}.png`, await png.blob());
  }

  return (
    <ShareButton icon={ImageDown} label={t(shareText.savePng)} testID="save-sticker" share={save} />
  );
}
