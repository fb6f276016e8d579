import { clearAllListeners } from '@reduxjs/toolkit';

import { launch } from '../launch';
import { createServices } from '../services/createServices';
import { databaseFile } from '../services/database/databaseFile';

let running;

function kill() {
  running?.dispatch(clearAllListeners());
  running = undefined;
  return databaseFile.reclaim();
}

afterEach(kill);

/** Launches the app's store on the test's device, after killing the one before it. */
export async function launchTestStore({ now = () => Date.now(), ...overrides } = {}) {
  await kill();
  const services = { ...createServices(await databaseFile.open(), now), ...overrides };
  running = await launch(services);
  return { store: running, services };
}
