import { apiErrorText } from '@tea/core/text/messages/apiErrors';
import { Refusal } from './Refusal';

/** The first row, or else a 404. */
export function foundRow<Row>([row]: Row[]): Row {
  if (row === undefined) throw new Refusal(404, apiErrorText.notFound);
  return row;
}
