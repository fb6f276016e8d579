import { communityErrorText } from '@tea/core/text/messages/communityErrors';
import { Refusal } from '../http/Refusal';

/** The first row that a decision touched. With none, someone else got there first. */
export function stillOpen<Row>([row]: Row[]): Row {
  if (row === undefined) throw new Refusal(409, communityErrorText.alreadyDecided);
  return row;
}
