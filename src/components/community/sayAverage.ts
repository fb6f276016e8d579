import type { CommunityType } from '@tea/core/api/community';
import { communityText } from '@tea/core/text/messages/community';
import type { Translator } from '@tea/core/text/translator';

export const sayAverage = (t: Translator, { avgRating, ratingCount }: CommunityType) =>
  avgRating === null
    ? t(communityText.unrated)
    : t(communityText.average, { average: avgRating, count: ratingCount });
