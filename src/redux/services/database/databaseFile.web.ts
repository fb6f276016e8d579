import { openDatabaseAsync } from 'expo-sqlite';

import { createDatabase } from './createDatabase';
import { DATABASE_NAME, DatabaseUnavailable, type DatabaseFile } from './types';

// One tab at a time can hold the file, and its worker lets go only when the page unloads.
// So a tab hands over by reloading itself, marked as displaced.

const DISPLACED = 'tea.displaced';
const BUSY_TRIES = 'tea.busyTries';
const MAX_BUSY_TRIES = 3;

function reload(): Promise<never> {
  location.reload();
  return new Promise(() => undefined);
}

const holdLockUntilUnload = () =>
  new Promise((granted) => {
    void navigator.locks.request(DATABASE_NAME, () => new Promise(() => granted(undefined)));
  });

async function openOnceFree() {
  await holdLockUntilUnload();
  try {
    const sql = await openDatabaseAsync(DATABASE_NAME);
    sessionStorage.removeItem(BUSY_TRIES);
    return sql;
  } catch (error) {
    // The last page's worker can outlive its lock by a moment, and ours cannot try twice.
    const tries = Number(sessionStorage.getItem(BUSY_TRIES));
    if (!String(error).includes('NoModificationAllowed') || tries >= MAX_BUSY_TRIES) throw error;
    sessionStorage.setItem(BUSY_TRIES, String(tries + 1));
    return reload();
  }
}

export const databaseFile: DatabaseFile = {
  async open() {
    if (!isSecureContext) throw new DatabaseUnavailable('insecureAddress');
    if (sessionStorage.getItem(DISPLACED)) {
      sessionStorage.removeItem(DISPLACED);
      throw new DatabaseUnavailable('inAnotherTab');
    }
    const tabs = new BroadcastChannel(DATABASE_NAME);
    tabs.postMessage('wanted');
    const opening = openOnceFree().then(createDatabase);

    const stepAside = () => {
      sessionStorage.setItem(DISPLACED, 'yes');
      return reload();
    };
    // Through the queue, so that writes under way finish first.
    tabs.onmessage = () => opening.then((database) => database.read(stepAside), stepAside);

    void navigator.storage.persist();
    return opening;
  },
  reclaim: reload,
};
