import { sayRecipe } from '../book/sayDose';
import type { NamedRecipe } from '../dosing/pot';
import { withoutDirectionMarks } from '../input/cleanText';
import { joinNames } from '../text/direction';
import { shareText } from '../text/messages/share';
import type { Translator } from '../text/translator';

/** The message that carries a link. It is a whole recipe for whoever never opens the link. */
export function sayInvitation(t: Translator, recipe: NamedRecipe, link: string): string {
  const names = joinNames(recipe.brandName, recipe.typeName, recipe.doseLabel);
  const lines = [t(shareText.myDose, { names }), sayRecipe(t, recipe), t(shareText.openIt), link];
  // Some messengers draw direction marks as boxes. Each line of words starts in Arabic instead.
  return withoutDirectionMarks(lines.join('\n'));
}
