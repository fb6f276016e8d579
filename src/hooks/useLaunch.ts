import { clearAllListeners } from '@reduxjs/toolkit';
import { useEffect, useState } from 'react';

import { DEFAULT_VOICE, type Voice } from '@tea/core/text/voice';
import { launch } from '@/redux/launch';
import { createServices } from '@/redux/services/createServices';
import { databaseFile } from '@/redux/services/database/databaseFile';
import { DatabaseUnavailable, type DatabaseFault } from '@/redux/services/database/types';
import { keepForOffline } from '@/redux/services/keepForOffline';
import { storage } from '@/redux/services/storage';
import { readSettings } from '@/redux/settingsSlice';
import type { AppStore } from '@/redux/store';

const KEEP_AFTER_MS = 300;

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

/** The store, or why there is none. `outcome` is undefined while the database opens. */
export function useLaunch() {
  const [outcome, setOutcome] = useState<Outcome>();

  useEffect(() => {
    void tryLaunch().then(setOutcome);
  }, []);

  useEffect(() => {
    if (!outcome) return;
    // Later, so that storing every file does not slow the first screen.
    const timer = setTimeout(() => keepForOffline().catch(console.warn), KEEP_AFTER_MS);
    return () => clearTimeout(timer);
  }, [outcome]);

  // Android can unmount the app and keep its process, where old listeners would go on running.
  useEffect(() => {
    if (outcome && 'store' in outcome)
      return () => void outcome.store.dispatch(clearAllListeners());
  }, [outcome]);

  const retry = () => databaseFile.reclaim().then(tryLaunch).then(setOutcome);
  return { outcome, retry };
}
