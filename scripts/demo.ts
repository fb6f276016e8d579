// `npm run demo`: the real server, in a data folder of its own, filled with samples.
import { grantModerator } from '@tea/server/accounts/moderatorCommands';
import { OperatorError } from '@tea/server/OperatorError';
import { serve } from '@tea/server/serve';
import { readSettings } from '@tea/server/settings';
import { addSampleCommunity } from './demo/sampleCommunity';
import { addSamplePlaces } from './demo/samplePlaces';

const MODERATOR = 'moderator@example.com';

// Whatever the shell has set, samples never reach real data and no mail leaves the machine.
const APART = { TEA_DATA_DIR: '.demo-data', DATABASE_URL: undefined, SMTP_URL: undefined };

try {
  const { db } = await serve(readSettings({ ...process.env, ...APART }));
  await addSampleCommunity(db);
  await addSamplePlaces(db);
  await grantModerator(db, MODERATOR);
  console.log(`
This is the demo. Entries marked "عيّنة" (sample) are invented.
To moderate, open Settings and sign in as ${MODERATOR}.
The code is in the newest file of the folder above.`);
} catch (error) {
  console.error(error instanceof OperatorError ? error.message : error);
  process.exit(1);
}
