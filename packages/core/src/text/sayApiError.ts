import type { Message } from './message';
import { apiErrorText } from './messages/apiErrors';
import type { Translator } from './translator';

/** Puts a failed call into words. `featureText` holds the messages of a feature's own codes. */
export function sayApiError(
  t: Translator,
  error: { code?: string },
  featureText: Record<string, Message> = {},
): string {
  const known = new Map(Object.entries({ ...apiErrorText, ...featureText }));
  return t(known.get(error.code ?? '') ?? apiErrorText.serverError);
}
