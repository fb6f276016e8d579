import { toHundredths } from '../dosing/decimal';
import type { NamedRecipe } from '../dosing/pot';
import { toBase64Url } from './base64Url';
import { LINK_PATH, LINK_VERSION } from './linkFormat';

/** The dose goes in the fragment, which no server sees. It ends with its own length. */
export function writeLink(origin: string, recipe: NamedRecipe): string {
  const body = [
    LINK_VERSION,
    toHundredths(recipe.teaGPerL),
    toHundredths(recipe.sugarGPerL),
    recipe.steepSec,
    recipe.milkMlPerL,
    recipe.milkLeadSec,
    toBase64Url([recipe.brandName, recipe.typeName, recipe.doseLabel].join('\n')),
  ].join('.');
  return `${origin}${LINK_PATH}#${body}.${body.length}`;
}
