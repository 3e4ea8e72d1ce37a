import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import typescript from 'typescript-eslint';

const SOURCE = [
  'packages/*/src/**/*.ts',
  'apps/*/src/**/*.{ts,tsx}',
  'apps/mobile/App.tsx',
];
const app = (...folders) =>
  folders.map(folder => `./apps/mobile/src/${folder}`);

// Imports run one way. docs/architecture.md gives the reasons.
const zones = [
  { target: './packages/domain/src', from: './apps' },
  { target: './apps/mobile/src', from: './apps/server' },
  { target: './apps/server/src', from: './apps/mobile' },
  {
    target: ['./apps/server/src/!(demo)/**/*', './apps/server/src/!(main).ts'],
    from: './apps/server/src/demo',
  },
  {
    // The editor's parts subscribe to the draft themselves, so that a keystroke redraws one row.
    target: app('components/!(editor)/**'),
    from: app('screens', 'hooks', 'context', 'services', 'store'),
  },
  { target: app('hooks', 'context'), from: app('screens') },
  {
    target: app('services', 'store', 'utils'),
    from: app('navigation', 'screens', 'components', 'hooks', 'context'),
  },
];

export default typescript.config(
  {
    ignores: [
      '**/dist/',
      '**/.expo/',
      '.data/',
      'test-results/',
      'playwright-report/',
    ],
  },
  js.configs.recommended,
  typescript.configs.recommended,
  { languageOptions: { globals: globals.node } },
  {
    files: SOURCE,
    extends: [typescript.configs.recommendedTypeChecked],
    languageOptions: {
      parserOptions: {
        projectService: true,
        tsconfigRootDir: import.meta.dirname,
      },
    },
    plugins: { 'import-x': importX },
    settings: {
      ...importX.flatConfigs.typescript.settings,
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': ['error', { zones }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['packages/domain/src/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: ['node:*'] }],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
          message: 'The domain takes the time as an argument.',
        },
      ],
    },
  },
  {
    files: ['apps/mobile/App.tsx', 'apps/mobile/src/**'],
    plugins: { 'react-hooks': reactHooks },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    files: ['apps/mobile/src/**'],
    ignores: ['apps/mobile/src/theme/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
          message: 'Colours live in theme/.',
        },
      ],
    },
  },
  {
    files: ['apps/mobile/src/**'],
    ignores: ['apps/mobile/src/services/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              group: [
                'axios',
                'socket.io-client',
                'expo-secure-store',
                '@react-native-async-storage/*',
              ],
              message: 'Only services/ touches the network or storage.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['apps/mobile/{,scripts/}*.js', 'apps/mobile/__tests__/**'],
    languageOptions: { globals: globals.jest },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);
