import { z } from 'zod';

import { recordSchemas } from '../model/records';
import type { RecordKind } from '../model/recordSet';
import { MAX_PUSH_RECORDS } from '../sync/syncRecord';
import type { Routes } from './contract';

const ofKind = <Kind extends RecordKind>(kind: Kind) =>
  z.object({ kind: z.literal(kind), record: recordSchemas[kind] });

const syncRecord = z.discriminatedUnion('kind', [
  ofKind('brands'),
  ofKind('types'),
  ofKind('doses'),
  ofKind('brews'),
  ofKind('vessels'),
]);

const receipt = z.discriminatedUnion('outcome', [
  z.object({ outcome: z.literal('stored') }),
  z
    .object({ outcome: z.literal('replaced'), by: syncRecord })
    .describe('The server keeps another version, which the sender should take'),
  z.object({ outcome: z.literal('refused') }).describe('The record is not valid'),
]);

export type Receipt = z.infer<typeof receipt>;

export const syncRoutes = {
  'POST /sync/push': {
    summary: 'Merges records into the account, and gives a receipt for each, in order',
    access: 'member',
    body: z.object({
      // A bad record becomes null and is refused alone, so that it cannot jam the rest.
      records: z.array(syncRecord.nullable().catch(null)).max(MAX_PUSH_RECORDS),
    }),
    reply: z.object({ receipts: z.array(receipt) }),
  },
  'GET /sync/pull': {
    summary: 'A page of the records changed since a cursor, or of all records without one',
    access: 'member',
    query: z.object({
      since: z
        .string()
        .regex(/^\d{0,15}$/)
        .optional(),
    }),
    reply: z.object({ records: z.array(syncRecord), cursor: z.string(), hasMore: z.boolean() }),
  },
} satisfies Routes;
