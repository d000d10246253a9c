import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parseEnv } from 'node:util';

import {
  appleVariablesSchema,
  googleVariablesSchema,
  parseConfig,
  serverVariablesSchema,
} from '../config';

const EXAMPLE_TEXT = readFileSync(
  path.join(__dirname, '../../../.env.example'),
  'utf8',
);
const VARIABLES = { ...parseEnv(EXAMPLE_TEXT), HASH_SECRET: 'x'.repeat(32) };

it('lists every variable in .env.example', () => {
  const listedNames = [...EXAMPLE_TEXT.matchAll(/^(?:# )?([A-Z_]+)=/gm)].map(
    match => match[1],
  );
  const expectedNames = [
    serverVariablesSchema,
    appleVariablesSchema,
    googleVariablesSchema,
  ].flatMap(schema => Object.keys(schema.shape));

  expect(listedNames.sort()).toEqual(expectedNames.sort());
});

it('accepts .env.example once it has a secret', () => {
  expect(parseConfig(VARIABLES)).toMatchObject({
    PORT: 8787,
    ACCEPT_TEST_PURCHASES: false,
    apple: null,
    google: null,
  });
});

it.each([
  [{ HASH_SECRET: '' }, 'HASH_SECRET: Required'],
  [{ HASH_SECRET: 'short' }, 'HASH_SECRET: Too small'],
  [{ DATABASE_URL: 'mysql://localhost/akin' }, 'DATABASE_URL: Invalid URL'],
  [{ APPLE_KEY_ID: 'key-id' }, 'APPLE_ISSUER_ID: Required'],
  [
    { GOOGLE_SERVICE_ACCOUNT_FILE: 'missing.json' },
    'Cannot load missing.json: ENOENT',
  ],
  [{ GOOGLE_SERVICE_ACCOUNT_FILE: __filename }, 'unexpected contents'],
])('names the fault in %j', (variables, expectedMessage) => {
  expect(() => parseConfig({ ...VARIABLES, ...variables })).toThrow(
    expectedMessage,
  );
});
