const { availableParallelism } = require('node:os');

const appProject = require('./app/jest.config');

/** Dependencies that ship as ES modules only, which Jest must compile. */
const ES_MODULE_PACKAGES = ['@peculiar', 'asn1js', 'cookie', 'jose'];

const nodeProject = {
  testEnvironment: 'node',
  setupFiles: ['<rootDir>/test/setup/typedArrays.js'],
  // Global lookups through the Jest sandbox slow numeric loops severalfold.
  sandboxInjectedGlobals: ['Math'],
  transform: {
    '\\.m?[jt]s$': [
      'babel-jest',
      {
        presets: [
          ['@babel/preset-env', { targets: { node: 'current' } }],
          '@babel/preset-typescript',
        ],
      },
    ],
  },
  transformIgnorePatterns: [
    `/node_modules/(?!(.*/)?(${ES_MODULE_PACKAGES.join('|')})/)`,
  ],
  modulePathIgnorePatterns: ['/\\.cache/'],
};

const CATALOGUE_TEST_PATTERN = '\\.pgvector\\.test\\.ts$';

/** A server test holds up to 20 of PostgreSQL's default 100 connections. */
const MAX_WORKER_COUNT = 4;

module.exports = {
  maxWorkers: Math.min(
    MAX_WORKER_COUNT,
    Math.max(1, availableParallelism() - 1),
  ),
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    appProject,
    {
      ...nodeProject,
      displayName: 'node',
      testMatch: [
        '<rootDir>/{dev,engine,engine-node,protocol,server,test,tools}/**/*.test.ts',
      ],
      testPathIgnorePatterns: ['/node_modules/', CATALOGUE_TEST_PATTERN],
    },
    {
      ...nodeProject,
      displayName: 'catalogue',
      testRegex: CATALOGUE_TEST_PATTERN,
    },
  ],
};
