const path = require('node:path');

/** Dependencies that ship uncompiled or as ES modules only. */
const COMPILED_PACKAGES = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@shopify/react-native-skia',
  '@fortawesome/react-native-fontawesome',
  'recoil',
  'standard-navigation',
  'jose',
  'cookie',
];

module.exports = {
  displayName: 'app',
  rootDir: path.resolve(__dirname, '..'),
  preset: '@react-native/jest-preset',
  testMatch: [
    '<rootDir>/app/**/*.test.{ts,tsx}',
    '<rootDir>/test/**/*.test.tsx',
  ],
  testEnvironment: '@shopify/react-native-skia/jestEnv.js',
  resolver: 'react-native-reanimated/jest/resolver.js',
  setupFiles: [
    '<rootDir>/test/setup/typedArrays.js',
    'react-native-gesture-handler/jestSetup.js',
    '@shopify/react-native-skia/jestSetup.js',
  ],
  setupFilesAfterEnv: ['<rootDir>/test/setup/app.js'],
  // Global lookups through the Jest sandbox slow numeric loops severalfold.
  sandboxInjectedGlobals: ['Math'],
  // Jest ignores the `react-native` field of package.json, which Metro follows.
  moduleNameMapper: { '^recoil$': 'recoil/native' },
  modulePathIgnorePatterns: ['/\\.cache/'],
  transform: {
    '^.+\\.(js|ts|tsx)$': [
      'babel-jest',
      { configFile: path.join(__dirname, 'babel.config.js') },
    ],
  },
  transformIgnorePatterns: [
    `/node_modules/(?!(.*/node_modules/)?(${COMPILED_PACKAGES.join('|')})/)`,
  ],
};
