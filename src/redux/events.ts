import { createAction } from '@reduxjs/toolkit';

import type { RecordSet } from '@tea/core/model/recordSet';
import type { Settings } from '@tea/core/model/settings';
import type { Steep } from '@tea/core/steep/steep';
import type { Entitlement } from './services/billing/types';
import type { LastChanges } from './services/database/tasteQueries';

/** What one transaction changes. A null steep clears it; an absent one leaves it alone. */
export type Change = { records?: RecordSet; steep?: Steep | null; lastChanges?: LastChanges };

export const launched = createAction<{
  book: RecordSet;
  steep: Steep | null;
  lastChanges: LastChanges;
  settings: Settings;
  entitlement: Entitlement;
}>('app/launched');

/** The user's own change has reached the database. */
export const committed = createAction<Change>('database/committed');

/** Records from another device have reached the database. */
export const recordsArrived = createAction<RecordSet>('database/recordsArrived');

/** Another owner's book has taken the place of the open one. */
export const bookSwitched = createAction<RecordSet>('database/bookSwitched');
