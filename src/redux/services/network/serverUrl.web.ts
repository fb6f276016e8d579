/** The web app talks to the server that served it, unless Metro's development server did. */
export const SERVER_URL: string | undefined =
  (__DEV__ && process.env.EXPO_PUBLIC_SERVER_URL) || location.origin;
