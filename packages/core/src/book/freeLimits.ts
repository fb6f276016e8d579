import { dosesOf, type Book } from './book';

export const FREE_LIMITS = { types: 4, doses: 2, lockTimerUses: 5 } as const;

export type BookLimit = 'types' | 'doses';

/**
 * The free limit that one more dose would break: of the given type, or else of a new one.
 * A book left over the limits by lapsed premium takes nothing new until it is back within them.
 */
export function limitInTheWay(book: Book, typeId: string | undefined): BookLimit | null {
  if (book.types.length + (typeId ? 0 : 1) > FREE_LIMITS.types) return 'types';
  const tooManyDoses = book.types.some(
    ({ id }) => dosesOf(book, id).length + (id === typeId ? 1 : 0) > FREE_LIMITS.doses,
  );
  return tooManyDoses ? 'doses' : null;
}
