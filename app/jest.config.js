const path = require('node:path');

module.exports = {
  displayName: 'app',
  rootDir: path.resolve(__dirname, '..'),
  preset: '@react-native/jest-preset',
  testMatch: [
    '<rootDir>/app/**/*.test.{ts,tsx}',
    '<rootDir>/test/**/*.test.tsx',
  ],
};
