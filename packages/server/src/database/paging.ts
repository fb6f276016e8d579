import { asc, desc, sql, type SQLWrapper } from 'drizzle-orm';

export const PAGE_SIZE = 30;

/** Asking for one row more than a page shows whether another follows. */
export const PAGE_LIMIT = PAGE_SIZE + 1;

function toPage<Row>(rows: Row[], cursorOf: (row: Row) => string) {
  const last = rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1] : undefined;
  return { items: rows.slice(0, PAGE_SIZE), next: last ? cursorOf(last) : null };
}

export const pageByName = <Row extends { nameKey: string }>(rows: Row[]) =>
  toPage(rows, ({ nameKey }) => Buffer.from(nameKey).toString('base64url'));

// PostgreSQL's text cannot hold a zero byte.
export const nameKeyAt = (cursor = '') =>
  Buffer.from(cursor, 'base64url').toString().replaceAll('\0', '');

type InMs<Row> = Omit<Row, 'createdAt'> & { createdAt: number };

export function pageByTime<Row extends { id: string; createdAt: Date }>(rows: Row[]) {
  const inMs = rows.map((row): InMs<Row> => ({ ...row, createdAt: row.createdAt.getTime() }));
  return toPage(inMs, ({ createdAt, id }) => `${createdAt}_${id}`);
}

type Timed = { createdAt: SQLWrapper; id: SQLWrapper };

const NIL_ID = '00000000-0000-0000-0000-000000000000';
const END_OF_TIME = Date.UTC(9999, 0);

const timeOrder = (direction: typeof asc, beyond: '<' | '>', start: number) => ({
  isAfterCursor: ({ createdAt, id }: Timed) =>
    sql`(${createdAt}, ${id}) ${sql.raw(beyond)} (${sql.placeholder('cursorAt')}, ${sql.placeholder('cursorId')})`,
  order: ({ createdAt, id }: Timed) => [direction(createdAt), direction(id)],
  /** The values of `isAfterCursor`'s placeholders. */
  at(cursor = `${start}_${NIL_ID}`) {
    const [ms, cursorId] = cursor.split('_');
    return { cursorAt: new Date(Number(ms)).toISOString(), cursorId };
  },
});

export const newestFirst = timeOrder(desc, '<', END_OF_TIME);
export const oldestFirst = timeOrder(asc, '>', 0);

export type TimeOrder = typeof newestFirst;
