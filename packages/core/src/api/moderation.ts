import { z } from 'zod';

import { requiredLine } from '../input/fields';
import { reason } from '../input/reasonForm';
import { MAX_CHARS } from '../model/ranges';
import { id } from '../model/records';
import { REPORT_STATUSES, TARGET_TYPES } from '../model/review';
import type { Routes } from './contract';
import { pageOf, timeCursor } from './paging';
import { reportedItem, submittedItem } from './reviewItem';

const query = z.object({ cursor: timeCursor });
const target = { targetType: z.enum(TARGET_TYPES), targetId: id };

const tea = z.object({ kind: z.enum(['brand', 'type', 'dose']), id });
const place = z.object({ kind: z.literal('place'), id });
const displayName = z.object({
  kind: z.literal('name'),
  id,
  name: requiredLine(MAX_CHARS.displayName).describe('As reviewed: its owner may have changed it'),
});

const ownReport = z.object({
  id: z.string(),
  targetType: target.targetType,
  reason: z.string(),
  status: z.enum(REPORT_STATUSES),
  answer: z.string().nullable(),
  createdAt: z.number(),
});

const blockedUser = z.object({
  id: z.string(),
  name: z.string().nullable(),
  createdAt: z.number(),
});

export type Submitted = z.infer<typeof tea | typeof place | typeof displayName>;
export type BlockedUser = z.infer<typeof blockedUser>;

const queueOf = (what: string) =>
  ({
    summary: `Pending ${what}, oldest first`,
    access: 'moderator',
    query,
    reply: pageOf(submittedItem),
  }) as const;

export const moderationRoutes = {
  'POST /reports': {
    summary: 'Reports something published, or a user',
    access: 'member',
    body: z.object({ ...target, reason }),
  },
  'GET /reports': {
    summary: "The caller's reports and their outcomes, newest first",
    access: 'member',
    query,
    reply: pageOf(ownReport),
  },
  'POST /blocks': {
    summary: "Hides a user's content from the caller",
    access: 'member',
    body: z.object({ blockedUserId: id }),
  },
  'GET /blocks': {
    summary: 'The users whom the caller has blocked, newest first',
    access: 'member',
    query,
    reply: pageOf(blockedUser),
  },
  'DELETE /blocks/:id': { summary: 'Unblocks a user', access: 'member', params: z.object({ id }) },
  'GET /moderation/counts': {
    summary: 'The length of each queue that is not empty',
    access: 'moderator',
    reply: z.record(z.string(), z.number()),
  },
  'GET /moderation/brands': queueOf('brands'),
  'GET /moderation/types': queueOf('types'),
  'GET /moderation/doses': queueOf('doses'),
  'GET /moderation/places': queueOf('places'),
  'GET /moderation/names': queueOf('display names'),
  'GET /moderation/reports': {
    summary: 'Reported items with the reasons of their open reports, oldest first',
    access: 'moderator',
    query,
    reply: pageOf(reportedItem),
  },
  'POST /moderation/approve': {
    summary: 'Publishes a pending item, with the pending brand and type that it is under',
    access: 'moderator',
    body: z.discriminatedUnion('kind', [tea, displayName]),
  },
  'POST /moderation/reject': {
    summary: 'Rejects a pending item and what is under it',
    access: 'moderator',
    body: z.discriminatedUnion('kind', [
      tea.extend({ reason }),
      place.extend({ reason }),
      displayName.extend({ reason }),
    ]),
  },
  'POST /moderation/reports': {
    summary: "Closes an item's open reports: `actioned` removes it, and `dismissed` restores it",
    access: 'moderator',
    body: z.object({ ...target, status: z.enum(['actioned', 'dismissed']), reason }),
  },
} satisfies Routes;
