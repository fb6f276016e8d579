import { problemText } from './messages/problems';
import type { Translator } from './translator';

/** Puts a field's `Problem` into words. Any other text is a library's, and is not shown. */
export function sayProblem(t: Translator, problem: string): string {
  const [kind, first, second] = problem.split(':');
  switch (kind) {
    case 'tooLong':
      return t(problemText.tooLong, { max: Number(first) });
    case 'outOfRange':
      return t(problemText.outOfRange, { min: Number(first), max: Number(second) });
    case 'required':
    case 'notNumber':
    case 'notWhole':
    case 'tooPrecise':
    case 'taken':
    case 'notPhone':
    case 'notInstagram':
    case 'notDate':
    case 'endsBeforeStart':
      return t(problemText[kind]);
    default:
      return t(problemText.invalid);
  }
}
