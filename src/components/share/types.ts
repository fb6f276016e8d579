import type { Ref } from 'react';

import type { Art } from '@tea/core/art/svg';
import type { Caption } from '@tea/core/stickers/captionsOf';
import type { StickerDesign } from '@tea/core/stickers/designs';

/** Points on screen for each of the sticker's units. It fits a phone 320 points wide. */
export const PREVIEW_SCALE = 0.75;

/** `capture` gives the address of a PNG: a file on phones, a data address in a browser. */
export type StickerHandle = { capture(): Promise<string> };

export type StickerProps = { art: Art; captions: Caption[]; ref: Ref<StickerHandle> };

export type StickerActionsProps = StickerHandle & { design: StickerDesign };
