import { z } from 'zod';

import type { NamedRecipe } from '../dosing/pot';
import { withoutDirectionMarks } from '../input/cleanText';
import { MAX_CHARS } from '../model/ranges';
import { label, name, recipeFields } from '../model/records';
import { fromBase64Url } from './base64Url';
import { LINK_VERSION } from './linkFormat';

export type LinkFault =
  | { fault: 'tooLong' | 'cutOff' | 'damaged' | 'newer' }
  | { fault: 'badValue'; field: keyof NamedRecipe; problem: string };

const FIELD_COUNT = 8;
// Whatever follows the length was added by a messenger or by the sentence around the link.
const SHAPE = /^((?:\d+\.){6}([\w-]+))\.(\d+)/;

const namedRecipe = z.object({
  brandName: name,
  typeName: name,
  doseLabel: label,
  ...recipeFields,
});

/** `fragment` is what follows the #, with its percent-escapes undone. */
export function readLink(fragment: string): NamedRecipe | LinkFault {
  if (fragment.length > MAX_CHARS.link) return { fault: 'tooLong' };
  const text = withoutDirectionMarks(fragment).trim();
  const fields = text.split('.');
  const [version = 0, tea = 0, sugar = 0, steepSec, milkMlPerL, milkLeadSec] = fields.map(Number);
  if (version > LINK_VERSION) return { fault: 'newer' };
  if (text && version !== LINK_VERSION) return { fault: 'damaged' };

  const [, body, encodedNames = '', length] = SHAPE.exec(text) ?? [];
  if (!body) return { fault: /^\d/.test(fields[FIELD_COUNT - 1] ?? '') ? 'damaged' : 'cutOff' };
  if (body.length !== Number(length)) return { fault: 'cutOff' };

  const names = fromBase64Url(encodedNames)?.split('\n');
  if (names?.length !== 3) return { fault: 'damaged' };
  const [brandName, typeName, doseLabel] = names;
  const recipe = namedRecipe.safeParse({
    brandName,
    typeName,
    doseLabel,
    teaGPerL: tea / 100,
    sugarGPerL: sugar / 100,
    steepSec,
    milkMlPerL,
    milkLeadSec,
  });
  if (recipe.success) return recipe.data;
  const [issue] = recipe.error.issues;
  return {
    fault: 'badValue',
    field: issue?.path[0] as keyof NamedRecipe,
    problem: issue?.message ?? '',
  };
}
