import type { Rating } from '../model/recipe';
import { ratingText } from '../text/messages/ratings';
import type { Translator } from '../text/translator';

export function sayRating(t: Translator, rating: Rating, isVery = false) {
  const complaint = t(ratingText[rating]);
  return isVery ? t(ratingText.very, { complaint }) : complaint;
}
