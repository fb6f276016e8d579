import { useEffect, useImperativeHandle, useState } from 'react';

import { paintSticker } from './paintSticker';
import { PREVIEW_SCALE, type StickerProps } from './types';

/** Painted on a canvas: view-shot's web capture has a white ground and only the screen's pixels. */
export function Sticker({ art, captions, ref }: StickerProps) {
  const [preview, setPreview] = useState<string>();
  useImperativeHandle(ref, () => ({ capture: () => paintSticker(art, captions) }));

  useEffect(() => {
    let wanted = true;
    paintSticker(art, captions).then((png) => wanted && setPreview(png), console.error);
    return () => {
      wanted = false;
    };
  }, [art, captions]);

  return (
    <img
      alt=""
      src={preview}
      style={{
        display: 'block',
        width: art.box.width * PREVIEW_SCALE,
        height: art.box.height * PREVIEW_SCALE,
        pointerEvents: 'none',
      }}
    />
  );
}
