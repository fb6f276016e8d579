import type { ErrorReply } from '@tea/core/api/contract';
import type { Message } from '@tea/core/text/message';

/** Thrown to refuse a request. The message's name is the code that the app puts into words. */
export class Refusal extends Error {
  readonly statusCode: number;
  readonly reply: ErrorReply;

  constructor(statusCode: number, { key, entry }: Message, fields?: ErrorReply['fields']) {
    super(entry.en);
    this.statusCode = statusCode;
    this.reply = { code: key.slice(key.lastIndexOf('.') + 1), message: entry.en, fields };
  }
}
