import type { Steep } from '@tea/core/steep/steep';
import { launched } from './events';
import type { Services } from './services/createServices';
import { selectOpenBook } from './services/database/records';
import { readState } from './services/database/state';
import { readLastChanges } from './services/database/tasteQueries';
import { readSettings } from './settingsSlice';
import { selectIsSteeping } from './steepSlice';
import { catchUpSteep } from './steepThunks';
import { makeStore } from './store';

/** A store that mirrors what is on the device, with any steep brought up to the clock. */
export async function launch(services: Services) {
  const [[book, steep, lastChanges], settings, entitlement] = await Promise.all([
    services.database.read((sql) =>
      Promise.all([selectOpenBook(sql), readState<Steep>(sql, 'steep'), readLastChanges(sql)]),
    ),
    readSettings(services.storage),
    services.billing.getEntitlement(),
  ]);
  const store = makeStore(services);
  store.dispatch(launched({ book, steep, lastChanges, settings, entitlement }));
  if (selectIsSteeping(store.getState())) await store.dispatch(catchUpSteep());
  return store;
}
