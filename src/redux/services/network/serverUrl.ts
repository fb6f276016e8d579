/** A phone app that is built without a server still does all that a guest does at home. */
export const SERVER_URL: string | undefined =
  process.env.EXPO_PUBLIC_SERVER_URL?.trim().replace(/\/+$/, '') || undefined;
