import { openDatabaseAsync } from 'expo-sqlite';

import { createDatabase } from './createDatabase';
import { DATABASE_NAME, type Database, type DatabaseFile } from './types';

let opening: Promise<Database> | undefined;

export const databaseFile: DatabaseFile = {
  // Android can mount the app again in a living process, and there must be only one queue.
  open: () => (opening ??= openDatabaseAsync(DATABASE_NAME).then(createDatabase)),
  async reclaim() {
    opening = undefined;
  },
};
