import { z } from 'zod';

import { instant, recordSchemas } from '../model/records';
import { RECORD_KINDS, type AnyRecord, type RecordSet } from '../model/recordSet';
import { BACKUP_FORMAT, BACKUP_VERSION, BATCH_SIZE, portableSettings, type Backup } from './backup';
import type { BackupFault } from './backupFault';

const OPENING = `{"format":"${BACKUP_FORMAT}"`;
const CLOSING = /\],?\}/;
const EDGE_CHARS = 200;

const signature = z.object({ format: z.literal(BACKUP_FORMAT), version: z.unknown().optional() });

// The records are checked apart, a batch at a time.
const list = z.custom<unknown[]>(Array.isArray, 'required');

const envelope = z.object({
  version: z.literal(BACKUP_VERSION),
  exportedAt: instant,
  settings: portableSettings,
  brands: list,
  types: list,
  doses: list,
  brews: list,
  vessels: list,
});

function whyNotJson(text: string): BackupFault {
  if (!text) return { fault: 'empty' };
  const start = text.slice(0, EDGE_CHARS).replace(/\s/g, '');
  const end = text.slice(-EDGE_CHARS).replace(/\s/g, '');
  if (!start.includes(BACKUP_FORMAT) && !OPENING.startsWith(start)) return { fault: 'foreign' };
  return { fault: CLOSING.test(end) ? 'malformed' : 'cutOff' };
}

function badField({ issues: [issue] }: z.ZodError) {
  const field = issue?.path.join('.') ?? '';
  return { fault: 'badField', field, problem: issue?.message ?? '' } as const;
}

function findOrphan({ brands, types, doses }: Required<RecordSet>): BackupFault | undefined {
  const families = [
    ['types', brands, types.map((type) => type.brandId)],
    ['doses', types, doses.map((dose) => dose.typeId)],
  ] as const;
  for (const [kind, parents, parentIds] of families) {
    const live = new Set(parents.filter(({ deleted }) => !deleted).map(({ id }) => id));
    const position = parentIds.findIndex((id) => !live.has(id)) + 1;
    if (position > 0) return { fault: 'orphan', entry: { kind, position } };
  }
}

/** Checks the whole file, and stops at its first fault. `onProgress` is awaited between batches. */
export async function readBackup(
  fileText: string,
  onProgress?: (share: number) => Promise<void>,
): Promise<Backup | BackupFault> {
  const text = fileText.trim();
  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch {
    return whyNotJson(text);
  }

  const signed = signature.safeParse(json);
  if (!signed.success) return { fault: 'foreign' };
  const { version } = signed.data;
  if (typeof version === 'number' && version > BACKUP_VERSION) return { fault: 'newer' };
  const { data: file, error } = envelope.safeParse(json);
  if (error) return badField(error);

  const records: Required<RecordSet> = { brands: [], types: [], doses: [], brews: [], vessels: [] };
  const total = RECORD_KINDS.reduce((sum, kind) => sum + file[kind].length, 0);
  const ids = new Set<string>();
  for (const kind of RECORD_KINDS) {
    const checked: AnyRecord[] = records[kind];
    for (const unchecked of file[kind]) {
      const entry = { kind, position: checked.length + 1 };
      const record = recordSchemas[kind].safeParse(unchecked);
      if (!record.success) return { ...badField(record.error), entry };
      if (ids.has(record.data.id)) return { fault: 'repeated', entry };
      ids.add(record.data.id);
      checked.push(record.data);
      if (ids.size % BATCH_SIZE === 0) await onProgress?.(ids.size / total);
    }
  }
  return (
    findOrphan(records) ?? { ...records, exportedAt: file.exportedAt, settings: file.settings }
  );
}
