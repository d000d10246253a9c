import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const TEST_FILES = ['**/__tests__/**', 'test/**'];

const DEVELOPMENT_CODE = {
  regex: '^(@akin/|(\\.\\./)+)(dev|test|tools)(/|$)',
  message: 'Production code must not import dev/, test/ or tools/.',
};
const OTHER_WORKSPACES = {
  regex:
    '^(?!\\.|zod$|cbor-x$)|^(\\.\\./)+(app|server|engine|engine-node|protocol)/',
  message:
    'engine/ and protocol/ import no other workspace and no platform library.',
};
const SERVER_CODE = {
  regex: '^(node:|@akin/(server|engine-node))',
  message: 'The app runs on Hermes and cannot import Node code.',
};
const NATIVE_LIBRARIES = {
  regex:
    '^(@dr\\.pogodin/|@react-native-(async-storage|documents)/|@sayem314/|onnxruntime-|react-native-(audio-api|blob-util|device-info|keychain|nitro-sound|permissions))|^\\..*/native/',
  message:
    'Only app/src/native imports device libraries. Use a device capability.',
};
const USER_INTERFACE = {
  regex: '^\\..*/(screens|features|components|navigation)/',
  message:
    'Imports run one way: screens, features, state, services, repositories.',
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [DEVELOPMENT_CODE, ...patterns] },
      ],
    },
  };
}

export default defineConfig(
  globalIgnores(['**/.cache/', 'app/android/', 'app/ios/', 'coverage/']),
  js.configs.recommended,
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: {
      globals: globals.node,
      parserOptions: { ecmaFeatures: { jsx: true } },
    },
  },
  { files: TEST_FILES, languageOptions: { globals: globals.jest } },
  { files: ['**/*.{ts,tsx,mts}'], extends: [tseslint.configs.recommended] },
  {
    files: ['**/*.{ts,tsx,mts}'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['{app,dev}/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: {
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error',
    },
  },
  { rules: { curly: 'error', eqeqeq: 'error', 'no-nested-ternary': 'error' } },
  restrictImports(['{server,engine-node}/**'], []),
  restrictImports(['{engine,protocol}/**'], [OTHER_WORKSPACES]),
  restrictImports(['app/src/**'], [SERVER_CODE, NATIVE_LIBRARIES]),
  restrictImports(
    ['app/src/{api,repositories,services,state}/**'],
    [SERVER_CODE, NATIVE_LIBRARIES, USER_INTERFACE],
  ),
  restrictImports(
    ['app/index.js', 'app/src/native/**'],
    [SERVER_CODE, USER_INTERFACE],
  ),
);
