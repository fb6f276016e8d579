import { shelfOf } from '../book/shelf';
import type { Brew } from '../model/records';
import { BACKUP_FORMAT, BACKUP_VERSION, portableSettings, type Backup } from './backup';

/** Each batch is written as it is read, so that a long log is never turned into text in one go. */
export const writeBrewBatch = (brews: Brew[]) =>
  brews.map((brew) => JSON.stringify(brew)).join(',\n');

export function writeBackup(backup: Omit<Backup, 'brews'>, brewBatches: string[]): string {
  // The shelf leaves out a child whose parent a sync has yet to bring, which the reader would refuse.
  const shelf = shelfOf(backup);
  const types = shelf.flatMap((entry) => entry.types);
  const head = JSON.stringify({
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    exportedAt: backup.exportedAt,
    settings: portableSettings.parse(backup.settings),
    brands: shelf.map(({ brand }) => brand),
    types: types.map(({ type }) => type),
    doses: types.flatMap(({ doses }) => doses),
    vessels: backup.vessels,
  });
  return `${head.slice(0, -1)},"brews":[\n${brewBatches.join(',\n')}\n]}\n`;
}
