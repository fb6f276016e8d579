import { linkFaultText, linkFieldText } from '../text/messages/link';
import { sayProblem } from '../text/sayProblem';
import type { Translator } from '../text/translator';
import type { LinkFault } from './readLink';

export function sayLinkFault(t: Translator, found: LinkFault): string {
  if (found.fault !== 'badValue') return t(linkFaultText[found.fault]);
  return t(linkFaultText.badValue, {
    field: t(linkFieldText[found.field]),
    problem: sayProblem(t, found.problem),
  });
}
