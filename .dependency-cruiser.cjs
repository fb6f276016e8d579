const forbid = (name, from, to) => ({ name, severity: 'error', from, to });
const LOCATION_HOOK = '^src/hooks/usePosition\\.';

// app → components → hooks → redux → core ← server
module.exports = {
  forbidden: [
    forbid('routes-are-leaves', {}, { path: '^src/app/' }),
    forbid('hooks-below-components', { path: '^src/hooks/' }, { path: '^src/components/' }),
    forbid('redux-below-hooks', { path: '^src/redux/' }, { path: '^src/(components|hooks)/' }),
    forbid(
      'services-know-no-slice',
      { path: '^src/redux/services/' },
      { path: '^src/redux/(?!services/)' },
    ),
    forbid(
      'ui-knows-no-feature',
      { path: '^src/components/ui/' },
      { path: '^src/(?!components/ui/)' },
    ),
    forbid('app-knows-no-server', { path: '^src/' }, { path: '^packages/server/' }),
    forbid('packages-know-no-app', { path: '^packages/' }, { path: '^src/' }),
    forbid(
      'core-is-pure',
      { path: '^packages/core/' },
      { path: '^packages/server/|node_modules/(react|expo)' },
    ),
    forbid('core-needs-no-node', { path: '^packages/core/' }, { dependencyTypes: ['core'] }),
    forbid(
      'one-hook-reads-location',
      { pathNot: LOCATION_HOOK },
      { path: 'node_modules/expo-location/' },
    ),
    forbid(
      'location-stays-on-device',
      { path: LOCATION_HOOK },
      { path: '^src/|node_modules/(axios|react-redux)/' },
    ),
    forbid('no-cycles', {}, { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } }),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '\\.test\\.tsx?$|/testing/' },
    tsPreCompilationDeps: true,
    tsConfig: { fileName: 'tsconfig.json' },
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'default'],
    },
  },
};
