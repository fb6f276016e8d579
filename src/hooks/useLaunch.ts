import { clearAllListeners } from '@reduxjs/toolkit';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';

import { DEFAULT_VOICE, type Voice } from '@tea/core/text/voice';
import { launch } from '@/redux/launch';
import { createServices } from '@/redux/services/createServices';
import { databaseFile } from '@/redux/services/database/databaseFile';
import { DatabaseUnavailable, type DatabaseFault } from '@/redux/services/database/types';
import { storage } from '@/redux/services/storage';
import { readSettings } from '@/redux/settingsSlice';
import type { AppStore } from '@/redux/store';

type Outcome = { store: AppStore } | { fault: DatabaseFault; voice: Voice };

async function tryLaunch(): Promise<Outcome> {
  try {
    return { store: await launch(createServices(await databaseFile.open())) };
  } catch (error) {
    const voice = await readSettings(storage).catch(() => DEFAULT_VOICE);
    if (error instanceof DatabaseUnavailable) return { fault: error.fault, voice };
    console.error(error);
    return { fault: 'cannotOpen', voice };
  }
}

// In a browser the router mounts the root again when only the fragment changes, or on Back after
// a reload. The page keeps its store through that, or it would take the database from itself.
const keptForPage: { outcome?: Outcome } = {};

async function launchAndKeep() {
  const outcome = await tryLaunch();
  if (Platform.OS === 'web') keptForPage.outcome = outcome;
  return outcome;
}

/** The store, or why there is none. `outcome` is undefined while the database opens. */
export function useLaunch() {
  const [outcome, setOutcome] = useState(keptForPage.outcome);

  useEffect(() => {
    if (!keptForPage.outcome) void launchAndKeep().then(setOutcome);
  }, []);

  // Android can unmount the app and keep its process, where old listeners would go on running.
  useEffect(() => {
    if (outcome && 'store' in outcome && !keptForPage.outcome)
      return () => void outcome.store.dispatch(clearAllListeners());
  }, [outcome]);

  const retry = () => databaseFile.reclaim().then(tryLaunch).then(setOutcome);
  return { outcome, retry };
}
