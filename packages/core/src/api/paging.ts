import { z } from 'zod';

/** `next` is the `cursor` of the following page, or null on the last. */
export const pageOf = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), next: z.string().nullable() });

export type PageOf<Item> = { items: Item[]; next: string | null };

/** For lists in order of name. */
export const nameCursor = z.base64url().max(4096).optional();

/** For lists in order of time. */
export const timeCursor = z
  .string()
  .regex(/^\d{1,14}_[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/)
  .optional();
