import { parentIdOf, restated, type SyncRecord } from './syncRecord';

function ancestorsOf(child: SyncRecord, byId: ReadonlyMap<string, SyncRecord>): SyncRecord[] {
  const parent = byId.get(parentIdOf(child) ?? '');
  const parentKind = child.kind === 'doses' ? 'types' : 'brands';
  return parent?.kind === parentKind ? [parent, ...ancestorsOf(parent, byId)] : [];
}

/**
 * The changes after which nothing lives under a deleted parent: a delete takes the older children
 * with it, and a newer child brings its parents back. A revival is stamped just past the delete,
 * so it never outranks a real edit that is still on its way.
 */
export function settleFamilies(byId: ReadonlyMap<string, SyncRecord>): SyncRecord[] {
  const doomed = new Map<SyncRecord, number>();
  const needed = new Set<SyncRecord>();

  for (const entry of byId.values()) {
    if (entry.record.deleted) continue;
    const ancestors = ancestorsOf(entry, byId);
    const deletedAt = Math.max(
      ...ancestors.filter(({ record }) => record.deleted).map(({ record }) => record.updatedAt),
    );
    if (entry.record.updatedAt <= deletedAt) doomed.set(entry, deletedAt);
    else for (const ancestor of ancestors) needed.add(ancestor);
  }

  const revived = [...needed]
    .filter(({ record }) => record.deleted)
    .map((entry) => restated(entry, { deleted: false, updatedAt: entry.record.updatedAt + 1 }));
  const buried = [...doomed]
    .filter(([entry]) => !needed.has(entry))
    .map(([entry, updatedAt]) => restated(entry, { deleted: true, updatedAt }));
  return [...revived, ...buried];
}
