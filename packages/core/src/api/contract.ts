import type { z } from 'zod';

export const API_BASE = '/api';

/** `optional` lets guests in, and still knows a member who sends a token. */
export type Access = 'none' | 'optional' | 'member' | 'moderator';

export type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

export type Route = {
  summary: string;
  access: Access;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** Fields that it does not name never leave the server. Without it the reply is 204. */
  reply?: z.ZodType;
};

/**
 * A feature's routes, keyed like `'GET /places/:id'`. The key is all that a caller needs at run
 * time, so the app imports only the type and never loads the schemas.
 */
export type Routes = Record<`${Method} /${string}`, Route>;

type Part = 'params' | 'query' | 'body';

/** What a caller sends. */
export type InputOf<Given> = { [Name in Part & keyof Given]: z.input<Given[Name]> };

/** What the handler receives once it has been checked. */
export type CheckedInputOf<Given> = { [Name in Part & keyof Given]: z.output<Given[Name]> };

export type ReplyOf<Given> = Given extends { reply: infer Schema } ? z.output<Schema> : null;

export const splitRouteKey = (key: string) => key.split(' ') as [Method, string];

/** Every refusal. `code` names a message, and `fields` holds a `Problem` for each bad field. */
export type ErrorReply = { code: string; message: string; fields?: Record<string, string> };
