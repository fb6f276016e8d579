import { sql, type Placeholder } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

import { blocks } from './schema';

/** The caller's id, or null for a guest. */
export type Viewer = string | null | Placeholder;

type Reviewed = { status: PgColumn; authorId: PgColumn };

export const isPublishedOrOwn = ({ status, authorId }: Reviewed, viewer: Viewer) =>
  sql`(${status} = 'published' or (${status} = 'pending' and ${authorId} = ${viewer}))`;

/** True too for what has no author. */
export const isNotBlocked = ({ authorId }: Reviewed, viewer: Viewer) =>
  sql`(${authorId} in (
    select ${blocks.blockedUserId} from ${blocks} where ${blocks.userId} = ${viewer}
  )) is not true`;
