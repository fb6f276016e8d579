type Environment = Record<string, string | undefined>;

const DEFAULT_APP_ID = 'com.example.teacompanion';

/** The settings of a phone build. All are optional, and a blank one counts as unset. */
export function readBuildSettings(env: Environment) {
  function read(name: string, pattern: RegExp, example: string) {
    const value = env[name]?.trim();
    if (!value) return undefined;
    if (!pattern.test(value)) throw new Error(`${name} must look like ${example}`);
    return value;
  }

  const serverUrl = read(
    'EXPO_PUBLIC_SERVER_URL',
    /^https?:\/\/[\w.-]+(:\d{1,5})?\/?$/i,
    'https://tea.example.com',
  );
  const server = serverUrl === undefined ? undefined : new URL(serverUrl);

  return {
    /** Both systems verify app links only over https, on its usual port. */
    appLinkHost: server?.protocol === 'https:' && !server.port ? server.hostname : undefined,
    appleBundleId:
      read('APPLE_BUNDLE_ID', /^[a-z\d-]+(\.[a-z\d-]+)+$/i, 'com.example.tea') ?? DEFAULT_APP_ID,
    appleTeamId: read('APPLE_TEAM_ID', /^[A-Z\d]{10}$/, 'ABCDE12345'),
    androidPackage:
      read('ANDROID_PACKAGE', /^[a-z]\w*(\.[a-z]\w*)+$/i, 'com.example.tea') ?? DEFAULT_APP_ID,
    androidMapsKey: read('ANDROID_MAPS_KEY', /^[\w-]+$/, 'AIza…, with no spaces or quotes'),
    metaAppId: read('META_APP_ID', /^\d+$/, '1234567890'),
    easProjectId: read('EAS_PROJECT_ID', /^[\da-f-]{36}$/i, 'the UUID that `eas init` prints'),
  };
}

export type BuildSettings = ReturnType<typeof readBuildSettings>;
