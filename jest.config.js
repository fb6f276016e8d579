const { readdirSync } = require('node:fs');

const TESTING = `${__dirname}/src/redux/services/testing`;

const UNCOMPILED = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  'standard-navigation',
  'lucide-react-native',
  'immer',
  'react-redux',
  '@reduxjs',
  'make-plural',
];

/** Every test under src runs on both presets, unless it is named *.ios.test or *.android.test. */
const project = (platform, otherPlatform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/src'],
  testMatch: ['**/*.test.ts?(x)'],
  testPathIgnorePatterns: [`\\.${otherPlatform}\\.test\\.`],
  // Each setup file fakes one part of the phone, at the native boundary.
  setupFilesAfterEnv: readdirSync(TESTING)
    .filter((name) => name.startsWith('setup'))
    .map((name) => `${TESTING}/${name}`),
  transform: {
    // As in a build, components go through the React Compiler.
    '\\.m?[jt]sx?$': [
      'babel-jest',
      { caller: { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true } },
    ],
  },
  transformIgnorePatterns: [`node_modules/(?!${UNCOMPILED.join('|')})`],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@(assets|modules)/(.*)$': '<rootDir>/$1/$2',
  },
});

module.exports = {
  projects: [project('ios', 'android'), project('android', 'ios')],
  testTimeout: 120_000,
};
