// Expo compiles only this file. This lets it import other TypeScript.
import 'tsx/cjs';

import { appConfig } from './config/appConfig';
import { readBuildSettings } from './config/buildSettings';

export default appConfig(readBuildSettings(process.env));
