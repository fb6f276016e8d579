import { APP_SCHEME } from '../link/appLink';

// A provider posts its answer to our server, which passes it on to the web page or the phone app.

export const PROVIDER_CALLBACK_PATH = '/auth/callback';

export const PROVIDER_RETURN_ROUTE = 'account';

/** A `state` that begins with this comes from the phone app. */
export const PHONE_STATE_PREFIX = 'phone.';

export const PHONE_RETURN_URL = `${APP_SCHEME}://${PROVIDER_RETURN_ROUTE}`;
