import type { ReviewItem } from '@tea/core/api/reviewItem';
import { sayDate } from '@tea/core/text/dates';
import { joinNames } from '@tea/core/text/direction';
import type { Translator } from '@tea/core/text/translator';

export const sayOrigin = (t: Translator, { authorName, createdAt }: ReviewItem) =>
  joinNames(authorName ?? '', sayDate(t, createdAt));
