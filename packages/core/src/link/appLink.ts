export const APP_SCHEME = 'teacompanion';

/** A link that opens a route of the phone app. */
export const appLink = (route: string) => `${APP_SCHEME}://${route}`;
