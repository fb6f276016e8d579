import { rateText } from '../text/messages/rate';
import type { Translator } from '../text/translator';
import { sayRating } from './sayRating';
import { sayValue } from './sayValues';
import type { Reason } from './suggest';

export function sayReason(t: Translator, reason: Reason) {
  const complaint = sayRating(t, reason.complaint, reason.kind === 'very');
  switch (reason.kind) {
    case 'between':
      return t(rateText.between, { complaint, other: sayValue(t, reason.axis, reason.other) });
    case 'repeated':
      return t(rateText.repeated, { complaint, count: reason.times });
    default:
      return t(rateText[reason.kind], { complaint });
  }
}
